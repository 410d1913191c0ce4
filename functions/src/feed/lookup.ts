import { validate as isUuid } from 'uuid';
import type { Account, AccountType } from '@/domain/records/directory';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/feed';
import { readAffected } from '../outbox/answers';
import { derivedId } from '../database/ids';
import { accountIdOf, accountIdOfLogin } from '../database/uniqueKeys';
import type { Commit } from '../database/Commit';
import { readLegTotals } from '../totals/legs';

export interface Sender {
  source: string;
  accountType: AccountType;
}

export const positionIdOf = (source: string, ticket: string): string =>
  derivedId('position', source, ticket);

export const findDelivery = async (commit: Commit, { posting }: FeedEventOf<'ack'>) =>
  isUuid(posting) ? commit.get('deliveries', posting) : undefined;

async function findAccountId(
  commit: Commit,
  source: string,
  event: FeedEvent,
): Promise<string | undefined> {
  if (event.kind === 'ack') return (await findDelivery(commit, event))?.accountId;
  if (event.kind === 'close')
    return (await commit.get('positions', positionIdOf(source, event.position)))?.accountId;
  // A number is never another account's, so it needs no lock. A login can be corrected.
  if (event.account !== null) return accountIdOf(commit.unlocked, event.account);
  return accountIdOfLogin(commit, source, event.login ?? '');
}

/** The account that an event is about, whether or not its source may touch it. */
export async function findAccount(
  commit: Commit,
  { source }: Sender,
  event: FeedEvent,
): Promise<Account | undefined> {
  const id = await findAccountId(commit, source, event);
  if (id === undefined) return undefined;
  await commit.preloadAccount(id);
  return commit.get('accounts', id);
}

/** Loads what the events will ask for in three round trips, in place of three for each. */
export async function prefetch(commit: Commit, sender: Sender, events: FeedEvent[]): Promise<void> {
  const loads = events.map(async (event) => {
    const [account, delivery] = await Promise.all([
      findAccount(commit, sender, event),
      event.kind === 'ack' && findDelivery(commit, event),
      event.kind === 'open' && commit.get('positions', positionIdOf(sender.source, event.position)),
    ]);
    if (delivery) await readAffected(commit, delivery);
    if (!account || event.kind === 'ack' || event.kind === 'balance') return;
    const { id: accountId, officeId, groupId } = account;
    const trade = { ...sender, accountId, officeId, groupId, day: commit.server.dayOf(event.time) };
    await Promise.all([
      commit.get('offices', officeId),
      event.kind !== 'money' && readLegTotals(commit, trade),
    ]);
  });
  await Promise.all(loads);
}
