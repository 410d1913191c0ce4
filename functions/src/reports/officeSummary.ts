import { z } from 'zod';
import { officeSummary, SUMMARY_COLUMNS } from '@/domain/reports/officeSummary';
import { readMarket } from '../market/read';
import { readSubledgerMonths, readSubledgerTotals } from '../totals/read';
import { defineReport } from './define';

/** One page, from running totals alone: it reads no account, position or transaction. */
export const runOfficeSummary = defineReport(
  'office-summary',
  z.never(),
  async (reader, { scope }) => {
    const reads = scope.subledgers.map(async (subledger) => ({
      ...(await readSubledgerTotals(reader, subledger)),
      ...(await readSubledgerMonths(reader, subledger, scope.range)),
    }));
    const [market, histories] = await Promise.all([
      readMarket(reader, scope.accountType),
      Promise.all(reads),
    ]);
    const { rows, totals } = officeSummary(scope, histories, market);
    return { table: { columns: SUMMARY_COLUMNS, rows, rowCount: rows.length, totals } };
  },
);
