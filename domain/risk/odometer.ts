import type { Market } from '../valuation/Market';
import { CFD_SWING, placesOf, type Gauge } from './gauges';

/**
 * How far the market has travelled for one office. The distance between two markets is the largest
 * move of any gauge, and the reading sums the distances from checkpoint to checkpoint. So no gauge
 * has moved further between two checkpoints than the reading has risen.
 */
export interface Odometer {
  reading: number;
  /** The last checkpoint's marks as JSON; absent before the first. */
  packed?: string;
}

/** An account's `safeUntil` may rest on the gauge until the odometer reads `keepUntil`. */
type Mark = [gauge: Gauge, places: number[], keepUntil: number];

export const NEW_ODOMETER: Odometer = { reading: 0 };

/** Readings are whole millionths: a currency's move of 1% is about 10,000. */
export const MILLIONTHS = 1e6;

/** No account's headroom reaches this far, so a rise of this much has every account valued. */
export const HORIZON = MILLIONTHS / (CFD_SWING + 1);

const marksOf = ({ packed = '[]' }: Odometer) => JSON.parse(packed) as Mark[];

const keyOf = (gauge: Gauge) => gauge.join('\n');

function moveOf([gauge, before]: Mark, market: Market): number {
  const places = placesOf(gauge, market);
  const moves = before.map((place, index) => Math.abs((places?.[index] ?? Infinity) - place));
  return Math.min(HORIZON, Math.ceil(Math.max(...moves) * MILLIONTHS));
}

/** The distance from the last checkpoint to this market, rounded up. */
export const driftOf = (odometer: Odometer, market: Market): number =>
  marksOf(odometer).reduce((drift, mark) => Math.max(drift, moveOf(mark, market)), 0);

/** Whether it will follow these gauges for as long as any headroom given now can last. */
export function follows(odometer: Odometer, gauges: readonly Gauge[]): boolean {
  const lasting = marksOf(odometer).filter(([, , until]) => until >= odometer.reading + HORIZON);
  const keys = new Set(lasting.map(([gauge]) => keyOf(gauge)));
  return gauges.every((gauge) => keys.has(keyOf(gauge)));
}

/** A checkpoint at this market. It takes on `gauges`, and lets go of those that nothing rests on. */
export function advance(odometer: Odometer, market: Market, gauges: readonly Gauge[]): Odometer {
  const reading = odometer.reading + driftOf(odometer, market);
  const wanted = new Map<string, [Gauge, number]>();
  for (const [gauge, , keepUntil] of marksOf(odometer))
    wanted.set(keyOf(gauge), [gauge, keepUntil]);
  for (const gauge of gauges) wanted.set(keyOf(gauge), [gauge, reading + 2 * HORIZON]);

  const marks = [...wanted.values()].flatMap(([gauge, keepUntil]): Mark[] => {
    const places = keepUntil > reading && placesOf(gauge, market);
    return places ? [[gauge, places, keepUntil]] : [];
  });
  return { reading, packed: JSON.stringify(marks) };
}
