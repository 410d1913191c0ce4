import type { Account } from '../records/directory';
import type { FeedEvent } from '../schemas/events';

/** The account's opening balance already holds whatever money such an event moved. */
export function precedesOpening({ seq, time }: Pick<FeedEvent, 'seq' | 'time'>, account: Account) {
  const { opening } = account;
  if (!opening) return false;
  return opening.seq === null ? time < opening.asAt : seq < opening.seq;
}
