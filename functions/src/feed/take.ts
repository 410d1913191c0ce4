import { figuresIn, fitsKind, withFigures } from '@/domain/feed/figures';
import { rangeProblemOf } from '@/domain/feed/range';
import type { HeldEvent } from '@/domain/records/market';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import type { EventContext } from './applier';
import { applyEvent } from './events';
import { releaseEvent, type Obstacle } from './held';
import { findAccount, heldIdOf } from './lookup';
import { retryAwaiting, retryEvent, retryFreedBy } from './retry';

/** Nothing was booked, so the event itself is corrected and tried again, or ended. */
async function correctHeld(
  commit: Commit,
  { accountType }: EventContext,
  correction: FeedEventOf<'amend' | 'cancel'>,
  held: HeldEvent,
): Promise<Obstacle | null> {
  const fits = correction.kind === 'cancel' || fitsKind(correction, held.event.kind);
  const problem = fits ? rangeProblemOf(correction) : 'invalid-value';
  const reason = accountType === held.accountType ? problem : 'forbidden-account';
  if (reason) return { reason, account: await findAccount(commit, held, held.event) };

  const event = withFigures(held.event, figuresIn(correction));
  if (correction.kind === 'cancel') await releaseEvent(commit, held, 'cancelled');
  else await retryEvent(commit, { ...held, event });
  await retryAwaiting(commit, held.id);
  return null;
}

/** Applies an event that has just come, and then the held ones that it frees. */
export async function takeEvent(
  commit: Commit,
  context: EventContext,
  event: FeedEvent,
): Promise<Obstacle | null> {
  if ('of' in event) {
    const held = await commit.get('heldEvents', heldIdOf(context.source, event.of));
    if (held?.state === 'held') return correctHeld(commit, context, event, held);
  }
  const obstacle = await applyEvent(commit, context, event);
  if (!obstacle) await retryFreedBy(commit, context.source, event);
  return obstacle;
}
