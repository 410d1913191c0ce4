import { unique } from '@/domain/lists';
import type { Leg, PackedLegs } from '@/domain/records/legs';
import {
  accountMonthIdOf,
  shareIdOf,
  type RunningTotals,
  type Share,
} from '@/domain/records/totals';
import { Refusal } from '@/domain/refusal';
import { monthOf, type Day, type Month } from '@/domain/time';
import { addToPacked } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';

type Totals = Pick<Reader, 'get'>;
type TradeKey = Share & { accountId: string; day: Day };
type PeriodLegs = [collection: 'dayLegs' | 'monthEndLegs', period: string, legs: PackedLegs];

/** About 10,000 legs. A document holds 1 MiB. */
const MOST_BYTES = 600_000;

const monthsWithLegs = (totals: RunningTotals | undefined): Month[] =>
  Object.entries(totals?.months ?? {})
    .flatMap(([month, { legEntries }]) => (legEntries ? month : []))
    .sort();

/** The last month in which legs changed has no document: its end is the running totals. */
export async function readMonthEndLegs(totals: Totals, share: Share, month: Month) {
  const running = await totals.get('runningTotals', shareIdOf(share));
  const months = monthsWithLegs(running);
  const latest = months.findLast((one) => one <= month);
  if (latest === undefined) return '';
  if (latest === months.at(-1)) return running?.legs ?? '';
  return (await totals.get('monthEndLegs', shareIdOf(share, latest)))?.legs ?? '';
}

/** What a trade reads of the totals. Asking for many trades at once makes that one round trip. */
export const readLegTotals = (totals: Totals, key: TradeKey) =>
  Promise.all([
    totals.get('runningTotals', shareIdOf(key)),
    totals.get('dayLegs', shareIdOf(key, key.day)),
    totals.get('accountMonths', accountMonthIdOf(key, monthOf(key.day))),
  ]);

/** Every sum of legs that some changes on one day alter, as it then stands. Null with no change. */
export async function legsAfter(totals: Totals, key: TradeKey, changes: Leg[]) {
  if (changes.length === 0) return null;
  const [running, ofDay, accountMonth] = await readLegTotals(totals, key);
  const { [key.day]: ofAccount, ...otherDays } = accountMonth?.legs ?? {};
  function changed(packed = '', beside = '') {
    const sum = changes.reduce(addToPacked, packed);
    if (Buffer.byteLength(sum + beside) > MOST_BYTES) throw new Refusal('too-large');
    return sum;
  }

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
  periods.push(['dayLegs', key.day, changed(ofDay?.legs)]);
  return {
    running: changed(running?.legs),
    ofAccount: changed(ofAccount, Object.values(otherDays).join('')),
    periods,
  };
}
