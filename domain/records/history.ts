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
export type TransactionType = PostingType | 'reversal';

/** The total that a transaction counts in. */
export type MoneyFlow = PostingType | 'transfers';

/** Whose a row is, and which subledger holds it. */
export interface AccountStamp extends SubledgerKey {
  accountId: string;
  accountNumber: number;
  currency: string;
  /** Orders one account's rows within an instant. */
  accountSeq: number;
}

export interface MoneyTransaction extends AccountStamp {
  id: string;
  type: TransactionType;
  /** The type whose totals it counts in: for a reversal, the original's. */
  countsAs: MoneyFlow;
  /** As entered. A reversal's is signed like its effect. */
  amountMinor: number;
  change: Funds;
  comment: string;
  /** Null where the trading system booked it. */
  dealerId: string | null;
  dealerEmail: string | null;
  approverEmail: string | null;
  source: string | null;
  bookOnly: boolean;
  reversesId: string | null;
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
