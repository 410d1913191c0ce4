import type { Instant } from '../time';
import type { PackedLegs } from '../valuation/legs';

export const ACCOUNT_TYPES = ['live', 'demo'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const ACCOUNT_STATUSES = ['active', 'disabled'] as const;
export const HEDGING_RULES = ['both', 'larger'] as const;
export const FIRST_ACCOUNT_NUMBER = 100001;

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
}

export interface Group extends Editable, Searchable {
  officeId: string;
  name: string;
  currency: string;
  leverage: number;
  marginCallPct: string;
  hedging: (typeof HEDGING_RULES)[number];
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
}

/** What the ledger keeps on an account. A change to it is no edit, and leaves `updatedAt` alone. */
export interface AccountBooks extends Funds {
  legs: PackedLegs;
  openPositions: number;
  hasPositions: boolean;
  /** Numbers the account's transactions and trades; 0 until the first. */
  lastSeq: number;
  heldEvents: number;
  /** The sum of our postings that the trading system has not accepted. */
  undelivered: Funds;
  mismatch: Mismatch | null;
}

export interface Account extends Editable, Searchable, AccountBooks {
  number: number;
  clientId: string;
  clientName: string;
  groupId: string;
  officeId: string;
  bookId: string;
  currency: string;
  type: AccountType;
  status: (typeof ACCOUNT_STATUSES)[number];
  source: string | null;
  login: string | null;
}

export const fullName = (client: Pick<Client, 'firstName' | 'lastName'>): string =>
  `${client.firstName} ${client.lastName}`;
