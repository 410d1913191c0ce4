import { expect, test } from '../support/browserTest';
import { furnish } from '../support/furnishedBook';
import { addressOf, SCREENS } from '../support/screens';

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

for (const [theme, width] of [
  ['dark', 360],
  ['light', 430],
]) {
  test(`every screen is accessible and cuts no figure: ${theme}, ${width} wide`, async ({
    brokerage,
    phone,
  }, { outputDir }) => {
    test.setTimeout(600_000);
    const { page } = phone;
    const ids = await furnish(brokerage);
    await brokerage.server.db.doc(`preferences/${brokerage.admin.id}`).set({ theme });
    await page.setViewportSize({ width, height: 1100 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await phone.signIn(brokerage.admin);

    for (const [screen, text] of Object.entries(SCREENS)) {
      await test.step(screen, async () => {
        await page.goto(addressOf(screen, ids));
        await expect.soft(phone.text(text).first()).toBeVisible();
        expect.soft(await phone.violations()).toEqual([]);
        expect.soft(await page.evaluate(findCutFigures)).toEqual([]);
        await page.screenshot({ path: `${outputDir}/screen${screen.replace(/\W+/g, '-')}.png` });
      });
    }
  });
}
