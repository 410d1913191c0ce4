import { decimal } from '../decimal';
import { ascending } from '../lists';
import type { Position, Side } from '../records/history';

/** Open positions of one symbol and side, summed. Floating P/L and margin are linear in these. */
export interface Leg {
  symbol: string;
  side: Side;
  positions: number;
  lots: string;
  /** Lots × contract size. */
  units: string;
  /** Units × open price. */
  cost: string;
}

/** As much of a leg as valuing it takes. */
export type LegSums = Pick<Leg, 'symbol' | 'side' | 'units' | 'cost'>;

/** Legs as JSON: their sums pass 2^63, and one string is cheap to read and needs no index. */
export type PackedLegs = string;

export const packLegs = (legs: readonly Leg[]): PackedLegs => JSON.stringify(legs);

export const unpackLegs = (packed: PackedLegs): Leg[] => JSON.parse(packed) as Leg[];

export function legOf(
  position: Pick<Position, 'symbol' | 'side' | 'volume' | 'contractSize' | 'openPrice'>,
): Leg {
  const lots = decimal(position.volume);
  const units = lots.times(position.contractSize);
  return {
    symbol: position.symbol,
    side: position.side,
    positions: 1,
    lots: lots.toFixed(),
    units: units.toFixed(),
    cost: units.times(position.openPrice).toFixed(),
  };
}

const negate = (value: string) => decimal(value).neg().toFixed();
const add = (a: string, b: string) => decimal(a).plus(b).toFixed();

export const negateLeg = (leg: Leg): Leg => ({
  ...leg,
  positions: -leg.positions,
  lots: negate(leg.lots),
  units: negate(leg.units),
  cost: negate(leg.cost),
});

const mergeLeg = (a: Leg, b: Leg): Leg => ({
  ...a,
  positions: a.positions + b.positions,
  lots: add(a.lots, b.lots),
  units: add(a.units, b.units),
  cost: add(a.cost, b.cost),
});

const keyOf = (leg: Leg) => `${leg.symbol} ${leg.side}`;

/** Applies changes to whole legs. A leg whose last position has closed is dropped. */
export function addLegs(legs: readonly Leg[], changes: readonly Leg[]): Leg[] {
  const byKey = new Map(legs.map((leg) => [keyOf(leg), leg]));
  for (const change of changes) {
    const leg = byKey.get(keyOf(change));
    byKey.set(keyOf(change), leg ? mergeLeg(leg, change) : change);
  }
  return [...byKey]
    .sort(([a], [b]) => ascending(a, b))
    .map(([, leg]) => leg)
    .filter((leg) => leg.positions !== 0);
}

/** `addLegs` on packed legs. A trade mostly changes one leg of many, and only that one is parsed. */
export function addToPacked(packed: PackedLegs, changes: readonly Leg[]): PackedLegs {
  const [change, another] = changes;
  if (!change) return packed;
  // Quotation marks in a symbol are escaped, so this text can only be the start of that leg.
  const head = JSON.stringify({ symbol: change.symbol, side: change.side }).slice(0, -1);
  const start = another ? -1 : packed.indexOf(head);
  if (start >= 0) {
    const end = packed.indexOf('}', start + head.length) + 1;
    const [leg] = addLegs(unpackLegs(`[${packed.slice(start, end)}]`), changes);
    if (leg) return packed.slice(0, start) + JSON.stringify(leg) + packed.slice(end);
  }
  return packLegs(addLegs(unpackLegs(packed), changes));
}

export const countPositions = (legs: readonly Leg[]): number =>
  legs.reduce((count, leg) => count + leg.positions, 0);
