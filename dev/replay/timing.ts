import { setTimeout as sleep } from 'node:timers/promises';
import type { Batch } from '@/domain/schemas/feed';
import { endMsOf, mergeBatches, retime } from './batches';

export interface Clock {
  nowMs: () => number;
  sleep: (ms: number) => Promise<unknown>;
}

export const REAL_CLOCK: Clock = { nowMs: Date.now, sleep };

/** However fast a recording plays, the feed gets a few batches a second. */
const SHORTEST_PAUSE_MS = 250;

/** The whole recording, shifted to end now. */
export function atOnce(batches: Batch[], clock: Clock): Batch[] {
  const endMs = batches.reduce((latest, batch) => Math.max(latest, endMsOf(batch)), -Infinity);
  const shiftMs = clock.nowMs() - endMs;
  return mergeBatches(batches.map((batch) => retime(batch, (ms) => ms + shiftMs)));
}

/** Gives each batch when its moment comes, stamped with it. Those that fall due together merge. */
export async function* paced(batches: Batch[], speed: number, clock: Clock): AsyncGenerator<Batch> {
  const startMs = clock.nowMs();
  const firstMs = batches.map(endMsOf).find(Number.isFinite) ?? startMs;
  const playedAt = (ms: number) => startMs + Math.floor((ms - firstMs) / speed);

  let due: Batch[] = [];
  let wokeMs = startMs;
  for (const batch of batches) {
    const dueMs = playedAt(endMsOf(batch));
    if (dueMs > wokeMs) {
      yield* mergeBatches(due);
      due = [];
      await clock.sleep(Math.max(0, Math.max(dueMs, wokeMs + SHORTEST_PAUSE_MS) - clock.nowMs()));
      wokeMs = clock.nowMs();
    }
    due.push(retime(batch, playedAt));
  }
  yield* mergeBatches(due);
}
