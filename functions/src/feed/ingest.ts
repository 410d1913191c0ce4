import { LIMITS } from '@/domain/limits';
import { sourceIdOf, type Source } from '@/domain/records/market';
import type { Batch, FeedEvent, FeedReply } from '@/domain/schemas/feed';
import { offerPostings } from '../outbox/offer';
import type { Server } from '../server';
import { Commit } from '../database/Commit';
import { applySymbols, applyTicks } from './market';
import { applyEvents } from './sequence';

/** Symbols, quotes and the heartbeat. Null where the symbol table would overflow. */
function applyMarket(server: Server, batch: Batch) {
  return Commit.run(server, async (commit) => {
    const sourceId = sourceIdOf(batch.source);
    const [known, symbols] = await Promise.all([
      commit.get('sources', sourceId),
      applySymbols(commit, batch.symbols),
    ]);
    if (!symbols) return null;
    const dropped = await applyTicks(commit, batch.quotes, symbols);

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
      droppedTicks: earlier.droppedTicks + dropped,
    };
    commit.put('sources', sourceId, source);
    return { source, symbols };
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
  if (hasRestarted(source, batch.events)) return { status: 422, body: { nextSeq: source.nextSeq } };

  const context = {
    source: source.name,
    accountType: batch.demo ? 'demo' : source.accountType,
    symbols,
  } as const;
  const { nextSeq, held, hasGap } = await applyEvents(
    server,
    context,
    batch.events,
    source.nextSeq,
  );
  if (hasGap) return { status: 409, body: { nextSeq } };

  const postings = batch.wantPostings && (await offerPostings(server, context));
  return { status: 200, body: { nextSeq, held, ...(postings && { postings }) } };
}
