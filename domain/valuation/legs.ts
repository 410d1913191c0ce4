import { decimal } from '../decimal';
import { addMinor, negateMinor } from '../money';
import type { Position } from '../records/history';
import { legKeyOf, packLegs, unpackLegs, type Leg, type PackedLegs } from '../records/legs';

type Lots = Pick<Position, 'source' | 'symbol' | 'side' | 'volume' | 'contractSize' | 'openPrice'>;

export function legOf(position: Lots & Pick<Position, 'accruedMinor' | 'cost'>): Leg {
  const { source, symbol, side, accruedMinor = 0 } = position;
  const lots = decimal(position.volume);
  const units = lots.times(position.contractSize);
  return {
    source,
    symbol,
    side,
    positions: 1,
    lots: lots.toFixed(),
    units: units.toFixed(),
    cost: position.cost ?? units.times(position.openPrice).toFixed(),
    accruedMinor,
  };
}

const negate = (value: string) => decimal(value).neg().toFixed();
const add = (a: string, b: string) => decimal(a).plus(b).toFixed();

export const negateLeg = (leg: Leg): Leg => ({
  ...leg,
  positions: 0 - leg.positions,
  lots: negate(leg.lots),
  units: negate(leg.units),
  cost: negate(leg.cost),
  accruedMinor: negateMinor(leg.accruedMinor),
});

const mergeLeg = (a: Leg, b: Leg): Leg => ({
  ...a,
  positions: a.positions + b.positions,
  lots: add(a.lots, b.lots),
  units: add(a.units, b.units),
  cost: add(a.cost, b.cost),
  accruedMinor: addMinor(a.accruedMinor, b.accruedMinor),
});

const holdsAnything = ({ positions, lots, units, cost, accruedMinor }: Leg) =>
  [positions, lots, units, cost, accruedMinor].some((sum) => Number(sum) !== 0);

/** Adds up legs, and changes to them. One that comes to nothing is dropped. */
export function sumLegs(legs: readonly Leg[]): Leg[] {
  const byKey = new Map<string, Leg>();
  for (const leg of legs) {
    const key = legKeyOf(leg);
    const earlier = byKey.get(key);
    byKey.set(key, earlier ? mergeLeg(earlier, leg) : leg);
  }
  return [...byKey.values()].filter(holdsAnything);
}

/** Unpacks only the leg that changes, however many there are. */
export function addToPacked(packed: PackedLegs, change: Leg): PackedLegs {
  const start = packed.indexOf(legKeyOf(change));
  if (start < 0) return packed + packLegs(sumLegs([change]));
  const next = packed.indexOf('\n', start + 1);
  const end = next < 0 ? packed.length : next;
  const changed = sumLegs([...unpackLegs(packed.slice(start, end)), change]);
  return packed.slice(0, start) + packLegs(changed) + packed.slice(end);
}

export const countPositions = (legs: readonly Leg[]): number =>
  legs.reduce((count, leg) => count + leg.positions, 0);
