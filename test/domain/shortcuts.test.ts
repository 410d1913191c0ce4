import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { decimal } from '@/domain/decimal';
import { rankAll, rankSlice } from '@/domain/status/ranking';
import { addLegs, addToPacked, negateLeg, packLegs } from '@/domain/valuation/legs';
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
  const legs = legsOf('EURUSD', 'EUR', 'a}"b\\', '{"symbol":"EUR","side":"buy",');
  fc.assert(
    fc.property(legs, legs, fc.nat(4), (held, opened, closed) => {
      const before = addLegs([], held);
      const changes = [...held.slice(0, closed).map(negateLeg), ...opened];
      for (const some of [changes, ...changes.map((change) => [change])])
        expect(addToPacked(packLegs(before), some)).toBe(packLegs(addLegs(before, some)));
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
    legs: legsOf('EURUSD', 'USDJPY', 'ZARMXN', 'GBPUSD').map((all) => addLegs([], all)),
  });

  const some = fc.array(account, { size: 'medium', maxLength: 30 });
  fc.assert(
    fc.property(some, fc.nat(32), fc.nat(8), (drawn, start, extra) => {
      const accounts = drawn.map((one, number) => ({ ...one, number }));
      const slice = [start, start + extra + 1];
      expect(rankSlice(accounts, slice, 'USD', market)).toEqual(
        rankAll(accounts, 'USD', market).slice(...slice),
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
