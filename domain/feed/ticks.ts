import { decimal, roundTo } from '../decimal';
import type { Price, Quote, QuoteCloses } from '../records/prices';
import type { Tick } from '../schemas/symbols';
import type { Day, Instant } from '../time';

export const CLOSE_INTERVAL_MS = 5 * 60_000;

const closeStartMs = (time: Instant): number =>
  Math.floor(Date.parse(time) / CLOSE_INTERVAL_MS) * CLOSE_INTERVAL_MS;

/** What a batch's ticks did to one symbol. */
export interface SymbolMove {
  price: Price;
  /** The intervals that ended. The running one closes at the latest bid, and is not stored. */
  closes: QuoteCloses['closes'];
  startsDay: boolean;
}

interface TickContext {
  prices: ReadonlyMap<string, Price>;
  isKnown: (symbol: string) => boolean;
  now: Instant;
  dayOf: (time: Instant) => Day;
}

function advance(move: SymbolMove | undefined, { time, ...tick }: Tick, day: Day): SymbolMove {
  const latest = { ...tick, day, updatedAt: time };
  if (move?.price.day !== day) {
    const referenceBid = move?.price.bid ?? tick.bid;
    return {
      price: { ...latest, high: tick.bid, low: tick.bid, referenceBid },
      closes: {},
      startsDay: true,
    };
  }

  const { price, closes } = move;
  const bid = decimal(tick.bid);
  const runningSince = closeStartMs(price.updatedAt);
  return {
    ...move,
    price: {
      ...price,
      ...latest,
      high: bid.gt(price.high) ? tick.bid : price.high,
      low: bid.lt(price.low) ? tick.bid : price.low,
    },
    closes: runningSince === closeStartMs(time) ? closes : { ...closes, [runningSince]: price.bid },
  };
}

/** Drops ticks that are late, crossed, not above zero or of an unknown symbol, and folds the rest. */
export function foldTicks(ticks: readonly Tick[], { prices, isKnown, now, dayOf }: TickContext) {
  const moves = new Map<string, SymbolMove>();
  let dropped = 0;
  for (const tick of ticks) {
    const stored = prices.get(tick.symbol);
    const move =
      moves.get(tick.symbol) ?? (stored && { price: stored, closes: {}, startsDay: false });
    const time = tick.time < now ? tick.time : now;
    const bid = decimal(tick.bid);
    const isLate = move !== undefined && time < move.price.updatedAt;
    if (isLate || bid.lte(0) || bid.gt(tick.ask) || !isKnown(tick.symbol)) dropped += 1;
    else moves.set(tick.symbol, advance(move, { ...tick, time }, dayOf(time)));
  }
  return { moves: [...moves.values()], dropped };
}

export function quoteOf(price: Price, digits: number): Quote {
  const change = decimal(price.bid).minus(price.referenceBid);
  return { ...price, digits, changePct: roundTo(change.times(100).div(price.referenceBid), 2) };
}
