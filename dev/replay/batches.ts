import { LIMITS } from '@/domain/limits';
import { keysOf, recordOf } from '@/domain/lists';
import type { Batch } from '@/domain/schemas/feed';
import { instantOf, type Instant } from '@/domain/time';

const MOST = {
  events: LIMITS.batchEvents,
  ticks: LIMITS.batchTicks,
  symbols: LIMITS.batchSymbols,
  bytes: LIMITS.batchBytes,
};
type Size = Record<keyof typeof MOST, number>;

export const sizeOf = (batch: Batch): Size => ({
  events: batch.events.length,
  ticks: batch.quotes.length,
  symbols: batch.symbols.length,
  bytes: Buffer.byteLength(JSON.stringify(batch)),
});

export function exceededLimit(size: Size): string | undefined {
  const unit = keysOf(MOST).find((name) => size[name] > MOST[name]);
  return unit && `${MOST[unit]} ${unit}`;
}

/** Symbols are applied first in a batch, so they must not join what came before them. */
const mayFollow = (earlier: Batch, later: Batch) =>
  earlier.source === later.source && earlier.demo === later.demo && later.symbols.length === 0;

/** Fewer batches with the same effect, each within the feed's limits. */
export function mergeBatches(batches: Batch[]): Batch[] {
  const merged: { batch: Batch; size: Size }[] = [];
  for (const batch of batches) {
    const last = merged.at(-1);
    const size = sizeOf(batch);
    const together = recordOf(keysOf(MOST), (unit) => size[unit] + (last?.size[unit] ?? 0));
    if (last && mayFollow(last.batch, batch) && !exceededLimit(together)) {
      last.batch.quotes.push(...batch.quotes);
      last.batch.events.push(...batch.events);
      last.size = together;
    } else {
      merged.push({
        batch: { ...batch, quotes: [...batch.quotes], events: [...batch.events] },
        size,
      });
    }
  }
  return merged.map(({ batch }) => batch);
}

/** When its last tick or event happened; −∞ where it has none. */
export const endMsOf = ({ quotes, events }: Batch): number =>
  Math.max(...[...quotes, ...events].map(({ time }) => Date.parse(time)));

export function retime(batch: Batch, move: (epochMs: number) => number): Batch {
  const moved = <Item extends { time: Instant }>(item: Item) => ({
    ...item,
    time: instantOf(move(Date.parse(item.time))),
  });
  return { ...batch, quotes: batch.quotes.map(moved), events: batch.events.map(moved) };
}

export const bookTo = (batch: Batch, account: number): Batch => ({
  ...batch,
  events: batch.events.map((event) =>
    'account' in event ? { ...event, account, login: null } : event,
  ),
});
