import type { Account } from '../records/directory';
import type { FeedEvent } from '../schemas/events';
import { withoutMoney } from './figures';

/** The account's opening balance already holds whatever money such an event moved. */
export function precedesOpening({ seq, time }: Pick<FeedEvent, 'seq' | 'time'>, account: Account) {
  const { opening } = account;
  if (!opening) return false;
  return opening.seq === null ? time < opening.asAt : seq < opening.seq;
}

/** What an event still has to do, once the opening balance is allowed for. */
export function afterOpening(event: FeedEvent, account: Account): FeedEvent | null {
  if (!precedesOpening(event, account)) return event;
  if (event.kind === 'close') return withoutMoney(event);
  return event.kind === 'money' || event.kind === 'charge' ? null : event;
}
