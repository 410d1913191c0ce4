import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { instantOf, type Instant, type UtcOffset } from '@/domain/time';
import { t } from '@/i18n';
import { dayLabel } from './format';

export interface BrokerageClock {
  timeZone: string;
  /** Absent from a copy that an older release saved. */
  utcOffsets?: UtcOffset[];
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
}

const HALF_A_YEAR_MS = 26 * millisecondsInWeek;

/** "Etc/GMT+4" is four hours behind, so half of that name would mislead. */
const placeOf = (timeZone: string) => timeZone.replace(/^(?!Etc).*\//, '').replace(/_/g, ' ');

/** Words instants on the brokerage's clock face. Until that is known, in UTC, and saying so. */
export function timeLabelsOf(clock: BrokerageClock | undefined) {
  const latestFirst = [...(clock?.utcOffsets ?? [])].reverse();
  const timeZone = clock?.utcOffsets ? clock.timeZone : 'UTC';
  const nowMs = () => Date.now() + (clock?.offsetMs ?? 0);

  function minutesAt(epochMs: number) {
    const time = instantOf(epochMs);
    return latestFirst.find(({ from }) => from <= time)?.minutes ?? 0;
  }
  function faceAt(epochMs: number) {
    const face = instantOf(epochMs + minutesAt(epochMs) * millisecondsInMinute);
    return { day: face.slice(0, 10), minute: face.slice(11, 16), second: face.slice(11, 19) };
  }
  const differsFromPhone = [nowMs(), nowMs() - HALF_A_YEAR_MS].some(
    (epochMs) => minutesAt(epochMs) !== -new Date(epochMs).getTimezoneOffset(),
  );

  /** With the date only when it is not today's, and the year only when it is not this one. */
  const labelToThe =
    (unit: 'second' | 'minute') =>
    (time: Instant): string => {
      const face = faceAt(Date.parse(time));
      const today = faceAt(nowMs()).day;
      if (face.day === today) return face[unit];
      return `${dayLabel(face.day).replace(` ${today.slice(0, 4)}`, '')}, ${face.minute}`;
    };

  return {
    nowMs,
    instantLabel(time: Instant): string {
      const { day, second } = faceAt(Date.parse(time));
      return `${dayLabel(day)}, ${second}`;
    },
    /** For a spreadsheet. */
    plainTime(time: Instant): string {
      const { day, second } = faceAt(Date.parse(time));
      return `${day} ${second}`;
    },
    timeZone,
    timeLabel: labelToThe('second'),
    minuteOrDayLabel: labelToThe('minute'),
    /** When the brokerage's clock showed this, which is ISO 8601 with no zone. */
    instantAt(face: string): Instant {
      const faceMs = Date.parse(`${face}Z`);
      const lessOffsetAt = (epochMs: number) => faceMs - minutesAt(epochMs) * millisecondsInMinute;
      return instantOf(lessOffsetAt(lessOffsetAt(faceMs)));
    },
    minuteLabel: (epochMs: number): string => faceAt(epochMs).minute,
    /** Names the zone, where the phone keeps another. */
    zoneLabel: differsFromPhone ? t('common.zone', { place: placeOf(timeZone) }) : null,
  };
}

export type TimeLabels = ReturnType<typeof timeLabelsOf>;
