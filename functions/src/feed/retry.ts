import { subtractFunds } from '@/domain/ledger/funds';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import { groupBy } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { ANY_SOURCE, type HeldEvent } from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { readSymbols } from '../market/read';
import type { EventContext } from './applier';
import { applyEvent } from './events';
import { holdAgain, readAwaiting, reattribute, releaseEvent } from './held';
import { accountKeyOf, findAccount, savesAccount, type Sender } from './lookup';
import { prefetch } from './prefetch';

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

/** An old comparison says nothing of today's figures. */
function whatIsLeftOf(event: FeedEvent, account: Account): FeedEvent | null {
  if (event.kind === 'balance') return null;
  return event.kind === 'account' && account.hasHistory ? { ...event, opening: null } : event;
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

export async function prefetchHeld(commit: Commit, waiting: HeldEvent[]): Promise<void> {
  const bySender = groupBy(waiting, ({ source, accountType }) => `${accountType} ${source}`);
  await Promise.all([
    ...[...bySender.values()].map((some) =>
      prefetch(
        commit,
        some[0],
        some.map(({ event }) => event),
      ),
    ),
    commit.getAll(
      'awaited',
      waiting.flatMap(({ awaits }) => awaits ?? []),
    ),
  ]);
}

/** Takes up a commit's worth of the events that waited for something which now exists. */
export async function retryAwaiting(commit: Commit, id: string) {
  const awaited = await commit.get('awaited', id);
  if (!awaited) return;
  const waiting = await readAwaiting(commit, id);
  await prefetchHeld(commit, waiting);
  for (const held of waiting) {
    // A number that no account had was sent in error, and is now some stranger's.
    const isForAPerson = held.byHandOnly || awaited.source === ANY_SOURCE;
    if (isForAPerson) await reattribute(commit, held);
    else if (await retryEvent(commit, held)) await retryFreedBy(commit, held.source, held.event);
    if (savesAccount(held.event) && commit.isFull) return;
  }
}

/** An applied event may have given us the login that others waited for. */
export async function retryFreedBy(commit: Commit, source: string, event: FeedEvent) {
  if (savesAccount(event))
    await retryAwaiting(commit, accountKeyOf(source, { account: null, login: event.login }));
}
