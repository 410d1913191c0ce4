import { z } from 'zod';
import { isPresent } from '@/domain/lists';
import { ACCOUNTS_PER_ROSTER_PAGE } from '@/domain/records/rosters';
import { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { readSnapshot } from '../paging/snapshot';
import type { Server } from '../server';
import { compare, type Finding } from './compare';
import { readLatestEntries, type LatestEntry } from './latestEntries';
import { addressOf, Recomputation, type Address, type Area } from './Recomputation';
import { catchUp } from './replay';
import { STEP_SIZE } from './stepSize';

/** Once in a pass, these are searched for documents that no entry accounts for. */
const SEARCHED = [
  'moneyTransactions',
  'positions',
  'runningTotals',
  'subledgerMonths',
  'accountMonths',
  'dayLegs',
  'monthEndLegs',
  'closedMonths',
  'rosters',
  'settledRosters',
] as const;

/** How far an area is checked. `searching` counts through the collections, after those that are due. */
export const progressSchema = z.object({
  searching: z
    .int()
    .min(-1)
    .max(SEARCHED.length - 1),
  after: z.string().regex(/^[^/]{0,1400}$/),
});
export type Progress = z.infer<typeof progressSchema>;
export const NOT_BEGUN: Progress = { searching: -1, after: '' };

/** Each office's pages, and then its totals. */
export async function readAreas(reader: Reader): Promise<Area[]> {
  const [listed, counts] = await Promise.all([
    reader.get('meta', 'offices'),
    reader.get('counters', 'accounts'),
  ]);
  return (listed?.officeIds ?? []).flatMap((officeId) => {
    const length = Math.ceil((counts?.[officeId] ?? 0) / ACCOUNTS_PER_ROSTER_PAGE);
    return [...Array(length).keys(), null].map((page) => ({ officeId, page }));
  });
}

/** Writing this makes the steps of two checks take turns. */
async function takeTurn(commit: Commit) {
  const last = await commit.get('verification', 'progress');
  const state = { pass: 0, searchedOfficeIds: [], ...last, steps: (last?.steps ?? 0) + 1 };
  commit.put('verification', 'progress', state);
  return state;
}

export const startNewPass = (server: Server): Promise<void> =>
  Commit.run(server, async (commit) => {
    const { pass } = await takeTurn(commit);
    commit.patch('verification', 'progress', { pass: pass + 1, searchedOfficeIds: [] });
  });

function damageOf({ id, number, lastSeq, seq }: LatestEntry & { seq: number }): Finding {
  const entries = { stored: String(lastSeq), recomputed: String(seq - 1) };
  const subject = { kind: 'account', id, number } as const;
  return {
    differences: [{ subject, figure: 'journal', day: null, leg: null, currency: null, ...entries }],
  };
}

async function findStrays(reader: Reader, books: Recomputation, area: Area, progress: Progress) {
  const name = SEARCHED[progress.searching] ?? SEARCHED[0];
  const ofOffice = reader.collection(name).where('officeId', '==', area.officeId);
  const seen = await reader.idsAfter(ofOffice, progress.after, STEP_SIZE);
  const known = await Promise.all(seen.map((id) => books.get(name, id)));
  const addresses = seen.filter((_, index) => !known[index]).map((id): Address => [name, id]);
  for (const address of addresses) books.add(area, address, {});
  return { seen, addresses };
}

async function findDue(books: Recomputation, area: Area, { after }: Progress) {
  const seen = await books.due(area, after, STEP_SIZE);
  return { seen, addresses: seen.map(addressOf) };
}

interface Step {
  findings: Finding[];
  /** Null once the area is done. */
  next: Progress | null;
}

async function check(
  commit: Commit,
  reader: Reader,
  area: Area,
  progress: Progress,
): Promise<Step> {
  const { pass, searchedOfficeIds } = await takeTurn(commit);
  const books = new Recomputation(commit, pass);
  const latest = await readLatestEntries(reader, books, area);
  const { isBehind, damaged } = await catchUp(reader, books, latest);
  if (damaged) return { findings: [damageOf(damaged)], next: null };
  if (isBehind) return books.keep().then(() => ({ findings: [], next: progress }));

  const { seen, addresses } = await (progress.searching < 0
    ? findDue(books, area, progress)
    : findStrays(reader, books, area, progress));
  const compared = addresses.map(async (address) => {
    const finding = await compare(reader, books, area, address);
    if (!finding) books.agree(...address);
    return finding;
  });
  const findings = (await Promise.all(compared)).filter(isPresent);
  await books.keep();

  const after = seen[STEP_SIZE - 1];
  if (after) return { findings, next: { ...progress, after } };
  if (area.page !== null || searchedOfficeIds.includes(area.officeId))
    return { findings, next: null };
  const searching = progress.searching + 1;
  if (searching < SEARCHED.length) return { findings, next: { searching, after: '' } };
  commit.patch('verification', 'progress', {
    searchedOfficeIds: [...searchedOfficeIds, area.officeId],
  });
  return { findings, next: null };
}

/** One bounded step, which reads the books at an instant of its own and holds up nobody. */
export const takeStep = (server: Server, area: Area, progress: Progress): Promise<Step> =>
  Commit.run(server, async (commit) => {
    // The instant must come after all that is recomputed, so it is chosen under this lock.
    await commit.get('verification', 'progress');
    const { readTime } = await commit.collection('offices').doc(area.officeId).get();
    return readSnapshot({ ...server, readTime }, (reader) => check(commit, reader, area, progress));
  });

/** The same step under locks, so that nothing is booked to the area until the commit ends. */
export const takeStepLocked = (commit: Commit, area: Area, progress: Progress): Promise<Step> =>
  check(commit, commit, area, progress);
