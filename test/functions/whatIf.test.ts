import fc from 'fast-check';
import { expect } from 'vitest';
import { decimal, sumDecimals } from '@/domain/decimal';
import { dump } from '../support/dump';
import { openEvent } from '../support/feedEvents';
import { diceOf } from '../support/riskModel';
import { test } from '../support/serverTest';
import { cfd, forex } from '../support/symbols';

const PRICES = {
  EURUSD: ['1.1', '1.1002'],
  'EURUSD.pro': ['1.1001', '1.1001'],
  GBPUSD: ['1.25', '1.2503'],
  USDJPY: ['150', '150.02'],
  GOLD: ['2000', '2000.4'],
};
const SYMBOLS = Object.keys(PRICES);
const GOLD = cfd('GOLD', 'USD', { contractSize: 100 });

/** Three currencies and hedging rules, own leverages, accruals, and one account left in debt. */
async function mixedBook(brokerage) {
  const { feed } = brokerage;
  const dice = diceOf(19);
  await feed.symbols('EURUSD', forex('EURUSD.pro'), 'GBPUSD', 'USDJPY', GOLD);
  const { office, client, account: debtor } = await brokerage.desk();
  await feed.close(await feed.open(debtor), '-4100');

  const events = [];
  for (const [currency, hedging] of Object.entries({ USD: 'both', EUR: 'larger', GBP: 'net' })) {
    const group = await brokerage.group(office, { currency, hedging, stopOutPct: '50' });
    for (let count = 0; count < 14; count++) {
      const leverage = dice.pick([null, 30, 200]);
      const { number: account } = await brokerage.account(group, { clientId: client.id, leverage });
      events.push({ kind: 'money', account, type: 'deposit', amount: `${500 + dice.below(6000)}` });
      for (const position of [`${account}a`, `${account}b`, `${account}c`]) {
        const [symbol, side] = [dice.pick(SYMBOLS), dice.pick(['buy', 'sell'])];
        events.push(openEvent({ account }, position, { symbol, side, price: PRICES[symbol][0] }));
        events.push({ kind: 'accrual', position, amount: `-${dice.below(300)}.17` });
      }
    }
  }
  await feed.events(...events);
}

async function wholeWatch({ admin }, input = {}) {
  const {
    next,
    rows,
    counts,
    uncovered,
    belowZero,
    owed,
    missing,
    heldEvents,
    floatingPl,
    floatingPlChange,
  } = await admin.call('getMarginWatch', input);
  const later = next ? (await wholeWatch({ admin }, { ...input, cursor: next })).watch.rows : [];
  const watch = {
    rows: [...rows, ...later],
    counts,
    uncovered,
    belowZero,
    owed,
    missing,
    heldEvents,
  };
  return { watch, floatingPl, floatingPlChange };
}

test('a what-if equals the margin watch after those prices really arrive', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  await mixedBook(brokerage);
  const shock = fc.record({
    symbol: fc.constantFrom(...SYMBOLS),
    pct: fc.integer({ min: -900, max: 900 }).map((hundredths) => String(hundredths / 100)),
  });
  const some = fc.uniqueArray(shock, { minLength: 1, selector: ({ symbol }) => symbol });
  const seen = [];

  const property = fc.asyncProperty(some, async (shocks) => {
    await feed.quote(PRICES);
    const before = await admin.call('getStatus');
    const supposed = await wholeWatch(brokerage, { shocks });

    const moved = ({ symbol, pct }) =>
      PRICES[symbol].map((price) => decimal(pct).div(100).plus(1).times(price).toFixed());
    await feed.quote(Object.fromEntries(shocks.map((one) => [one.symbol, moved(one)])));
    const [{ watch }, after] = [await wholeWatch(brokerage), await admin.call('getStatus')];
    expect(supposed.watch).toEqual(watch);
    expect(supposed.floatingPl).toBe(after.floatingPl);
    expect(Number(supposed.floatingPlChange)).toBeCloseTo(after.floatingPl - before.floatingPl, 1);

    const { rows } = await admin.call('getBreakdown', { figure: 'equity', smallestFirst: true });
    const debts = rows.map(({ value }) => value).filter((value) => Number(value) < 0);
    expect(watch).toMatchObject({ belowZero: debts.length, owed: '4100.00', heldEvents: 0 });
    expect(Number(watch.uncovered)).toBeCloseTo(-sumDecimals(debts), 1);
    seen.push(watch.rows.map(({ state }) => state));
  });
  await fc.assert(property, { seed: 19, numRuns: 10, endOnFailure: true });
  expect(new Set(seen.flat())).toEqual(new Set(['stop-out', 'call', 'near', 'negative']));
  expect(Math.max(...seen.map(({ length }) => length))).toBeGreaterThan(25);
});

test('a shocked pair moves the conversions of those who do not hold it, and nothing is stored', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const { account } = await brokerage.desk({ group: { currency: 'EUR' } });
  await admin.post(account, 'deposit', '4000');
  await feed.symbols('EURUSD', GOLD);
  await feed.quote({ EURUSD: '1.25', GOLD: '2000' }, new Date(Date.now() - 60_000).toISOString());
  await feed.open(account, { symbol: 'GOLD', price: '2000' });
  const stored = await dump(brokerage.server.db);

  const gold = { symbol: 'GOLD', pct: '-3' };
  expect(await admin.call('getMarginWatch', { shocks: [gold] })).toMatchObject({
    rows: [{ state: 'call', equity: '-800.00', usedMargin: '1600.00' }],
    ...{ currency: 'USD', uncovered: '1000.00', floatingPl: '-6000.00', stale: ['EURUSD', 'GOLD'] },
  });
  const shocks = [gold, { symbol: 'EURUSD', pct: '-20' }];
  expect(await admin.call('getMarginWatch', { shocks })).toMatchObject({
    rows: [{ equity: '-2000.00', usedMargin: '2000.00' }],
    uncovered: '2000.00',
  });
  expect(await admin.call('getMarginWatch')).toMatchObject({ rows: [], uncovered: '0.00' });
  expect(await dump(brokerage.server.db)).toEqual(stored);
});

test('a shock that could mislead is refused', async ({ brokerage }) => {
  await brokerage.feed.symbols(GOLD);
  await brokerage.feed.quote({ GOLD: '2000' });
  const refusalOf = (...moves) =>
    brokerage.admin
      .call('getMarginWatch', { shocks: moves.map(([symbol, pct]) => ({ symbol, pct })) })
      .catch(({ details }) => Object.values(details.fields).join());
  expect(await refusalOf(['GLOD', '-3'])).toBe('no-price');
  expect(await refusalOf(['GOLD', '-100'])).toBe('price-move');
  expect(await refusalOf(['GOLD', '1000.01'])).toBe('price-move');
  expect(await refusalOf(['GOLD', '3%'])).toBe('not-a-number');
  expect(await refusalOf(['GOLD', '1'], ['GOLD', '2'])).toBe('taken');
});
