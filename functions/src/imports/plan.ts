import type { ParsedInput } from '@/domain/calls';
import type { ImportCheck, Match } from '@/domain/calls/imports';
import type { JobAmount } from '@/domain/ledger/jobTotals';
import { chunk } from '@/domain/lists';
import type { Reader } from '../database/Reader';
import type { Row } from '../sheets/Row';

interface Plan {
  ready: { row: number }[];
  amounts: JobAmount[];
  postings?: ImportCheck['postings'];
  matches?: Map<number, Match>;
}

/** Works out what a file's rows would book, and flags those that cannot. */
export type Planner = (
  reader: Reader,
  input: ParsedInput<'checkImport'>,
  rows: Row[],
) => Promise<Plan>;

/** Looks up some hundreds at a time, so that no one request to the database is huge. */
export async function inWaves<Item, Result>(
  items: Item[],
  lookUp: (item: Item) => Promise<Result>,
) {
  const results: Result[] = [];
  for (const wave of chunk(items, 500)) results.push(...(await Promise.all(wave.map(lookUp))));
  return results;
}

/** Gives a function that counts how often it has been given a key, this time included. */
export function tally() {
  const counts = new Map<string, number>();
  return (...parts: unknown[]): number => {
    const key = JSON.stringify(parts);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
}
