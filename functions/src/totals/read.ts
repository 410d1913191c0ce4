import type { Query } from 'firebase-admin/firestore';
import { sumFlows } from '@/domain/ledger/flows';
import { addFunds, NO_FUNDS } from '@/domain/ledger/funds';
import { groupBy } from '@/domain/lists';
import { bookMonthId, type MonthOfDays } from '@/domain/records/totals';
import type { Subledger, Scope } from '@/domain/scope/scope';
import { valueSubledger, type SubledgerTotals } from '@/domain/status/totals';
import { monthOf, type Day } from '@/domain/time';
import { unpackLegs } from '@/domain/valuation/legs';
import { readMarket } from '../market/read';
import type { Reader } from '../database/Reader';
import { subledgerIdsOf } from '../scope/readScope';

/** Narrows day totals to the months that a range touches. */
export function duringRange<Row extends MonthOfDays>(
  months: Query<Row>,
  range: { from: Day; to?: Day },
): Query<Row> {
  const since = months.where('month', '>=', monthOf(range.from));
  return range.to ? since.where('month', '<=', monthOf(range.to)) : since;
}

export async function readSubledgerTotals(
  reader: Reader,
  subledger: Subledger,
): Promise<SubledgerTotals> {
  const [desk, feed] = await Promise.all([
    reader.get('deskTotals', subledger.id),
    reader.get('feedTotals', subledger.id),
  ]);
  return {
    subledger,
    ...addFunds(desk ?? NO_FUNDS, feed ?? NO_FUNDS),
    accounts: desk?.accounts ?? 0,
    legs: feed ? unpackLegs(feed.legs) : [],
  };
}

/** One month's are asked for by id, so that they travel with the running totals. */
function readFeedMonths(reader: Reader, scope: Scope) {
  const month = monthOf(scope.range.from);
  if (month === monthOf(scope.range.to)) {
    const ids = subledgerIdsOf(scope).map((bookId) =>
      bookMonthId({ bookId, month, writer: 'feed' }),
    );
    return reader.getAll('bookMonths', ids);
  }
  const ofFeed = reader.collection('bookMonths').where('writer', '==', 'feed');
  return reader.listIn(duringRange(ofFeed, scope.range), 'bookId', subledgerIdsOf(scope));
}

/** Values a scope from its running totals: three documents a subledger, and no account or position. */
export async function readValuedSubledgers(reader: Reader, scope: Scope) {
  const [market, totals, months] = await Promise.all([
    readMarket(reader),
    Promise.all(scope.subledgers.map((subledger) => readSubledgerTotals(reader, subledger))),
    readFeedMonths(reader, scope),
  ]);
  const monthsBySubledger = groupBy(months, ({ bookId }) => bookId);
  const subledgers = totals.map((ofSubledger) => {
    const { settledPl } = sumFlows(
      monthsBySubledger.get(ofSubledger.subledger.id) ?? [],
      scope.range,
    );
    return valueSubledger(ofSubledger, settledPl, market);
  });
  return { subledgers, market };
}
