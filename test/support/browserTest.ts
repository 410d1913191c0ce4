import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { BACKEND } from '@/dev/settings';
import { openBrokerage } from './brokerage';
import { keepSession } from './browser/keptSession';
import { separateListenersFromWrites } from './browser/listenerRace';
import { openOwnBackend } from './browser/ownBackend';

/** The app as a dealer uses it. Screens beneath the top one stay in the page, so it looks past them. */
export function phoneOf(page, backend = BACKEND) {
  const onTop = (locator) => locator.and(page.locator(':visible:not([aria-hidden="true"] *)'));
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const phone = {
    page,
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    heading: byRole('heading'),
    field: (label) => onTop(page.getByLabel(label, { exact: true })),
    text: (text) => onTop(page.getByText(text, { exact: true })),
    /** A hero or a tile, by its label. */
    figure: (label) => onTop(page.getByTestId(label)),
    fact: (label) => onTop(page.getByTestId(`fact:${label}`)),
    sheet: () => page.getByRole('dialog'),
    tab: (name) => page.getByRole('tab', { name }),
    tap: (name) => phone.button(name).click(),

    async expectToast(text) {
      await expect(page.getByTestId('toast').filter({ hasText: text })).toBeInViewport();
    },
    async submitSignIn({ email, password }) {
      await phone.field('E-mail').fill(email);
      await phone.field('Password').fill(password);
      await phone.tap('Sign in');
    },
    async signInByForm(person) {
      await page.goto('/');
      await phone.submitSignIn(person);
      await expect(phone.heading('Status')).toBeVisible();
    },
    /** Starts the app with this person's session already on the phone. */
    async signIn(person, path = '/') {
      await keepSession(page, backend, person);
      await page.goto(path);
      if (path === '/') await expect(phone.heading('Status')).toBeVisible();
    },
    /** From Account Detail as far as the confirmation sheet. */
    async review(type, amount, comment = '') {
      await phone.tap('New transaction');
      await phone.radio(type).click();
      await phone.field('Amount').fill(amount);
      await phone.field('Comment').fill(comment);
      await phone.tap('Review');
    },
    async post(type, amount, comment = '') {
      await phone.review(type, amount, comment);
      await phone.tap('Confirm');
    },
    /** As when another app comes to the front, and goes again. */
    async setInBackground(isHidden) {
      await page.evaluate(
        (state) => {
          Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isHidden ? 'hidden' : 'visible',
      );
    },
    async violations() {
      // Loading axe costs as much as running it, so a page does that once.
      const axeSource = (await page.evaluate('"axe" in window')) ? ';' : undefined;
      const { violations } = await new AxeBuilder({ page, axeSource })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .exclude('[aria-hidden="true"]')
        .setLegacyMode()
        .analyze();
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
    },
    /** Polled, since text that is still fading in has too little contrast. */
    expectAccessible: () => expect.poll(phone.violations).toEqual([]),
  };
  return phone;
}

async function openSharedBackend() {
  const brokerage = await openBrokerage({ projectId: BACKEND.projectId });
  return { address: BACKEND, brokerage, close: brokerage.close };
}

export const test = base.extend({
  onFunctionsEmulator: [false, { option: true }],
  brokerageZone: ['UTC', { option: true }],
  backend: async ({ onFunctionsEmulator, brokerageZone }, provide) => {
    const backend = await (onFunctionsEmulator
      ? openSharedBackend()
      : openOwnBackend(brokerageZone));
    await provide(backend);
    await backend.close();
  },
  brokerage: ({ backend }, provide) => provide(backend.brokerage),
  /** Turns the first page of a browser context into a phone of this test's brokerage. */
  connectPhone: async ({ backend: { address, brokerage } }, provide, { attachments }) => {
    const watchListeners = separateListenersFromWrites(brokerage.server.db);
    const crashes = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => crashes.push(error.stack));
      // React only logs what the crash screen catches. A test that fails prints this.
      page.context().on('console', (message) => {
        const body = Buffer.from(message.text());
        if (message.type() === 'error' && /^\w*Error\b/.test(message.text()))
          attachments.push({ name: 'logged', contentType: 'text/plain', body });
      });
      await page.context().addInitScript((to) => (globalThis.offdeskBackend = to), address);
      await watchListeners(page.context());
      return phoneOf(page, address);
    });
    expect(crashes).toEqual([]);
  },
  phone: async ({ connectPhone, page }, provide) => provide(await connectPhone(page)),
  secondPhone: async ({ connectPhone, browser }, provide) => {
    const context = await browser.newContext();
    await provide(await connectPhone(await context.newPage()));
    await context.close();
  },
});

/** Declares tests in which the app animates, as it does in the acceptance checks. */
export const withMotion = (declare) =>
  test.describe(() => {
    test.use({ reducedMotion: 'no-preference' });
    declare();
  });

export { expect };
