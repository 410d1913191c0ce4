import { closesAfter } from '@/domain/feed/closingPrices';
import { listDrops } from '@/domain/feed/dropped';
import { showsInQuotes } from '@/domain/feed/quoteRows';
import { foldTicks, quoteOf, type SymbolMove } from '@/domain/feed/ticks';
import { chunk } from '@/domain/lists';
import { sourceIdOf } from '@/domain/records/market';
import {
  marketIdOf,
  quoteIdOf,
  UNSOURCED,
  type Dropped,
  type MarketKey,
} from '@/domain/records/prices';
import { mustExist } from '@/domain/refusal';
import type { Batch } from '@/domain/schemas/feed';
import { siftTicks } from '@/domain/schemas/symbols';
import { definitionsFor } from '@/domain/valuation/Market';
import { logFailure } from '../calls/httpsError';
import { Commit } from '../database/Commit';
import { keepCloses } from '../market/pastDays';
import { readHeads, readSource } from '../market/read';
import { holdHead, writePrices } from '../market/write';
import type { Server } from '../server';

/** A symbol's five-minute closes reach 14 KB by the end of a day, so a commit stays under 4 MB. */
const QUOTES_PER_COMMIT = 250;

type ShownMove = SymbolMove & { digits: number };

/** Locks this source's head alone: what others have sent is only looked at. */
async function readSources(commit: Commit, key: MarketKey) {
  const { unlocked } = commit;
  const [head, heads] = await Promise.all([
    holdHead(commit, key),
    readHeads(unlocked, key.accountType),
  ]);
  const isOwn = (other: MarketKey) => marketIdOf(other) === marketIdOf(key);
  const [own, sources] = await Promise.all([
    readSource(unlocked, head),
    Promise.all(heads.map((other) => readSource(unlocked, isOwn(other) ? head : other))),
  ]);
  return { head, stored: own.prices, sources };
}

async function storePrices(commit: Commit, key: MarketKey, ticks: ReturnType<typeof siftTicks>) {
  const { head, stored, sources } = await readSources(commit, key);
  const unsourced = sources.find(({ source }) => source === UNSOURCED.source);
  const specOf = definitionsFor(key, sources);
  const { moves, usable, ...folded } = foldTicks(ticks.sound, {
    prices: stored,
    unsourced: unsourced?.prices,
    specOf,
    now: commit.now,
    dayOf: commit.server.dayOf,
  });
  const { day, closesByDay } = closesAfter(usable, stored, head.prices?.day);
  await keepCloses(commit, key, closesByDay);

  const prices = moves.map(({ price }) => price);
  const dropped = [...ticks.dropped, ...folded.dropped];
  commit.put('marketHeads', marketIdOf(key), {
    ...head,
    prices: { versions: writePrices(commit, head, stored, prices), day },
    dropped: listDrops(head.dropped, 'ticks', prices, dropped),
  });

  const isShown = showsInQuotes(key, sources);
  const shown = moves
    .filter(({ price }) => isShown(price))
    .map((move) => ({ ...move, digits: mustExist(specOf(move.price.symbol)).digits }));
  return { shown, dropped };
}

function writeQuote(commit: Commit, { price, digits, closes, startsDay }: ShownMove): void {
  const id = quoteIdOf(price.symbol);
  const ofDay = { day: price.day, closes };
  commit.put('quotes', id, quoteOf(price, digits));
  if (startsDay) commit.put('quoteCloses', id, ofDay);
  else if (Object.keys(closes).length > 0) commit.add('quoteCloses', id, ofDay, {});
}

async function storeTicks(server: Server, key: MarketKey, sent: Batch['quotes']) {
  const ticks = siftTicks(sent);
  const { shown, dropped } = await Commit.run(server, (commit) => storePrices(commit, key, ticks));
  const writes = chunk(shown, QUOTES_PER_COMMIT).map((moves) =>
    Commit.run(server, async (commit) => moves.forEach((move) => writeQuote(commit, move))),
  );
  await Promise.all(writes);
  if (dropped.length > 0) {
    await Commit.run(server, async (commit) =>
      commit.add('sources', sourceIdOf(key.source), {}, { droppedTicks: dropped.length }),
    );
  }
  return dropped;
}

/** Gives the ticks that were dropped. It never fails, so that no tick can hold up a booking. */
export async function applyTicks(
  server: Server,
  key: MarketKey,
  sent: Batch['quotes'],
): Promise<Dropped[]> {
  try {
    return sent.length > 0 ? await storeTicks(server, key, sent) : [];
  } catch (error) {
    logFailure(error);
    return sent.map(({ symbol }) => ({ symbol, problem: 'not-stored' }));
  }
}
