import type { Flows } from '../ledger/flows';
import type { Day } from '../time';
import type { PackedLegs } from '../valuation/legs';
import type { Account, AccountType, Funds } from './directory';

/** A book is one group's accounts of one type. Running totals are kept per book. */
export interface SubledgerKey {
  bookId: string;
  officeId: string;
  groupId: string;
  accountType: AccountType;
}

export const subledgerIdOf = (groupId: string, type: AccountType): string => `${groupId}_${type}`;

export const groupIdOf = (bookId: string): string => bookId.replace(/_.*/, '');

export const accountTypeOf = (bookId: string): AccountType =>
  bookId.endsWith('_demo') ? 'demo' : 'live';

export function subledgerKeyOf(
  account: Pick<Account, 'officeId' | 'groupId' | 'type'>,
): SubledgerKey {
  const { officeId, groupId, type } = account;
  return { bookId: subledgerIdOf(groupId, type), officeId, groupId, accountType: type };
}

/** Dealers and the feed write separate totals, so that neither waits for the other. */
export type Writer = 'desk' | 'feed';

/** The dealers' share of a book. Its balance is this plus the feed's share. */
export interface DeskTotals extends Funds {
  bookId: string;
  accounts: number;
}

export interface FeedTotals extends Funds {
  bookId: string;
  legs: PackedLegs;
}

export interface MonthOfDays {
  bookId: string;
  /** `YYYY-MM`. */
  month: string;
  days: Record<Day, Partial<Flows>>;
}

export interface BookMonth extends MonthOfDays {
  writer: Writer;
}

export interface AccountMonth extends MonthOfDays {
  accountId: string;
  accountNumber: number;
  accountType: AccountType;
}

export const bookMonthId = ({ bookId, month, writer }: Omit<BookMonth, 'days'>): string =>
  `${bookId}_${month}_${writer}`;

export const accountMonthId = (key: Pick<AccountMonth, 'accountId' | 'bookId' | 'month'>): string =>
  `${key.accountId}_${key.month}_${key.bookId}`;
