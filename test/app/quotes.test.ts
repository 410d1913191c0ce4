import { describe, expect, test } from 'vitest';
import { indexSymbols, listSymbols, pricesOf } from '@/lib/quotes/quotes';
import { closesOf, nearestTo, plot } from '@/lib/quotes/sparkline';

const day = '2024-03-05';
const at = (time) => Date.parse(`${day}T${time}:00Z`);
const quote = {
  bid: '1.3871',
  ask: '1.38727',
  high: '1.4',
  low: '1',
  digits: 5,
  day,
  updatedAt: `${day}T09:12:00.000Z`,
};

test('prices and the spread are exact, at the symbol’s digits', () => {
  expect(pricesOf(quote)).toEqual({
    bid: '1.38710',
    ask: '1.38727',
    high: '1.40000',
    low: '1.00000',
    spreadPoints: '17',
  });
  expect(pricesOf({ ...quote, bid: '0.00000001', ask: '0.00000003', digits: 8 }).spreadPoints).toBe(
    '2',
  );
});

describe('the symbol list', () => {
  const index = indexSymbols(
    ['USDJPY', '#IBM', 'EUR/USD', 'eurgbpi'].map((symbol) => ({ symbol })),
  );

  test.each([
    [' ', ['eurgbpi', 'EUR/USD', '#IBM', 'USDJPY']],
    ['eurusd', ['EUR/USD']],
    ['EUR/GBP', ['eurgbpi']],
    ['jpy usd', ['USDJPY']],
    ['ＩＢＭ', ['#IBM']],
    ['#', ['#IBM']],
    ['.*', []],
  ])('is searched by "%s"', (search, found) => {
    expect(listSymbols(index, search, [])).toEqual(found);
  });

  test('starts with the favourites that match and still exist', () => {
    expect(listSymbols(index, 'usd', ['GONEUSD', '#IBM', 'USDJPY'])).toEqual(['USDJPY', 'EUR/USD']);
  });
});

describe('the sparkline', () => {
  const closes = { [at('09:05')]: '1.2', [at('08:00')]: '1.1' };
  const latest = { atMs: at('09:12'), bid: '1.38710' };

  test('has the finished closes in order, then the latest bid', () => {
    expect(closesOf(quote, { day, closes })).toEqual([
      { atMs: at('08:05'), bid: '1.10000' },
      { atMs: at('09:10'), bid: '1.20000' },
      latest,
    ]);
  });

  test('leaves out closes of another day, and one that arrived before its quote', () => {
    expect(closesOf(quote, { day: '2024-03-04', closes })).toEqual([latest]);
    expect(closesOf(quote, { day, closes: { [at('09:10')]: '1.3' } })).toEqual([latest]);
  });

  test('draws a flat day through the middle, spaced by time', () => {
    const flat = [0, 1, 10].map((atMs) => ({ atMs, bid: '1.1' }));
    const points = plot(flat, { width: 120, height: 60, margin: 10 });
    expect(points.map(({ x, y }) => `${x},${y}`)).toEqual(['10,30', '20,30', '110,30']);
    expect([-5, 60, 70].map((x) => nearestTo(x, points))).toEqual([0, 1, 2]);
  });
});
