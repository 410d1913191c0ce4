import { z } from 'zod';
import { officeSummary, SUMMARY_COLUMNS } from '@/domain/reports/officeSummary';
import { ratesUsedIn } from '@/domain/reports/rates';
import { shiftDay } from '@/domain/time';
import { readSubledgerHistory } from '../totals/read';
import { defineReport } from './define';
import { readRangeMarkets, readRates } from './markets';
import { isAfterSignOff } from './subject';

/** One page, from running totals alone: it reads no account, position or transaction. */
export const runOfficeSummary = defineReport(
  'office-summary',
  z.never(),
  async (reader, subject) => {
    const { scope } = subject;
    const reads = scope.subledgers
      .filter(({ group }) => !isAfterSignOff(subject, group))
      .map((subledger) => readSubledgerHistory(reader, subledger, scope.range));
    const [{ prices, rates }, openingRates, histories] = await Promise.all([
      readRangeMarkets(reader, subject),
      readRates(reader, subject, shiftDay(scope.range.from, -1)),
      Promise.all(reads),
    ]);
    const { rows, totals } = officeSummary(scope, histories, { prices, rates, openingRates });
    return {
      table: { columns: SUMMARY_COLUMNS, rows, rowCount: rows.length, totals },
      used: ratesUsedIn(openingRates, prices, rates),
    };
  },
);
