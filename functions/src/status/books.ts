import type { Query } from 'firebase-admin/firestore';
import { sumFlows } from '@/domain/ledger/flows';
import { addFunds, NO_FUNDS } from '@/domain/ledger/funds';
import { groupBy } from '@/domain/lists';
import { bookMonthId, type MonthOfDays } from '@/domain/records/totals';
import type { Book, Scope } from '@/domain/status/scope';
import { valueBook, type BookTotals } from '@/domain/status/totals';
import { monthOf, type Day } from '@/domain/time';
import { unpackLegs } from '@/domain/valuation/legs';
import { readMarket } from '../store/market';
import type { Reader } from '../store/Reader';
import { bookIdsOf } from './scope';

/** Narrows day totals to the months that a range touches. */
export function duringRange<Row extends MonthOfDays>(
  months: Query<Row>,
  range: { from: Day; to?: Day },
): Query<Row> {
  const since = months.where('month', '>=', monthOf(range.from));
  return range.to ? since.where('month', '<=', monthOf(range.to)) : since;
}

export async function readBookTotals(reader: Reader, book: Book): Promise<BookTotals> {
  const [desk, feed] = await Promise.all([
    reader.get('deskTotals', book.id),
    reader.get('feedTotals', book.id),
  ]);
  return {
    book,
    ...addFunds(desk ?? NO_FUNDS, feed ?? NO_FUNDS),
    accounts: desk?.accounts ?? 0,
    legs: feed ? unpackLegs(feed.legs) : [],
  };
}

/** One month's are asked for by id, so that they travel with the running totals. */
function readFeedMonths(reader: Reader, scope: Scope) {
  const month = monthOf(scope.range.from);
  if (month === monthOf(scope.range.to)) {
    const ids = bookIdsOf(scope).map((bookId) => bookMonthId({ bookId, month, writer: 'feed' }));
    return reader.getAll('bookMonths', ids);
  }
  const ofFeed = reader.collection('bookMonths').where('writer', '==', 'feed');
  return reader.listIn(duringRange(ofFeed, scope.range), 'bookId', bookIdsOf(scope));
}

/** Values a scope from its running totals: three documents a book, and no account or position. */
export async function readValuedBooks(reader: Reader, scope: Scope) {
  const [market, totals, months] = await Promise.all([
    readMarket(reader),
    Promise.all(scope.books.map((book) => readBookTotals(reader, book))),
    readFeedMonths(reader, scope),
  ]);
  const monthsByBook = groupBy(months, ({ bookId }) => bookId);
  const books = totals.map((ofBook) => {
    const { settledPl } = sumFlows(monthsByBook.get(ofBook.book.id) ?? [], scope.range);
    return valueBook(ofBook, settledPl, market);
  });
  return { books, market };
}
