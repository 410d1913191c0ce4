import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { CALL_OUTCOMES } from '@/domain/records/notes';
import { commentText, id, reject } from '@/domain/schemas/fields';
import { instantOf, shiftDay, type Instant } from '@/domain/time';
import { plainTextOf } from '@/domain/typedNumber';
import type { TimeLabels } from '../labels/times';

/** Minutes from now, or a time that is typed. */
export const DEADLINES = ['15', '60', '240', 'at'] as const;

export const isPromise = (outcome: string): boolean =>
  outcome === 'will-fund' || outcome === 'will-reduce';

/** The next time that the brokerage's clock shows `15:30`, `15.30`, `1530` or `15`. */
function nextTimeOf(typed: string, now: Instant, instantAt: TimeLabels['instantAt']) {
  const [, hour, minute = '00'] =
    /^([01]?\d|2[0-3])(?:[:., ]?([0-5]\d))?$/.exec(plainTextOf(typed)) ?? [];
  if (!hour) return undefined;
  const nextAt = (hours: string) =>
    [-1, 0, 1, 2]
      .map((days) => instantAt(`${shiftDay(now.slice(0, 10), days)}T${hours}:${minute}:00`))
      .find((time) => time > now);
  if (hour.length === 2) return nextAt(hour);
  // At noon, "3" may mean 15:00. Taken for 03:00, it would hide the account all night.
  const [morning, afternoon] = [nextAt(`0${hour}`), nextAt(String(Number(hour) + 12))];
  return morning && afternoon && morning < afternoon ? morning : undefined;
}

export const callFormSchema = (nowMs: () => number, instantAt: TimeLabels['instantAt']) =>
  z
    .object({
      id,
      outcome: z.enum(CALL_OUTCOMES),
      deadline: z.enum(DEADLINES),
      time: z.string(),
      text: commentText,
    })
    .transform(({ deadline, time, ...call }, context) => {
      if (call.outcome === 'answered' && call.text === '')
        return reject(context, 'text', 'required');
      if (!isPromise(call.outcome)) return call;
      const promisedBy =
        deadline === 'at'
          ? nextTimeOf(time, instantOf(nowMs()), instantAt)
          : instantOf(nowMs() + Number(deadline) * millisecondsInMinute);
      return promisedBy ? { ...call, promisedBy } : reject(context, 'time', 'time-of-day');
    });
