import { FieldPath } from 'firebase-admin/firestore';
import { mergeCloses, mergeFirstCloses } from '@/domain/feed/closingPrices';
import { unique } from '@/domain/lists';
import {
  CLOSE_TABLE,
  marketIdOf,
  SYMBOL_TABLE,
  type LastTick,
  type MarketHead,
  type MarketKey,
  type PackedTable,
} from '@/domain/records/prices';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import { shiftDay, type Day } from '@/domain/time';
import type { SourceMarket } from '@/domain/valuation/Market';
import { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { readHeads, readSource } from './read';

/** About 3 MB with the longest names and prices. */
const CLOSES_PER_COMMIT = 10_000;

/** A day on which the source sent no tick closes as the last one on which it did. */
async function readCloses(reader: Reader, key: MarketKey, keptDays: readonly Day[], day: Day) {
  const kept = keptDays.filter((one) => one <= day).at(-1);
  return CLOSE_TABLE.unpack(
    kept ? await reader.get('closingPrices', marketIdOf(key, kept)) : undefined,
  );
}

/**
 * Adds ticks to the closing prices of their days, and of the later days that they still stand on.
 * Those are written ahead of `commit`, which must hold the source's head. Doing it twice is harmless.
 */
export async function keepCloses(
  commit: Commit,
  key: MarketKey,
  closesByDay: ReadonlyMap<Day, LastTick[]>,
): Promise<void> {
  if (closesByDay.size === 0) return;
  const stored = await commit.get('firstCloses', marketIdOf(key));
  const keptDays = stored?.days ?? [];
  const days = unique([...keptDays, ...closesByDay.keys()]).sort();

  const unwritten: { day: Day; table: PackedTable; size: number }[] = [];
  async function write() {
    const tables = unwritten.splice(0);
    await Commit.run(commit.server, async (part) => {
      for (const { day, table } of tables) part.put('closingPrices', marketIdOf(key, day), table);
    });
  }

  let standing: LastTick[] = [];
  for (const day of days) {
    const ticks = [...standing, ...(closesByDay.get(day) ?? [])];
    if (ticks.length === 0) continue;
    const closes = await readCloses(commit.unlocked, key, keptDays, day);
    standing = mergeCloses(closes, ticks);
    if (standing.length === 0 && keptDays.includes(day)) continue;
    unwritten.push({ day, table: CLOSE_TABLE.pack(closes.values()), size: closes.size });
    if (unwritten.reduce((sum, { size }) => sum + size, 0) >= CLOSES_PER_COMMIT) await write();
  }
  if (unwritten.length > 0) await write();

  const firsts = CLOSE_TABLE.unpack(stored);
  mergeFirstCloses(firsts, [...closesByDay.values()].flat());
  commit.put('firstCloses', marketIdOf(key), { days, ...CLOSE_TABLE.pack(firsts.values()) });
}

/** A table that was replaced is kept under the last day that ended with it. */
async function readPastSymbols(reader: Reader, head: MarketHead, day: Day) {
  const fromDay = reader
    .collection('pastSymbols')
    .orderBy(FieldPath.documentId())
    .startAt(marketIdOf(head, day))
    .endAt(marketIdOf(head, head.symbols?.day));
  const changedOn = head.symbols?.day ?? '';
  const isReplaced = changedOn > day && changedOn > reader.server.dayOf(head.since);
  const [table] = isReplaced ? await reader.list(fromDay.limit(1)) : [];
  return SYMBOL_TABLE.unpack(table);
}

/** The day's closing prices, over the first close of each symbol that had none by then. */
async function readPastPrices(reader: Reader, head: MarketHead, day: Day) {
  if (!head.prices || head.prices.day <= day) return [];
  const firsts = await reader.get('firstCloses', marketIdOf(head));
  const closes = await readCloses(reader, head, firsts?.days ?? [], day);
  return [...CLOSE_TABLE.unpack(firsts), ...closes];
}

/** Each source's market at the end of a day, in three documents beyond those of `readMarket`. */
export async function readClosingSources(
  reader: Reader,
  day: Day,
  choice: AccountTypeChoice = 'all',
): Promise<SourceMarket[]> {
  const sources = (await readHeads(reader, choice)).map(async (head): Promise<SourceMarket> => {
    const [latest, symbols, prices] = await Promise.all([
      readSource(reader, head),
      readPastSymbols(reader, head, day),
      readPastPrices(reader, head, day),
    ]);
    return {
      ...latest,
      symbols: new Map([...latest.symbols, ...symbols]),
      prices: new Map([...latest.prices, ...prices]),
    };
  });
  return Promise.all(sources);
}

/** In order, the days after which any source's closing prices or symbols are no longer the same. */
export async function readDaysBeforeChanges(reader: Reader): Promise<Day[]> {
  const heads = await readHeads(reader, 'all');
  const [firstCloses, replacedSymbols] = await Promise.all([
    reader.getAll(
      'firstCloses',
      heads.map((head) => marketIdOf(head)),
    ),
    reader.ids(reader.collection('pastSymbols')),
  ]);
  const daysWithTicks = [
    ...firstCloses.flatMap(({ days }) => days),
    ...heads.flatMap(({ prices }) => prices?.day || []),
  ];
  return unique([
    ...daysWithTicks.map((day) => shiftDay(day, -1)),
    ...replacedSymbols.map((id) => id.slice(id.indexOf('@') + 1)),
  ]).sort();
}
