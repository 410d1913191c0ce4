import { expect } from 'vitest';
import { differencesIn } from '../support/verify';

export const reasonsOf = ({ body }) => body.held.map(({ reason }) => reason);

/** Sends events that must all be applied. */
export async function apply({ feed }, ...events) {
  expect(reasonsOf(await feed.events(...events))).toEqual([]);
}

/** Status over all time shows these figures, and the books agree with their journal. */
export async function expectBooks(brokerage, figures) {
  expect(await brokerage.admin.call('getStatus', { from: '2020-01-01' })).toMatchObject(figures);
  expect(await differencesIn(brokerage)).toEqual([]);
}

export const openEvent = (owner, position, rest = {}) => ({
  ...{ kind: 'open', position, symbol: 'EURUSD', side: 'buy', volume: '1', price: '1.1' },
  ...owner,
  ...rest,
});

export const closeEvent = (position, settledPl, rest = {}) => ({
  ...{ kind: 'close', position, price: '1.1', settledPl },
  ...rest,
});
