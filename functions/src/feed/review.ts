import { decimal } from '@/domain/decimal';
import { amountOf } from '@/domain/feed/amountOf';
import { roundingsOf, withFigures, withoutMoney } from '@/domain/feed/figures';
import type { HeldEvent } from '@/domain/records/market';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import { audit } from '../audit';
import type { Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { applyEvent } from './events';
import { findHeldOpen, lockStillHeld, releaseEvent, RETRIES_PER_COMMIT } from './held';
import { findAccount, positionIdOf } from './lookup';
import { contextOf, prefetchHeld, retryEvent } from './retry';

interface Release {
  action: 'retry' | 'round' | 'dismiss';
  /** As it was applied, where that is not as it was sent. */
  event?: HeldEvent['event'];
  comment?: string;
}

async function auditRelease(
  commit: Commit,
  dealer: Dealer,
  held: HeldEvent,
  { action, event = held.event, comment }: Release,
): Promise<void> {
  const account = await findAccount(commit, held, event);
  const { state } = await commit.require('heldEvents', held.id);
  audit(commit, dealer, {
    subject: 'held-event',
    subjectId: held.id,
    label: `${held.source} #${held.seq}`,
    officeId: null,
    action,
    before: { state: 'held', ...(action === 'round' && { amount: amountOf(held.event) }) },
    after: {
      state,
      account: account?.number ?? ('account' in event ? (event.account ?? event.login) : null),
      transactionType: event.kind === 'money' ? event.type : null,
      symbol: 'symbol' in event ? event.symbol : null,
      lots: 'volume' in event ? event.volume : null,
      amount: amountOf(event),
      currency: account?.currency ?? null,
    },
    comment,
  });
}

async function requireHeld(commit: Commit, id: string): Promise<HeldEvent> {
  const held = await commit.require('heldEvents', id);
  if (held.state !== 'held') throw new Refusal('already-decided');
  return held;
}

export const retryHeldEvents: Handler<'retryHeldEvents'> = async (
  context,
  { source, afterSeq },
) => {
  const reader = new Reader(context);
  const inOrder = reader
    .collection('heldEvents')
    .where('state', '==', 'held')
    .where('source', '==', source)
    .orderBy('seq')
    .startAfter(afterSeq ?? 0)
    .limit(RETRIES_PER_COMMIT);
  const listed = await reader.list(inOrder);

  return Commit.run(context, async (commit) => {
    const waiting = await lockStillHeld(commit, listed);
    await prefetchHeld(commit, waiting);
    let applied = 0;
    for (const [tried, { id, seq }] of waiting.entries()) {
      if (commit.isFull) return { applied, stillHeld: tried - applied, next: seq - 1 };
      // An account that an earlier one has opened may have claimed it by now.
      const held = await commit.require('heldEvents', id);
      if (!(await retryEvent(commit, held))) continue;
      applied += 1;
      await auditRelease(commit, context.dealer, held, { action: 'retry' });
    }
    const next = listed[RETRIES_PER_COMMIT - 1]?.seq;
    return { applied, stillHeld: waiting.length - applied, ...(next && { next }) };
  });
};

export const roundHeldEvent: Handler<'roundHeldEvent'> = (context, { id }) =>
  Commit.run(context, async (commit) => {
    const held = await requireHeld(commit, id);
    const { currency } = mustExist(await findAccount(commit, held, held.event));
    const roundings = roundingsOf(held.event, currency);
    if (roundings.length === 0) throw new Refusal('invalid-amount');
    const event = withFigures(held.event, roundings);
    const isApplied = await retryEvent(commit, { ...held, event });
    await auditRelease(commit, context.dealer, held, { action: 'round', event });
    return { id, isApplied };
  });

/** The server no longer has these lots, so they close here too, with no money booked. */
async function closeWithoutMoney(commit: Commit, held: HeldEvent) {
  const { source, event } = held;
  if (event.kind !== 'close') return;
  if (await findHeldOpen(commit, source, event)) throw new Refusal('position-stays-open');
  const position = await commit.get('positions', positionIdOf(source, event.position));
  if (position?.status !== 'open') return;

  const volume = event.volume && decimal(event.volume).lt(position.volume) ? event.volume : null;
  const lots = { ...withoutMoney(event), volume, reason: null };
  if (await applyEvent(commit, await contextOf(commit, held), lots))
    throw new Refusal('position-stays-open');
}

export const dismissHeldEvent: Handler<'dismissHeldEvent'> = (context, { id, comment, keepOpen }) =>
  Commit.run(context, async (commit) => {
    const held = await requireHeld(commit, id);
    if (!keepOpen) await closeWithoutMoney(commit, held);
    await releaseEvent(commit, held, 'dismissed');
    await auditRelease(commit, context.dealer, held, { action: 'dismiss', comment });
    return { id };
  });
