import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { decimal } from '@/domain/decimal';
import { periodsOf, termsOf } from '@/domain/ledger/periods';
import { shiftDay } from '@/domain/time';
import { rankAll, rankSlice } from '@/domain/status/ranking';
import { addToPacked, negateLeg, sumLegs } from '@/domain/valuation/legs';
import { packLegs, unpackLegs } from '@/domain/records/legs';
import { quotient } from '@/domain/valuation/quotient';
import { leg, marketOf } from './markets';

// Each quick way must give what the plain way gives.

const SEEDED = { seed: 7, numRuns: 300 };

const legsOf = (...symbols) =>
  fc.array(
    fc
      .tuple(
        fc.constantFrom(...symbols),
        fc.constantFrom('buy', 'sell'),
        fc.constantFrom('0.01', '1', '2.5', '9000000'),
        fc.constantFrom('1.1', '1.1000000000000001', '1.25', '150.123'),
      )
      .map(([symbol, ...terms]) => leg({ symbol, contractSize: 100000 }, ...terms)),
    { maxLength: 4 },
  );

test('a quotient equals long division', () => {
  const number = fc
    .tuple(fc.oneof(fc.bigInt(), fc.integer({ min: -8, max: 8 })), fc.integer({ min: -45, max: 9 }))
    .map(([digits, exponent]) => decimal(`${digits}e${exponent}`));
  const halves = [
    [decimal('1e-30'), decimal(2)],
    [decimal('-3e-30'), decimal(2)],
  ];
  fc.assert(
    fc.property(number, number, (above, below) => {
      fc.pre(!below.eq(0));
      expect(quotient(above, below).toFixed()).toBe(above.div(below).toFixed());
    }),
    { ...SEEDED, numRuns: 3000, examples: halves },
  );
});

test('changing packed legs in place equals unpacking them all', () => {
  const legs = legsOf('EURUSD', 'EUR', 'live-1', 'EUR buy');
  fc.assert(
    fc.property(legs, legs, fc.nat(4), (held, opened, closed) => {
      const before = sumLegs(held);
      const changes = [...held.slice(0, closed).map(negateLeg), ...opened];
      for (const some of [changes, ...changes.map((change) => [change])])
        expect(new Set(unpackLegs(some.reduce(addToPacked, packLegs(before))))).toEqual(
          new Set(sumLegs([...before, ...some])),
        );
    }),
    SEEDED,
  );
});

test('a slice equals that of the whole ranking, with ties and with prices and rates missing', () => {
  const market = marketOf({ EURUSD: '1.1', USDJPY: ['150.12', '150.14'], ZARMXN: '1.2' });
  const subledgers = [
    ['USD', 'USD'],
    ['EUR', 'JPY'],
    ['JPY', 'EUR'],
    ['KWD', 'USD'],
  ].map(([currency, baseCurrency]) => ({ group: { currency }, office: { baseCurrency } }));
  const account = fc.record({
    subledger: fc.constantFrom(...subledgers),
    bookedMinor: fc.oneof(fc.constantFrom(0, 1, -1, 2 ** 53 - 1, 2 ** 53 - 2), fc.integer()),
    legs: legsOf('EURUSD', 'USDJPY', 'ZARMXN', 'GBPUSD').map((all) => sumLegs(all)),
  });

  const some = fc.array(account, { size: 'medium', maxLength: 30 });
  fc.assert(
    fc.property(some, fc.nat(32), fc.nat(8), (drawn, start, extra) => {
      const accounts = drawn.map((one, number) => ({ ...one, number }));
      const slice = [start, start + extra + 1];
      for (const direction of [1, -1])
        expect(rankSlice(accounts, slice, 'USD', market, direction)).toEqual(
          rankAll(accounts, 'USD', market, direction).slice(...slice),
        );
    }),
    SEEDED,
  );
});

test('a slice deep in a long ranking values few accounts exactly', () => {
  const market = marketOf({ EURUSD: '1.1' });
  const subledger = { group: { currency: 'EUR' }, office: { baseCurrency: 'EUR' } };
  const accounts = Array.from({ length: 1000 }, (_, n) => ({
    subledger,
    number: n,
    bookedMinor: n,
    legs: [],
  }));
  const convert = vi.spyOn(market, 'convert');
  expect(rankSlice(accounts, [500, 502], 'USD', market)).toMatchObject([
    { number: 499 },
    { number: 498 },
  ]);
  expect(convert.mock.calls.length).toBeLessThan(10);
});

test('the years, months and days chosen for a range count each of its days once, and are few', () => {
  const day = fc.nat(900).map((days) => shiftDay('2023-11-20', days));
  const range = fc
    .tuple(day, day)
    .map((ends) => ({ from: [...ends].sort()[0], to: [...ends].sort()[1] }));
  fc.assert(
    fc.property(range, range, (asked, booked) => {
      const signs = new Map(termsOf(asked, booked).map(({ period, sign }) => [period, sign]));
      const wrong = [];
      for (let one = booked.from; one <= booked.to; one = shiftDay(one, 1)) {
        const times = periodsOf(one).reduce((sum, period) => sum + (signs.get(period) ?? 0), 0);
        if (times !== Number(one >= asked.from && one <= asked.to)) wrong.push(one);
      }
      expect(wrong).toEqual([]);
      expect(signs.size).toBeLessThan(48);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
