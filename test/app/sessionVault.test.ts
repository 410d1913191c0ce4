import { expect, test } from 'vitest';
import { createSessionVault } from '@/services/firebase/sessionVault';
import { keychain, textStore } from '../support/phoneStorage';

const KEY = 'firebase:authUser:AIza_key:[DEFAULT]';
const SESSION = JSON.stringify({ token: 'x'.repeat(2500), name: '😀'.repeat(700) });

test('a session fits SecureStore’s rules, comes back whole, and leaves nothing behind', async () => {
  const [secure, plain] = [keychain(), textStore()];
  await createSessionVault(secure, plain).setItem(KEY, SESSION);
  const vault = createSessionVault(secure, plain);
  expect(await vault.getItem(KEY)).toBe(SESSION);

  await Promise.all([vault.setItem(KEY, 'short'), vault.removeItem(KEY)]);
  expect(secure.items.size).toBe(0);
});

test('a torn set means signed out', async () => {
  const secure = keychain();
  const vault = createSessionVault(secure, textStore());
  await vault.setItem(KEY, SESSION);
  secure.items.delete([...secure.items.keys()][1]);
  expect(await vault.getItem(KEY)).toBeNull();
});

test('a write that is cut short leaves the old session', async () => {
  const [secure, plain] = [keychain(), textStore()];
  await createSessionVault(secure, plain).setItem(KEY, SESSION);
  let writesLeft = 2;
  const dying = {
    ...secure,
    setItem: (...args) =>
      writesLeft-- > 0 ? secure.setItem(...args) : Promise.reject(new Error('killed')),
  };
  await expect(createSessionVault(dying, plain).setItem(KEY, 'y'.repeat(3000))).rejects.toThrow(
    'killed',
  );
  expect(await createSessionVault(secure, plain).getItem(KEY)).toBe(SESSION);
});

test('a session that outlived a reinstall is wiped, though Firebase first writes a probe', async () => {
  const secure = keychain();
  await createSessionVault(secure, textStore()).setItem(KEY, SESSION);

  const reinstalled = createSessionVault(secure, textStore());
  await reinstalled.setItem('__sak', '1');
  await reinstalled.removeItem('__sak');
  expect(await reinstalled.getItem(KEY)).toBeNull();
  expect(secure.items.size).toBe(0);
});
