import { validate as isUuid } from 'uuid';
import type { Account, AccountType, ServerGroup } from '@/domain/records/directory';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/events';
import { derivedId, eventIdOf } from '../database/ids';
import { accountIdOf, accountIdOfLogin, uniqueKey } from '../database/uniqueKeys';
import type { Commit } from '../database/Commit';

export interface Sender {
  source: string;
  accountType: AccountType;
}

export const positionIdOf = (source: string, ticket: string): string =>
  derivedId('position', source, ticket);

export const heldIdOf = (source: string, seq: number): string => derivedId('held', source, seq);

/** Stands for the account that an event names, before there is one. */
export const accountKeyOf = (
  source: string,
  { account, login }: { account: number | null; login: string | null },
): string =>
  account === null
    ? uniqueKey.loginInAnySpelling(source, login ?? '')
    : uniqueKey.accountNumber(account);

/** Stands for a server's group before it is linked. A known account needs it in its own office and currency. */
export const groupKeyOf = (link: ServerGroup, place?: Pick<Account, 'officeId' | 'currency'>) =>
  derivedId(uniqueKey.serverGroup(link), place?.officeId, place?.currency);

export async function findDelivery(commit: Commit, { posting, command }: FeedEventOf<'ack'>) {
  const id = command ?? posting ?? '';
  const delivery = isUuid(id) ? await commit.get('deliveries', id) : undefined;
  return delivery?.kind === (command ? 'command' : 'posting') ? delivery : undefined;
}

/** Such an event may make an account or write one back whole, with all its search tokens. */
export const savesAccount = (
  event: FeedEvent,
): event is FeedEventOf<'account' | 'ack'> & { login: string } =>
  event.kind === 'account' || (event.kind === 'ack' && Boolean(event.command && event.login));

async function findOwnerOfEvent(commit: Commit, source: string, seq: number) {
  // Locked first, so that no retry can book it after the query.
  const held = await commit.get('heldEvents', heldIdOf(source, seq));
  const eventId = eventIdOf(source, seq);
  const [entry] = await commit.matching('logEvents', { eventId }, { limit: 1 });
  return entry?.accountId ?? held?.accountId ?? undefined;
}

async function findAccountId(
  commit: Commit,
  source: string,
  event: FeedEvent,
): Promise<string | undefined> {
  if (event.kind === 'ack') return (await findDelivery(commit, event))?.accountId;
  if (event.kind === 'account') return accountIdOfLogin(commit, source, event.login);
  if ('of' in event) return findOwnerOfEvent(commit, source, event.of);
  if (!('account' in event))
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
  if (savesAccount(event)) return commit.getWholeAccount(id);
  await commit.preloadAccount(id);
  return commit.get('accounts', id);
}
