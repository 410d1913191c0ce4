import type { Account } from '@/domain/records/directory';
import {
  rosterCollectionOf,
  rosterIdOf,
  rosterKeyOf,
  type RosterKey,
} from '@/domain/records/rosters';
import type { Day } from '@/domain/time';
import type { Amendments } from '../store/amendments';
import type { Work } from '../store/Work';
import { packLine, settledNameOf } from './line';

/** Writes without reading the roster. Whoever writes a line also writes its account, so none races. */
const amend = (work: Work, key: RosterKey, lines: Amendments) =>
  work.amend(rosterCollectionOf(key), rosterIdOf(key), key, { lines });

export const putOnRoster = (work: Work, account: Account): void =>
  amend(work, rosterKeyOf(account), { [account.number]: packLine(account) });

export const takeOffRoster = (work: Work, account: Account): void =>
  amend(work, rosterKeyOf(account), { [account.number]: null });

export function addToSettledRoster(work: Work, account: Account, day: Day, minor: number): void {
  const name = settledNameOf(account.number, account.groupId);
  amend(work, { day, ...rosterKeyOf(account) }, { [name]: minor });
}
