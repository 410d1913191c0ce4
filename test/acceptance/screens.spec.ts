import { chunk } from '@/domain/lists';
import { expect, test } from '../support/browserTest';
import { furnish } from '../support/furnishedBook';
import { addressOf, SCREENS } from '../support/screens';

const SCREENS_PER_TEST = 12;
const LOOKS = [
  { theme: 'dark', width: 360, ink: 'rgb(255, 255, 255)' },
  { theme: 'light', width: 430, ink: 'rgb(17, 24, 39)' },
];

/** The figures on top that are broken across lines, or run out of their box or off the screen. */
function findCutFigures() {
  const inSideScroll = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || inSideScroll(element.parentElement));
  return [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter(
      (element) =>
        getComputedStyle(element).fontVariantNumeric === 'tabular-nums' &&
        /^[−+]?[\d,.]+%?$/.test(element.firstChild?.nodeValue),
    )
    .filter((element) => {
      const range = document.createRange();
      range.selectNode(element.firstChild);
      const [line, ...others] = range.getClientRects();
      const edge = Math.min(
        element.getBoundingClientRect().right,
        inSideScroll(element) ? Infinity : innerWidth,
      );
      return others.some(({ top }) => top !== line.top) || line?.right > edge + 1;
    })
    .map((element) => element.textContent);
}

async function changeLook({ server, admin }, page, { theme, width, ink }) {
  await page.setViewportSize({ width, height: 1100 });
  await server.db.doc(`preferences/${admin.id}`).set({ theme });
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', ink);
  await page.evaluate(
    () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
  );
}

for (const screens of chunk(Object.keys(SCREENS), SCREENS_PER_TEST)) {
  test(`screens are accessible and cut no figure: ${screens[0]} to ${screens.at(-1)}`, async ({
    brokerage,
    phone,
  }, { outputDir }) => {
    test.slow();
    const { page } = phone;
    const ids = await furnish(brokerage);
    await phone.signIn(brokerage.admin);

    for (const screen of screens) {
      await page.goto(addressOf(screen, ids));
      for (const look of LOOKS) {
        const name = `${screen} ${look.theme}`;
        await expect.soft(phone.text(SCREENS[screen]).first(), name).toBeVisible();
        await changeLook(brokerage, page, look);
        expect.soft(await phone.violations(), name).toEqual([]);
        expect.soft(await page.evaluate(findCutFigures), name).toEqual([]);
        await page.screenshot({ path: `${outputDir}/screen${name.replace(/\W+/g, '-')}.png` });
      }
    }
  });
}
