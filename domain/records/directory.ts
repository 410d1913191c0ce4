import type { Day, Instant } from '../time';
import type { PackedLegs } from './legs';
import type { SignOff } from './signOffs';

export const ACCOUNT_TYPES = ['live', 'demo'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_STATUSES = ['active', 'disabled'] as const;
export const HEDGING_RULES = ['both', 'larger', 'net'] as const;
export const FIRST_ACCOUNT_NUMBER = 100001;

export const BLOCKS = ['trading', 'withdrawals'] as const;
export type Block = (typeof BLOCKS)[number];

export interface Editable {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Searchable {
  sortKey: string;
  searchTokens: string[];
}

export interface Office extends Editable, Searchable {
  code: string;
  name: string;
  baseCurrency: string;
  approvalAbove: string | null;
  /** So that a scope finds its groups with no query. */
  groupIds: string[];
  /** The sources that its accounts are on, or that have booked to them. */
  sources: Record<AccountType, string[]>;
  /** Its latest. */
  signOff?: SignOff;
  /** Passed over in each of its accounts, since a restored backup forgot those that were given. */
  skippedReceipts?: number;
}

/** A group as one trading server names it. */
export interface ServerGroup {
  source: string;
  name: string;
}

export interface Group extends Editable, Searchable {
  officeId: string;
  name: string;
  currency: string;
  leverage: number;
  marginCallPct: string;
  /** The margin level at which the trading server starts to close positions. */
  stopOutPct?: string | null;
  hedging: (typeof HEDGING_RULES)[number];
  /** What trading servers call it. */
  serverGroups?: ServerGroup[];
  /** Stays true after the last account has left, since its history is in this currency. */
  hasHadAccounts: boolean;
}

export type AccountRef = Pick<Account, 'id' | 'number' | 'login'>;

export interface Client extends Editable, Searchable {
  officeId: string;
  firstName: string;
  lastName: string;
  email: string;
  phone: string;
  country: string;
  idNumber: string;
  accounts: AccountRef[];
}

/** An account's money, or a change to it. */
export interface Funds {
  balanceMinor: number;
  creditMinor: number;
}

/** The trading system's figures less ours, once undelivered postings are allowed for. */
export interface Mismatch extends Funds {
  source: string;
  comparedAt: Instant;
  /** The tickets whose open lots differ, and the first few of them. */
  positions?: { count: number; first: { ticket: string; theirs: string; ours: string }[] };
  margin?: { theirs: string; ours: string };
}

/** An account's time in one group, which lasts until its next stay. */
export interface Stay {
  groupId: string;
  accountType: AccountType;
  since: Instant;
  day: Day;
}

/** What an account's entries add up to. A booking is no edit, and leaves `updatedAt` alone. */
export interface AccountLedger extends Funds {
  legs: PackedLegs;
  openPositions: number;
  hasPositions: boolean;
  /** All that was ever paid in and out, less reversals and corrections. */
  depositedMinor: number;
  withdrawnMinor: number;
  /** The number of its latest entry. */
  lastSeq: number;
  /** It has had an entry other than joining or leaving a group. */
  hasHistory: boolean;
  /** Its own; null where its group's applies. */
  leverage: number | null;
  /** Oldest first. */
  stays: Stay[];
  /** Every subledger that has held it, so that a query finds those of a past day. */
  subledgerIds: string[];
}

/** Where an account and its trading server may be apart. */
interface ServerGaps {
  heldEvents: number;
  /** Those that stand rejected. Either side of a transfer counts on both accounts. */
  rejectedPostings?: number;
  /** The sum of our postings that the trading system has not accepted. */
  undelivered: Funds;
  mismatch: Mismatch | null;
}

/**
 * When an opening balance stood. It holds all money from before: its server's events below `seq`,
 * or, where it came from a file, those before `asAt`.
 */
export interface Opening {
  asAt: Instant;
  seq: number | null;
}

/** What an account's trading server has said of it, and has yet to accept. */
export interface ServerLink {
  /** Its group there, by the server's name. */
  group: string | null;
  tradingStopped: boolean;
  /** The number of the server's latest event about its terms. */
  heardSeq: number;
  /** Its unsent commands, oldest first. */
  commandIds: string[];
}

export interface Account extends Editable, Searchable, AccountLedger, ServerGaps {
  number: number;
  clientId: string;
  clientName: string;
  groupId: string;
  officeId: string;
  /** Its page of the office's rosters, for good. */
  rosterPage: number;
  currency: string;
  type: AccountType;
  status: (typeof ACCOUNT_STATUSES)[number];
  source: string | null;
  login: string | null;
  opening?: Opening;
  serverLink?: ServerLink;
  blocks?: Block[];
  /** Null with a block that the trading server made. */
  blockReason?: string | null;
}

const EAST_ASIAN_NAME =
  /^[\p{Script=Han}\p{Script=Hangul}][\p{Script=Han}\p{Script=Hangul}\u3040-\u30ff]*$/u;

/** Chinese, Japanese and Korean names are written family name first, with no space. */
export function fullName({ firstName, lastName }: Pick<Client, 'firstName' | 'lastName'>): string {
  const familyFirst = lastName + firstName;
  return EAST_ASIAN_NAME.test(familyFirst) ? familyFirst : `${firstName} ${lastName}`.trim();
}
