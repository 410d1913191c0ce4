import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { moneyEvent } from '../functions/scenes';
import { dump } from '../support/dump';
import { test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { restore } from './fixtures';

test('after a restore, no number is used twice and no posting is applied twice', async ({
  brokerage,
}) => {
  const { admin, feed, server, projectId } = brokerage;
  const { account, group } = await brokerage.desk({ account: { source: feed.source } });
  const journal = [];
  const applied = new Map();
  const emit = (event) =>
    journal.push({ seq: journal.length + 1, time: new Date().toISOString(), ...event });
  /** A connector as the guide describes it. */
  async function sync() {
    for (let round = 0; round < 3; round++) {
      const { nextSeq } = (await feed.send()).body;
      const { body } = await feed.send({ events: journal.slice(nextSeq - 1), wantPostings: true });
      for (const { id, balanceChange } of body.postings) {
        if (!applied.has(id)) applied.set(id, Number(balanceChange));
        emit({ kind: 'ack', posting: id, accepted: true });
      }
    }
  }
  const unsent = await admin.post(account, 'deposit', '100');
  const backup = { data: await dump(server.db), time: new Date().toISOString() };

  const lost = await brokerage.account(group, { source: feed.source });
  emit(moneyEvent(lost, '7'));
  const forgotten = await admin.post(account, 'deposit', '20', { idempotencyKey: 'retried' });
  await sync();

  await restore(server, backup.data);
  const command = ['scripts/afterRestore.ts', '--project', projectId, '--backup-time', backup.time];
  await promisify(execFile)(process.execPath, ['--import', 'tsx', ...command]);

  const newcomer = await brokerage.account(group, { source: feed.source });
  await admin.call('reverseTransaction', { id: unsent.id });
  await admin.post(account, 'deposit', '20', { idempotencyKey: 'retried' });
  await sync();

  expect(newcomer.number).toBeGreaterThan(lost.number);
  expect(await brokerage.list('moneyTransactions', { receipt: forgotten.receipt })).toEqual([]);
  expect(await brokerage.list('heldEvents')).toMatchObject([{ reason: 'unknown-account' }]);
  expect([...applied.values()]).toEqual([100, 20, -100]);
  expect(await admin.call('getStatus')).toMatchObject({ balance: '20.00' });
  expect(await differencesIn(brokerage)).toEqual([]);
});
