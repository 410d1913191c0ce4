import { expect, test } from 'vitest';
import { decimal } from '@/domain/decimal';
import { packLegs } from '@/domain/records/legs';
import { marginPricesOf } from '@/domain/risk/marginPrices';
import { marginStateOf, valuationOf } from '@/domain/valuation/account';
import { forex } from '../support/symbols';
import { leg, marketOf } from './markets';

const PRICES = { EURUSD: '1.1', USDJPY: '150', GBPUSD: '1.25' };
const TERMS = {
  currency: 'USD',
  leverage: 100,
  hedging: 'both',
  marginCallPct: '100',
  stopOutPct: '50',
};

const lots = (symbol, side, volume) => leg(forex(symbol), side, volume, PRICES[symbol]);
const holding = (balance, ...legs) => ({
  ...{ balanceMinor: balance * 100, creditMinor: 0, leverage: null, type: 'live' },
  legs: packLegs(legs),
});
const pricesOf = (account, terms = {}, prices = {}) =>
  marginPricesOf(account, { ...TERMS, ...terms }, marketOf({ ...PRICES, ...prices }));

test('a buyer is given bids, and a seller asks', () => {
  const spread = { EURUSD: ['1.1', '1.1002'] };
  expect(pricesOf(holding(5000, lots('EURUSD', 'buy', '1')), {}, spread)).toEqual({
    ...{ symbol: 'EURUSD', side: 'buy', now: '1.10000', call: '1.06100', stopOut: '1.05550' },
  });
  expect(
    pricesOf(holding(5000, lots('EURUSD', 'sell', '1')), { stopOutPct: null }, spread),
  ).toEqual({
    ...{ symbol: 'EURUSD', side: 'sell', now: '1.10020', call: '1.13900' },
  });
});

test('a level that has been passed keeps its price', () => {
  const account = holding(5000, lots('EURUSD', 'buy', '1'));
  expect(pricesOf(account, {}, { EURUSD: '1.058' })).toMatchObject({
    call: '1.06100',
    stopOut: '1.05550',
  });
});

const CASES = ['USD', 'EUR', 'GBP'].flatMap((currency) =>
  ['EURUSD', 'USDJPY'].flatMap((symbol) => ['buy', 'sell'].map((side) => [side, symbol, currency])),
);

test.for(CASES)(
  'a %s of %s in %s changes state at exactly those prices',
  ([side, symbol, currency]) => {
    const largest = { ...lots(symbol, side, '2'), accruedMinor: -12345 };
    const others = [lots('GBPUSD', 'buy', '3'), lots('GBPUSD', 'sell', '2.5')];
    const account = { ...holding(15_000, largest, ...others), leverage: 200 };
    const stateAt = (price) =>
      marginStateOf(
        valuationOf(account, { ...TERMS, currency }, marketOf({ ...PRICES, [symbol]: price })),
      );
    const point = `${side === 'buy' ? '' : '-'}1e-${forex(symbol).digits}`;

    const { call, stopOut } = pricesOf(account, { currency });
    const prices = [call, stopOut].flatMap((price) => [
      decimal(price).plus(point).toFixed(),
      price,
    ]);
    expect(prices.map(stateAt)).toEqual(['near', 'call', 'call', 'stop-out']);
  },
);

test('there is no price where none would do it, or where a part cannot be valued', () => {
  const long = lots('EURUSD', 'buy', '1');
  expect(pricesOf(holding(200_000, long))).toMatchObject({ call: null, stopOut: null });
  expect(pricesOf(holding(5000))).toBeNull();
  expect(pricesOf(holding(5000, long, lots('EURUSD', 'sell', '1')))).toBeNull();
  expect(pricesOf(holding(5000, long, leg(forex('USDZAR'), 'buy', '0.01', '18')))).toBeNull();
});
