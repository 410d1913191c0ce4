import { withoutMoney } from '@/domain/feed/figures';
import { precedesOpening } from '@/domain/feed/opening';
import { subtractFunds } from '@/domain/ledger/funds';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import type { Account } from '@/domain/records/directory';
import { ANY_SOURCE, type HeldEvent } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { readSymbols } from '../market/read';
import type { EventContext } from './applier';
import { applyEvent } from './events';
import { holdAgain, reattribute, releaseEvent } from './held';
import { findAccount, type Sender } from './lookup';
import { prefetch } from './prefetch';

export const RETRIES_PER_COMMIT = 100;

export const contextOf = (commit: Commit, { source, accountType }: Sender): Promise<EventContext> =>
  commit.once(`context ${accountType} ${source}`, async () => {
    const sender = { source, accountType };
    return { ...sender, symbols: await readSymbols(commit.unlocked, sender) };
  });

/** A comparison made after the event counted it as a difference, which must not be settled twice. */
async function explainMismatch(
  commit: Commit,
  before: Account,
  { event }: HeldEvent,
): Promise<void> {
  if (!before.mismatch || before.mismatch.comparedAt < event.time) return;
  const change = subtractFunds(await commit.require('accounts', before.id), before);
  commit.patch('accounts', before.id, { mismatch: narrowMismatch(before.mismatch, change) });
}

/** An old comparison says nothing of today's figures, and old money may be in them already. */
function whatIsLeftOf(event: FeedEvent, account: Account): FeedEvent | null {
  if (event.kind === 'balance') return null;
  if (!precedesOpening(event, account)) return event;
  if (event.kind === 'close') return withoutMoney(event);
  return event.kind === 'money' || event.kind === 'charge' ? null : event;
}

/** Says whether it is applied now. Otherwise it stays held, for whatever is now in its way. */
export async function retryEvent(commit: Commit, held: HeldEvent): Promise<boolean> {
  const account = await findAccount(commit, held, held.event);
  const event = account ? whatIsLeftOf(held.event, account) : held.event;
  const obstacle = event && (await applyEvent(commit, await contextOf(commit, held), event));
  await (obstacle ? holdAgain(commit, held, obstacle) : releaseEvent(commit, held, 'applied'));
  if (account && !obstacle) await explainMismatch(commit, account, held);
  return !obstacle;
}

/** Reads listed events again under lock, since someone else may be retrying the same ones. */
export async function lockStillHeld(commit: Commit, listed: HeldEvent[]): Promise<HeldEvent[]> {
  const ids = listed.map(({ id }) => id);
  const waiting = (await commit.getAll('heldEvents', ids)).filter(({ state }) => state === 'held');
  await Promise.all(
    waiting.flatMap((held) => [
      prefetch(commit, held, [held.event]),
      ...(held.awaits ? [commit.get('awaited', held.awaits)] : []),
    ]),
  );
  return waiting;
}

/** The first of the events that wait for one thing, in order. */
export async function readAwaiting(commit: Commit, awaits: string): Promise<HeldEvent[]> {
  const first = { orderBy: 'seq', limit: RETRIES_PER_COMMIT };
  const listed = await commit.matching('heldEvents', { awaits }, first);
  listed.sort((a, b) => a.seq - b.seq);
  return lockStillHeld(commit, listed.slice(0, RETRIES_PER_COMMIT));
}

/** Takes up a commit's worth of the events that waited for something which now exists. */
export async function retryAwaiting(commit: Commit, id: string) {
  const awaited = await commit.get('awaited', id);
  if (!awaited) return;
  for (const held of await readAwaiting(commit, id)) {
    // A number that no account had was sent in error, and is now some stranger's.
    const isForAPerson = held.byHandOnly || awaited.source === ANY_SOURCE;
    await (isForAPerson ? reattribute(commit, held) : retryEvent(commit, held));
  }
}
