import type { Account } from '@/domain/records/directory';
import {
  ANY_SOURCE,
  UNKNOWN_OFFICE,
  type Awaited,
  type HeldEvent,
  type HoldReason,
} from '@/domain/records/market';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { uniqueKey } from '../database/uniqueKeys';
import { accountKeyOf, findAccount, groupKeyOf, heldIdOf } from './lookup';

/** Why an event could not be applied, and whose figures may be wrong for it. */
export interface Obstacle {
  reason: HoldReason;
  account: Account | undefined;
}

type Unapplied = Pick<HeldEvent, 'source' | 'accountType' | 'event' | 'heldAt' | 'byHandOnly'>;
type Wait = Pick<Awaited, 'id'> & Partial<Awaited>;

/** The counts behind Status's warning, the risk check of a posting, and what is awaited. */
async function count(commit: Commit, held: HeldEvent, change: 1 | -1, wait?: Wait): Promise<void> {
  const { source, officeId, accountId, awaits: id } = held;
  commit.add('counters', 'heldEvents', {}, { [officeId ?? UNKNOWN_OFFICE]: change });
  const account = accountId && (await commit.get('accounts', accountId));
  if (account) commit.patch('accounts', account.id, { heldEvents: account.heldEvents + change });
  if (id === null) return;

  const earlier = await commit.get('awaited', id);
  const events = (earlier?.events ?? 0) + change;
  const awaited = { id, source, symbol: null, isDue: false, ...earlier, ...wait, events };
  if (events > 0) commit.put('awaited', id, awaited);
  else commit.remove('awaited', id);
}

/** The earlier `open` of an event's position, while that is held. */
export async function findHeldOpen(commit: Commit, source: string, event: FeedEvent) {
  if (!('position' in event) || event.position === null) return undefined;
  const key = await commit.get('uniqueKeys', uniqueKey.heldOpen(source, event.position));
  const open = key && (await commit.get('heldEvents', key.ownerId));
  return open?.state === 'held' && open.seq < event.seq ? open : undefined;
}

/** What must come for an event to be applied by itself. A new such thing is one more case here. */
function waitOf({ source, event, byHandOnly }: Unapplied, obstacle: Obstacle): Wait | undefined {
  if (obstacle.reason === 'unknown-account' && !obstacle.account && 'account' in event) {
    const id = accountKeyOf(source, event);
    return { id, source: event.login === null ? ANY_SOURCE : source, isDue: false };
  }
  if (obstacle.reason === 'unknown-group' && event.kind === 'account')
    return {
      id: groupKeyOf({ source, name: event.group }, obstacle.account),
      group: event.group,
      isDue: false,
    };
  if (obstacle.reason === 'unknown-symbol' && !byHandOnly && 'symbol' in event)
    return { id: derivedId('symbol', source, event.symbol), symbol: event.symbol, isDue: true };
  return undefined;
}

/** A checkpoint has done its work, and an old list of positions is never compared. */
const worthKeeping = (event: FeedEvent): FeedEvent => ({
  ...(event.kind === 'balance' ? { ...event, positions: null } : event),
  checkpoint: null,
});

export async function holdEvent(
  commit: Commit,
  unapplied: Unapplied,
  obstacle: Obstacle,
  stillAwaits?: string,
): Promise<void> {
  const { source, accountType, event, heldAt, byHandOnly } = unapplied;
  const { reason, account } = obstacle;
  // What follows a held open belongs to its account, and waits for the same thing or else for it.
  const open = reason === 'unknown-position' ? await findHeldOpen(commit, source, event) : null;
  const inherited = stillAwaits ?? open?.awaits ?? open?.id;
  const wait = inherited ? { id: inherited } : waitOf(unapplied, obstacle);
  const held: HeldEvent = {
    source,
    accountType,
    heldAt,
    byHandOnly,
    reason,
    state: 'held',
    id: heldIdOf(source, event.seq),
    seq: event.seq,
    event: worthKeeping(event),
    accountId: account?.id ?? open?.accountId ?? null,
    officeId: account?.officeId ?? open?.officeId ?? null,
    awaits: wait?.id ?? null,
  };
  commit.put('heldEvents', held.id, held);
  if (event.kind === 'open' && reason !== 'duplicate-position')
    commit.put('uniqueKeys', uniqueKey.heldOpen(source, event.position), { ownerId: held.id });
  if (event.kind === 'account' && event.opening && reason === 'unknown-group')
    commit.put('uniqueKeys', uniqueKey.heldOpening(source, event.login), { ownerId: held.id });
  await count(commit, held, 1, wait);
}

export async function releaseEvent(
  commit: Commit,
  held: HeldEvent,
  state: Exclude<HeldEvent['state'], 'held'>,
): Promise<void> {
  commit.put('heldEvents', held.id, { ...held, state, awaits: null });
  await count(commit, held, -1);
}

export async function holdAgain(
  commit: Commit,
  held: HeldEvent,
  obstacle: Obstacle,
  stillAwaits?: string,
): Promise<void> {
  await holdEvent(commit, held, obstacle, stillAwaits);
  await count(commit, held, -1);
}

export const RETRIES_PER_COMMIT = 100;

/** Reads listed events again under lock, since someone else may be retrying the same ones. */
export async function lockStillHeld(commit: Commit, listed: HeldEvent[]): Promise<HeldEvent[]> {
  const ids = listed.map(({ id }) => id);
  return (await commit.getAll('heldEvents', ids)).filter(({ state }) => state === 'held');
}

/** The first of the events that wait for one thing, in order. */
export async function readAwaiting(commit: Commit, awaits: string): Promise<HeldEvent[]> {
  const first = { orderBy: 'seq', limit: RETRIES_PER_COMMIT };
  const listed = await commit.matching('heldEvents', { awaits }, first);
  listed.sort((a, b) => a.seq - b.seq);
  return lockStillHeld(commit, listed.slice(0, RETRIES_PER_COMMIT));
}

/** Counts a held event against the account that it names by now, and books nothing. */
export async function reattribute(commit: Commit, held: HeldEvent, stillAwaits?: string) {
  const account = await findAccount(commit, held, held.event);
  await holdAgain(commit, held, { reason: held.reason, account }, stillAwaits);
}
