import { distinctDrops } from '@/domain/feed/dropped';
import { LIMITS } from '@/domain/limits';
import { sourceIdOf, type Source } from '@/domain/records/market';
import type { MarketKey } from '@/domain/records/prices';
import type { Batch, FeedReply } from '@/domain/schemas/feed';
import { queueLeverageChanges } from '../outbox/groupLeverage';
import { offerCommands, offerPostings } from '../outbox/offer';
import type { Server } from '../server';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { finishCopies } from '../directory/copies';
import { readSymbols } from '../market/read';
import { applyDue, readDue } from './arrivals';
import { applyEvents } from './sequence';
import { applySymbols } from './symbols';
import { applyTicks } from './ticks';

/** Of a function's 60 seconds. A thousand new accounts are some thirty commits. */
const EVENTS_MS = 40_000;

/** The heartbeat and the symbols. Null where the source would have too many of those. */
function openBatch(server: Server, batch: Batch) {
  return Commit.run(server, async (commit) => {
    const sourceId = sourceIdOf(batch.source);
    const known = await commit.get('sources', sourceId);
    const earlier = known ?? {
      name: batch.source,
      nextSeq: 1,
      newestEventAt: null,
      droppedTicks: 0,
    };
    // Its first event fixes a source's type, so a demo server that drops its flag stays demo.
    const isFixed = known && (known.nextSeq > 1 || (batch.events.length === 0 && !batch.demo));
    const source: Source = {
      ...earlier,
      accountType: isFixed ? known.accountType : batch.demo ? 'demo' : 'live',
      heartbeatAt: commit.now,
      retiredAt: null,
      ...(batch.wantCommands && { takesCommands: true }),
    };
    const sender: MarketKey = {
      source: source.name,
      accountType: batch.demo ? 'demo' : source.accountType,
    };
    const dropped = await applySymbols(commit, sender, batch.symbols);
    if (!dropped) return null;
    commit.put('sources', sourceId, source);
    return { source, sender, dropped };
  });
}

async function answerEvents(
  server: Server,
  source: Source,
  sender: MarketKey,
  batch: Batch,
): Promise<FeedReply> {
  const endMs = Date.parse(source.heartbeatAt) + EVENTS_MS;
  const [symbols, due] = await Promise.all([
    readSymbols(new Reader(server), sender),
    readDue(server, source.name),
    queueLeverageChanges(server, source),
  ]);
  await applyDue(server, due, symbols);
  // A held event may have moved an account with more positions than its commit had room for.
  if (due.some(({ group }) => group)) await finishCopies(server);
  const context = { ...sender, symbols };
  const { cursor, held, halt } = await applyEvents(server, context, batch.events, source, endMs);
  // Out of time, the rest is as good as missing: a connector answers 409 by sending it again.
  const status = halt === 'reused' ? 422 : 409;
  if (halt) return { status, body: { ...cursor, ...(halt === 'time' && { held }) } };

  const [postings, commands] = await Promise.all([
    batch.wantPostings && offerPostings(server, context),
    batch.wantCommands && offerCommands(server, context),
  ]);
  const offers = { ...(postings && { postings }), ...(commands && { commands }) };
  return { status: 200, body: { ...cursor, held, ...offers } };
}

export async function ingestBatch(server: Server, batch: Batch): Promise<FeedReply> {
  const opened = await openBatch(server, batch);
  if (!opened) {
    const error = `A source has at most ${LIMITS.symbols} symbols.`;
    return { status: 413, body: { field: 'symbols', error } };
  }

  const { source, sender } = opened;
  const ticking = applyTicks(server, sender, batch.quotes);
  // Events need no price, but for the margin that a `balance` compares.
  if (batch.events.some(({ kind }) => kind === 'balance')) await ticking;
  const reply = await answerEvents(server, source, sender, batch).finally(() => ticking);
  const dropped = distinctDrops([...opened.dropped, ...(await ticking)]);
  if (dropped.length > 0 && 'nextSeq' in reply.body) reply.body.dropped = dropped;
  return reply;
}
