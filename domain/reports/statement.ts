import { addFunds, fundsText, netMinor } from '../ledger/funds';
import { recordOf } from '../lists';
import { fromMinor, minorText } from '../money';
import type { Funds } from '../records/directory';
import { POSTING_TYPES, type CloseReason, type Position } from '../records/history';
import type { ChargeCategory, Entry } from '../records/journal';
import { exactly } from '../valuation/valued';
import { printTotals, type PrintedTotals, type RolledForward } from './figures';
import { RECEIPT_COLUMNS, receiptCells, type ReceiptCells } from './receiptCells';
import type { InZone, ZonedTime } from './terms';

type Trade = Pick<Position, 'ticket' | 'symbol' | 'side' | 'volume' | 'openPrice' | 'closePrice'>;

export interface StatementRow extends Partial<Trade>, ReceiptCells {
  id: string;
  time: ZonedTime;
  type: Entry['type'];
  /** Signed like its effect on the balance or the credit. */
  amount: string;
  /** This and `credit` are as they stood after the row. */
  balance: string;
  credit: string;
  currency: string;
  comment: string;
  reversesId?: string;
  /** Of a charge. */
  category?: ChargeCategory;
  /** Of a close: two parts of its amount, and why it was closed. */
  swap?: string;
  commission?: string;
  reason?: CloseReason;
  /** Of a correction, whose amounts are differences. */
  corrects?: Entry['corrects'];
}

export const CLOSE_COLUMNS = ['swap', 'commission', 'reason'] as const;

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
  ...RECEIPT_COLUMNS,
  ...CLOSE_COLUMNS,
] as const;

const FIGURES = [
  'openingBalance',
  'openingCredit',
  'broughtIn',
  'broughtInCredit',
  ...POSTING_TYPES,
  'transfers',
  'charges',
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

const hasOwnRecord = ({ kind, type }: Entry) => kind === 'money' || type === 'position_close';

function particularsOf({ trade, charge, currency }: Entry): Partial<StatementRow> {
  if (charge) return { category: charge.category, ...(charge.ticket && { ticket: charge.ticket }) };
  if (!trade) return {};
  const { price: closePrice, swapMinor, commissionMinor, reason, ...rest } = trade;
  return {
    ...rest,
    closePrice,
    ...(swapMinor && { swap: minorText(swapMinor, currency) }),
    ...(commissionMinor && { commission: minorText(commissionMinor, currency) }),
    ...(reason && { reason }),
  };
}

/** Runs the balance down some entries, and gives what is carried to the next page. */
export function statementRows(entries: readonly Entry[], broughtForward: Funds, inZone: InZone) {
  let funds = broughtForward;
  const rows = entries.map((entry): StatementRow => {
    const { refId: id, type, comment, reversesId, corrects, change, currency } = entry;
    funds = addFunds(funds, change);
    return {
      id: hasOwnRecord(entry) ? id : entry.id,
      time: inZone(entry.occurredAt),
      type,
      comment,
      ...(reversesId && { reversesId }),
      ...receiptCells(entry),
      ...(corrects && { corrects }),
      ...particularsOf(entry),
      amount: minorText(netMinor(change), currency),
      currency,
      ...fundsText(funds, currency),
    };
  });
  return { rows, carriedForward: funds };
}
