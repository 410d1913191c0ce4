import { decimal, roundTo } from '../decimal';
import { LIMITS } from '../limits';
import type { Dropped, DropProblem, LastTick, Price, Quote, QuoteCloses } from '../records/prices';
import type { SymbolSpec, Tick } from '../schemas/symbols';
import type { Day, Instant } from '../time';
import { quotient } from '../valuation/quotient';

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
  /** A source's first tick of a symbol carries on the day's figures from these. */
  unsourced?: ReadonlyMap<string, Price>;
  specOf: (symbol: string) => SymbolSpec | undefined;
  now: Instant;
  dayOf: (time: Instant) => Day;
}

function advance(move: SymbolMove | undefined, tick: LastTick): SymbolMove {
  if (move?.price.day !== tick.day) {
    const referenceBid = move?.price.bid ?? tick.bid;
    return {
      price: { ...tick, high: tick.bid, low: tick.bid, referenceBid },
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
      ...tick,
      high: bid.gt(price.high) ? tick.bid : price.high,
      low: bid.lt(price.low) ? tick.bid : price.low,
    },
    closes:
      runningSince === closeStartMs(tick.updatedAt)
        ? closes
        : { ...closes, [runningSince]: price.bid },
  };
}

function problemOf(tick: Tick, spec: SymbolSpec | undefined): DropProblem | null {
  if (!spec) return 'unknown-symbol';
  const bid = decimal(tick.bid);
  if (bid.eq(0) || Number(tick.ask) === 0) return 'no-price';
  if (bid.lt(0) && spec.margin === 'forex') return 'negative';
  return bid.gt(tick.ask) ? 'crossed' : null;
}

/** Folds ticks into prices. A late one moves no price, but is `usable` as a past day's close. */
export function foldTicks(ticks: readonly Tick[], context: TickContext) {
  const { prices, unsourced, specOf, now, dayOf } = context;
  let room = LIMITS.symbols - prices.size;
  const moves = new Map<string, SymbolMove>();
  const usable: LastTick[] = [];
  const dropped: Dropped[] = [];
  for (const sent of ticks) {
    const { symbol, bid, ask, time } = sent;
    const isFirst = !prices.has(symbol) && !moves.has(symbol);
    const problem =
      problemOf(sent, specOf(symbol)) ?? (isFirst && room === 0 ? 'too-many-symbols' : null);
    if (problem) {
      dropped.push({ symbol, problem });
      continue;
    }

    const updatedAt = time < now ? time : now;
    const tick = { symbol, bid, ask, day: dayOf(updatedAt), updatedAt };
    usable.push(tick);
    if (isFirst) room -= 1;
    const stored = prices.get(symbol) ?? unsourced?.get(symbol);
    const move = moves.get(symbol) ?? (stored && { price: stored, closes: {}, startsDay: false });
    const isLate = move && updatedAt < move.price.updatedAt;
    if (isLate && !isFirst) dropped.push({ symbol, problem: 'late' });
    else moves.set(symbol, advance(isLate ? undefined : move, tick));
  }
  return { moves: [...moves.values()], usable, dropped };
}

export function quoteOf(price: Price, digits: number): Quote {
  const reference = decimal(price.referenceBid);
  const change = decimal(price.bid).minus(reference);
  return { ...price, digits, changePct: roundTo(quotient(change.times(100), reference.abs()), 2) };
}
