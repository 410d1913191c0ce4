import { unique } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import type { AccountStamp } from '@/domain/records/history';
import {
  UNSENT_STATES,
  type DeliveryContent,
  type DeliveryState,
  type Envelope,
} from '@/domain/records/outbox';
import type { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';

type Item = DeliveryContent & AccountStamp & Pick<Envelope, 'id' | 'accountIds' | 'dealerId'>;

/** Puts an item in the outbox. It is offered once none of those that it comes `after` is unsent. */
export function enqueue(commit: Commit, account: Account, item: Item, after: Envelope[]): void {
  const ahead = after.filter(({ state }) => UNSENT_STATES.includes(state));
  for (const { id, followers } of ahead)
    commit.patch('deliveries', id, { followers: unique([...followers, item.id]) });
  commit.put('deliveries', item.id, {
    ...item,
    source: account.source,
    login: account.login,
    state: ahead.length > 0 ? 'blocked' : 'waiting',
    wasOffered: false,
    waitsFor: ahead.map(({ id }) => id),
    followers: [],
    rejection: null,
    enteredByHand: false,
    createdAt: commit.now,
    since: commit.now,
  });
}

async function countRejected(commit: Commit, accountIds: string[], more: number): Promise<void> {
  for (const { id, rejectedPostings = 0 } of await commit.getAll('accounts', accountIds))
    commit.patch('accounts', id, { rejectedPostings: rejectedPostings + more });
}

/** Once an item is accepted or cancelled, those that waited only for it can be offered. */
export async function moveDelivery(
  commit: Commit,
  id: string,
  state: DeliveryState,
  facts: Partial<Envelope> = {},
): Promise<void> {
  const { state: earlier, accountIds, followers } = await commit.require('deliveries', id);
  commit.patch('deliveries', id, { ...facts, state, since: commit.now });
  const rejections = Number(state === 'rejected') - Number(earlier === 'rejected');
  if (rejections) await countRejected(commit, accountIds, rejections);
  if (UNSENT_STATES.includes(state)) return;
  for (const follower of await commit.getAll('deliveries', followers)) {
    if (follower.state !== 'blocked') continue;
    const waitsFor = follower.waitsFor.filter((other) => other !== id);
    await moveDelivery(commit, follower.id, waitsFor.length > 0 ? 'blocked' : 'waiting', {
      waitsFor,
    });
  }
}

/** Whether a posting that concerns the account has yet to be accepted by its server. */
export async function hasUnsentPosting(reader: Reader, accountId: string): Promise<boolean> {
  const any = reader
    .collection('deliveries')
    .where('accountIds', 'array-contains', accountId)
    .where('state', 'in', UNSENT_STATES)
    .where('source', '>', '')
    .limit(1);
  return (await reader.list(any)).length > 0;
}
