import { ONE } from '../decimal';
import { groupBy } from '../lists';
import { memoised, weaklyMemoised } from '../memoised';
import { fromMinor } from '../money';
import type { Leg } from '../records/legs';
import type { Bounds } from './bounds';
import { leverageOf, marginBasisOf, type MarginTerms } from './margin';
import type { Instrument, Market } from './Market';
import { isPartial, type Valued } from './valued';

// Floats bound each account's figures here, so that few need an exact value. They never give a
// figure or an order. Where a price or a rate is missing they are NaN, which fails every comparison.

/** Far more than binary floats lose in these sums, as a share of the terms' sizes. */
const SLACK = 1e-10;

const around = (sum: number, size: number): Bounds => ({
  atLeast: sum - size * SLACK,
  atMost: sum + size * SLACK,
});

export const floatOf = (figure: Valued): number =>
  isPartial(figure) ? NaN : figure.known.toNumber();

/** One object for each that was ever held, which a map finds faster than two names. */
const instrumentOf = memoised((source: string) =>
  memoised((symbol: string): Instrument => ({ source, symbol })),
);

const floatLegOf = ({ source, symbol, side, lots, units, cost, accruedMinor }: Leg) => ({
  instrument: instrumentOf(source)(symbol),
  isBuy: side === 'buy',
  lots: Number(lots),
  units: Number(units),
  cost: Number(cost),
  accruedMinor,
});
type FloatLeg = ReturnType<typeof floatLegOf>;

/** A warm function keeps its roster lines, and so these too. */
const floatLegsOf = weaklyMemoised((legs: readonly Leg[]) => legs.map(floatLegOf));

/** The buys and the sells of each symbol that is held both ways. */
const hedgesOf = weaklyMemoised((legs: FloatLeg[]) =>
  [...groupBy(legs, ({ instrument }) => instrument.symbol).values()]
    .filter((some) => some.some(({ isBuy }) => isBuy !== some[0].isBuy))
    .map((some) => ({
      buys: some.filter(({ isBuy }) => isBuy),
      sells: some.filter(({ isBuy }) => !isBuy),
    })),
);

const unitsOf = (legs: FloatLeg[]) => legs.reduce((sum, { units }) => sum + units, 0);

/** Gives what a leg's sums are multiplied by to give its figures in `currency`. */
function weigherOf(currency: string, market: Market) {
  const rateOf = memoised((from: string) => floatOf(market.convert(ONE, from, currency)));
  return memoised((instrument: Instrument) => {
    const spec = market.spec(instrument);
    const price = market.bidAsk(instrument);
    if (!spec || !price) return null;
    const basis = marginBasisOf(spec, currency);
    return {
      spec,
      bid: price.bid.toNumber(),
      ask: price.ask.toNumber(),
      rate: rateOf(spec.quoteCurrency),
      marginOn: basis.sum,
      margin: rateOf(basis.currency) * Number(basis.times),
    };
  });
}

const weighersOf = weaklyMemoised((market: Market) =>
  memoised((currency: string) => weigherOf(currency, market)),
);

/** Bounds on the figures of one group's accounts, in its currency. */
export function estimatorOf(terms: MarginTerms, market: Market) {
  const minor = fromMinor(1, terms.currency).toNumber();
  const weigh = weighersOf(market)(terms.currency);

  /** Booked money plus floating P/L. */
  function worth(bookedMinor: number, legs: readonly Leg[]): Bounds {
    let sum = bookedMinor * minor;
    let size = Math.abs(sum);
    if (legs.length === 0) return around(sum, size);
    for (const leg of floatLegsOf(legs)) {
      const weights = weigh(leg.instrument);
      if (!weights) return around(NaN, NaN);
      const value = leg.units * (leg.isBuy ? weights.bid : weights.ask) * weights.rate;
      const cost = leg.cost * weights.rate;
      const accrued = leg.accruedMinor * minor;
      sum += (leg.isBuy ? value - cost : cost - value) + accrued;
      size += Math.abs(value) + Math.abs(cost) + Math.abs(accrued);
    }
    return around(sum, size);
  }

  function unhedgedMargin(legs: FloatLeg[], leverage: number): number {
    let sum = 0;
    for (const leg of legs) {
      const weights = weigh(leg.instrument);
      if (!weights) return NaN;
      const size = Math.max(leg[weights.marginOn], 0) * weights.margin;
      sum += size / leverageOf(weights.spec, leverage);
    }
    return sum;
  }

  function margin(legs: readonly Leg[], ownLeverage: number | null): Bounds {
    const leverage = ownLeverage ?? terms.leverage;
    const floats = floatLegsOf(legs);
    const size = unhedgedMargin(floats, leverage);
    let sum = size;
    for (const { buys, sells } of terms.hedging === 'both' ? [] : hedgesOf(floats)) {
      const [ofBuys, ofSells] = [unhedgedMargin(buys, leverage), unhedgedMargin(sells, leverage)];
      const soldPerBought = unitsOf(sells) / unitsOf(buys);
      const hedged =
        terms.hedging === 'net'
          ? Math.max(ofBuys * (1 - soldPerBought), ofSells * (1 - 1 / soldPerBought))
          : Math.max(ofBuys, ofSells);
      sum += hedged - ofBuys - ofSells;
    }
    return around(sum, size);
  }

  return { worth, margin };
}
