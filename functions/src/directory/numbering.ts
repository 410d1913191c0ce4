import { FIRST_ACCOUNT_NUMBER } from '@/domain/records/directory';
import { ACCOUNTS_PER_ROSTER_PAGE } from '@/domain/records/rosters';
import type { Commit } from '../database/Commit';

async function countUp(commit: Commit, name: string, start: number): Promise<number> {
  const counts = await commit.get('counters', 'accounts');
  const count = (counts?.[name] ?? start - 1) + 1;
  commit.put('counters', 'accounts', { ...counts, [name]: count });
  return count;
}

export const nextAccountNumber = async (commit: Commit): Promise<number> =>
  ((await commit.get('counters', 'accounts'))?.last ?? FIRST_ACCOUNT_NUMBER - 1) + 1;

export const takeAccountNumber = (commit: Commit): Promise<number> =>
  countUp(commit, 'last', FIRST_ACCOUNT_NUMBER);

/** An office's accounts fill the pages of its rosters in the order that they are opened. */
export const takeRosterPage = async (commit: Commit, officeId: string): Promise<number> =>
  Math.floor(((await countUp(commit, officeId, 1)) - 1) / ACCOUNTS_PER_ROSTER_PAGE);
