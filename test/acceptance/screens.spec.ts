import { chunk } from '@/domain/lists';
import { expect, test } from '../support/browserTest';
import { furnish } from '../support/furnishedBook';
import { addressOf, SCREENS } from '../support/screens';

const SCREENS_PER_TEST = 12;
const LOOKS = [
  ['dark', 360],
  ['light', 430],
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

async function changeLook(page, [colorScheme, width]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: 1100 });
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
    await brokerage.server.db.doc(`preferences/${brokerage.admin.id}`).set({ theme: 'system' });
    await phone.signIn(brokerage.admin);

    for (const screen of screens) {
      await page.goto(addressOf(screen, ids));
      for (const look of LOOKS) {
        const name = `${screen} ${look.join(' ')}`;
        await expect.soft(phone.text(SCREENS[screen]).first(), name).toBeVisible();
        await changeLook(page, look);
        expect.soft(await phone.violations(), name).toEqual([]);
        expect.soft(await page.evaluate(findCutFigures), name).toEqual([]);
        await page.screenshot({ path: `${outputDir}/screen${name.replace(/\W+/g, '-')}.png` });
      }
    }
  });
}
