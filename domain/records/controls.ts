import type { Day, Instant } from '../time';
import type { MoneyTerms } from './history';

/** Money that a dealer wants booked: a posting, the paying side of a transfer, or a reversal. */
export interface MoneyOrder extends MoneyTerms {
  /** The id that the transaction gets. */
  transactionId: string;
}

export type AuditSubject =
  | 'office'
  | 'group'
  | 'client'
  | 'account'
  | 'dealer'
  | 'approval'
  | 'delivery'
  | 'command'
  | 'held-event'
  | 'job'
  | 'source'
  | 'totals';

export type AuditAction =
  | 'create'
  | 'edit'
  | 'delete'
  | 'request'
  | 'approve'
  | 'decline'
  | 'withdraw'
  | 'lapse'
  | 'resend'
  | 'enter-by-hand'
  | 'retry'
  | 'round'
  | 'dismiss'
  | 'retire'
  | 'sign-off'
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
  /** Null for an operator's command, and for a trading server. */
  dealerId: string | null;
  dealerEmail: string | null;
  /** The trading server that did it. */
  source?: string;
  createdAt: Instant;
  day: Day;
}
