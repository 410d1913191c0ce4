import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { callableOf } from '@/functions/src/calls/callable';
import { reasonOf, test } from '../support/serverTest';

const nowSec = () => Math.floor(Date.now() / 1000);

describe.concurrent('a sign-in', () => {
  test('ends with its password when a mistyped address is corrected', async ({ brokerage }) => {
    const { admin, server } = brokerage;
    const stranger = await brokerage.dealer([], { email: 'typo@example.com' });
    const userOf = async () =>
      (await server.auth.listUsers()).users.find(({ uid }) => uid === stranger.id);
    // The emulator's "hash" holds the password as it was typed.
    expect((await userOf()).passwordHash).toContain(stranger.password);

    await admin.edit('dealers', stranger, { email: 'meant@example.com' });
    expect(await reasonOf(stranger.call('getServerTime'))).toBe('not-allowed');
    expect((await userOf()).email).toBe('meant@example.com');
    expect((await userOf()).passwordHash).not.toContain(stranger.password);
  });

  test('from before a password reset posts nothing, and is ended', async ({ brokerage }) => {
    const { server } = brokerage;
    const { office, account } = await brokerage.desk();
    const { id: uid } = await brokerage.dealer([office]);
    const oldPhone = nowSec() - 60;
    const deposit = (signedInAtSec) =>
      callableOf('postMoneyTransaction', async () => server).run({
        auth: { uid, token: { auth_time: signedInAtSec } },
        data: { accountId: account.id, type: 'deposit', amount: '5', idempotencyKey: randomUUID() },
      });

    await server.auth.updateUser(uid, { password: 'a new password' });
    await expect(deposit(oldPhone)).rejects.toMatchObject({ details: { reason: 'not-allowed' } });
    expect((await brokerage.read('dealers', uid)).sessionsEndedAtSec).toBeGreaterThan(oldPhone);
    expect(await deposit(nowSec())).toMatchObject({ outcome: 'posted', balance: '5.00' });
  });
});

test('a dealer learns the names of administrators and of their own offices', async ({
  brokerage,
}) => {
  const { admin } = brokerage;
  const [home, abroad] = [await brokerage.office(), await brokerage.office()];
  const viewer = await brokerage.dealer([home], { role: 'viewer' });
  const colleague = await brokerage.dealer([home, abroad], { name: 'Grace Hopper' });
  await brokerage.dealer([abroad]);
  await admin.edit('dealers', colleague, { email: 'grace@example.com' });

  const { staff } = await viewer.call('getStaff');
  expect(staff.map(({ id }) => id).sort()).toEqual([admin.id, viewer.id, colleague.id].sort());
  expect(staff).toContainEqual({
    id: colleague.id,
    name: 'Grace Hopper',
    email: 'grace@example.com',
    formerEmails: [colleague.email],
  });
});

test('the last sign-in is the one that Authentication knows', async ({ brokerage }) => {
  const { id, email } = await brokerage.dealer();
  const at = '2025-03-03T10:00:00.000Z';
  await brokerage.server.auth.deleteUser(id);
  expect(await brokerage.admin.call('getLastSignIn', { id })).toEqual({ at: null });
  await brokerage.server.auth.importUsers([{ uid: id, email, metadata: { lastSignInTime: at } }]);
  expect(await brokerage.admin.call('getLastSignIn', { id })).toEqual({ at });
});
