import { unique } from '@/domain/lists';
import { unpackLegs, type Leg, type PackedLegs } from '@/domain/records/legs';
import {
  accountMonthIdOf,
  shareIdOf,
  type AccountMonth,
  type RunningTotals,
  type Share,
} from '@/domain/records/totals';
import { Refusal } from '@/domain/refusal';
import { daysOfMonth, monthOf, shiftDay, type Day, type Month } from '@/domain/time';
import { addToPacked, negateLeg } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';

export type TotalsReader = Pick<Reader, 'get'>;
export type TradeKey = Share & { accountId: string; day: Day };
type PeriodLegs = [collection: 'dayLegs' | 'monthEndLegs', period: string, legs: PackedLegs];

/** About 10,000 legs. A document holds 1 MiB. */
const MOST_BYTES = 600_000;

/** Refuses a text that would not fit in its document, `beside` the others there. */
export function fitting(packed: string, beside = ''): string {
  if (Buffer.byteLength(packed + beside) > MOST_BYTES) throw new Refusal('too-large');
  return packed;
}

/** What an account's month holds for its other days. */
export const textBeside = (month: AccountMonth | undefined, day: Day): string =>
  [month?.legs, month?.closed].flatMap((days) => Object.values({ ...days, [day]: '' })).join('');

const monthsWithLegs = (totals: RunningTotals | undefined): Month[] =>
  Object.entries(totals?.months ?? {})
    .flatMap(([month, { legEntries }]) => (legEntries ? month : []))
    .sort();

/** The last month in which legs changed has no document: its end is the running totals. */
export async function readMonthEndLegs(totals: TotalsReader, share: Share, month: Month) {
  const running = await totals.get('runningTotals', shareIdOf(share));
  const months = monthsWithLegs(running);
  const latest = months.findLast((one) => one <= month);
  if (latest === undefined) return '';
  if (latest === months.at(-1)) return running?.legs ?? '';
  return (await totals.get('monthEndLegs', shareIdOf(share, latest)))?.legs ?? '';
}

/** Legs and changes that add up to a share's at the end of a day, from the nearer end of its month. */
export async function readLegsOn(reader: Reader, share: RunningTotals, day: Day): Promise<Leg[]> {
  const days = share.months[monthOf(day)]?.legEntries ? daysOfMonth(day) : [];
  const [until, after] = [days.filter((one) => one <= day), days.filter((one) => one > day)];
  const goesForward = until.length < after.length;
  const ids = (goesForward ? until : after).map((one) => shareIdOf(share, one));
  const [monthEnd, ofDays] = await Promise.all([
    readMonthEndLegs(reader, share, monthOf(goesForward ? shiftDay(day, -until.length) : day)),
    reader.getAll('dayLegs', ids),
  ]);
  const changes = ofDays.flatMap(({ legs = '' }) => unpackLegs(legs));
  return [...unpackLegs(monthEnd), ...(goesForward ? changes : changes.map(negateLeg))];
}

/** What a trade reads of the totals. Asking for many trades at once makes that one round trip. */
export const readLegTotals = (totals: TotalsReader, key: TradeKey) =>
  Promise.all([
    totals.get('runningTotals', shareIdOf(key)),
    totals.get('dayLegs', shareIdOf(key, key.day)),
    totals.get('accountMonths', accountMonthIdOf(key, monthOf(key.day))),
  ]);

/** Every sum of legs that some changes on one day alter, as it then stands. Null with no change. */
export async function legsAfter(totals: TotalsReader, key: TradeKey, changes: Leg[]) {
  if (changes.length === 0) return null;
  const [running, ofDay, accountMonth] = await readLegTotals(totals, key);
  const changed = (packed = '', beside = '') =>
    fitting(changes.reduce(addToPacked, packed), beside);

  // A new month ends the one before it, and a late trade changes the end of each month since.
  const month = monthOf(key.day);
  const known = monthsWithLegs(running);
  const monthEnds = unique([...known, month])
    .sort()
    .slice(0, -1)
    .filter((one) => one >= month || one === known.at(-1))
    .map(async (one): Promise<PeriodLegs> => {
      const before = await readMonthEndLegs(totals, key, one);
      return ['monthEndLegs', one, one >= month ? changed(before) : before];
    });
  const periods = await Promise.all(monthEnds);
  periods.push(['dayLegs', key.day, changed(ofDay?.legs, ofDay?.closed)]);
  return {
    running: changed(running?.legs),
    ofAccount: changed(accountMonth?.legs?.[key.day], textBeside(accountMonth, key.day)),
    periods,
  };
}
