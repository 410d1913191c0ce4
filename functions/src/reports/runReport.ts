import type { ReportName } from '@/domain/reports/terms';
import type { Handler } from '../calls/context';
import { runBalances } from './balances';
import { runClosedTrades } from './closedTrades';
import { runOfficeSummary } from './officeSummary';
import { runOpenPositions } from './openPositions';
import { runStatement } from './statement';
import { runTransactions } from './transactions';

const RUNNERS: Record<ReportName, Handler<'runReport'>> = {
  'account-statement': runStatement,
  transactions: runTransactions,
  'office-summary': runOfficeSummary,
  'open-positions': runOpenPositions,
  balances: runBalances,
  'closed-trades': runClosedTrades,
};

export const runReport: Handler<'runReport'> = (context, request) =>
  RUNNERS[request.report](context, request);
