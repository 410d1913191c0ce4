import { afterOpening } from '@/domain/feed/opening';
import { rangeProblemOf } from '@/domain/feed/range';
import type { Account } from '@/domain/records/directory';
import type { HoldReason } from '@/domain/records/market';
import { Refusal } from '@/domain/refusal';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { takeAccount } from './accountEvents';
import { acknowledge } from './acknowledge';
import { CannotApply, type Applier, type EventContext } from './applier';
import { compare } from './compare';
import { correct } from './correctionEvents';
import type { Obstacle } from './held';
import { findAccount, type Sender } from './lookup';
import { charge, money } from './moneyEvents';
import { accrue, close, increase, open } from './tradeEvents';

/** The events that need an account of ours. */
type BookedKind = Exclude<FeedEvent['kind'], 'ack' | 'account'>;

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

function whatIsUnknown(event: FeedEvent): HoldReason {
  if ('account' in event) return 'unknown-account';
  return 'of' in event ? 'unknown-event' : 'unknown-position';
}

/** A source goes on with its own positions and entries, even once their account is another's. */
const mayTouch = ({ source, accountType }: Sender, event: FeedEvent, account: Account) =>
  account.type === accountType && (!('account' in event) || (account.source ?? source) === source);

function requireFit(sender: Sender, event: FeedEvent, account: Account | undefined): void {
  const isForbidden = account && !mayTouch(sender, event, account);
  const problem = isForbidden ? 'forbidden-account' : rangeProblemOf(event);
  if (problem) throw new CannotApply(problem);
}

async function dispatch(
  commit: Commit,
  context: EventContext,
  sent: FeedEvent,
  account: Account | undefined,
): Promise<void> {
  // A server whose clock runs ahead must not book into a day that has not begun.
  const event = sent.time > commit.now ? { ...sent, time: commit.now } : sent;
  if (event.kind === 'ack') return acknowledge(commit, context, event);
  if (event.kind === 'account') {
    requireFit(context, sent, account);
    return takeAccount(commit, context, event, account);
  }
  if (!account) throw new CannotApply(whatIsUnknown(event));
  requireFit(context, sent, account);
  return (APPLIERS[event.kind] as Applier<BookedKind>)(commit, context, event, account);
}

/** Applies the event whole, or writes nothing and says what is in its way. */
export async function applyEvent(
  commit: Commit,
  context: EventContext,
  event: FeedEvent,
): Promise<Obstacle | null> {
  const account = await findAccount(commit, context, event);
  const rest = account && mayTouch(context, event, account) ? afterOpening(event, account) : event;
  try {
    if (rest) await commit.wholly(() => dispatch(commit, context, rest, account));
    return null;
  } catch (error) {
    if (error instanceof CannotApply) return { reason: error.reason, account };
    if (error instanceof Refusal) return { reason: 'invalid-amount', account };
    throw error;
  }
}
