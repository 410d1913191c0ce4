import { z } from 'zod';
import { ACCOUNT_TYPES } from '../records/directory';
import { fieldRefusal } from '../refusal';
import { PERIODS, rangeOfPeriod, type Day, type DayRange } from '../time';
import { day, id, optional } from './fields';

export const ACCOUNT_TYPE_CHOICES = [...ACCOUNT_TYPES, 'all'] as const;
export type AccountTypeChoice = (typeof ACCOUNT_TYPE_CHOICES)[number];

export const scopeSchema = z.object({
  officeId: optional(id),
  groupId: optional(id),
  accountType: optional(z.enum(ACCOUNT_TYPE_CHOICES)),
  /** Lets the server cut the days. `from` and `to` stand above it. */
  period: optional(z.enum(PERIODS)),
  from: optional(day),
  to: optional(day),
});
export type ScopeRequest = z.output<typeof scopeSchema>;

/** `from` alone runs to today, and `to` alone is that one day. */
export function rangeOfScope({ period, from, to }: ScopeRequest, today: Day): DayRange {
  const start = from ?? to;
  if (start === null) return rangeOfPeriod(period ?? 'today', today);
  const range = { from: start, to: to ?? today };
  if (range.from > range.to) throw fieldRefusal('to', 'backwards-range');
  return range;
}
