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
export const TRANSACTION_TYPES = [...POSTING_TYPES, 'transfer', 'reversal', 'correction'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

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
  /** As entered. That of a transfer, a reversal or a correction is signed like its effect. */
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
  /** It clears the debt of an account with no position, and is booked only while that stands. */
  writesOff?: true;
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
  /** Its entry's. Set on a correction, and on the transaction that it corrects. */
  eventId?: string;
  createdAt: Instant;
  day: Day;
}

export const CLOSE_REASONS = [
  'client',
  'dealer',
  'stop-loss',
  'take-profit',
  'stop-out',
  'other',
] as const;
export type CloseReason = (typeof CLOSE_REASONS)[number];

/** What a trading server may add to a close. The two amounts are parts of its settled P/L. */
export interface CloseItems {
  swapMinor?: number | null;
  commissionMinor?: number | null;
  reason?: CloseReason | null;
}

/** A partial close makes a closed position of its own, and leaves the rest open. */
export interface Position extends AccountStamp, CloseItems {
  id: string;
  source: string;
  ticket: string;
  symbol: string;
  side: Side;
  volume: string;
  /** The weighted mean, where lots were added. */
  openPrice: string;
  /** Units × open price, kept only where `openPrice` is a mean that had to be rounded. */
  cost?: string | null;
  closePrice: string | null;
  contractSize: number;
  /** `cancelled`: the server took back its open, or the partial close that made it. */
  status: 'open' | 'closed' | 'cancelled';
  openedAt: Instant;
  closedAt: Instant | null;
  closedDay: Day | null;
  settledPlMinor: number | null;
  /** Swap and commission that the server has not booked yet. */
  accruedMinor?: number;
  /** The number of the feed event that last set that. */
  accrualSeq?: number;
}
