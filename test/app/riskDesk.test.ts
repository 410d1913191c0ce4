import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callFormSchema } from '@/lib/forms/call';
import { readShocks, withTypedSize } from '@/lib/forms/shocks';
import { timeLabelsOf } from '@/lib/labels/times';
import { lastCallOn } from '@/lib/risk/calls';

const at = (time) => `2024-03-04T${time}:00.000Z`;
const NOON_MS = Date.parse(at('12:00'));

test.for([
  ['no-answer', '11:59', null, 'open'],
  ['will-fund', '09:00', '12:01', 'dealt-with'],
  ['will-fund', '11:45', '12:00', 'overdue'],
  ['answered', '11:01', null, 'dealt-with'],
  ['will-reduce', '11:00', null, 'open'],
])('at noon, %s at %s, promised by %s, is %s', ([outcome, time, by, state]) => {
  const note = { accountId: 'a', outcome, createdAt: at(time), promisedBy: by && at(by) };
  expect(lastCallOn('a', [note], NOON_MS)).toEqual({ note, state });
});

test('only the newest call about an account, or about its client as a whole, deals with it', () => {
  const about = (accountId, outcome = 'answered') => ({
    accountId,
    outcome,
    createdAt: at('11:50'),
  });
  const stateAfter = (...notes) => lastCallOn('a', notes, NOON_MS)?.state;
  expect(stateAfter(about('a', null))).toBeUndefined();
  expect(stateAfter(about('b'))).toBe('open');
  expect(stateAfter(about('a', null), about('b', 'no-answer'), about(null))).toBe('dealt-with');
  expect(stateAfter(about('a', 'no-answer'), about('a'))).toBe('open');
});

test('a promised time is the next that the brokerage’s clock shows', () => {
  const { instantAt } = timeLabelsOf({
    timeZone: 'Asia/Nicosia',
    utcOffsets: [{ from: '1970', minutes: 120 }],
    offsetMs: 0,
  });
  function promised(fields) {
    const typed = { id: randomUUID(), outcome: 'will-fund', deadline: 'at', time: '', text: '' };
    const { data, error } = callFormSchema(() => NOON_MS, instantAt).safeParse({
      ...typed,
      ...fields,
    });
    return data ? data.promisedBy : error.issues[0].message;
  }
  for (const time of ['15:30', '15.30', ' 1530']) expect(promised({ time })).toBe(at('13:30'));
  expect(promised({ time: '09' })).toBe('2024-03-05T07:00:00.000Z');
  expect(promised({ time: '130' })).toBe(at('23:30'));
  for (const time of ['', '25:00', '15:7', '3pm', '3', '3:30'])
    expect(promised({ time })).toBe('time-of-day');
  expect(promised({ deadline: '15' })).toBe(at('12:15'));
  expect(promised({ outcome: 'no-answer' })).toBeUndefined();
  expect(promised({ outcome: 'answered' })).toBe('required');
});

test('a move is read as people type it, and one that is unclear holds back all', () => {
  const typed = (size, falls = true) => withTypedSize({ symbol: 'GOLD', falls }, size);
  const pctsOf = (...shocks) => readShocks(shocks).map(({ pct }) => pct);
  expect(pctsOf(typed('3'), typed('2,5 %'), typed('+4'), typed('−3%', false))).toEqual([
    '-3',
    '-2.5',
    '4',
    '-3',
  ]);
  for (const size of ['', '100', 'abc', '--3']) expect(pctsOf(typed('3'), typed(size))).toEqual([]);
});
