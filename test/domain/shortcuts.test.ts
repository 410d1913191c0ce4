import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimal } from '@/domain/decimal';
import { shortlist, valueStake } from '@/domain/status/shortlist';
import { addLegs, addToPacked, negateLeg, packLegs } from '@/domain/valuation/legs';
import { quotient } from '@/domain/valuation/quotient';
import { byRank, rank } from '@/functions/src/status/ranking/ranked';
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

test('a shortlist holds the leaders, with ties and with prices and rates missing', () => {
  const market = marketOf({ EURUSD: '1.1', USDJPY: ['150.12', '150.14'], ZARMXN: '1.2' });
  const books = [
    ['USD', 'USD'],
    ['EUR', 'JPY'],
    ['JPY', 'EUR'],
    ['KWD', 'USD'],
  ].map(([currency, baseCurrency]) => ({ group: { currency }, office: { baseCurrency } }));
  const stake = fc.record({
    book: fc.constantFrom(...books),
    bookedMinor: fc.oneof(fc.constantFrom(0, 1, -1, 2 ** 53 - 1, 2 ** 53 - 2), fc.integer()),
    legs: legsOf('EURUSD', 'USDJPY', 'ZARMXN', 'GBPUSD').map((all) => packLegs(addLegs([], all))),
  });
  const ranking = { scope: { currency: 'USD' }, market };

  fc.assert(
    fc.property(fc.array(stake, { size: 'medium', maxLength: 30 }), fc.nat(20), (drawn, extra) => {
      const stakes = drawn.map((one, number) => ({ ...one, number }));
      const leadersOf = (some) =>
        some
          .map((one) => rank(ranking, one.book, one, valueStake(one, market)))
          .sort(byRank)
          .slice(0, extra + 1);
      expect(leadersOf(shortlist(stakes, extra + 1, 'USD', market))).toEqual(leadersOf(stakes));
    }),
    SEEDED,
  );

  const distinct = [5, 9, 1, 7].map((bookedMinor) => ({ book: books[1], bookedMinor, legs: '[]' }));
  expect(shortlist(distinct, 2, 'USD', market)).toEqual([distinct[1], distinct[3]]);
});
