import { addFunds, isEmpty, subtractFunds } from '@/domain/ledger/funds';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import { isPresent } from '@/domain/lists';
import { minorText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { MoneyTransaction } from '@/domain/records/history';
import { mayBeApplied, type Posting } from '@/domain/records/outbox';
import type { OfferedPosting } from '@/domain/schemas/feed';
import type { Commit } from '../database/Commit';
import { reversalIdOf } from '../database/ids';
import { stampOf } from '../ledger/book';
import { readUnsentCreations } from './commands';
import { enqueue, moveDelivery } from './queue';

// What is particular to the postings in the outbox.

/** A posting that the trading system does not have, and its reversal, need not be sent at all. */
export async function cancelIfReversed(commit: Commit, id: string): Promise<void> {
  const [posting, reversal] = await commit.getAll('deliveries', [id, reversalIdOf(id)]);
  if (!posting || !reversal || mayBeApplied(posting)) return;
  await moveDelivery(commit, reversal.id, 'cancelled');
  await moveDelivery(commit, posting.id, 'cancelled');
}

/** A reversal follows its original, and the receiving side of a transfer follows the paying one. */
export async function queuePosting(
  commit: Commit,
  account: Account,
  transaction: MoneyTransaction,
): Promise<void> {
  const { id, type, change, comment, receipt, reference, dealerId } = transaction;
  const { reversesId, counterpart } = transaction;
  const payingId = change.balanceMinor > 0 ? counterpart?.transactionId : undefined;
  const ahead = await commit.getAll('deliveries', [reversesId, payingId].filter(isPresent));
  enqueue(
    commit,
    account,
    {
      kind: 'posting',
      ...stampOf(transaction),
      id,
      type,
      change,
      comment,
      receipt,
      dealerId,
      ...(reference && { reference }),
      accountIds: [account.id, counterpart?.accountId].filter(isPresent),
    },
    [
      ...ahead.filter((other) => other.id === reversesId || other.source !== null),
      ...(await readUnsentCreations(commit, account)),
    ],
  );
  commit.patch('accounts', account.id, { undelivered: addFunds(account.undelivered, change) });
  if (reversesId) await cancelIfReversed(commit, reversesId);
}

export async function countAsDelivered(commit: Commit, { id, accountId, change }: Posting) {
  const [account, reversal] = await Promise.all([
    commit.get('accounts', accountId),
    commit.get('deliveries', reversalIdOf(id)),
  ]);
  // They have it after all, so they need its reversal too.
  if (reversal?.state === 'cancelled') await moveDelivery(commit, reversal.id, 'waiting');
  if (!account) return;
  // A difference of just this posting means that they had booked it before they told us.
  const mismatch = account.mismatch && narrowMismatch(account.mismatch, change);
  commit.patch('accounts', account.id, {
    undelivered: subtractFunds(account.undelivered, change),
    ...((!mismatch || isEmpty(mismatch)) && { mismatch }),
  });
}

export function offeredPosting(delivery: Posting): OfferedPosting {
  const { id, accountNumber, login, type, change, currency, comment, receipt, reference } =
    delivery;
  return {
    id,
    account: accountNumber,
    ...(login !== null && { login }),
    type,
    balanceChange: minorText(change.balanceMinor, currency),
    creditChange: minorText(change.creditMinor, currency),
    currency,
    comment,
    receipt,
    ...(reference && { reference }),
  };
}
