import { decimal } from '../decimal';
import { LIMITS } from '../limits';
import type { HoldReason } from '../records/market';
import type { FeedEvent } from '../schemas/events';
import { isWithinCalendar, line, plainDecimal } from '../schemas/fields';
import { figuresIn, isAmount } from './figures';

const ticket = line(64);

export const fitsCheckpoint = (text: string): boolean =>
  [...text].length <= LIMITS.checkpointLength;

/** The limits that hold for every kind of event, whatever the books say. */
export function rangeProblemOf(event: FeedEvent): HoldReason | null {
  for (const { name, value } of figuresIn(event)) {
    if (!plainDecimal.safeParse(value).success || (name === 'volume' && decimal(value).lte(0)))
      return isAmount(name) ? 'invalid-amount' : 'invalid-value';
  }
  const position = 'position' in event ? event.position : null;
  const isInRange =
    isWithinCalendar(event.time) &&
    fitsCheckpoint(event.checkpoint ?? '') &&
    (position === null || ticket.safeParse(position).success) &&
    !('of' in event && event.of >= event.seq);
  return isInRange ? null : 'invalid-value';
}
