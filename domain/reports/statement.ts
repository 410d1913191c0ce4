import { addFunds, fundsText, netMinor } from '../ledger/funds';
import { recordOf } from '../lists';
import { fromMinor, minorText } from '../money';
import type { Funds } from '../records/directory';
import { POSTING_TYPES, type CloseReason, type Position } from '../records/history';
import type { ChargeCategory, Entry } from '../records/journal';
import { valueHeld, type Held } from '../status/totals';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import { printTotals, type PrintedTotals, type RolledForward } from './figures';
import { RECEIPT_COLUMNS, receiptCells, type ReceiptCells } from './receiptCells';
import { timeCells, type InZone, type TimeCells } from './terms';

type Trade = Pick<Position, 'ticket' | 'symbol' | 'side' | 'volume' | 'openPrice' | 'closePrice'>;

export interface EntryCells extends Partial<Trade>, ReceiptCells, TimeCells {
  id: string;
  type: Entry['type'];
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

export interface StatementRow extends EntryCells {
  /** Signed like its effect on the balance or the credit. */
  amount: string;
  /** This and `credit` are as they stood after the row. */
  balance: string;
  credit: string;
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
  'countedOn',
  'reversesReceipt',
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

/** As at the range's end. Null is "n/a". */
const VALUED = ['floatingPl', 'equity'] as const;
type ValuedFigure = (typeof VALUED)[number];

export type StatementTotals = Omit<
  PrintedTotals<(typeof FIGURES)[number] | ValuedFigure>,
  ValuedFigure
> &
  Record<ValuedFigure, string | null>;

export function statementTotals(
  rolled: RolledForward,
  held: Held,
  market: Market,
): StatementTotals {
  const { currency } = held.subledger.group;
  const { floatingPl, equity } = valueHeld(held, market);
  const booked = recordOf(FIGURES, (name) => exactly(fromMinor(rolled[name], currency)));
  const totals = printTotals({ ...booked, floatingPl, equity }, currency);
  return {
    ...totals,
    ...recordOf(VALUED, (name) => (totals.partial.includes(name) ? null : totals[name])),
  };
}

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

export function entryCells(entry: Entry, inZone: InZone): EntryCells {
  const { refId: id, type, comment, reversesId, corrects, currency } = entry;
  return {
    id: hasOwnRecord(entry) ? id : entry.id,
    ...timeCells(entry.occurredAt, entry.day, inZone),
    type,
    comment,
    currency,
    ...(reversesId && { reversesId }),
    ...receiptCells(entry),
    ...(corrects && { corrects }),
    ...particularsOf(entry),
  };
}

/** Runs the balance down some entries, and gives what is carried to the next page. */
export function statementRows(entries: readonly Entry[], broughtForward: Funds, inZone: InZone) {
  let funds = broughtForward;
  const rows = entries.map((entry): StatementRow => {
    const { change, currency } = entry;
    funds = addFunds(funds, change);
    return {
      ...entryCells(entry, inZone),
      amount: minorText(netMinor(change), currency),
      ...fundsText(funds, currency),
    };
  });
  return { rows, carriedForward: funds };
}
