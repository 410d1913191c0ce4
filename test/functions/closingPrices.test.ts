import { describe, expect } from 'vitest';
import { ONE } from '@/domain/decimal';
import { Market } from '@/domain/valuation/Market';
import { Reader } from '@/functions/src/database/Reader';
import { readClosingSources } from '@/functions/src/market/pastDays';
import { seededRandom } from '../bench/book/random';
import { test } from '../support/serverTest';
import { cfd } from '../support/symbols';

const dayOf = (date) => `2024-03-${String(date).padStart(2, '0')}`;
const marketOn = async ({ server }, date) =>
  new Market(await readClosingSources(new Reader(server), dayOf(date)), { endOf: dayOf(date) });
const noon = (date) => `${dayOf(date)}T12:00:00Z`;

describe.concurrent('a past day', () => {
  test('closes at its last tick, else at the first later close, in whatever order ticks came', async ({
    brokerage,
  }) => {
    const { feed } = brokerage;
    const random = seededRandom(7);
    const below = (count) => Math.floor(random.between(0, count));
    const symbols = ['A', 'B', 'C', 'D', 'E'];
    await feed.symbols(...symbols.map((symbol) => cfd(symbol, 'USD')));
    const ticks = Array.from({ length: 60 }, (_, index) => ({
      symbol: symbols[below(1 + index / 15)],
      bid: String(index + 1),
      ask: '99',
      time: `${dayOf(2 + below(2 + index / 4))}T1${below(3)}:00:00Z`,
    }));
    for (let start = 0; start < ticks.length; start += 5)
      await feed.send({ quotes: ticks.slice(start, start + 5) });

    const inOrder = ticks.toSorted((a, b) => a.time.localeCompare(b.time));
    for (let date = 1; date <= 19; date++) {
      const market = await marketOn(brokerage, date);
      for (const symbol of symbols) {
        const own = inOrder.filter((tick) => tick.symbol === symbol);
        const lastBy = (day) => own.findLast(({ time }) => time.slice(0, 10) <= day);
        const close = lastBy(dayOf(date));
        const { bid, age } = market.bidAsk({ source: feed.source, symbol });
        expect([date, bid.toFixed(), age.later, age.stale]).toEqual([
          date,
          (close ?? lastBy(own[0].time)).bid,
          close ? undefined : [symbol],
          [],
        ]);
      }
    }
  });

  test('converts by a route of its own before a later one, and then by the first', async ({
    brokerage,
  }) => {
    const { feed } = brokerage;
    await feed.symbols('EURUSD', 'GBPUSD', 'EURGBP');
    await feed.quote({ EURUSD: '1', GBPUSD: '2' }, noon(5));
    await feed.quote({ EURUSD: '1.5', EURGBP: '0.8' }, noon(8));
    const rateOn = async (date) => {
      const { known, later } = (await marketOn(brokerage, date)).convert(ONE, 'EUR', 'GBP');
      return [known.toFixed(), later];
    };
    expect(await rateOn(4)).toEqual(['0.5', ['EURUSD', 'GBPUSD']]);
    expect(await rateOn(7)).toEqual(['0.5', undefined]);
    expect(await rateOn(8)).toEqual(['0.8', undefined]);
  });

  test('keeps the definitions that it ended with', async ({ brokerage }) => {
    const { feed } = brokerage;
    for (const [date, maxLeverage] of [
      [3, 10],
      [6, 20],
      [6, 30],
      [9, 40],
    ]) {
      brokerage.setClock(noon(date));
      await feed.symbols(cfd('OIL', 'USD', { maxLeverage }));
    }
    const caps = [1, 5, 6, 8, 9].map(async (date) => {
      return (await marketOn(brokerage, date)).spec({ source: feed.source, symbol: 'OIL' })
        .maxLeverage;
    });
    expect(await Promise.all(caps)).toEqual([10, 10, 30, 30, 40]);
  });
});
