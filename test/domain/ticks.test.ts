import { expect, test } from 'vitest';
import { foldTicks, quoteOf } from '@/domain/feed/ticks';
import { forex } from '../support/symbols';

const at = (time) => `2024-03-${time}:00.000Z`;
const tick = (time, bid, ask = '99') => ({ symbol: 'EURUSD', bid, ask, time: at(time) });

const fold = (...ticks) =>
  foldTicks(ticks, {
    prices: new Map(),
    specOf: (symbol) => (symbol === 'EURUSD' ? forex(symbol) : undefined),
    now: at('11T12:00'),
    dayOf: (time) => time.slice(0, 10),
  });

const FRIDAY = [
  tick('08T10:00', '8'),
  tick('08T10:01', '10'),
  tick('08T10:04', '9'),
  tick('08T10:05', '7.5'),
  tick('08T10:30', '8.5'),
];

test('every tick counts toward the day’s high, low and five-minute closes', () => {
  const [{ price, closes }] = fold(...FRIDAY).moves;
  expect(quoteOf(price, 5)).toMatchObject({
    day: '2024-03-08',
    bid: '8.5',
    high: '10',
    low: '7.5',
    changePct: '6.25',
  });
  expect(closes).toEqual({
    [Date.parse(at('08T10:00'))]: '9',
    [Date.parse(at('08T10:05'))]: '7.5',
  });
});

test('a new day starts afresh, and changes against the last bid before it', () => {
  const [{ price, closes }] = fold(...FRIDAY, tick('11T00:00', '9'), tick('11T00:01', '6.8')).moves;
  expect(quoteOf(price, 5)).toMatchObject({ high: '9', low: '6.8', changePct: '-20.00' });
  expect(closes).toEqual({});
});

test.for([
  ['late', 'late', tick('08T09:59', '5')],
  ['crossed', 'crossed', tick('08T10:01', '5', '4.99')],
  ['zero', 'no-price', tick('08T10:01', '0')],
  ['negative', 'negative', tick('08T10:01', '-5')],
  ['of an unknown symbol', 'unknown-symbol', { ...tick('08T10:01', '5'), symbol: 'eurusd' }],
  ['with no spread', null, tick('08T10:01', '5', '5.0')],
  ['as old as the last', null, tick('08T10:00', '5')],
] as const)('a tick that is %s has the problem %s', ([, problem, next]) => {
  expect(fold(tick('08T10:00', '8'), next)).toMatchObject({
    dropped: problem ? [{ problem }] : [],
    moves: [{ price: { bid: problem ? '8' : '5' } }],
  });
});

test('a tick from the future is stamped now, so it neither stays fresh nor blocks the next', () => {
  expect(fold(tick('29T00:00', '8'), tick('11T12:00', '9'))).toMatchObject({
    dropped: [],
    moves: [{ price: { bid: '9', low: '8', updatedAt: at('11T12:00') } }],
  });
});
