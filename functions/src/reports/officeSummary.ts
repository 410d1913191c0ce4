import { z } from 'zod';
import { groupBy } from '@/domain/lists';
import { officeSummary, SUMMARY_COLUMNS } from '@/domain/reports/officeSummary';
import { duringRange, readSubledgerTotals } from '../totals/read';
import { subledgerIdsOf } from '../scope/readScope';
import { readMarket } from '../market/read';
import { defineReport } from './define';

/** One page, from running totals alone: it reads no account, position or transaction. */
export const runOfficeSummary = defineReport(
  'office-summary',
  z.never(),
  async (reader, { scope }) => {
    const since = duringRange(reader.collection('bookMonths'), { from: scope.range.from });
    const [market, subledgers, months] = await Promise.all([
      readMarket(reader),
      Promise.all(scope.subledgers.map((subledger) => readSubledgerTotals(reader, subledger))),
      reader.listIn(since, 'bookId', subledgerIdsOf(scope)),
    ]);
    const bySubledger = groupBy(months, ({ bookId }) => bookId);
    const histories = subledgers.map((own) => ({
      ...own,
      months: bySubledger.get(own.subledger.id) ?? [],
    }));

    const { rows, totals } = officeSummary(scope, histories, market);
    return { table: { columns: SUMMARY_COLUMNS, rows, rowCount: rows.length, totals } };
  },
);
