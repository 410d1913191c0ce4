import { tzOffset } from '@date-fns/tz';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { memoised } from '@/domain/memoised';
import { instantOf, type UtcOffset } from '@/domain/time';
import type { Handler } from '../calls/context';

const FIRST_YEAR = 2000;

/** `tzScan` finds a change only to the hour, and Adelaide's clocks change on the half hour. */
function scanOffsets(timeZone: string, throughYear: number): UtcOffset[] {
  const offsetAt = (epochMs: number) => tzOffset(timeZone, new Date(epochMs));
  const offsets: UtcOffset[] = [];
  let atMs = Date.UTC(FIRST_YEAR);
  while (atMs < Date.UTC(throughYear + 1)) {
    const minutes = offsetAt(atMs);
    if (minutes !== offsets.at(-1)?.minutes) offsets.push({ from: instantOf(atMs), minutes });
    let step = millisecondsInWeek / millisecondsInMinute;
    while (step > 1 && offsetAt(atMs + step * millisecondsInMinute) !== minutes) step >>= 1;
    atMs += step * millisecondsInMinute;
  }
  return offsets;
}

const offsetsOf = memoised((timeZone: string) =>
  memoised((throughYear: number) => scanOffsets(timeZone, throughYear)),
);

export const getServerTime: Handler<'getServerTime'> = async ({ nowMs, dayOf, timeZone }) => {
  const utcOffsets = offsetsOf(timeZone)(new Date(nowMs()).getUTCFullYear() + 1);
  const now = instantOf(nowMs());
  return { now, today: dayOf(now), timeZone, utcOffsets };
};
