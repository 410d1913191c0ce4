import { z } from 'zod';
import { groupBy, isPresent } from '@/domain/lists';
import {
  firstNumberOf,
  rosterCollectionOf,
  rosterIdOf,
  rosterKeyOf,
  type Roster,
  type RosterKey,
} from '@/domain/records/rosters';
import { groupIdOf } from '@/domain/records/totals';
import { monthOf } from '@/domain/time';
import type { Server } from '../server';
import { Reader } from '../database/Reader';
import type { Commit } from '../database/Commit';
import { storedLegs } from '../verify/figures';
import { packLine, settledNameOf } from './line';
import { countBlocks } from './read';

/** A bounded part of the rosters: one block's accounts or, with a month, what they settled in it. */
export const stretchSchema = z.object({
  block: z.int().min(0).max(1e6),
  month: z.string().max(7).nullable(),
});
export type Stretch = z.infer<typeof stretchSchema>;

export const FIRST_STRETCH: Stretch = { block: 0, month: null };

export async function stretchAfter(reader: Reader, stretch: Stretch): Promise<Stretch | null> {
  const block = stretch.block + 1;
  if (block < (await countBlocks(reader))) return { ...stretch, block };

  const last = stretch.month ?? '0000-00';
  const [[ofAccount], [roster]] = await Promise.all([
    reader.list(reader.collection('accountMonths').orderBy('month').startAfter(last).limit(1)),
    reader.list(
      reader.collection('settledRosters').orderBy('day').startAfter(`${last}-31`).limit(1),
    ),
  ]);
  const [month] = [ofAccount?.month, roster?.day && monthOf(roster.day)].filter(isPresent).sort();
  return month ? { block: 0, month } : null;
}

export async function* everyStretch(server: Server) {
  let stretch: Stretch | null = FIRST_STRETCH;
  for (; stretch; stretch = await stretchAfter(new Reader(server), stretch)) yield stretch;
}

export interface Entry {
  key: RosterKey;
  name: string;
  line: string | number;
}

/** What the rosters should hold, going by the accounts and their day totals. */
async function readDue(reader: Reader, { block, month }: Stretch): Promise<Entry[][]> {
  const [first, end] = [firstNumberOf(block), firstNumberOf(block + 1)];
  if (month === null) {
    const accounts = reader.collection('accounts').orderBy('number');
    return (await reader.list(accounts.startAt(first).endBefore(end))).map((account) => [
      {
        key: rosterKeyOf(account),
        name: String(account.number),
        line: packLine(account, storedLegs(account.legs)),
      },
    ]);
  }

  const ofMonth = reader.collection('accountMonths').where('month', '==', month);
  const months = await reader.list(ofMonth.orderBy('accountNumber').startAt(first).endBefore(end));
  const entries = months.map(async ({ accountNumber, accountType, bookId, days }) => {
    const { id: groupId, officeId } = await reader.require('groups', groupIdOf(bookId));
    return Object.entries(days).map(([day, { settledPl: line = 0 }]) => ({
      key: { officeId, accountType, block, day },
      name: settledNameOf(accountNumber, groupId),
      line,
    }));
  });
  return Promise.all(entries);
}

async function readStored(reader: Reader, { block, month }: Stretch): Promise<Entry[]> {
  const ofDays = reader.collection('settledRosters').where('block', '==', block).orderBy('day');
  const rosters: Roster<Entry['line']>[] = await (month === null
    ? reader.list(reader.collection('rosters').where('block', '==', block))
    : reader.list(ofDays.startAt(`${month}-01`).endAt(`${month}-31`)));
  return rosters.flatMap(({ lines, ...key }) =>
    Object.entries({ ...lines }).map(([name, line]) => ({ key, name, line })),
  );
}

const textOf = ({ key, name, line }: Entry) => JSON.stringify([rosterIdOf(key), name, line]);

function without(entries: Entry[], others: Entry[]): Entry[] {
  const texts = new Set(others.map(textOf));
  return entries.filter((entry) => entry.line !== 0 && !texts.has(textOf(entry)));
}

/** A line that is wrong shows on both sides: as it stands, and as it should. */
export async function compareRosters(reader: Reader, stretch: Stretch) {
  const [bySource, stored] = await Promise.all([
    readDue(reader, stretch),
    readStored(reader, stretch),
  ]);
  const due = bySource.flat().filter(({ line }) => line !== 0);
  return {
    due,
    lacking: without(due, stored),
    stray: without(stored, due),
    sources: bySource.length,
  };
}
export type RosterComparison = Awaited<ReturnType<typeof compareRosters>>;

/** Writes anew each roster that differs. `comparison` must have been made under this commit's locks. */
export function rewriteRosters(commit: Commit, { due, lacking, stray }: RosterComparison): void {
  const dueByRoster = groupBy(due, ({ key }) => rosterIdOf(key));
  for (const [id, [{ key }]] of groupBy([...lacking, ...stray], ({ key }) => rosterIdOf(key))) {
    const lines = Object.fromEntries(
      dueByRoster.get(id)?.map(({ name, line }) => [name, line]) ?? [],
    );
    const roster = { ...key, lines } as Roster<string> | Roster<number>;
    commit.put(rosterCollectionOf(key), id, roster);
  }
}
