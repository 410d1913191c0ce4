import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decimal, sumDecimals } from '@/domain/decimal';
import { totalsOf, valueSubledger } from '@/domain/status/totals';
import { floatingPlOf } from '@/domain/valuation/floating';
import { negateLeg, sumLegs } from '@/domain/valuation/legs';
import { packLegs } from '@/domain/records/legs';
import { usedMarginOf } from '@/domain/valuation/margin';
import { figuresOf, marginStateOf, valuationOf } from '@/domain/valuation/account';
import { cfd, forex } from '../support/symbols';
import { leg, marketOf, accountState } from './markets';

const EURUSD = forex('EURUSD');
const TERMS = { currency: 'USD', leverage: 100, hedging: 'both', marginCallPct: '100' } as const;

describe('conversion', () => {
  const ROUTES = [
    ['the mid of the direct pair', '2', { EURGBP: ['1.9', '2.1'] }],
    ['else the inverse', '4', { GBPEUR: '0.25' }],
    ['else USD', '3', { EURUSD: '6', GBPUSD: '2' }],
    ['else the first other currency', '5', { EURCHF: '10', GBPCHF: '2' }],
    ['else the next', '7', { JPYGBP: '0.07', EURJPY: '100' }],
  ] as const;

  test.for(ROUTES)('takes %s', (route) => {
    const lastFirst = ROUTES.slice(ROUTES.indexOf(route)).reverse();
    const market = marketOf(Object.assign({}, ...lastFirst.map(([, , prices]) => prices)));
    expect(market.convert(decimal(1), 'EUR', 'GBP').known.toFixed()).toBe(route[1]);
  });

  test('goes through one currency at most', () => {
    const market = marketOf({ EURCHF: '1', USDCHF: '1', GBPUSD: '1' });
    expect(market.convert(decimal(1), 'EUR', 'GBP').missing).toEqual(['EUR/GBP']);
  });

  test('takes the newest quote of a pair, whatever its name, and flags it if stale', () => {
    const prices = { eurusdi: ['2', '2', 30_001], EURUSD: ['3', '3', 40_000] };
    const market = marketOf(prices, { ...EURUSD, symbol: 'eurusdi' });
    const { known, stale } = market.convert(decimal(1), 'EUR', 'USD');
    expect([known.toFixed(), stale]).toEqual(['2', ['eurusdi']]);
  });

  test.for([
    ['XAUUSD', 'XAU', []],
    ['Bitcoin', 'BTC', []],
    ['rubusd.c', 'RUB', []],
    ['RTS50', 'RUB', ['RUB/USD']],
  ] as const)('with the CFD %s, based in %s, lacks %j', ([symbol, baseCurrency, missing]) => {
    const market = marketOf({ [symbol]: '2' }, cfd(symbol, 'USD', { baseCurrency }));
    expect(market.convert(decimal(1), baseCurrency, 'USD').missing).toEqual(missing);
  });

  test.for([
    ['GBX', 'GBP', '0.01'],
    ['ZAR', 'ZAC', '100'],
    ['USX', 'USC', '1'],
    ['EUC', 'USC', '1.25'],
    ['USC', 'EUR', '0.008'],
  ] as const)('makes one %s in %s %s', ([from, to, worth]) => {
    expect(marketOf({ EURUSD: '1.25' }).convert(decimal(1), from, to).known.toFixed()).toBe(worth);
  });

  test('reads no currency from a symbol’s name', () => {
    const market = marketOf({ EURUSD: '2' }, cfd('EURUSD', 'USD'));
    expect(market.convert(decimal(1), 'EUR', 'USD').missing).toEqual(['EUR/USD']);
  });
});

test('summed legs give the P/L of their positions one by one, and close to nothing', () => {
  const scaled = (max, exponent) =>
    fc.integer({ min: 1, max }).map((digits) => decimal(`${digits}e-${exponent}`).toFixed());
  const trades = fc.array(fc.tuple(fc.constantFrom('buy', 'sell'), scaled(1e8, 2), scaled(3e5, 5)));
  const [bid, ask] = ['1.10500', '1.10512'];
  const property = fc.property(trades, (positions) => {
    const legs = positions.map((position) => leg(EURUSD, ...position));
    const summed = sumLegs(legs);
    const each = positions.map(([side, lots, open]) =>
      (side === 'buy' ? decimal(bid).minus(open) : decimal(open).minus(ask)).times(lots).times(1e5),
    );
    const { known } = floatingPlOf(summed, 'USD', marketOf({ EURUSD: [bid, ask] }));
    expect(known.toFixed()).toBe(sumDecimals(each).toFixed());
    expect(sumLegs([...summed, ...legs.map(negateLeg)])).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});

// Two lots bought at 1.0 and one sold at 3.0: the buys have more units, and the sale costs more.
test.for([
  ['forex in its base', '3000', EURUSD, { currency: 'EUR' }],
  ['forex in its quote', '5000', EURUSD, {}],
  ['forex in a third currency', '2400', EURUSD, { currency: 'GBP' }],
  ['a CFD', '2500', { ...EURUSD, margin: 'cfd' }, { currency: 'GBP' }],
  ['a symbol with less leverage', '25000', { ...EURUSD, maxLeverage: 20 }, {}],
  ['a symbol with more leverage', '5000', { ...EURUSD, maxLeverage: 500 }, {}],
  ['a leverage cap with decimals', '200000', { ...EURUSD, maxLeverage: 2.5 }, {}],
  ['a margin rate', '10000', { ...EURUSD, marginRate: '0.02', maxLeverage: 2 }, {}],
  [
    'a fixed margin',
    '750',
    { ...EURUSD, marginPerLot: '500', marginRate: '1' },
    { currency: 'GBP' },
  ],
  ['forex in its quote’s cents', '500000', EURUSD, { currency: 'USC' }],
  ['the lots that are not hedged', '1000', EURUSD, { hedging: 'net' }],
  ['the larger side, in the base', '2000', EURUSD, { hedging: 'larger', currency: 'EUR' }],
  ['the larger side, in the quote', '3000', EURUSD, { hedging: 'larger' }],
] as const)('the margin of %s is %s', ([, margin, spec, terms]) => {
  const legs = [leg(spec, 'buy', '2', '1.0'), leg(spec, 'sell', '1', '3.0')];
  const market = marketOf({ EURUSD: '1.7', EURGBP: '0.8', GBPUSD: '2' }, spec);
  expect(usedMarginOf(legs, { ...TERMS, ...terms }, market).known.toFixed()).toBe(margin);
});

test.for([
  ['stop-out', '50.00', { floatingPl: '500', stopOutPct: '50' }],
  ['call', '50.00', { floatingPl: '500.001', stopOutPct: '50' }],
  ['call', '100.00', { floatingPl: '1000' }],
  ['near', '100.00', { floatingPl: '1000.001' }],
  ['near', '150.00', { balanceMinor: 100000, creditMinor: 50000 }],
  ['safe', '150.00', { floatingPl: '1500.001' }],
  ['safe', null, { usedMargin: '0', balanceMinor: -1 }],
  ['unknown', null, { floatingPl: null }],
] as const)('an account is %s at a printed level of %s', ([state, level, fields]) => {
  const account = accountState({ usedMargin: '1000', ...fields });
  expect([marginStateOf(account), figuresOf(account).marginLevelPct]).toEqual([state, level]);
});

test.for([
  ['price', marketOf({}, EURUSD), 'USD', ['EURUSD'], '1100.00'],
  ['rate', marketOf({ EURUSD: '1.2' }), 'CHF', ['EUR/CHF', 'USD/CHF'], null],
] as const)(
  'with no %s, equity is n/a and never 0',
  ([, market, currency, missing, usedMargin]) => {
    const legs = packLegs([leg(EURUSD, 'buy', '1', '1.1')]);
    const valuation = valuationOf(
      { balanceMinor: 100, creditMinor: 0, legs },
      { ...TERMS, currency },
      market,
    );
    expect(valuation.missing).toEqual(missing);
    expect(figuresOf(valuation)).toMatchObject({
      balance: '1.00',
      floatingPl: null,
      equity: null,
      usedMargin,
    });
  },
);

test('accrued swap is part of equity, and can bring a margin call', () => {
  const legs = packLegs([{ ...leg(EURUSD, 'buy', '1', '1.1'), accruedMinor: -15000 }]);
  const account = { balanceMinor: 120000, creditMinor: 0, legs };
  const valuation = valuationOf(account, TERMS, marketOf({ EURUSD: '1.1' }));
  expect([figuresOf(valuation).equity, valuation.accrued, marginStateOf(valuation)]).toEqual([
    '1050.00',
    '-150.00',
    'call',
  ]);
});

describe('totals', () => {
  const subledgerOf = (currency, baseCurrency, legs, market) => {
    const subledger = { group: { currency }, office: { baseCurrency } };
    return valueSubledger(
      { subledger, legs, balanceMinor: 0, creditMinor: 0, accounts: 1 },
      0,
      market,
    );
  };

  test('go from the quote currency to the account’s, and from there to the office’s', () => {
    const market = marketOf({ EURUSD: '1.25', EURGBP: '0.5', GBPUSD: '1' });
    const subledger = subledgerOf('EUR', 'GBP', [leg(EURUSD, 'buy', '1', '1.24')], market);
    expect(totalsOf([subledger], 'GBP', market).floatingPl).toBe('400.00');
  });

  test('are rounded once, after adding', () => {
    const market = marketOf({ EURUSD: '1.100004' });
    const subledger = subledgerOf('USD', 'USD', [leg(EURUSD, 'buy', '0.01', '1.1')], market);
    expect(totalsOf([subledger], 'USD', market).equity).toBe('0.00');
    expect(totalsOf([subledger, subledger], 'USD', market).equity).toBe('0.01');
  });
});
