import { UNKNOWN_OFFICE, type HeldEvent } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/feed';
import { derivedId } from '../database/ids';
import type { Commit } from '../database/Commit';
import type { Obstacle } from './events';
import type { Sender } from './lookup';

/** The counts behind Status's warning and the risk check of a posting. */
async function count(
  commit: Commit,
  { officeId, accountId }: HeldEvent,
  change: 1 | -1,
): Promise<void> {
  commit.add('counters', 'heldEvents', {}, { [officeId ?? UNKNOWN_OFFICE]: change });
  const account = accountId && (await commit.get('accounts', accountId));
  if (account) commit.patch('accounts', account.id, { heldEvents: account.heldEvents + change });
}

export async function holdEvent(
  commit: Commit,
  { source, accountType }: Sender,
  event: FeedEvent,
  { reason, account }: Obstacle,
  heldAt = commit.now,
): Promise<void> {
  const held: HeldEvent = {
    id: derivedId('held', source, event.seq),
    source,
    accountType,
    seq: event.seq,
    event,
    reason,
    accountId: account?.id ?? null,
    officeId: account?.officeId ?? null,
    state: 'held',
    heldAt,
  };
  commit.put('heldEvents', held.id, held);
  await count(commit, held, 1);
}

export async function releaseEvent(
  commit: Commit,
  held: HeldEvent,
  state: 'applied' | 'dismissed',
): Promise<void> {
  commit.patch('heldEvents', held.id, { state });
  await count(commit, held, -1);
}
