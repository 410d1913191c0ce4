import { z } from 'zod';
import type { Account } from '../records/directory';
import { TRANSACTION_TYPES } from '../records/history';
import type { BalanceRow, BALANCES_COLUMNS, BalanceTotals } from '../reports/balances';
import type {
  CLOSED_TRADE_COLUMNS,
  ClosedTradeRow,
  ClosedTradeTotals,
} from '../reports/closedTrades';
import type { SUMMARY_COLUMNS, SummaryRow, SummaryTotals } from '../reports/officeSummary';
import type { POSITION_COLUMNS, PositionRow, PositionTotals } from '../reports/openPositions';
import { RATE_CHOICES, type RateChoice, type RatesUsed } from '../reports/rates';
import type { STATEMENT_COLUMNS, StatementRow, StatementTotals } from '../reports/statement';
import type { StatementPosition } from '../reports/statementPositions';
import { REPORT_LIMITS, REPORTS, type ReportName, type ZonedTime } from '../reports/terms';
import type {
  TRANSACTION_COLUMNS,
  TransactionRow,
  TransactionTotals,
} from '../reports/transactions';
import { currency, cursor, dealerId, id, optional } from '../schemas/fields';
import { scopeSchema, type AccountTypeChoice } from '../schemas/scope';
import type { Day, DayRange } from '../time';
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
  /** Those that narrow Transactions. `dealer` is an e-mail. */
  filters: Pick<ReportQuery, 'type' | 'currency'> & { dealer: string | null };
  rates: RateChoice;
  /** The offices, by code, that have signed off the range's last day. `by` is an e-mail. */
  signOffs: { office: string; through: Day; at: ZonedTime; by: string }[];
}

interface Table<Row, Columns extends readonly (keyof Row)[], Totals> extends Page<Row> {
  columns: Columns;
  /** This and `totals` cover all pages. */
  rowCount: number;
  totals: Totals;
}

interface Rejections {
  /** This page's rows that a trading server rejects for now. A sign-off does not freeze that. */
  rejectedIds: string[];
}

export interface ReportTables {
  'account-statement': Table<StatementRow, typeof STATEMENT_COLUMNS, StatementTotals> &
    Rejections & {
      positions: StatementPosition[];
    };
  transactions: Table<TransactionRow, typeof TRANSACTION_COLUMNS, TransactionTotals> & Rejections;
  'office-summary': Table<SummaryRow, typeof SUMMARY_COLUMNS, SummaryTotals>;
  'open-positions': Table<PositionRow, typeof POSITION_COLUMNS, PositionTotals>;
  balances: Table<BalanceRow, typeof BALANCES_COLUMNS, BalanceTotals>;
  'closed-trades': Table<ClosedTradeRow, typeof CLOSED_TRADE_COLUMNS, ClosedTradeTotals>;
}

export type Report<Name extends ReportName = ReportName> = {
  [Each in Name]: { report: Each } & ReportHeading & RatesUsed & ReportTables[Each];
}[Name];

export const reportQuerySchema = scopeSchema.extend({
  report: z.enum(REPORTS),
  accountId: optional(id),
  rates: optional(z.enum(RATE_CHOICES)),
  type: optional(z.enum(TRANSACTION_TYPES)),
  dealerId: optional(dealerId),
  currency: optional(currency),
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
