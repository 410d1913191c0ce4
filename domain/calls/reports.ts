import { z } from 'zod';
import type { Account } from '../records/directory';
import type { SUMMARY_COLUMNS, SummaryRow, SummaryTotals } from '../reports/officeSummary';
import type { POSITION_COLUMNS, PositionRow, PositionTotals } from '../reports/openPositions';
import type { STATEMENT_COLUMNS, StatementRow, StatementTotals } from '../reports/statement';
import { REPORT_LIMITS, REPORTS, type ReportName, type ZonedTime } from '../reports/terms';
import type {
  TRANSACTION_COLUMNS,
  TransactionRow,
  TransactionTotals,
} from '../reports/transactions';
import { cursor, id, optional } from '../schemas/fields';
import { scopeSchema, type AccountTypeChoice } from '../schemas/scope';
import type { DayRange } from '../time';
import { call, type Page } from './define';

/** What a report says of itself. */
export interface ReportHeading extends DayRange {
  asOf: ZonedTime;
  timeZone: string;
  offices: { code: string; name: string }[];
  group: string | null;
  account: Pick<Account, 'id' | 'number' | 'clientName' | 'status' | 'login'> | null;
  accountType: AccountTypeChoice;
  /** Trading events that are not booked, and may belong in these figures. */
  heldEvents: number;
}

interface Table<Row, Columns extends readonly (keyof Row)[], Totals> extends Page<Row> {
  columns: Columns;
  /** This and `totals` cover all pages. */
  rowCount: number;
  totals: Totals;
}

export interface ReportTables {
  'account-statement': Table<StatementRow, typeof STATEMENT_COLUMNS, StatementTotals>;
  transactions: Table<TransactionRow, typeof TRANSACTION_COLUMNS, TransactionTotals>;
  'office-summary': Table<SummaryRow, typeof SUMMARY_COLUMNS, SummaryTotals>;
  'open-positions': Table<PositionRow, typeof POSITION_COLUMNS, PositionTotals>;
}

export type Report<Name extends ReportName = ReportName> = {
  [Each in Name]: { report: Each } & ReportHeading & ReportTables[Each];
}[Name];

export const reportQuerySchema = scopeSchema.extend({
  report: z.enum(REPORTS),
  accountId: optional(id),
});
export type ReportQuery = z.output<typeof reportQuerySchema>;

export const reportCalls = {
  runReport: call(
    'read',
    reportQuerySchema.extend({
      cursor,
      pageSize: optional(z.int().min(1).max(REPORT_LIMITS.largestPage)),
    }),
  ).returns<Report>(),
};
