import type { Day } from '../time';
import type { LegSums } from '../valuation/legs';
import { FIRST_ACCOUNT_NUMBER, type Account, type AccountType } from './directory';

const NUMBERS_PER_BLOCK = 1000;

/**
 * A roster packs the figures of one office's accounts of one type, from one block of numbers.
 * Rankings read these, and no account but those that they show.
 */
export interface RosterKey {
  officeId: string;
  accountType: AccountType;
  block: number;
  /** Set where the roster holds that day's settled P/L. */
  day?: Day;
}

export interface Roster<Line> extends RosterKey {
  /** Each is named for its account's number. */
  lines: Record<string, Line>;
}

/** What a roster says of an account. */
export interface RosterLine extends Pick<
  Account,
  'id' | 'number' | 'groupId' | 'balanceMinor' | 'creditMinor' | 'openPositions'
> {
  legs: LegSums[];
}

export const blockOf = (accountNumber: number): number =>
  Math.floor((accountNumber - FIRST_ACCOUNT_NUMBER) / NUMBERS_PER_BLOCK);

export const firstNumberOf = (block: number): number =>
  FIRST_ACCOUNT_NUMBER + block * NUMBERS_PER_BLOCK;

export const rosterKeyOf = (account: Pick<Account, 'officeId' | 'type' | 'number'>): RosterKey => ({
  officeId: account.officeId,
  accountType: account.type,
  block: blockOf(account.number),
});

export const rosterCollectionOf = ({ day }: RosterKey) => (day ? 'settledRosters' : 'rosters');

export const rosterIdOf = ({ officeId, accountType, block, day }: RosterKey): string =>
  `${officeId}_${accountType}_${block}${day ? `_${day}` : ''}`;
