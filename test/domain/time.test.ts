import { expect, test } from 'vitest';
import { rangeOfScope, scopeSchema } from '@/domain/schemas/scope';
import { isStale, nextUpdatedAt } from '@/domain/time';

const SUNDAY = '2024-03-03';
const NOON = '2024-03-03T12:00:00.000Z';
const rangeOf = (scope, today = SUNDAY) => rangeOfScope(scopeSchema.parse(scope), today);

test.for([
  [{}, SUNDAY, SUNDAY],
  [{ period: 'yesterday' }, '2024-03-02', '2024-03-02'],
  [{ period: 'this-week' }, '2024-02-26', SUNDAY],
  [{ period: 'last-week' }, '2024-02-19', '2024-02-25'],
  [{ period: 'this-year' }, '2024-01-01', SUNDAY],
  [{ period: 'this-month' }, '2024-03-01', SUNDAY],
  [{ period: 'last-month' }, '2024-02-01', '2024-02-29'],
  [{ period: 'last-month' }, '2023-12-01', '2023-12-31', '2024-01-31'],
  [{ period: 'last-month', from: '2024-01-05' }, '2024-01-05', SUNDAY],
  [{ to: '2024-01-05' }, '2024-01-05', '2024-01-05'],
] as const)('%j runs from %s to %s', ([scope, from, to, today]) => {
  expect(rangeOf(scope, today)).toEqual({ from, to });
});

test('a range cannot run backwards or name a day that never was', () => {
  expect(() => rangeOf({ from: '2024-01-06', to: '2024-01-05' })).toThrow('invalid-input');
  expect(scopeSchema.safeParse({ from: '2023-02-29' }).success).toBe(false);
});

test('data is stale once it is more than 30 seconds old', () => {
  const ages = [30_000, 30_001];
  expect(ages.map((ageMs) => isStale(NOON, Date.parse(NOON) + ageMs))).toEqual([false, true]);
});

test('two edits in one millisecond get different stamps', () => {
  expect(nextUpdatedAt(NOON, Date.parse(NOON))).toBe('2024-03-03T12:00:00.001Z');
});
