import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { getServerTime } from '@/functions/src/status/getServerTime';
import { timeLabelsOf } from '@/lib/labels/times';

const NOW_MS = Date.parse('2027-01-01T01:00:00Z');

async function labelsIn(timeZone, phoneZone = 'America/Los_Angeles') {
  vi.stubEnv('TZ', phoneZone);
  vi.setSystemTime(NOW_MS);
  const answer = await getServerTime({ timeZone, nowMs: () => NOW_MS, dayOf: () => '' });
  return { ...answer, ...timeLabelsOf({ ...answer, offsetMs: 0 }) };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('a phone in Los Angeles shows the day and the time of Dubai, and says so', async () => {
  const { instantLabel, timeLabel, zoneLabel } = await labelsIn('Asia/Dubai');
  expect(instantLabel('2026-12-31T21:00:00.000Z')).toBe('1 Jan 2027, 01:00:00');
  expect(timeLabel('2026-12-31T21:00:00.000Z')).toBe('01:00:00');
  expect(timeLabel('2026-12-31T19:59:00.000Z')).toBe('31 Dec 2026, 23:59');
  expect(timeLabel('2027-01-02T08:00:00.000Z')).toBe('2 Jan, 12:00');
  expect(zoneLabel).toBe('Dubai time');
});

test.for([
  ['Europe/Berlin', 'Europe/Paris', null],
  ['Europe/London', 'UTC', 'London time'],
  ['America/New_York', 'UTC', 'New York time'],
  ['Etc/GMT+4', 'UTC', 'Etc/GMT+4 time'],
])('a brokerage in %s is named on a phone in %s as %s', async ([zone, phoneZone, label]) => {
  expect((await labelsIn(zone, phoneZone)).zoneLabel).toBe(label);
});

test('until the zone is known, times are in UTC and say so', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  const { instantLabel, zoneLabel } = timeLabelsOf({ timeZone: 'Asia/Dubai', offsetMs: 0 });
  expect(instantLabel('2026-12-31T21:00:00.000Z')).toBe('31 Dec 2026, 21:00:00');
  expect(zoneLabel).toBe('UTC time');
});

test.for([
  'Europe/London',
  'America/Havana',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
])('times in %s are right on both sides of every change of the clocks', async (timeZone) => {
  const { minuteLabel, utcOffsets } = await labelsIn(timeZone);
  const reference = new Intl.DateTimeFormat('sv', { timeZone, timeStyle: 'short' });
  const changes = utcOffsets.slice(1).map(({ from }) => Date.parse(from));
  const anyTime = fc.integer({ min: Date.UTC(2000), max: Date.UTC(2028) });
  const times = [
    ...changes.flatMap((atMs) => [atMs - 1, atMs]),
    ...fc.sample(anyTime, { seed: 1, numRuns: 200 }),
  ];
  expect(times.map(minuteLabel)).toEqual(times.map((atMs) => reference.format(atMs)));
});
