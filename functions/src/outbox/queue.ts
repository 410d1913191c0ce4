import { narrowMismatch } from '@/domain/ledger/mismatch';
import { addFunds, subtractFunds } from '@/domain/ledger/funds';
import type { Delivery, DeliveryState, MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { AccountStamp } from '@/domain/records/history';
import { rowsToRewrite } from '../ledger/rowsToRewrite';
import { reversalIdOf } from '../database/ids';
import type { Commit } from '../database/Commit';

export function moveDelivery(
  commit: Commit,
  id: string,
  state: DeliveryState,
  facts: Partial<Delivery> = {},
): void {
  commit.patch('deliveries', id, { ...facts, state, since: commit.now });
}

async function firstStateOf(commit: Commit, order: MoneyOrder): Promise<DeliveryState> {
  if (order.reversesId === null) return 'waiting';
  const original = await commit.require('deliveries', order.reversesId);
  if (original.state !== 'rejected') return original.state === 'accepted' ? 'waiting' : 'blocked';
  moveDelivery(commit, original.id, 'cancelled');
  return 'cancelled';
}

export async function queueDelivery(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  stamp: AccountStamp & { dealerId: string },
): Promise<void> {
  const { transactionId: id, type, change, comment } = order;
  commit.put('deliveries', id, {
    id,
    ...stamp,
    type,
    change,
    comment,
    source: account.source,
    login: account.login,
    state: await firstStateOf(commit, order),
    rejection: null,
    enteredByHand: false,
    createdAt: commit.now,
    since: commit.now,
  });
  commit.patch('accounts', account.id, { undelivered: addFunds(account.undelivered, change) });
}

/** What an answer to a delivery may also change. */
export const readAffected = (commit: Commit, delivery: Delivery) =>
  Promise.all([
    commit.get('accounts', delivery.accountId),
    commit.get('deliveries', reversalIdOf(delivery.id)),
  ]);

export async function acceptDelivery(
  commit: Commit,
  delivery: Delivery,
  enteredByHand = false,
): Promise<void> {
  if (delivery.state === 'accepted') return;
  const [account, reversal] = await readAffected(commit, delivery);
  moveDelivery(commit, delivery.id, 'accepted', { rejection: null, enteredByHand });
  if (account) {
    // A difference of just this posting means that they had booked it before they told us.
    const isExplained = account.mismatch && !narrowMismatch(account.mismatch, delivery.change);
    commit.patch('accounts', account.id, {
      undelivered: subtractFunds(account.undelivered, delivery.change),
      ...(isExplained && { mismatch: null }),
    });
  }
  if (reversal) moveDelivery(commit, reversal.id, 'waiting');
}

export async function rejectDelivery(
  commit: Commit,
  delivery: Delivery,
  rejection: string,
): Promise<void> {
  if (delivery.state !== 'waiting') return;
  const [, reversal] = await readAffected(commit, delivery);
  moveDelivery(commit, delivery.id, reversal ? 'cancelled' : 'rejected', { rejection });
  if (reversal) moveDelivery(commit, reversal.id, 'cancelled');
}

/** Sends an account's earlier postings to the server that it has just been given. */
export async function readdressDeliveries(commit: Commit, account: Account): Promise<void> {
  const { source, login } = account;
  const unsent = commit
    .collection('deliveries')
    .where('state', 'in', ['waiting', 'blocked', 'rejected']);
  for (const id of await rowsToRewrite(commit, account, unsent))
    commit.patch('deliveries', id, { source, login, since: commit.now });
}
