import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { deleteApp } from 'firebase-admin/app';
import { expect, onTestFinished, test } from 'vitest';
import { connectServer } from '@/dev/stack/server';

/** An empty project on the emulators, and the operator's command for it. */
function emptyProject() {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const { app, server } = connectServer({ projectId });
  onTestFinished(() => deleteApp(app));
  const run = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/firstAdmin.ts', ...args]);
  return { server, run, firstAdmin: (email) => run('--project', projectId, email) };
}

const oneLine = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)),
});

test('first-admin makes one administrator, can be repeated, and refuses a second', async () => {
  const { server, firstAdmin } = emptyProject();
  expect((await firstAdmin(' Owner@Example.com ')).stdout).toContain('mode=resetPassword');
  expect((await firstAdmin('owner@example.com')).stdout).toContain('mode=resetPassword');
  await expect(firstAdmin('other@example.com')).rejects.toMatchObject(
    oneLine('already has an administrator'),
  );

  const { users } = await server.auth.listUsers();
  expect(users).toMatchObject([{ email: 'owner@example.com', customClaims: { role: 'admin' } }]);
  const dealers = await server.db.collection('dealers').get();
  expect(dealers.docs.map((dealer) => dealer.data())).toMatchObject([
    { id: users[0]?.uid, role: 'admin', active: true },
  ]);
});

test('first-admin does not promote a stranger who signed up under the address', async () => {
  const { server, firstAdmin } = emptyProject();
  const { uid } = await server.auth.createUser({ email: 'owner@example.com' });
  await expect(firstAdmin('owner@example.com')).rejects.toMatchObject(oneLine('already signed up'));
  expect((await server.auth.getUser(uid)).customClaims).toBeUndefined();
});

test('first-admin answers bad arguments in one line', async () => {
  const { run, firstAdmin } = emptyProject();
  await expect(run('owner@example.com')).rejects.toMatchObject(oneLine('Usage: '));
  await expect(firstAdmin('owner')).rejects.toMatchObject(oneLine('not an e-mail address'));
});
