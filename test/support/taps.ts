/** Starts to count taps, and gives a function that tells how many there have been. */
export async function countTaps(page) {
  const counter = await page.evaluateHandle(() => {
    const counted = { taps: 0 };
    addEventListener('pointerdown', () => counted.taps++, true);
    return counted;
  });
  return () => counter.evaluate(({ taps }) => taps);
}
