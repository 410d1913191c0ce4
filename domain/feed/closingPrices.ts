import { groupBy } from '../lists';
import type { LastTick } from '../records/prices';
import type { Day } from '../time';

const isSame = (a: LastTick, b: LastTick | undefined) =>
  a.updatedAt === b?.updatedAt && a.bid === b.bid && a.ask === b.ask;

/**
 * The day that a source has reached with these ticks, and what they add to each day before it.
 * The newest day needs no closing prices: they are the latest ones.
 */
export function closesAfter(
  ticks: readonly LastTick[],
  stored: ReadonlyMap<string, LastTick>,
  storedDay: Day = '',
) {
  const day = ticks.reduce((newest, tick) => (tick.day > newest ? tick.day : newest), storedDay);
  const past = ticks.filter((tick) => tick.day < day && !isSame(tick, stored.get(tick.symbol)));
  const closesByDay: Map<Day, LastTick[]> = groupBy(past, (tick) => tick.day);
  if (storedDay && storedDay < day)
    closesByDay.set(storedDay, [...stored.values(), ...(closesByDay.get(storedDay) ?? [])]);
  return { day, closesByDay };
}

/** Puts ticks into a day's closing prices, and gives those that are still the last at its end. */
export function mergeCloses(closes: Map<string, LastTick>, ticks: readonly LastTick[]): LastTick[] {
  for (const tick of ticks)
    if (tick.updatedAt >= (closes.get(tick.symbol)?.updatedAt ?? '')) closes.set(tick.symbol, tick);
  return ticks.filter((tick) => closes.get(tick.symbol) === tick);
}

/** Keeps, for each symbol, the last tick of the first day on which it had one. */
export function mergeFirstCloses(firsts: Map<string, LastTick>, ticks: readonly LastTick[]): void {
  for (const tick of ticks) {
    const first = firsts.get(tick.symbol) ?? tick;
    if (tick.day < first.day || (tick.day === first.day && tick.updatedAt >= first.updatedAt))
      firsts.set(tick.symbol, tick);
  }
}
