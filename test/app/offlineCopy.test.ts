import { expect, test } from 'vitest';
import { cacheKey } from '@/lib/storage/cacheKey';
import { COPY_CHARACTERS, packCopy, unpackCopy } from '@/lib/storage/offlineCopy';
import { remember, resetCache, useCacheStore } from '@/stores/cache';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const DAY_MS = 24 * 3600_000;
const copyOf = (entries) => packCopy({ ownerId: 'ada', entries });

test('the copy stays within its room, and keeps the newest', () => {
  const entries = Object.fromEntries(
    Array.from({ length: 200 }, (_, age) => [
      `k${age}`,
      { data: '王'.repeat(9000), savedAtMs: NOW - age },
    ]),
  );
  const packed = copyOf(entries);
  expect(packed.length).toBeLessThanOrEqual(COPY_CHARACTERS);
  expect(Object.keys(unpackCopy(packed, NOW).entries)).toEqual(Object.keys(entries).slice(0, 55));
});

test('no ID number reaches the phone: not in a record, its tokens, its history or a search', () => {
  const entry = (data) => ({ data, savedAtMs: NOW });
  const packed = copyOf({
    client: entry({ lastName: 'Byron', idNumber: 'P123', searchTokens: ['p123'] }),
    history: entry({ changes: [{ field: 'idNumber', before: 'P123', after: 'P1234' }] }),
    [cacheKey.pages({ from: 'clients' }, 'P123')]: entry({ rows: [] }),
  });
  expect(packed).toContain('Byron');
  expect(packed).not.toMatch(/p123/i);
});

test('a copy is good for a week', () => {
  const packed = copyOf({ k: { data: 1, savedAtMs: NOW } });
  expect(unpackCopy(packed, NOW + 7 * DAY_MS)?.ownerId).toBe('ada');
  expect(unpackCopy(packed, NOW + 7 * DAY_MS + 1)).toBeNull();
});

test.each([
  null,
  '',
  '{"version":1,"ownerId":"a","entr',
  '[]',
  '{"version":1,"ownerId":"a","entries":{"k":5}}',
  `{"version":3,"ownerId":"a","entries":{"k":{"data":1,"savedAtMs":${NOW}}}}`,
])('the damaged copy %s is dropped', (text) => expect(unpackCopy(text, NOW)).toBeNull());

test('an answer asked for before a wipe does not land after it', () => {
  const { generation } = useCacheStore.getState();
  resetCache('another dealer');
  remember('status', 'the first dealer’s figures', generation);
  expect(useCacheStore.getState().entries).toEqual({});
});
