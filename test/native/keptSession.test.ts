import { deleteApp } from 'firebase/app';
import { createAuthService } from '@/services/firebase/auth';
import { openFirebase, securePersistence } from '@/services/firebase/open';
import { keychain, textStore } from '../support/phoneStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ANSWERS = {
  signInWithPassword: {
    localId: 'ada',
    idToken: `a.e30.${'x'.repeat(2400)}`,
    refreshToken: 'secret',
    expiresIn: '3600',
  },
  lookup: { users: [{ localId: 'ada', email: 'ada@example.com' }] },
};

async function launch(secure) {
  const { auth } = openFirebase(
    { firebase: { apiKey: 'key', projectId: 'demo-phone' } },
    securePersistence(secure),
  );
  const service = createAuthService(auth, textStore());
  const uid = await new Promise((resolve) => service.watchUser(resolve));
  return { uid, service, quit: () => deleteApp(auth.app) };
}

test('Firebase’s phone build keeps its session in the keychain, and finds it at the next launch', async () => {
  global.fetch = async (url) => ({
    ok: true,
    json: async () => ANSWERS[/accounts:(\w+)/.exec(url)[1]],
  });
  const secure = keychain();

  const first = await launch(secure);
  expect(first.uid).toBeNull();
  expect(await first.service.signIn('ada@example.com', 'password')).toBeNull();
  await first.quit();

  const second = await launch(secure);
  expect(second.uid).toBe('ada');
  await second.service.signOut();
  expect(secure.items.size).toBe(0);
  await second.quit();
});
