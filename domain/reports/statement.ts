import { addFunds, fundsText, netMinor } from '../ledger/funds';
import { recordOf } from '../lists';
import { fromMinor, minorText } from '../money';
import type { Funds } from '../records/directory';
import {
  POSTING_TYPES,
  type MoneyTransaction,
  type Position,
  type TransactionType,
} from '../records/history';
import { mustExist } from '../refusal';
import { exactly } from '../valuation/valued';
import { printTotals, type PrintedTotals, type RolledForward } from './figures';
import type { InZone, ZonedTime } from './terms';

type Trade = Pick<Position, 'ticket' | 'symbol' | 'side' | 'volume' | 'openPrice' | 'closePrice'>;

export interface StatementRow extends Partial<Trade> {
  id: string;
  time: ZonedTime;
  type: TransactionType | 'position_close';
  /** Signed like its effect on the balance or the credit. */
  amount: string;
  /** This and `credit` are as they stood after the row. */
  balance: string;
  credit: string;
  currency: string;
  comment: string;
  reversesId?: string;
}

export const STATEMENT_COLUMNS = [
  'time',
  'type',
  'amount',
  'balance',
  'credit',
  'currency',
  'symbol',
  'side',
  'volume',
  'openPrice',
  'closePrice',
  'ticket',
  'comment',
  'id',
  'reversesId',
] as const;

const FIGURES = [
  'openingBalance',
  'openingCredit',
  ...POSTING_TYPES,
  'settledPl',
  'closingBalance',
  'closingCredit',
] as const;

export type StatementTotals = PrintedTotals<(typeof FIGURES)[number]>;

export const statementTotals = (rolled: RolledForward, currency: string): StatementTotals =>
  printTotals(
    recordOf(FIGURES, (name) => exactly(fromMinor(rolled[name], currency))),
    currency,
  );

function describe(entry: MoneyTransaction | Position) {
  if ('change' in entry) {
    const { type, comment, reversesId, change, createdAt } = entry;
    return { at: createdAt, change, facts: { type, comment, ...(reversesId && { reversesId }) } };
  }
  const { ticket, symbol, side, volume, openPrice, closePrice } = entry;
  const type = 'position_close' as const;
  return {
    at: mustExist(entry.closedAt),
    change: { balanceMinor: mustExist(entry.settledPlMinor), creditMinor: 0 },
    facts: { type, comment: '', ticket, symbol, side, volume, openPrice, closePrice },
  };
}

/** Runs the balance down some entries, and gives what is carried to the next page. */
export function statementRows(
  entries: readonly (MoneyTransaction | Position)[],
  broughtForward: Funds,
  inZone: InZone,
) {
  let funds = broughtForward;
  const rows = entries.map((entry): StatementRow => {
    const { id, currency } = entry;
    const { at, change, facts } = describe(entry);
    funds = addFunds(funds, change);
    const amount = minorText(netMinor(change), currency);
    return { id, time: inZone(at), ...facts, amount, currency, ...fundsText(funds, currency) };
  });
  return { rows, carriedForward: funds };
}
