import type { Day, Instant } from '../time';
import type { Funds } from './directory';
import type { AccountStamp, MoneyFlow, TransactionType } from './history';

/**
 * `blocked`: a reversal whose original is still waiting.
 * `cancelled`: a rejected posting that was reversed, or that reversal. Neither is sent.
 */
export type DeliveryState = 'waiting' | 'blocked' | 'accepted' | 'rejected' | 'cancelled';

/** A posting on its way to the trading system. It has its transaction's id. */
export interface Delivery extends AccountStamp {
  id: string;
  source: string | null;
  login: string | null;
  type: TransactionType;
  change: Funds;
  comment: string;
  dealerId: string | null;
  state: DeliveryState;
  rejection: string | null;
  enteredByHand: boolean;
  createdAt: Instant;
  /** When it entered its state, or got its source. */
  since: Instant;
}

const OVERDUE_AFTER_MS = 60_000;

export const isOverdue = (delivery: Delivery, nowMs: number): boolean =>
  delivery.state === 'waiting' &&
  delivery.source !== null &&
  nowMs - Date.parse(delivery.since) > OVERDUE_AFTER_MS;

/** Money that a dealer wants booked: a posting, or the reversal of one. */
export interface MoneyOrder {
  /** The id that the transaction gets. */
  transactionId: string;
  type: TransactionType;
  countsAs: MoneyFlow;
  amountMinor: number;
  change: Funds;
  comment: string;
  bookOnly: boolean;
  reversesId: string | null;
}

export type AuditSubject =
  | 'office'
  | 'group'
  | 'client'
  | 'account'
  | 'dealer'
  | 'approval'
  | 'delivery'
  | 'held-event'
  | 'totals';

export type AuditAction =
  | 'create'
  | 'edit'
  | 'delete'
  | 'request'
  | 'approve'
  | 'decline'
  | 'withdraw'
  | 'resend'
  | 'enter-by-hand'
  | 'retry'
  | 'dismiss'
  | 'rebuild';

export type AuditValue = string | number | boolean | string[] | null;

export interface FieldChange {
  field: string;
  before: AuditValue;
  after: AuditValue;
}

export interface AuditEntry {
  id: string;
  subject: AuditSubject;
  subjectId: string;
  /** The subject's name at the time, which outlives a deleted record. */
  label: string;
  /** Null where only administrators may read the entry. */
  officeId: string | null;
  action: AuditAction;
  changes: FieldChange[];
  comment: string;
  /** Null for an operator's command. */
  dealerId: string | null;
  dealerEmail: string | null;
  createdAt: Instant;
  day: Day;
}
