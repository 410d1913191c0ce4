import type { Account } from './directory';
import type { Leg } from './legs';
import { writerIdOf, type Share } from './totals';

/** Few enough that a posting writes little, and that a refresh reads little again. */
export const ACCOUNTS_PER_ROSTER_PAGE = 50;
const PAGES_PER_SETTLED_ROSTER = 40;

/** One writer's rosters of an office's accounts of one type. */
export type RosterKey = Omit<Share, 'groupId'>;

/** Rankings and the margin watch read these, and no account but those that they show. */
export interface Roster extends RosterKey {
  /** By account number: the account as this writer last left it. The newest of its lines stands. */
  lines: Record<string, string>;
}

export interface RosterVersions extends RosterKey {
  /** By page: a number that rises with each write, so that a warm function knows what to read again. */
  pages: Record<string, number>;
}

export interface SettledRoster extends Share {
  /** A year, a month or a day. */
  period: string;
  /** By account number: what it settled, in minor units. */
  lines: Record<string, number>;
}

/** What a roster says of an account. */
export interface RosterLine extends Pick<
  Account,
  'id' | 'number' | 'balanceMinor' | 'creditMinor' | 'openPositions' | 'leverage' | 'lastSeq'
> {
  /** Empty once the account has left these rosters. */
  groupId: string;
  legs: Leg[];
}

/** The id of a roster's page or, with none, of the pages' versions. */
export const rosterIdOf = ({ officeId, accountType, source }: RosterKey, page?: number): string =>
  `${officeId}_${accountType}_${writerIdOf(source)}${page === undefined ? '' : `_${page}`}`;

export const settledBlockOf = (rosterPage: number): number =>
  Math.floor(rosterPage / PAGES_PER_SETTLED_ROSTER);
