import type { Instant } from '../time';
import type { AuditValue, FieldChange, MoneyOrder } from './controls';
import type { AccountType } from './directory';
import type { Job } from './jobs';

/** Why one person may not do it alone. */
export type ApprovalCause =
  | 'over-limit'
  | 'negative-equity'
  | 'higher-limit'
  | 'easier-terms'
  | 'shared-source'
  | 'opening-balances'
  | 'administrator';

export interface MoneyRequest {
  kind: 'money';
  order: MoneyOrder;
  accountNumber: number;
  accountType: AccountType;
  clientId: string;
  clientName: string;
  currency: string;
}

/** The part of a record's save that waits. The rest was saved at once. */
export interface SaveRequest {
  kind: 'save';
  collection: 'offices' | 'groups' | 'accounts' | 'dealers';
  recordId: string;
  label: string;
  /** The version of the record that it is for. */
  updatedAt: Instant;
  /** What approving saves, as the call takes it. */
  fields: Record<string, AuditValue>;
  /** The same, as people read it. */
  changes: FieldChange[];
}

/** A whole file of accounts. */
export interface ImportRequest extends Pick<Job, 'name' | 'source' | 'total' | 'totals'> {
  kind: 'import';
  jobId: string;
}

export type ApprovalRequest = MoneyRequest | SaveRequest | ImportRequest;

export interface Approval<Request extends ApprovalRequest = ApprovalRequest> {
  id: string;
  /** Null where only administrators may read it. */
  officeId: string | null;
  accountId: string | null;
  request: Request;
  cause: ApprovalCause;
  /** Set where it is one of a job's postings, which can be decided together. */
  jobId?: string;
  /** Of such a posting: who paid, where that is not the client. */
  otherPayer?: string;
  /** `withdrawn`: its maker cancelled it. `lapsed`: its record changed. */
  state: 'pending' | 'approved' | 'declined' | 'withdrawn' | 'lapsed';
  makerId: string;
  makerEmail: string;
  createdAt: Instant;
  /** `byEmail` is null where no dealer ended it. */
  decision: { byEmail: string | null; at: Instant; comment: string } | null;
  /** Someone else ended it, and its maker has not looked since. */
  isUnread: boolean;
}

export const movesMoneyOf = ({ request, accountId }: Approval, id: string): boolean =>
  request.kind === 'money' && [accountId, request.order.counterpart?.accountId].includes(id);
