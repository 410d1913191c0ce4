import { GrpcStatus } from 'firebase-admin/firestore';
import { fitsCheckpoint } from '@/domain/feed/range';
import { sourceIdOf, type FeedCursor, type Source } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Hold } from '@/domain/schemas/feed';
import { Commit } from '../database/Commit';
import { failedWith } from '../database/failedWith';
import { finishCopies } from '../directory/copies';
import type { Server } from '../server';
import type { EventContext } from './applier';
import { digestOf, keepDigest, readDigest } from './digests';
import { holdEvent } from './held';
import { findAccount, savesAccount } from './lookup';
import { prefetch } from './prefetch';
import { takeEvent } from './take';

/** This many mostly fit a commit, whose 10 MiB leave room for one more of any size. */
export const EVENTS_PER_COMMIT = 250;
const FULL_OF_TRADES_AT_BYTES = 8.5 * 2 ** 20;

/** More than this never fit a commit, so reading ahead for them would be wasted. */
const ACCOUNTS_PER_COMMIT = 40;

interface Progress {
  cursor: FeedCursor;
  held: Hold[];
  /** What kept the rest from being applied: a missing number, a used one with other content, or time. */
  halt: 'gap' | 'reused' | 'time' | null;
}

const cursorOf = ({ nextSeq, checkpoint, checkpointSeq }: Source): FeedCursor => ({
  nextSeq,
  ...(checkpointSeq && { checkpoint, checkpointSeq }),
});

async function isResent(commit: Commit, source: Source, event: FeedEvent): Promise<boolean> {
  const digest = await readDigest(commit, source.name, event.seq);
  return digest ? digest === digestOf(event) : event.time <= (source.newestEventAt ?? '');
}

const refuseAsTooLarge: typeof takeEvent = async (commit, context, event) => ({
  reason: 'invalid-amount',
  account: await findAccount(commit, context, event),
});

/** The cursor moves in the same transaction as the events' effects. */
async function applyTogether(
  commit: Commit,
  context: EventContext,
  { events, knownNextSeq }: { events: FeedEvent[]; knownNextSeq: number },
  take = takeEvent,
): Promise<Progress & { untried: number }> {
  const sourceId = sourceIdOf(context.source);
  const unseen = events.filter(({ seq }) => seq >= knownNextSeq);
  const [source] = await Promise.all([
    commit.require('sources', sourceId),
    prefetch(commit, context, unseen),
    ...events.map(({ seq }) => readDigest(commit, context.source, seq)),
  ]);
  const progress: Progress = { cursor: cursorOf(source), held: [], halt: null };
  const { cursor } = progress;
  // The digests outlive a source's document that was deleted by hand.
  while (await readDigest(commit, source.name, cursor.nextSeq)) cursor.nextSeq += 1;

  let untried = events.length;
  for (const event of events) {
    if (savesAccount(event) ? commit.isFull : commit.bytes > FULL_OF_TRADES_AT_BYTES) break;
    untried -= 1;
    const { seq, checkpoint } = event;
    if (seq < cursor.nextSeq && (await isResent(commit, source, event))) continue;
    if (seq !== cursor.nextSeq) {
      progress.halt = seq < cursor.nextSeq ? 'reused' : 'gap';
      break;
    }
    const obstacle = await take(commit, context, event);
    if (obstacle) {
      const unapplied = { ...context, event, heldAt: commit.now, byHandOnly: false };
      await holdEvent(commit, unapplied, obstacle);
      progress.held.push({ seq, reason: obstacle.reason });
    }
    await keepDigest(commit, source.name, event);
    cursor.nextSeq += 1;
    if (checkpoint !== null && fitsCheckpoint(checkpoint))
      Object.assign(cursor, { checkpoint, checkpointSeq: seq });
  }
  if (cursor.nextSeq > source.nextSeq) commit.patch('sources', sourceId, cursor);
  return { ...progress, untried };
}

function nextPart(rest: FeedEvent[], size: number, knownNextSeq: number) {
  const events = rest.slice(0, size);
  const accounts = events.filter((event) => event.seq >= knownNextSeq && savesAccount(event));
  const tooMany = accounts[ACCOUNTS_PER_COMMIT];
  return { events: tooMany ? events.slice(0, events.indexOf(tooMany)) : events, knownNextSeq };
}

/**
 * Applies the events that are new, in order, up to a gap or a number that was used for another.
 * Once it has got somewhere, it starts no commit after `endMs`.
 */
export async function applyEvents(
  server: Server,
  context: EventContext,
  events: FeedEvent[],
  source: Source,
  endMs: number,
): Promise<Progress> {
  let progress: Progress = { cursor: cursorOf(source), held: [], halt: null };
  let size = EVENTS_PER_COMMIT;
  let take = takeEvent;
  const rest = [...events].sort((a, b) => a.seq - b.seq);
  while (rest.length > 0 && !progress.halt) {
    const { nextSeq } = progress.cursor;
    if (nextSeq > source.nextSeq && server.nowMs() > endMs) return { ...progress, halt: 'time' };
    const some = nextPart(rest, size, nextSeq);
    try {
      const part = await Commit.run(server, (commit) => applyTogether(commit, context, some, take));
      progress = { ...part, held: [...progress.held, ...part.held] };
      if (some.events.some(savesAccount)) await finishCopies(server);
      rest.splice(0, some.events.length - part.untried);
      if (take === refuseAsTooLarge) [size, take] = [EVENTS_PER_COMMIT, takeEvent];
    } catch (error) {
      // This is how Firestore refuses a commit past 10 MiB or a document past 1 MiB. It would
      // refuse the resent batch too, so fewer events are tried, and at last the one is held.
      if (take === refuseAsTooLarge || !failedWith(error, GrpcStatus.INVALID_ARGUMENT)) throw error;
      if (some.events.length === 1) take = refuseAsTooLarge;
      size = Math.ceil(some.events.length / 3);
    }
  }
  return progress;
}
