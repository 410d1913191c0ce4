import { z } from 'zod';
import { groupBy } from '@/domain/lists';
import { officeSummary, SUMMARY_COLUMNS } from '@/domain/reports/officeSummary';
import { duringRange, readBookTotals } from '../status/books';
import { bookIdsOf } from '../status/scope';
import { readMarket } from '../store/market';
import { defineReport } from './define';

/** One page, from running totals alone: it reads no account, position or transaction. */
export const runOfficeSummary = defineReport(
  'office-summary',
  z.never(),
  async (reader, { scope }) => {
    const since = duringRange(reader.collection('bookMonths'), { from: scope.range.from });
    const [market, books, months] = await Promise.all([
      readMarket(reader),
      Promise.all(scope.books.map((book) => readBookTotals(reader, book))),
      reader.listIn(since, 'bookId', bookIdsOf(scope)),
    ]);
    const byBook = groupBy(months, ({ bookId }) => bookId);
    const histories = books.map((own) => ({ ...own, months: byBook.get(own.book.id) ?? [] }));

    const { rows, totals } = officeSummary(scope, histories, market);
    return { table: { columns: SUMMARY_COLUMNS, rows, rowCount: rows.length, totals } };
  },
);
