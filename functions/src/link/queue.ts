import { narrowMismatch } from '@/domain/ledger/accountBooks';
import { addFunds, subtractFunds } from '@/domain/ledger/funds';
import type { Delivery, DeliveryState, MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { AccountStamp } from '@/domain/records/history';
import { rowsToRewrite } from '../ledger/rowsToRewrite';
import { reversalIdOf } from '../store/ids';
import type { Work } from '../store/Work';

export function moveDelivery(
  work: Work,
  id: string,
  state: DeliveryState,
  facts: Partial<Delivery> = {},
): void {
  work.patch('deliveries', id, { ...facts, state, since: work.now });
}

async function firstStateOf(work: Work, order: MoneyOrder): Promise<DeliveryState> {
  if (order.reversesId === null) return 'waiting';
  const original = await work.require('deliveries', order.reversesId);
  if (original.state !== 'rejected') return original.state === 'accepted' ? 'waiting' : 'blocked';
  moveDelivery(work, original.id, 'cancelled');
  return 'cancelled';
}

export async function queueDelivery(
  work: Work,
  account: Account,
  order: MoneyOrder,
  stamp: AccountStamp & { dealerId: string },
): Promise<void> {
  const { transactionId: id, type, change, comment } = order;
  work.put('deliveries', id, {
    id,
    ...stamp,
    type,
    change,
    comment,
    source: account.source,
    login: account.login,
    state: await firstStateOf(work, order),
    rejection: null,
    enteredByHand: false,
    createdAt: work.now,
    since: work.now,
  });
  work.patch('accounts', account.id, { undelivered: addFunds(account.undelivered, change) });
}

/** What an answer to a delivery may also change. */
export const readAffected = (work: Work, delivery: Delivery) =>
  Promise.all([
    work.get('accounts', delivery.accountId),
    work.get('deliveries', reversalIdOf(delivery.id)),
  ]);

export async function acceptDelivery(
  work: Work,
  delivery: Delivery,
  enteredByHand = false,
): Promise<void> {
  if (delivery.state === 'accepted') return;
  const [account, reversal] = await readAffected(work, delivery);
  moveDelivery(work, delivery.id, 'accepted', { rejection: null, enteredByHand });
  if (account) {
    // A difference of just this posting means that they had booked it before they told us.
    const isExplained = account.mismatch && !narrowMismatch(account.mismatch, delivery.change);
    work.patch('accounts', account.id, {
      undelivered: subtractFunds(account.undelivered, delivery.change),
      ...(isExplained && { mismatch: null }),
    });
  }
  if (reversal) moveDelivery(work, reversal.id, 'waiting');
}

export async function rejectDelivery(
  work: Work,
  delivery: Delivery,
  rejection: string,
): Promise<void> {
  if (delivery.state !== 'waiting') return;
  const [, reversal] = await readAffected(work, delivery);
  moveDelivery(work, delivery.id, reversal ? 'cancelled' : 'rejected', { rejection });
  if (reversal) moveDelivery(work, reversal.id, 'cancelled');
}

/** Sends an account's earlier postings to the server that it has just been given. */
export async function readdressDeliveries(work: Work, account: Account): Promise<void> {
  const { source, login } = account;
  const unsent = work
    .collection('deliveries')
    .where('state', 'in', ['waiting', 'blocked', 'rejected']);
  for (const id of await rowsToRewrite(work, account, unsent))
    work.patch('deliveries', id, { source, login, since: work.now });
}
