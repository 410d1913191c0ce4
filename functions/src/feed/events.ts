import { rangeProblemOf } from '@/domain/feed/range';
import type { Account } from '@/domain/records/directory';
import type { HoldReason } from '@/domain/records/market';
import { Refusal } from '@/domain/refusal';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { acceptDelivery, rejectDelivery, wasWithheld } from '../outbox/answers';
import { CannotApply, type Applier, type EventContext } from './applier';
import { compare } from './compare';
import { correct } from './correctionEvents';
import type { Obstacle } from './held';
import { findAccount, findDelivery, type Sender } from './lookup';
import { charge, money } from './moneyEvents';
import { accrue, close, increase, open } from './tradeEvents';

/** The events that need an account of ours. */
type BookedKind = Exclude<FeedEvent['kind'], 'ack'>;

const APPLIERS: { [Kind in BookedKind]: Applier<Kind> } = {
  open,
  increase,
  accrual: accrue,
  close,
  money,
  charge,
  amend: correct,
  cancel: correct,
  balance: compare,
};

async function acknowledge(commit: Commit, sender: Sender, event: FeedEventOf<'ack'>) {
  const delivery = await findDelivery(commit, event);
  const isOwn = delivery?.source === sender.source && delivery.accountType === sender.accountType;
  if (!isOwn || wasWithheld(delivery)) throw new CannotApply('unknown-posting');
  await (event.accepted
    ? acceptDelivery(commit, delivery)
    : rejectDelivery(commit, delivery, event.reason));
}

function whatIsUnknown(event: FeedEvent): HoldReason {
  if ('account' in event) return 'unknown-account';
  return 'of' in event ? 'unknown-event' : 'unknown-position';
}

/** A source goes on with its own positions and entries, even once their account is another's. */
const mayTouch = ({ source, accountType }: Sender, event: FeedEvent, account: Account) =>
  account.type === accountType && (!('account' in event) || (account.source ?? source) === source);

async function dispatch(
  commit: Commit,
  context: EventContext,
  sent: FeedEvent,
  account: Account | undefined,
): Promise<void> {
  // A server whose clock runs ahead must not book into a day that has not begun.
  const event = sent.time > commit.now ? { ...sent, time: commit.now } : sent;
  if (event.kind === 'ack') return acknowledge(commit, context, event);
  if (!account) throw new CannotApply(whatIsUnknown(event));
  const problem = mayTouch(context, event, account) ? rangeProblemOf(sent) : 'forbidden-account';
  if (problem) throw new CannotApply(problem);
  return (APPLIERS[event.kind] as Applier<BookedKind>)(commit, context, event, account);
}

/** Applies the event whole, or writes nothing and says what is in its way. */
export async function applyEvent(
  commit: Commit,
  context: EventContext,
  event: FeedEvent,
): Promise<Obstacle | null> {
  const account = await findAccount(commit, context, event);
  try {
    await commit.wholly(() => dispatch(commit, context, event, account));
    return null;
  } catch (error) {
    if (error instanceof CannotApply) return { reason: error.reason, account };
    if (error instanceof Refusal) return { reason: 'invalid-amount', account };
    throw error;
  }
}
