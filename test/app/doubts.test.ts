import { expect, test } from 'vitest';
import { doubtsAbout } from '@/lib/trust/doubts';

const NOW_MS = Date.parse('2026-03-29T10:00:00Z');
const sources = ['live-1', 'live-2', 'live-3'].map((name) => ({
  name,
  accountType: 'live',
  heartbeatAt: '2026-03-29T09:00:00Z',
}));
const offices = [
  { id: 'london', sources: { live: ['live-1', 'live-3'], demo: [] } },
  { id: 'tokyo', sources: { live: ['live-2'], demo: [] } },
];

function serversNamedFor(account) {
  const accounts = [{ officeId: 'london', type: 'live', heldEvents: 0, ...account }];
  const heartbeats = { sources, atMs: NOW_MS };
  const circumstances = { isOnline: true, heartbeats, offices, copyFromMs: null, nowMs: NOW_MS };
  return doubtsAbout({ accounts }, circumstances).flatMap(({ meaning }) =>
    meaning.match(/live-\d/g),
  );
}

test('an account on a server is warned about that one alone', () => {
  expect(serversNamedFor({ source: 'live-3', hasPositions: false })).toEqual(['live-3']);
});

test('an account on no server is warned about its office’s, while it holds positions', () => {
  expect(serversNamedFor({ source: null, hasPositions: true })).toEqual(['live-1', 'live-3']);
  expect(serversNamedFor({ source: null, hasPositions: false })).toEqual([]);
});
