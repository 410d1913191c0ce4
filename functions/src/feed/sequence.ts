import { GrpcStatus } from 'firebase-admin/firestore';
import { sourceIdOf } from '@/domain/records/market';
import type { FeedEvent, Hold } from '@/domain/schemas/feed';
import type { Server } from '../server';
import { failedWith } from '../database/failedWith';
import { Commit } from '../database/Commit';
import { applyEvent, type EventContext } from './events';
import { holdEvent } from './held';
import { prefetch } from './lookup';

/** One commit may add to 500 fields of a document, and a settled roster has a field an account. */
export const EVENTS_PER_COMMIT = 500;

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
  let size = EVENTS_PER_COMMIT;
  let unseen = [...events].sort((a, b) => a.seq - b.seq);
  for (;;) {
    unseen = unseen.filter(({ seq }) => seq >= progress.nextSeq);
    if (unseen.length === 0 || progress.hasGap) return progress;
    const some = unseen.slice(0, size);
    try {
      const part = await Commit.run(server, (commit) => applyTogether(commit, context, some));
      progress = { ...part, held: [...progress.held, ...part.held] };
    } catch (error) {
      // This is how Firestore refuses a commit past 10 MiB, which a resent batch would be too.
      if (size === 1 || !failedWith(error, GrpcStatus.INVALID_ARGUMENT)) throw error;
      size = Math.ceil(size / 3);
    }
  }
}
