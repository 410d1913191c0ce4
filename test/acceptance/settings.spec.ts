import { PASSCODE_FLAG } from '@/dev/standIns/browserPhone';
import { expect, test } from '../support/browserTest';
import { pick } from '../support/formSteps';

test('the default office decides what Status and a new client open on', async ({
  brokerage,
  phone,
}) => {
  await brokerage.office({ code: 'LDN', baseCurrency: 'GBP' });
  await brokerage.office({ code: 'ZRH', baseCurrency: 'CHF' });
  await phone.signIn(brokerage.admin);
  await expect(phone.figure('Equity')).toContainText('0.00 GBP');
  await phone.tap('Settings');
  await pick(phone, 'Default office', 'zrh');
  await phone.tap('Back');
  await expect(phone.button('Office: ZRH')).toBeVisible();
  await expect(phone.figure('Equity')).toContainText('0.00 CHF');

  await phone.tab('Directory').click();
  await phone.radio('Clients').click();
  await phone.tap('New client');
  await expect(phone.button(/^Office: ZRH/)).toBeVisible();
});

test('the refresh interval decides when Status reloads', async ({ brokerage, phone }) => {
  const { account } = await brokerage.desk();
  await phone.page.clock.install();
  await phone.signIn(brokerage.admin);
  let reloads = 0;
  phone.page.on('request', (request) => (reloads += Number(request.url().endsWith('/getStatus'))));

  async function choose(interval, balance) {
    await phone.tap('Settings');
    await phone.radio(interval).click();
    await brokerage.admin.post(account, 'deposit', '100');
    await phone.tap('Back');
    await expect(phone.figure('Balance')).toContainText(balance);
    reloads = 0;
  }

  await choose('60 s', '100.00');
  // A write waits for starting listeners. A leap over one would be a stall, after which all reloads.
  await brokerage.admin.post(account, 'deposit', '100');
  await phone.page.clock.fastForward(20_000);
  await brokerage.admin.post(account, 'deposit', '100');
  expect(reloads).toBe(0);
  await phone.page.clock.fastForward(40_000);
  await expect(phone.figure('Balance')).toContainText('300.00');

  await choose('5 s', '400.00');
  await brokerage.admin.post(account, 'deposit', '100');
  await phone.page.clock.fastForward(5000);
  await expect(phone.figure('Balance')).toContainText('500.00');
});

test('the theme changes at once, and follows the dealer through a sign-out', async ({
  brokerage,
  phone,
}) => {
  const [DARK_INK, WHITE] = ['rgb(17, 24, 39)', 'rgb(255, 255, 255)'];
  const dealer = await brokerage.dealer([await brokerage.office({ code: 'LDN' })]);
  await phone.page.emulateMedia({ colorScheme: 'light' });
  await phone.signIn(dealer, '/settings');
  await expect(phone.text(dealer.email)).toBeVisible();
  await expect(phone.fact('Your offices')).toContainText('LDN');
  await expect(phone.fact('Time zone')).toContainText('UTC');
  await expect(phone.button(/^Team/)).toHaveCount(0);
  await phone.expectAccessible();

  await phone.radio('System').click();
  await expect(phone.heading('Settings')).toHaveCSS('color', DARK_INK);
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await expect(phone.heading('Settings')).toHaveCSS('color', WHITE);
  await phone.expectAccessible();
  await phone.radio('Light').click();
  await expect.poll(() => brokerage.read('preferences', dealer.id)).toEqual({ theme: 'light' });
  await phone.expectAccessible();

  await phone.tap('Sign out');
  await expect(phone.button('Sign in')).toBeVisible();
  await phone.signInByForm(dealer);
  await expect(phone.heading('Status')).toHaveCSS('color', DARK_INK);
});

test('the app lock can be turned off, and on again', async ({ brokerage, phone }) => {
  await phone.page.addInitScript((flag) => localStorage.setItem(flag, 'yes'), PASSCODE_FLAG);
  await phone.signInByForm(brokerage.admin);
  await phone.tap('Settings');
  const lock = phone.checkbox(/^App lock/);
  await lock.click();
  await expect(lock).not.toBeChecked();
  await phone.page.reload();
  await lock.click();
  await expect(lock).toBeChecked();
  await phone.page.reload();
  await expect(phone.text('Offdesk is locked')).toBeVisible();
});
