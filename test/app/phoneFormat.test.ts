import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openSentLog, recordSent } from '@/hooks/postings/sentLog';
import { runSession } from '@/hooks/session/runSession';
import { COPY_CHARACTERS } from '@/lib/storage/offlineCopy';
import { createCipher } from '@/services/cipher';
import { remember, resetCache, useCacheStore } from '@/stores/cache';
import { useConnectionStore } from '@/stores/connection';
import { useLockStore } from '@/stores/lock';
import { useSentPostingsStore } from '@/stores/sentPostings';
import { useSessionStore } from '@/stores/session';
import format1 from '../formats/phone-v1.json';
import format2 from '../formats/phone-v2.json';
import { keychain, textStore, unseal } from '../support/phoneStorage';

vi.mock('expo-crypto', () => import('../support/nativeCrypto'));

const [{ idempotencyKey, accountId, ...terms }] = format1.storage['offdesk.sent.dealer-1'].postings;
const UNKNOWN = { idempotencyKey, accountId, terms };
const CLIENT = '["record","clients","client-1"]';
const IN_THE_CLEAR = /Müller|dealer@|100001|500\.00|deposit/;

const settled = () => new Promise(setImmediate);
const refuse = () => Promise.reject(new Error('Refused'));
const sentPostings = () => useSentPostingsStore.getState().postings;
const everythingIn = ({ storage }) => [...storage.items.values()].join();

function phoneWith(fixture) {
  vi.setSystemTime(fixture.savedAt);
  const [storage, secure] = [textStore(), keychain()];
  for (const [key, value] of Object.entries(fixture.storage))
    storage.items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  for (const [key, value] of Object.entries(fixture.keychain ?? {})) secure.items.set(key, value);
  return { storage, secure };
}

/** Starts the app with no network. */
async function launch(phone) {
  phone.stop?.();
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState({ hasNetwork: false });
  const never = () => () => {};
  const { storage, secure } = phone;
  const services = {
    auth: { watchUser: never },
    database: { fetch: () => new Promise(() => {}) },
    device: { storage, cipher: createCipher(secure), watchNetwork: never, watchForeground: never },
    phone: { canLock: async () => true, hideFromSwitcher() {}, forgetShared: vi.fn() },
  };
  phone.stop = runSession(services);
  onTestFinished(phone.stop);
  await settled();
  await openSentLog(services, 'dealer-1');
  return services;
}

describe.each([
  [1, format1],
  [2, format2],
])('what format %i left on a phone', (_, fixture) => {
  test.for([1, 2])('opens at start %i, and none of it stays readable', async (starts) => {
    const phone = phoneWith(fixture);
    for (let start = 0; start < starts; start++) await launch(phone);

    expect(useSessionStore.getState()).toMatchObject({
      phase: 'signed-in',
      isConfirmed: false,
      dealer: { email: 'dealer@example.com', name: null, formerEmails: [] },
      preferences: { theme: 'light' },
    });
    expect(sentPostings()).toEqual([UNKNOWN]);
    expect(useLockStore.getState()).toMatchObject({ isEnabled: false, isLocked: false });
    expect(everythingIn(phone)).not.toMatch(IN_THE_CLEAR);
  });
});

test('format 2 gives back its records', async () => {
  await launch(phoneWith(format2));
  expect(useCacheStore.getState().entries[CLIENT].data.lastName).toBe('Müller');
});

test('format 1’s records reach no screen, and a signed-out dealer’s posting is sealed too', async () => {
  const fixture = structuredClone(format1);
  const savedAtMs = Date.parse(fixture.savedAt);
  fixture.storage['offdesk.copy'].entries[CLIENT] = { savedAtMs, data: { lastName: 'Müller' } };
  fixture.storage['offdesk.sent.dealer-2'] = fixture.storage['offdesk.sent.dealer-1'];
  const phone = phoneWith(fixture);
  const services = await launch(phone);

  expect(useCacheStore.getState().entries[CLIENT]).toBeUndefined();
  expect(everythingIn(phone)).not.toMatch(IN_THE_CLEAR);
  expect(services.phone.forgetShared).toHaveBeenCalled();
  await openSentLog(services, 'dealer-2');
  expect(sentPostings()).toEqual([UNKNOWN]);
});

test('an unknown posting survives an upgrade on a phone that is full', async () => {
  const phone = phoneWith(format1);
  phone.storage.setItem = refuse;
  await launch(phone);
  expect(sentPostings()).toEqual([UNKNOWN]);
  expect(phone.storage.items.has('offdesk.copy')).toBe(false);
});

test.for([
  ['lost', (secure) => secure.items.clear(), terms],
  ['damaged', (secure) => secure.items.set('offdesk.key', 'abcd'), terms],
  ['out of reach', (secure) => Object.assign(secure, { getItem: refuse, setItem: refuse }), null],
])('with its key %s, an unknown posting can still be settled', async ([, spoil, laterTerms]) => {
  const phone = phoneWith(format2);
  spoil(phone.secure);
  await recordSent(await launch(phone), 'dealer-1', { ...UNKNOWN, idempotencyKey: 'later' });
  await launch(phone);

  expect(sentPostings()).toEqual([
    { ...UNKNOWN, terms: null },
    { ...UNKNOWN, idempotencyKey: 'later', terms: laterTerms },
  ]);
  expect(useCacheStore.getState().entries).toEqual({});
  expect(everythingIn(phone)).not.toMatch(IN_THE_CLEAR);
});

test('the largest copy, once sealed, is under Android’s 2 MB an entry', async () => {
  const phone = phoneWith(format2);
  await launch(phone);
  const name = '界'.repeat(COPY_CHARACTERS - 2000);
  remember(CLIENT, name, useCacheStore.getState().generation);
  await settled();

  const stored = phone.storage.items.get('offdesk.copy');
  expect(stored.length).toBeLessThan(2 * 1024 ** 2);
  expect(unseal(stored, format2.keychain['offdesk.key']).includes(name)).toBe(true);
});

test('a copy that is being sealed at sign-out is never stored', async () => {
  const phone = phoneWith(format2);
  await launch(phone);
  remember(CLIENT, 'Byron', useCacheStore.getState().generation);
  resetCache(null);
  await settled();
  expect(phone.storage.items.has('offdesk.copy')).toBe(false);
});
