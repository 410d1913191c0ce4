import { referenceKeyOf } from '@/domain/ledger/orders';
import { unique } from '@/domain/lists';
import { ACCOUNT_COLUMNS } from '@/domain/records/imports';
import type { PostingRow } from '@/domain/records/jobs';
import { Refusal } from '@/domain/refusal';
import { compact } from '@/domain/search/normalise';
import { comparableText } from '@/domain/visibleText';
import type { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';
import { submitRow, type RowPoster } from '../jobs/postRows';
import { filled } from '../sheets/cells';
import type { Row } from '../sheets/Row';
import { tally } from './plan';

/** Ids in `uniqueKeys`: a row is new while none of `unless` exists, and posting it writes `sets`. */
interface Marks {
  unless: string[];
  sets: string[];
}

export interface BankRow extends PostingRow {
  marks: Marks;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The same day in any of its usual spellings. Where day and month could be swapped, both readings. */
function daysIn(written: string): string[] {
  const [a = 0, b = 0, c = 0] = (
    /^(20\d\d)(\d\d)(\d\d)$/.exec(written)?.slice(1) ??
    written.match(/\d+/g) ??
    []
  ).map(Number);
  const day = (year: number, month: number, date: number) => `${year % 100}-${month}-${date}`;
  const month = MONTHS.findIndex((name) => written.toLowerCase().includes(name)) + 1;
  if (month) return [a > 31 ? day(a, month, b) : day(b, month, a)];
  if (c === 0) return [compact(written)];
  if (a > 31) return [day(a, b, c)];
  if (b > 12) return [day(c, a, b)];
  return a > 12 || a === b || written.includes('.') ? [day(c, b, a)] : [day(c, b, a), day(c, a, b)];
}

/** 01/02 is the same as a plain 1 February or 2 January, but is not the same as 02/01. */
function marksOfDay(readings: string[]): Marks {
  const perhaps = readings.map((day) => `perhaps ${day}`);
  const [sets, unless] = readings.length === 1 ? [[], perhaps] : [perhaps, readings];
  return { sets: [readings.join(), ...sets], unless: [readings.join(), ...unless] };
}

const referenceMark = (officeId: string, reference: string) =>
  uniqueKey.importedRow(officeId, referenceKeyOf(reference));

/**
 * Gives a function that tells how each row of a file, in order, is known again: by its reference, or
 * else by its date, amount, text and place among equal rows. These ids are stored, and must not change.
 */
export function bankRowMarker(officeId: string) {
  const placeAmongEqual = tally();
  const markOf = (...facts: unknown[]) => uniqueKey.importedRow(officeId, ...facts);

  return (row: Row, entry: Pick<PostingRow, 'type' | 'amount' | 'reference'>): Marks => {
    const texts = ([...ACCOUNT_COLUMNS, 'description', 'payer'] as const).map((name) =>
      row.text(name),
    );
    const facts = [entry.type, entry.amount, compact(texts.join(''))];
    const day = marksOfDay(daysIn(row.text('date')));
    const place = placeAmongEqual(day, facts);
    const byFacts = (among: 'all' | 'unreferenced', days: string[]) =>
      days.map((one) => markOf(among, one, facts, place));

    // The same file may be read with other columns the next time.
    const cells = filled(row.line.cells).map(comparableText);
    const own = [markOf(cells, placeAmongEqual(cells))];
    if (entry.reference) own.push(referenceMark(officeId, entry.reference));

    // One file may show a row's reference, and another leave it out.
    return {
      unless: [...own, ...byFacts(entry.reference ? 'unreferenced' : 'all', day.unless)],
      sets: [
        ...own,
        ...byFacts('all', day.sets),
        ...byFacts('unreferenced', entry.reference ? [] : day.sets),
      ],
    };
  };
}

export const wasImported = async (reader: Reader, { unless }: Marks): Promise<boolean> =>
  (await reader.getAll('uniqueKeys', unless)).length > 0;

/** Of a row that `wasImported`: it may be new money from a payer who always types the same reference. */
export async function sharesOnlyReference(
  reader: Reader,
  officeId: string,
  reference: string,
  marks: Marks,
): Promise<boolean> {
  const ofReference = referenceMark(officeId, reference);
  const unless = unique([...marks.unless, ...marks.sets]).filter((id) => id !== ofReference);
  return !(await wasImported(reader, { ...marks, unless }));
}

/** The marks are for good: a row that was declined or reversed does not come back with the next file. */
export const postBankRow: RowPoster<BankRow> = async (turn, row, acknowledged) => {
  if (await wasImported(turn.commit, row.marks)) throw new Refusal('imported-before');
  const result = await submitRow(turn, row, acknowledged);
  for (const id of row.marks.sets) turn.commit.put('uniqueKeys', id, { ownerId: result.id });
  return result;
};
