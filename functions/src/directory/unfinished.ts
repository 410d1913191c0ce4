import { keysOf } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { Refusal } from '@/domain/refusal';
import { awaitsMoney } from '../approvals/money';
import type { Commit } from '../database/Commit';
import { hasUnsentPosting } from '../outbox/queue';

/** What is still open on an account could never be put right once the account has gone. */
export async function requireNothingUnfinished(commit: Commit, account: Account): Promise<void> {
  const asked = commit
    .collection('approvals')
    .where('accountId', '==', account.id)
    .where('state', '==', 'pending');
  const [postings, ownRequests, moneyWaits] = await Promise.all([
    hasUnsentPosting(commit.unlocked, account.id),
    commit.list(asked.limit(1)),
    awaitsMoney(commit, account),
  ]);
  const requests = ownRequests.length > 0 || moneyWaits;
  const isOpen = { 'held-events': account.heldEvents > 0, requests, postings };
  const unfinished = keysOf(isOpen).filter((name) => isOpen[name]);
  if (unfinished.length > 0) throw new Refusal('account-not-empty', { unfinished });
}
