import { ONE } from '../decimal';
import { memoised } from '../memoised';
import { fromMinor } from '../money';
import type { Leg } from '../records/legs';
import { leverageOf, marginBasisOf, type MarginTerms } from './margin';
import type { Instrument, Market } from './Market';
import { isPartial, type Valued } from './valued';

// Floats rule accounts out here, so that few need an exact value. They never give a figure or an
// order. Where a price or a rate is missing they are NaN, which fails every comparison.

export interface Bounds {
  atLeast: number;
  atMost: number;
}

/** Far more than binary floats lose in these sums, as a share of the terms' sizes. */
const SLACK = 1e-10;

export const floatOf = (figure: Valued): number =>
  isPartial(figure) ? NaN : figure.known.toNumber();

/** What a leg's sums are multiplied by to give its figures in `currency`. */
function weightsOf(instrument: Instrument, currency: string, market: Market) {
  const spec = market.spec(instrument);
  const price = market.bidAsk(instrument);
  if (!spec || !price) return null;
  const basis = marginBasisOf(spec, currency);
  return {
    spec,
    bid: price.bid.toNumber(),
    ask: price.ask.toNumber(),
    rate: floatOf(market.convert(ONE, spec.quoteCurrency, currency)),
    marginOn: basis.sum,
    margin: floatOf(market.convert(ONE, basis.currency, currency)) * Number(basis.times),
  };
}

/** Bounds on the figures of one group's accounts, in its currency. */
export function estimatorOf(terms: MarginTerms, market: Market) {
  const minor = fromMinor(1, terms.currency).toNumber();
  const weigh = memoised((source: string) =>
    memoised((symbol: string) => weightsOf({ source, symbol }, terms.currency, market)),
  );

  /** Booked money plus floating P/L. */
  function worth(bookedMinor: number, legs: readonly Leg[]): Bounds {
    let sum = bookedMinor * minor;
    let size = Math.abs(sum);
    for (const leg of legs) {
      const weights = weigh(leg.source)(leg.symbol);
      if (!weights) return { atLeast: NaN, atMost: NaN };
      const isBuy = leg.side === 'buy';
      const value = Number(leg.units) * (isBuy ? weights.bid : weights.ask) * weights.rate;
      const cost = Number(leg.cost) * weights.rate;
      const accrued = leg.accruedMinor * minor;
      sum += (isBuy ? value - cost : cost - value) + accrued;
      size += Math.abs(value) + Math.abs(cost) + Math.abs(accrued);
    }
    return { atLeast: sum - size * SLACK, atMost: sum + size * SLACK };
  }

  /** That of both sides, which no hedging rule exceeds. */
  function mostMargin(legs: readonly Leg[], ownLeverage: number | null): number {
    let sum = 0;
    for (const leg of legs) {
      const weights = weigh(leg.source)(leg.symbol);
      if (!weights) return NaN;
      const leverage = leverageOf(weights.spec, ownLeverage ?? terms.leverage);
      sum += (Math.max(Number(leg[weights.marginOn]), 0) * weights.margin) / leverage;
    }
    return sum * (1 + SLACK);
  }

  return { worth, mostMargin };
}
