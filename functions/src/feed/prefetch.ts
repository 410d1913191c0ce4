import { isWithinCalendar } from '@/domain/schemas/fields';
import type { FeedEvent } from '@/domain/schemas/events';
import type { Commit } from '../database/Commit';
import { readAffected } from '../outbox/answers';
import { readCloseTotals } from '../totals/closedSums';
import { readLegTotals } from '../totals/legs';
import { prefetchAccounts } from './accountEvents';
import { readOurSide } from './compare';
import { readBooked } from './correctionEvents';
import { findHeldOpen } from './held';
import { accountKeyOf, findAccount, findDelivery, positionIdOf, type Sender } from './lookup';

/** Loads what the events will ask for in a few round trips, in place of as many for each. */
export async function prefetch(commit: Commit, sender: Sender, events: FeedEvent[]): Promise<void> {
  const { source, accountType } = sender;
  const opened = new Set(events.map((event) => event.kind === 'open' && event.position));
  const reports = events.filter((event) => event.kind === 'account');
  const loads = events.map(async (event) => {
    if (event.kind === 'account') return undefined;
    const [account, delivery] = await Promise.all([
      findAccount(commit, sender, event),
      event.kind === 'ack' && findDelivery(commit, event),
      event.kind === 'open' && commit.get('positions', positionIdOf(source, event.position)),
    ]);
    if (event.kind === 'ack') return delivery && readAffected(commit, delivery);
    if (!account && 'account' in event) return commit.get('awaited', accountKeyOf(source, event));
    if (!account)
      return (
        'position' in event &&
        !opened.has(event.position ?? '') &&
        findHeldOpen(commit, source, event)
      );
    if (event.kind === 'balance') return readOurSide(commit, event, account);

    const { id: accountId, officeId, groupId } = account;
    const owner = { source, accountType, accountId, officeId, groupId };
    const movesLegs = !['money', 'charge'].includes(event.kind) && isWithinCalendar(event.time);
    const readTotals = event.kind === 'close' ? readCloseTotals : readLegTotals;
    return Promise.all([
      commit.get('offices', officeId),
      movesLegs && readTotals(commit, { ...owner, day: commit.server.dayOf(event.time) }),
      'of' in event && readBooked(commit, source, event.of),
    ]);
  });
  await Promise.all([...loads, prefetchAccounts(commit, sender, reports)]);
}
