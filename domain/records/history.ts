import type { Day, Instant } from '../time';
import type { Funds } from './directory';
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

export const LOG_TYPES = [...POSTING_TYPES, 'reversal', 'position_open', 'position_close'] as const;
export type LogType = (typeof LOG_TYPES)[number];

export const SIDES = ['buy', 'sell'] as const;
export type Side = (typeof SIDES)[number];

/** Whose a row is, and which book holds it. */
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
  countsAs: PostingType;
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
}

export interface LogEvent extends Pick<AccountStamp, 'officeId' | 'accountNumber' | 'currency'> {
  id: string;
  kind: 'money' | 'position_open' | 'position_close';
  type: LogType;
  /** The money transaction or the position. */
  refId: string;
  summary: string;
  /** The signed effect on the account; null for an opened position. */
  amountMinor: number | null;
  trade: { symbol: string; side: Side; volume: string; price: string } | null;
  dealerEmail: string | null;
  occurredAt: Instant;
  /** When it was booked here, so that a late event still arrives at the top of the log. */
  createdAt: Instant;
  /** Orders the entries of one commit. */
  ordinal: number;
}

/** One side of an account's move between books. Without it, totals could not be recomputed. */
export interface AccountMove {
  accountId: string;
  bookId: string;
  change: Funds;
  createdAt: Instant;
  day: Day;
}
