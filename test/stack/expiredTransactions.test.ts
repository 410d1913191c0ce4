import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { test } from '../support/serverTest';

const failingOnceWith = (message) =>
  vi
    .fn(async () => 'done')
    .mockRejectedValueOnce(
      Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT }),
    );

test('a transaction that the emulator closed runs again, and no other invalid one', async ({
  brokerage,
}) => {
  const run = (message) => brokerage.server.db.runTransaction(failingOnceWith(message));
  expect(await run('3 INVALID_ARGUMENT: Transaction is invalid or closed.')).toBe('done');
  await expect(run('3 INVALID_ARGUMENT: Too large.')).rejects.toThrow('Too large');
});
