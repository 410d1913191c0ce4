import { memoised } from '../memoised';
import { fromMinor } from '../money';
import { floatingPlOf } from './floating';
import type { Leg } from '../records/legs';
import { usedMarginOf, type MarginTerms } from './margin';
import type { Market } from './Market';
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

const NO_SUMS = { source: '', positions: 0, lots: '0', units: '0', cost: '0', accruedMinor: 0 };

/** A figure is linear in a leg's units and cost, so valuing one of each gives their weights. */
function boundsBy(value: (legs: Leg[]) => Valued) {
  const weigher = (side: Leg['side']) =>
    memoised((symbol: string) => ({
      unit: floatOf(value([{ ...NO_SUMS, symbol, side, units: '1' }])),
      cost: floatOf(value([{ ...NO_SUMS, symbol, side, cost: '1' }])),
    }));
  const weigh = { buy: weigher('buy'), sell: weigher('sell') };

  return (legs: readonly Leg[], start = 0): Bounds => {
    let sum = start;
    let size = Math.abs(start);
    for (const leg of legs) {
      const weights = weigh[leg.side](leg.symbol);
      const ofUnits = Number(leg.units) * weights.unit;
      const ofCost = Number(leg.cost) * weights.cost;
      sum += ofUnits + ofCost;
      size += Math.abs(ofUnits) + Math.abs(ofCost);
    }
    return { atLeast: sum - size * SLACK, atMost: sum + size * SLACK };
  };
}

/** Bounds on the figures of one group's accounts, in its currency. */
export function estimatorOf(terms: MarginTerms, market: Market) {
  const minor = fromMinor(1, terms.currency).toNumber();
  const floatingPl = boundsBy((legs) => floatingPlOf(legs, terms.currency, market));
  const marginOfBothSides = boundsBy((legs) => usedMarginOf(legs, terms, market));
  return {
    /** Booked money plus floating P/L. */
    worth: (bookedMinor: number, legs: readonly Leg[]) => floatingPl(legs, bookedMinor * minor),
    mostMargin: (legs: readonly Leg[]) => marginOfBothSides(legs).atMost,
  };
}
