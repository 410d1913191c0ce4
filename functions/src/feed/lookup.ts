import { validate as isUuid } from 'uuid';
import type { Account, AccountType } from '@/domain/records/directory';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/feed';
import { readAffected } from '../link/queue';
import { derivedId } from '../store/ids';
import { accountIdOf, uniqueKey } from '../store/uniqueKeys';
import type { Work } from '../store/Work';

export interface Sender {
  source: string;
  accountType: AccountType;
}

export const positionIdOf = (source: string, ticket: string): string =>
  derivedId('position', source, ticket);

export const findDelivery = async (work: Work, { posting }: FeedEventOf<'ack'>) =>
  isUuid(posting) ? work.get('deliveries', posting) : undefined;

async function findAccountId(
  work: Work,
  source: string,
  event: FeedEvent,
): Promise<string | undefined> {
  if (event.kind === 'ack') return (await findDelivery(work, event))?.accountId;
  if (event.kind === 'close')
    return (await work.get('positions', positionIdOf(source, event.position)))?.accountId;
  // A number is never another account's, so it needs no lock. A login can be corrected.
  if (event.account !== null) return accountIdOf(work.unlocked, event.account);
  return (await work.get('uniqueKeys', uniqueKey.login(source, event.login ?? '')))?.ownerId;
}

/** The account that an event is about, whether or not its source may touch it. */
export async function findAccount(
  work: Work,
  { source }: Sender,
  event: FeedEvent,
): Promise<Account | undefined> {
  const id = await findAccountId(work, source, event);
  if (id === undefined) return undefined;
  await work.preloadAccount(id);
  return work.get('accounts', id);
}

/** Loads what the events will ask for in three round trips, in place of three for each. */
export async function prefetch(work: Work, sender: Sender, events: FeedEvent[]): Promise<void> {
  const loads = events.map(async (event) => {
    const [account, delivery] = await Promise.all([
      findAccount(work, sender, event),
      event.kind === 'ack' && findDelivery(work, event),
      event.kind === 'open' && work.get('positions', positionIdOf(sender.source, event.position)),
    ]);
    if (delivery) await readAffected(work, delivery);
    else if (account && event.kind !== 'balance') await work.get('feedTotals', account.bookId);
  });
  await Promise.all(loads);
}
