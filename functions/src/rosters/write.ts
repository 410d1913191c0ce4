import type { Account } from '@/domain/records/directory';
import {
  rosterCollectionOf,
  rosterIdOf,
  rosterKeyOf,
  type RosterKey,
} from '@/domain/records/rosters';
import type { Day } from '@/domain/time';
import type { Amendments } from '../database/increments';
import type { Commit } from '../database/Commit';
import { packLine, settledNameOf } from './line';

/** Writes without reading the roster. Whoever writes a line also writes its account, so none races. */
const amend = (commit: Commit, key: RosterKey, lines: Amendments) =>
  commit.amend(rosterCollectionOf(key), rosterIdOf(key), key, { lines });

export const putOnRoster = (commit: Commit, account: Account): void =>
  amend(commit, rosterKeyOf(account), { [account.number]: packLine(account) });

export const takeOffRoster = (commit: Commit, account: Account): void =>
  amend(commit, rosterKeyOf(account), { [account.number]: null });

export function addToSettledRoster(
  commit: Commit,
  account: Account,
  day: Day,
  minor: number,
): void {
  const name = settledNameOf(account.number, account.groupId);
  amend(commit, { day, ...rosterKeyOf(account) }, { [name]: minor });
}
