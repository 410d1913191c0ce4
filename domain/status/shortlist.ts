import { ONE } from '../decimal';
import { fromMinor } from '../money';
import { floatingPlOf } from '../valuation/floating';
import { unpackLegs, type Leg, type PackedLegs } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { addValued, exactly, isPartial, type Valued } from '../valuation/valued';
import { convertFromBook, type Book } from './scope';

/** What a figure of one account is made of: booked money, and the floating P/L of some legs. */
export interface Stake {
  book: Book;
  bookedMinor: number;
  legs: PackedLegs;
}

/** Far more than binary floats lose in these sums, as a share of the terms' sizes. */
const SLACK = 1e-10;

export function valueStake({ book, bookedMinor, legs }: Stake, market: Market): Valued {
  const { currency } = book.group;
  const booked = exactly(fromMinor(bookedMinor, currency));
  return addValued(floatingPlOf(unpackLegs(legs), currency, market), booked);
}

function cached<Key, Value>(cache: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!cache.has(key)) cache.set(key, make());
  return cache.get(key) as Value;
}

const weightOf = (figure: Valued) => (isPartial(figure) ? null : figure.known.toNumber());

/** A stake is linear in its money, units and costs, so valuing one of each gives their weights. */
function estimatorOf(currency: string, market: Market) {
  const ofBooks = new Map<Book, { minor: number; rate: number | null }>();
  const ofLegs = new Map<string, { unit: number | null; cost: number | null }>();

  return ({ book, bookedMinor, legs }: Stake) => {
    const own = book.group.currency;
    const weigh = (leg: Leg) => weightOf(floatingPlOf([leg], own, market));
    const { minor, rate } = cached(ofBooks, book, () => ({
      minor: fromMinor(1, own).toNumber(),
      rate: weightOf(convertFromBook(ONE, book, currency, market)),
    }));

    let sum = bookedMinor * minor;
    let size = Math.abs(sum);
    let mayBeUnknown = rate === null;
    for (const leg of unpackLegs(legs)) {
      const { unit, cost } = cached(ofLegs, `${own} ${leg.side} ${leg.symbol}`, () => ({
        unit: weigh({ ...leg, units: '1', cost: '0' }),
        cost: weigh({ ...leg, units: '0', cost: '1' }),
      }));
      const ofUnits = Number(leg.units) * (unit ?? 0);
      const ofCost = Number(leg.cost) * (cost ?? 0);
      sum += ofUnits + ofCost;
      size += Math.abs(ofUnits) + Math.abs(ofCost);
      mayBeUnknown ||= unit === null;
    }
    return {
      // "n/a" ranks below every figure.
      atLeast: mayBeUnknown ? -Infinity : (sum - size * SLACK) * (rate ?? 0),
      atMost: (sum + size * SLACK) * (rate ?? 0),
    };
  };
}

/**
 * The stakes that can be among the `count` largest in `currency`, so that only those need an exact
 * value. Floats rule a stake out here, and never give a figure or an order.
 */
export function shortlist<Entry extends Stake>(
  stakes: readonly Entry[],
  count: number,
  currency: string,
  market: Market,
): Entry[] {
  const estimate = estimatorOf(currency, market);
  const estimates = stakes.map((stake) => ({ stake, ...estimate(stake) }));
  const floors = Float64Array.from(estimates, ({ atLeast }) => atLeast).sort();
  const bar = floors[floors.length - count] ?? -Infinity;
  return estimates.filter(({ atMost }) => atMost >= bar).map(({ stake }) => stake);
}
