import { UNKNOWN_OFFICE, type HeldEvent } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/feed';
import { derivedId } from '../store/ids';
import type { Work } from '../store/Work';
import type { Obstacle } from './events';
import type { Sender } from './lookup';

/** The counts behind Status's warning and the risk check of a posting. */
async function count(
  work: Work,
  { officeId, accountId }: HeldEvent,
  change: 1 | -1,
): Promise<void> {
  work.amend('counters', 'heldEvents', {}, { [officeId ?? UNKNOWN_OFFICE]: change });
  const account = accountId && (await work.get('accounts', accountId));
  if (account) work.patch('accounts', account.id, { heldEvents: account.heldEvents + change });
}

export async function holdEvent(
  work: Work,
  { source, accountType }: Sender,
  event: FeedEvent,
  { reason, account }: Obstacle,
  heldAt = work.now,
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
  work.put('heldEvents', held.id, held);
  await count(work, held, 1);
}

export async function releaseEvent(
  work: Work,
  held: HeldEvent,
  state: 'applied' | 'dismissed',
): Promise<void> {
  work.patch('heldEvents', held.id, { state });
  await count(work, held, -1);
}
