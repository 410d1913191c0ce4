import { keysOf } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { Refusal } from '@/domain/refusal';
import type { Commit } from '../database/Commit';
import { hasDelivery } from '../outbox/queue';

/** What is still open on an account could never be put right once the account has gone. */
export async function requireNothingUnfinished(commit: Commit, account: Account): Promise<void> {
  const pending = commit.collection('approvals').where('state', '==', 'pending').limit(1);
  const [postings, ...requests] = await Promise.all([
    hasDelivery(commit.unlocked, account.id, UNSENT_STATES),
    commit.list(pending.where('accountId', '==', account.id)),
    commit.list(pending.where('request.order.counterpart.accountId', '==', account.id)),
  ]);
  const isOpen = {
    'held-events': account.heldEvents > 0,
    requests: requests.flat().length > 0,
    postings,
  };
  const unfinished = keysOf(isOpen).filter((name) => isOpen[name]);
  if (unfinished.length > 0) throw new Refusal('account-not-empty', { unfinished });
}
