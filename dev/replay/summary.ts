import { groupBy } from '@/domain/lists';
import type { Outcome } from './play';

const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export function summaryOf({ ticks, droppedTicks, events, held, skippedEvents }: Outcome): string {
  const reasons = [...groupBy(held, ({ reason }) => reason)].map(
    ([reason, holds]) => `${holds.length} ${reason}`,
  );
  return [
    `Applied ${counted(ticks - droppedTicks, 'tick')} and ${counted(events - held.length, 'event')}.`,
    droppedTicks > 0 &&
      `Dropped ${counted(droppedTicks, 'tick')}: older than the stack's price, crossed, not above zero or of an unknown symbol.`,
    held.length > 0 &&
      `Held ${counted(held.length, 'event')} (${reasons.join(', ')}). An administrator can retry them in System health.`,
    skippedEvents > 0 &&
      `Skipped ${counted(skippedEvents, 'event')} whose numbers this source has already used, so nothing was booked twice. To book them anew, give the recording another "source".`,
  ]
    .filter(Boolean)
    .join('\n');
}
