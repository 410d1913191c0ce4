import { GrpcStatus } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { LIMITS } from '@/domain/limits';
import { Commit } from '@/functions/src/database/Commit';
import { createAccount } from '@/functions/src/directory/accounts';
import { inMemoryDatabase } from '../bench/book/inMemory';
import { test } from '../support/serverTest';
import { tradingServer } from '../support/tradingServer';
import { withTransactions } from '../support/transactions';
import { times } from './scenes';

/** Lets the real handlers add to the brokerage in memory, and stores the result at once. */
async function addQuickly({ server, admin, read }, fill) {
  const memory = await inMemoryDatabase(server.db, false).loaded();
  await fill({ ...server, db: memory.db, dealer: await read('dealers', admin.id) });
  await memory.save();
}

test('a commit fails here if its index entries take it past 10 MiB', async ({ brokerage }) => {
  const { db } = brokerage.server;
  const batch = db.batch();
  const searchTokens = times(3000, String);
  for (let n = 0; n < 20; n++)
    batch.set(db.doc(`clients/${randomUUID()}`), { searchTokens, sortKey: 'a', officeId: 'o' });
  await expect(batch.commit()).rejects.toThrow('Production would refuse a commit of 20 writes');
});

test('an account moves with 5,000 positions, also where the first try breaks off', async ({
  brokerage,
}) => {
  const { admin, server } = brokerage;
  const { account, office, client } = await brokerage.desk();
  const { id: groupId } = await brokerage.group(office);
  await brokerage.feed.symbols('EURUSD');
  await addQuickly(brokerage, async (inMemory) => {
    const feed = tradingServer(inMemory, 'live-1');
    const open = {
      kind: 'open',
      account: account.number,
      symbol: 'EURUSD',
      side: 'buy',
      volume: '1',
      price: '1',
    };
    for (let batch = 0; batch < 5; batch++)
      await feed.events(...times(1000, (n) => ({ ...open, position: `${batch}-${n}` })));
  });
  const moved = async () =>
    (await server.db.collection('positions').where('groupId', '==', groupId).count().get()).data()
      .count;

  const { runTransaction } = server.db;
  vi.spyOn(server.db, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Cut off'));
  await expect(admin.edit('accounts', account, { groupId })).rejects.toThrow('Cut off');
  expect(await admin.call('getStatus', { groupId })).toMatchObject({ openPositions: 5000 });
  expect(await moved()).toBeLessThan(5000);

  await admin.edit('clients', client, { firstName: 'Augusta' });
  expect(await moved()).toBe(5000);
});

test('a client with 200 accounts takes a long new name', async ({ brokerage }) => {
  const { client, group } = await brokerage.desk();
  await addQuickly(brokerage, async (inMemory) => {
    const input = {
      clientId: client.id,
      groupId: group.id,
      type: 'live',
      source: null,
      login: null,
    };
    for (let n = 1; n < LIMITS.accountsPerClient; n++)
      await createAccount(inMemory, { ...input, id: randomUUID() });
  });

  const name = { firstName: 'Augusta Isabella Wilhelmina', lastName: 'Milbanke Lovelace' };
  await brokerage.admin.edit('clients', client, name);
  const accounts = await brokerage.list('accounts', {
    clientName: `${name.firstName} ${name.lastName}`,
  });
  expect(accounts.filter(({ searchTokens }) => searchTokens.includes('milb'))).toHaveLength(200);
});

test('a commit that keeps losing gives up within the minute that its function has', async ({
  brokerage,
}) => {
  let elapsedMs = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const contended = withTransactions(brokerage.server, async () => {
    elapsedMs += 7000;
    throw Object.assign(new Error('Too much contention'), { code: GrpcStatus.ABORTED });
  });
  await expect(
    Commit.run(contended, async () => {}).finally(() => clock.mockRestore()),
  ).rejects.toThrow('contention');
  expect(elapsedMs).toBe(42_000);
});
