import type { Day, Instant } from '../time';
import type { Funds } from './directory';
import type { Side } from './legs';
import type { SubledgerKey } from './totals';

export const POSTING_TYPES = [
  'deposit',
  'withdrawal',
  'adjustment',
  'credit_in',
  'credit_out',
] as const;
export type PostingType = (typeof POSTING_TYPES)[number];
export type TransactionType = PostingType | 'transfer' | 'reversal';

/** The totals that transactions count in. */
export const MONEY_FLOWS = [...POSTING_TYPES, 'transfers'] as const;
export type MoneyFlow = (typeof MONEY_FLOWS)[number];

/** Whose a row is, and which subledger holds it. */
export interface AccountStamp extends SubledgerKey {
  accountId: string;
  accountNumber: number;
  currency: string;
  /** Orders one account's rows within an instant. */
  accountSeq: number;
}

export interface MoneyTerms {
  type: TransactionType;
  /** The type whose totals it counts in: for a reversal, the original's. */
  countsAs: MoneyFlow;
  /** As entered. A transfer's and a reversal's are signed like their effect. */
  amountMinor: number;
  change: Funds;
  comment: string;
  /** The bank's, as it was entered. */
  reference?: string;
  /** The reference as it is compared and searched: see `referenceKeyOf`. */
  referenceKey?: string;
  bookOnly: boolean;
  /** It takes up a difference from the trading server, and is booked only while that stands. */
  settles?: true;
  reversesId: string | null;
  /** The other side of a transfer, or of its reversal. */
  counterpart?: { accountId: string; accountNumber: number; transactionId: string };
  /** On the receiving side of a transfer between currencies: what one unit paid has bought. */
  rate?: string;
}

export interface MoneyTransaction extends AccountStamp, MoneyTerms {
  id: string;
  /** The number that people quote: its account's, and its entry's within that account. */
  receipt: string;
  /** Null where the trading system booked it. */
  dealerId: string | null;
  dealerEmail: string | null;
  approverEmail: string | null;
  source: string | null;
  createdAt: Instant;
  day: Day;
}

/** A partial close makes a closed position of its own, and leaves the rest open. */
export interface Position extends AccountStamp {
  id: string;
  source: string;
  ticket: string;
  symbol: string;
  side: Side;
  volume: string;
  openPrice: string;
  closePrice: string | null;
  contractSize: number;
  status: 'open' | 'closed';
  openedAt: Instant;
  closedAt: Instant | null;
  closedDay: Day | null;
  settledPlMinor: number | null;
  /** Swap and commission that the server has not booked yet. */
  accruedMinor?: number;
}
