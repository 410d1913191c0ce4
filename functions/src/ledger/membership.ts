import type { Account } from '@/domain/records/directory';
import { searchableAlone } from '@/domain/search/tokens';
import type { Commit } from '../database/Commit';
import { book } from './book';

/** Totals and rosters depend on these, so a change of any is in the journal. */
const TERMS = ['groupId', 'type', 'leverage'] as const;

/** A new account joins its group. An edited one moves, with its money and its open positions. */
export async function bookMembership(commit: Commit, before: Account | undefined, after: Account) {
  if (TERMS.every((term) => before?.[term] === after[term])) return;
  const { id: accountId, leverage } = after;
  if (before) await book(commit, { accountId, kind: 'move', type: 'left' });
  await book(commit, { accountId, kind: 'move', type: 'joined', leverage });
}

/** The account leaves the totals. What its transactions and its statement need of it is kept. */
export async function bookDeletion(commit: Commit, accountId: string, occurredAt = commit.now) {
  await book(commit, { accountId, kind: 'move', type: 'left', occurredAt, movesSince: 0 });
  const account = await commit.require('accounts', accountId);
  commit.put('deletedAccounts', accountId, { ...account, ...searchableAlone(account) });
}
