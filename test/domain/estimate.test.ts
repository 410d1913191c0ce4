import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HEDGING_RULES } from '@/domain/records/directory';
import { equityOf, valuationWith } from '@/domain/valuation/account';
import { estimatorOf } from '@/domain/valuation/estimate';
import { legOf, sumLegs } from '@/domain/valuation/legs';
import { Market } from '@/domain/valuation/Market';
import { cfd, forex, sentBy } from '../support/symbols';

const ticksOf = (prices) =>
  Object.entries(prices).map(([symbol, [bid, ask]]) => ({
    symbol,
    bid,
    ask,
    updatedAt: '2024-03-04T10:00:00.000Z',
  }));

const PRICES = {
  EURUSD: ['1.1', '1.10012'],
  GBPUSD: ['1.27', '1.2703'],
  USDJPY: ['150.12', '150.14'],
  OIL: ['-37.63', '-37.5'],
  VOD: ['410', '410.5'],
  FUTURE: ['-0.01', '0.02'],
};
const SPECS = [
  forex('EURUSD'),
  forex('GBPUSD', { marginRate: '0.0333' }),
  forex('USDJPY', { maxLeverage: 3.33 }),
  cfd('OIL', 'USD', { marginRate: '0.01' }),
  cfd('VOD', 'GBX'),
  cfd('FUTURE', 'EUR', { marginPerLot: '1250.5' }),
];
const market = new Market(
  [
    sentBy('A', SPECS, ticksOf(PRICES)),
    sentBy('B', [cfd('OIL', 'USX')], ticksOf({ OIL: ['7000', '7003'] })),
  ],
  { nowMs: 0 },
);

const position = fc.record({
  source: fc.constantFrom('A', 'B'),
  symbol: fc.constantFrom(...Object.keys(PRICES)),
  side: fc.constantFrom('buy', 'sell'),
  volume: fc.constantFrom('0.01', '1', '2.5', '9000'),
  contractSize: fc.constantFrom(0.001, 1000, 100000),
  openPrice: fc.constantFrom('1.1', '1.1000000000000001', '-37.63', '150.123'),
  accruedMinor: fc.oneof(fc.constant(0), fc.integer()),
});
const account = fc.record({
  balanceMinor: fc.integer(),
  creditMinor: fc.constant(0),
  leverage: fc.constantFrom(null, 1, 500),
});
const group = fc.record({
  currency: fc.constantFrom('USD', 'USC', 'EUR', 'JPY'),
  leverage: fc.constantFrom(30, 100),
  hedging: fc.constantFrom(...HEDGING_RULES),
  marginCallPct: fc.constant('100'),
});

test('the estimates bound the exact equity and margin, and closely', () => {
  const property = fc.property(fc.array(position), account, group, (positions, own, terms) => {
    const legs = sumLegs(positions.map(legOf));
    const exact = valuationWith(own, legs, terms, market);
    const { worth, margin } = estimatorOf(terms, market);

    const { atLeast, atMost } = worth(own.balanceMinor, legs);
    expect([equityOf(exact).gte(atLeast), equityOf(exact).lte(atMost)]).toEqual([true, true]);

    const bounds = margin(legs, own.leverage);
    const ofBothSides = valuationWith(own, legs, { ...terms, hedging: 'both' }, market).usedMargin;
    expect(Number(exact.usedMargin)).toBeGreaterThanOrEqual(Math.max(bounds.atLeast, 0));
    expect(Number(exact.usedMargin)).toBeLessThanOrEqual(bounds.atMost);
    expect(bounds.atMost - bounds.atLeast).toBeLessThanOrEqual(Number(ofBothSides) * 0.000001);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});
