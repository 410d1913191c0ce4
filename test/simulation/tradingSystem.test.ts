import { expect, test } from 'vitest';
import { diceOf } from './dice';
import { TradingSystem } from './TradingSystem';

const posting = { id: 'p', account: 1, balanceChange: '0.00', creditChange: '2790.66' };

function answersAfter(...offers) {
  const system = new TradingSystem(diceOf('acks'), { decimals: 2 }, Date.now);
  for (const mishaps of offers) system.take(posting, mishaps);
  expect(system.fundsOf(1).credit).toBe(279_066n);
  return system.journal.map(({ accepted }) => accepted);
}

test('a connector may lose its first answer, since the posting is offered again', () => {
  expect(answersAfter({ forgets: true })).toEqual([]);
});

test('a rejection is never the last word on a posting that was then applied', () => {
  expect(answersAfter({ rejects: true }, { forgets: true })).toEqual([false, true]);
});
