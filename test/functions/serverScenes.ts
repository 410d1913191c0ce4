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
