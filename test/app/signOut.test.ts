import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { expect, test, vi } from 'vitest';
import { createAuthService } from '@/services/firebase/auth';
import { textStore } from '../support/phoneStorage';

// Firebase takes `fetch` as it loads. Each request hangs until the test drops it.
const hanging = vi.hoisted(() => {
  const requests = [];
  vi.stubGlobal('fetch', () => new Promise((_, drop) => requests.push(drop)));
  return requests;
});
const nextRequest = () => vi.waitUntil(() => hanging.shift(), 10_000);

function signedInPhone() {
  const stsTokenManager = { refreshToken: 'kept', accessToken: 'old', expirationTime: 1 };
  const phone = {
    session: { uid: 'anna', emailVerified: true, isAnonymous: false, stsTokenManager },
    storage: textStore(),
    launch() {
      const app = initializeApp({ apiKey: 'key' }, crypto.randomUUID());
      const auth = createAuthService(initializeAuth(app, { persistence }), phone.storage);
      const users = [];
      auth.watchUser((uid) => users.push(uid));
      return { auth, users };
    },
  };
  const persistence = class {
    type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async () => phone.session;
    _set = async (_, session) => void (phone.session = session);
    _remove = async () => void (phone.session = null);
    _addListener() {}
  };
  return phone;
}

async function usersOnceSettled({ users }) {
  (await nextRequest())(new TypeError('Network request failed'));
  await vi.waitUntil(() => users.length > 0, 10_000);
  return new Set(users);
}

test('a kept session opens with no network', async () => {
  expect(await usersOnceSettled(signedInPhone().launch())).toEqual(new Set(['anna']));
});

test('a dealer who signs out on a stalled connection is not let back in when it ends', async () => {
  const app = signedInPhone().launch();
  void app.auth.signOut();
  expect(await usersOnceSettled(app)).toEqual(new Set([null]));
});

test('a sign-out on a stalled connection holds when the app is closed before it ends', async () => {
  const phone = signedInPhone();
  void phone.launch().auth.signOut();
  await nextRequest();

  expect(await usersOnceSettled(phone.launch())).toEqual(new Set([null]));
  expect(phone.session).toBeNull();
  expect(phone.storage.items.size).toBe(0);
});
