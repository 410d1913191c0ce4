import type { SymbolSpec } from '../schemas/feed';
import type { Market, Rate } from '../valuation/Market';

// Distances only choose which accounts get valued, and reach no figure, so they may be floats.

/** One thing that a valuation takes from the market. A rate is its value, by whatever route. */
export type Gauge =
  [kind: 'symbol', symbol: string, terms: string] | [kind: 'rate', from: string, to: string];

/** Shares, metals and coins swing more than currencies, so their moves count for a quarter. */
export const CFD_SWING = 4;

/** Added to a price, so that one tick of a penny share is not taken for a crash. */
const CUSHION_TICKS = 1000;

export const swingOf = (spec: SymbolSpec): number => (spec.margin === 'cfd' ? CFD_SWING : 1);

export const cushioned = (price: number, spec: SymbolSpec): number =>
  price + CUSHION_TICKS / 10 ** spec.digits;

export const rateValue = ({ times, per }: Rate): number => times.toNumber() / per.toNumber();

const termsOf = (spec: SymbolSpec) =>
  [spec.baseCurrency, spec.quoteCurrency, spec.margin, spec.maxLeverage, spec.digits].join();

export const symbolGauge = (spec: SymbolSpec): Gauge => ['symbol', spec.symbol, termsOf(spec)];

/** Where a gauge stands on a log scale. Null once its price or rate is gone, or its terms differ. */
export function placesOf(gauge: Gauge, market: Market): number[] | null {
  if (gauge[0] === 'rate') {
    const rate = market.rate(gauge[1], gauge[2]);
    return rate && [Math.log(rateValue(rate))];
  }
  const [, symbol, terms] = gauge;
  const spec = market.spec(symbol);
  const touch = market.touch(symbol);
  if (!spec || !touch || termsOf(spec) !== terms) return null;
  return [touch.bid, touch.ask].map(
    (price) => Math.log(cushioned(price.toNumber(), spec)) / swingOf(spec),
  );
}
