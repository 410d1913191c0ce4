import path from 'node:path';
import { expect } from '@playwright/test';
import { cfd } from './symbols';

/** Lists and prices the shares `AA000` and up, which sort before every real symbol. */
export async function listShares(feed, count) {
  const names = Array.from({ length: count }, (_, index) => `AA${String(index).padStart(3, '0')}`);
  await feed.symbols(...names.map((name) => cfd(name, 'USD')));
  await feed.quote(Object.fromEntries(names.map((name, index) => [name, `${100 + index}`])));
  return names;
}

export const spyOnRenders = (page) =>
  page.addInitScript({ path: path.join(__dirname, 'renderSpy.js') });

/** Moves one symbol's price, and names the rows that React rendered again until it showed. */
export async function rowsRenderedByTick(page, feed, symbol, price) {
  await page.evaluate('renderedRows.clear()');
  await feed.quote({ [symbol]: price });
  await expect(page.getByTestId(`quote:${symbol}`)).toContainText(price);
  return page.evaluate('[...renderedRows]');
}
