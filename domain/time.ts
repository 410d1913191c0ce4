import { addDays } from 'date-fns/addDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** ISO 8601 in UTC with milliseconds, so that instants sort as text. */
export type Instant = string;
/** `YYYY-MM-DD` in the brokerage's time zone. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

export interface DayRange {
  from: Day;
  /** Included. */
  to: Day;
}

/** How far the brokerage's clocks are ahead of UTC, from an instant until the next change. */
export interface UtcOffset {
  from: Instant;
  minutes: number;
}

const STALE_AFTER_MS = 30_000;
const OLD_PRICE_MS = 5 * 60_000;

export const instantOf = (epochMs: number): Instant => new Date(epochMs).toISOString();

export const isStale = (lastHeard: Instant, nowMs: number): boolean =>
  nowMs - Date.parse(lastHeard) > STALE_AFTER_MS;

/** Too old to move money on without a word. */
export const isOldPrice = (quotedAt: Instant | null | undefined, nowMs: number): boolean =>
  nowMs - (quotedAt ? Date.parse(quotedAt) : nowMs) > OLD_PRICE_MS;

/** Rises even when two edits share a millisecond, or the clock steps back. */
export const nextUpdatedAt = (previous: Instant | undefined, nowMs: number): Instant =>
  instantOf(previous ? Math.max(nowMs, Date.parse(previous) + 1) : nowMs);

export const monthOf = (day: Day): Month => day.slice(0, 7);

const toDay = (date: Date): Day => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day: Day, days: number): Day => toDay(addDays(parseISO(day), days));

export const earlierDay = (a: Day, b: Day): Day => (a < b ? a : b);

/** Every month that a range touches. One that ends before it starts has none. */
export const monthsOf = ({ from, to }: DayRange): Month[] =>
  from > to
    ? []
    : eachMonthOfInterval({ start: parseISO(from), end: parseISO(to) })
        .map(toDay)
        .map(monthOf);

/** Every day of the month that holds this one. */
export const daysOfMonth = (day: Day): Day[] =>
  Array.from({ length: 31 }, (_, index) => shiftDay(`${monthOf(day)}-01`, index)).filter(
    (one) => monthOf(one) === monthOf(day),
  );

export const PERIODS = [
  'today',
  'yesterday',
  'this-week',
  'last-week',
  'this-month',
  'last-month',
  'this-year',
] as const;
export type Period = (typeof PERIODS)[number];

const monthUpTo = (to: Day): DayRange => ({ from: `${monthOf(to)}-01`, to });

export function rangeOfPeriod(period: Period, today: Day): DayRange {
  switch (period) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return rangeOfPeriod('today', shiftDay(today, -1));
    case 'this-week':
      return { from: toDay(startOfISOWeek(parseISO(today))), to: today };
    case 'last-week':
      return rangeOfPeriod('this-week', shiftDay(rangeOfPeriod('this-week', today).from, -1));
    case 'this-month':
      return monthUpTo(today);
    case 'last-month':
      return monthUpTo(shiftDay(monthUpTo(today).from, -1));
    case 'this-year':
      return { from: `${today.slice(0, 4)}-01-01`, to: today };
  }
}
