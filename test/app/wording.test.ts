import { FirebaseError } from 'firebase/app';
import { expect, test } from 'vitest';
import { Refusal } from '@/domain/refusal';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { commentedLines, numberLabel } from '@/lib/labels/format';
import { initialPosting, postingFormSchema } from '@/lib/forms/posting';

test.each([
  ['90071992547409.93', false, '90,071,992,547,409.93'],
  ['-1234.567', false, '−1,234.567'],
  ['1.10512', false, '1.10512'],
  ['500', true, '+500'],
  ['-0.00', true, '0.00'],
  [null, true, 'n/a'],
])('%s is shown exactly', (plain, signed, label) =>
  expect(numberLabel(plain, { signed })).toBe(label),
);

test.each([
  ['By wire', ['09:30 · FT24 · By wire']],
  ['', ['09:30 · FT24']],
  ['500 دولار غدا', ['09:30 · FT24', '500 دولار غدا']],
])('in a list, the comment %j keeps its own direction', (comment, lines) =>
  expect(commentedLines(['09:30', null, 'FT24'], comment)).toEqual(lines),
);

test('a count has its thousands marked', () => {
  expect(t('status.accounts', { count: 8000 })).toBe('8,000 accounts');
});

test('a write with no answer is never called failed', () => {
  expect(writeFailureMessage(new FirebaseError('functions/internal', 'internal [0]'))).toMatch(
    /may or may not/,
  );
  expect(writeFailureMessage(new Refusal('already-reversed'))).toBe('Already reversed');
});

test.each([
  ['adjustment', '20', true, '-20'],
  ['adjustment', '−20', true, '-20'],
  ['adjustment', '−20', false, '-20'],
  ['adjustment', '12,50', false, '12.5'],
  ['deposit', '20', true, '20'],
])('a typed %s of %s, with the − control %s, is %s', (type, amount, subtracts, sent) => {
  expect(
    postingFormSchema('USD').parse({
      ...initialPosting({}),
      type,
      amount,
      subtracts,
      comment: 'Why',
    }).amount,
  ).toBe(sent);
});
