import { LIMITS } from '@/domain/limits';
import { chunk } from '@/domain/lists';
import { sourceIdOf, type Source } from '@/domain/records/market';
import type { Batch, FeedEvent, FeedReply, Hold } from '@/domain/schemas/feed';
import { offerPostings } from '../link/offer';
import type { Server } from '../server';
import { Reader } from '../store/Reader';
import { Work } from '../store/Work';
import { applyEvent, type EventContext } from './events';
import { holdEvent } from './held';
import { prefetch } from './lookup';
import { applySymbols, applyTicks } from './market';

const EVENTS_PER_TRANSACTION = 100;

/** Symbols, quotes and the heartbeat. Null where the symbol table would overflow. */
function applyMarket(server: Server, batch: Batch) {
  return Work.run(server, async (work) => {
    const sourceId = sourceIdOf(batch.source);
    const [known, symbols] = await Promise.all([
      work.get('sources', sourceId),
      applySymbols(work, batch.symbols),
    ]);
    if (!symbols) return null;
    const dropped = await applyTicks(work, batch.quotes, symbols);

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
      heartbeatAt: work.now,
      droppedTicks: earlier.droppedTicks + dropped,
    };
    work.put('sources', sourceId, source);
    return { source, symbols };
  });
}

/** The cursor moves in the same transaction as the events' effects. */
function applyInOrder(server: Server, context: EventContext, events: FeedEvent[]) {
  return Work.run(server, async (work) => {
    const sourceId = sourceIdOf(context.source);
    const [source] = await Promise.all([
      work.require('sources', sourceId),
      prefetch(work, context, events),
    ]);
    let { nextSeq, newestEventAt } = source;
    const held: Hold[] = [];

    for (const event of events) {
      if (event.seq !== nextSeq) continue;
      const obstacle = await applyEvent(work, context, event);
      if (obstacle) {
        await holdEvent(work, context, event, obstacle);
        held.push({ seq: event.seq, reason: obstacle.reason });
      }
      nextSeq += 1;
      if (newestEventAt === null || event.time > newestEventAt) newestEventAt = event.time;
    }
    work.patch('sources', sourceId, { nextSeq, newestEventAt });
    return { nextSeq, held };
  });
}

const hasRestarted = ({ nextSeq, newestEventAt }: Source, events: FeedEvent[]) =>
  newestEventAt !== null && events.some(({ seq, time }) => seq < nextSeq && time > newestEventAt);

export async function ingestBatch(server: Server, batch: Batch): Promise<FeedReply> {
  const market = await applyMarket(server, batch);
  if (!market)
    return {
      status: 413,
      body: { field: 'symbols', error: `Offdesk holds at most ${LIMITS.symbols} symbols.` },
    };

  const { source, symbols } = market;
  let { nextSeq } = source;
  if (hasRestarted(source, batch.events)) return { status: 422, body: { nextSeq } };

  const context = {
    source: source.name,
    accountType: batch.demo ? 'demo' : source.accountType,
    symbols,
  } as const;
  const unseen = batch.events
    .filter(({ seq }) => seq >= source.nextSeq)
    .sort((a, b) => a.seq - b.seq);
  const held: Hold[] = [];
  for (const events of chunk(unseen, EVENTS_PER_TRANSACTION)) {
    const applied = await applyInOrder(server, context, events);
    nextSeq = applied.nextSeq;
    held.push(...applied.held);
    if (events.some(({ seq }) => seq > applied.nextSeq)) return { status: 409, body: { nextSeq } };
  }

  const postings = batch.wantPostings && (await offerPostings(new Reader(server), context));
  return { status: 200, body: { nextSeq, held, ...(postings && { postings }) } };
}
