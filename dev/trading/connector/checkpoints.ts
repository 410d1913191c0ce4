import { LIMITS } from '@/domain/limits';
import type { FeedCursor } from '@/domain/records/market';
import type { TradingServer } from '../server/TradingServer';
import { bookEvents, chooseCut } from './book';
import { eventsOf, withOffset, type SentEvent } from './events';

/**
 * The next batch of events that Offdesk lacks. A checkpoint is `cut:ticket:count`: so many events of
 * that row have arrived. The row at the cut stands for the whole book.
 */
export function readOn(server: TradingServer, { nextSeq, checkpoint }: FeedCursor): SentEvent[] {
  const [cut = chooseCut(server), ticket = cut, count = 0] =
    checkpoint?.split(':').map(Number) ?? [];
  const events: SentEvent[] = [];

  for (const row of server.rows(ticket)) {
    if (events.length >= count + LIMITS.batchEvents) break;
    const firstSeq = nextSeq - count + events.length;
    // Every event comes from the table, so an earlier deal's number is found by counting back.
    const eventsSince = (deal: number) =>
      server.rows(deal, row.ticket).flatMap((between) => eventsOf(server, between, () => null));
    const seqOf = (deal: number) => (deal > cut ? firstSeq - eventsSince(deal).length : null);

    const time = withOffset(server, row.time);
    const mapped = row.ticket === cut ? [...bookEvents(server, cut)] : eventsOf(server, row, seqOf);
    for (const [index, event] of mapped.entries()) {
      const checkpoint = `${cut}:${row.ticket}:${index + 1}`;
      events.push({ time, ...event, seq: firstSeq + index, checkpoint });
    }
  }
  return events.slice(count, count + LIMITS.batchEvents);
}
