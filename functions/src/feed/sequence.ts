import { GrpcStatus } from 'firebase-admin/firestore';
import { LIMITS } from '@/domain/limits';
import { chunk } from '@/domain/lists';
import { sourceIdOf } from '@/domain/records/market';
import type { FeedEvent, Hold } from '@/domain/schemas/feed';
import type { Server } from '../server';
import { failedWith } from '../database/failedWith';
import { runInTurn } from '../store/runInTurn';
import type { Commit } from '../database/Commit';
import { applyEvent, type EventContext } from './events';
import { holdEvent } from './held';
import { prefetch } from './lookup';

/** Enough to share the writes of the totals, and few enough for a full batch's commits to overlap. */
export const EVENTS_PER_TRANSACTION = Math.ceil(LIMITS.batchEvents / 3);

interface Progress {
  nextSeq: number;
  held: Hold[];
  hasGap: boolean;
}

/** The cursor moves in the same transaction as the events' effects. */
async function applyTogether(
  commit: Commit,
  context: EventContext,
  events: FeedEvent[],
): Promise<Progress> {
  const sourceId = sourceIdOf(context.source);
  const [source] = await Promise.all([
    commit.require('sources', sourceId),
    prefetch(commit, context, events),
  ]);
  let { nextSeq, newestEventAt } = source;
  const held: Hold[] = [];

  for (const event of events) {
    if (event.seq !== nextSeq) continue;
    const obstacle = await applyEvent(commit, context, event);
    if (obstacle) {
      await holdEvent(commit, context, event, obstacle);
      held.push({ seq: event.seq, reason: obstacle.reason });
    }
    nextSeq += 1;
    if (newestEventAt === null || event.time > newestEventAt) newestEventAt = event.time;
  }
  commit.patch('sources', sourceId, { nextSeq, newestEventAt });
  return { nextSeq, held, hasGap: events.some(({ seq }) => seq > nextSeq) };
}

/** Applies the events from `nextSeq` on, in order, up to any gap in their numbers. */
export async function applyEvents(
  server: Server,
  context: EventContext,
  events: FeedEvent[],
  nextSeq: number,
): Promise<Progress> {
  let progress: Progress = { nextSeq, held: [], hasGap: false };
  for (let size = EVENTS_PER_TRANSACTION; ; size = Math.ceil(size / 3)) {
    const unseen = events
      .filter(({ seq }) => seq >= progress.nextSeq)
      .sort((a, b) => a.seq - b.seq);
    const turns = chunk(unseen, size).map(
      (some) => (commit: Commit) => applyTogether(commit, context, some),
    );
    try {
      for await (const turn of runInTurn(server, turns)) {
        progress = { ...turn, held: [...progress.held, ...turn.held] };
        if (turn.hasGap) break;
      }
      return progress;
    } catch (error) {
      // This is how Firestore refuses a transaction past 10 MiB, which a resent batch would be too.
      if (size === 1 || !failedWith(error, GrpcStatus.INVALID_ARGUMENT)) throw error;
    }
  }
}
