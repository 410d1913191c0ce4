import { isCommand, type Delivery } from '@/domain/records/outbox';
import type { Commit } from '../database/Commit';
import { reversalIdOf } from '../database/ids';
import { countAsApplied } from './commands';
import { cancelIfReversed, countAsDelivered } from './postings';
import { moveDelivery } from './queue';

/** Loads what an answer to a delivery may also change. */
export const readAffected = (commit: Commit, { id, accountId, followers }: Delivery) =>
  Promise.all([
    commit.get('accounts', accountId),
    commit.getAll('deliveries', [reversalIdOf(id), ...followers]),
  ]);

/** The trading system cannot have heard of an item that was kept from it. */
export const wasWithheld = ({ state, wasOffered }: Delivery): boolean =>
  !wasOffered && (state === 'blocked' || state === 'cancelled');

/** `ackSeq` is the number of the server's answer, or null where a person has entered it by hand. */
export async function acceptDelivery(
  commit: Commit,
  delivery: Delivery,
  ackSeq: number | null,
): Promise<void> {
  if (delivery.state === 'accepted') return;
  const enteredByHand = ackSeq === null;
  await moveDelivery(commit, delivery.id, 'accepted', { rejection: null, enteredByHand });
  await (isCommand(delivery)
    ? countAsApplied(commit, delivery, ackSeq)
    : countAsDelivered(commit, delivery));
}

export async function rejectDelivery(
  commit: Commit,
  delivery: Delivery,
  rejection: string,
): Promise<void> {
  if (delivery.state !== 'waiting') return;
  await moveDelivery(commit, delivery.id, 'rejected', { rejection, wasOffered: true });
  await cancelIfReversed(commit, delivery.id);
}
