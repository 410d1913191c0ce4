import type { FeedEvent } from '../schemas/events';

/** The money that an event names, in its account's currency. */
export function amountOf(event: FeedEvent): string | null {
  if ('settledPl' in event && event.settledPl !== null) return event.settledPl;
  if ('balance' in event) return event.balance;
  if ('opening' in event) return event.opening?.balance ?? null;
  return 'amount' in event ? event.amount : null;
}
