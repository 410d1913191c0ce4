import type { RefusalDetails } from '../refusal';
import type { Instant } from '../time';
import type { AccountType } from './directory';
import type { PostingType } from './history';
import type { ImportKind } from './imports';

export type JobKind = ImportKind | 'write-offs';

/** What a job's rows add up to, for one figure in one currency. */
export interface JobTotal {
  figure: 'balance' | 'credit' | PostingType;
  accountType: AccountType;
  currency: string;
  amount: string;
  rows: number;
}

export interface PostingRow {
  row: number;
  accountId: string;
  accountNumber: number;
  clientName: string;
  type: PostingType;
  amount: string;
  currency: string;
  comment: string;
  reference: string;
  /** Who paid, where that is not the client and the dealer has accepted it. */
  otherPayer?: string;
  writesOff?: true;
}

/** A row that was refused when its turn came. */
export interface LeftRow {
  row: number;
  refusal: RefusalDetails;
  posting?: PostingRow;
}

/** Many accounts or postings that are confirmed once, and then booked some at a time. */
export interface Job {
  id: string;
  kind: JobKind;
  officeId: string;
  /** Its file's, or empty. */
  name: string;
  /** The trading server that its new accounts are on. */
  source: string | null;
  makerId: string;
  makerEmail: string;
  state: 'checked' | 'awaiting-approval' | 'running' | 'done' | 'declined';
  approvalId: string | null;
  totals: JobTotal[];
  /** Its rows, and how many of them have had their turn. */
  total: number;
  done: number;
  /** Of `done`: the postings that were held for approval, and the rows that were refused. */
  held: number;
  refused: number;
  /** The first of those refused. */
  left: LeftRow[];
  /** Names its `jobParts`. Checking it again gives it others. */
  partsId: string;
  /** Tells a repeated request from another that has the same id. */
  inputDigest: string;
  createdAt: Instant;
  /** When it may be forgotten. Set while it is unconfirmed, and once it is declined. */
  expiresAt: Instant | null;
}
