import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { FORMAT_VERSION } from '@/domain/records/collections';
import { FIGURES } from '@/domain/status/totals';
import { runCall } from '@/functions/src/calls/runCall';
import { requireKnownFormat } from '@/functions/src/upgrade/format';
import { upgradeFormat } from '@/functions/src/upgrade/upgradeFormat';
import { times } from '../functions/scenes';
import { COLLECTIONS } from '../rules/accessTable';
import { withTransactions } from '../support/transactions';
import { dump } from '../support/dump';
import { reasonOf, test as base } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { fixtureOf, restore } from './fixtures';

const ITS_DAY = { from: '2025-03-03', to: '2025-03-03' };

describe.for(times(2, (index) => index + 1))('data of format %i', (version) => {
  const fixture = fixtureOf(version);
  const rowsOf = (collection) => Object.values(fixture[collection]);
  const [account] = rowsOf('accounts');
  const posting = (type, amount, idempotencyKey) => ({
    accountId: account.id,
    type,
    amount,
    idempotencyKey,
    acknowledgeRisk: true,
  });

  const test = base.extend({
    people: async ({ brokerage: { server } }, provide) => {
      await restore(server, fixture);
      await upgradeFormat(server);
      const [admin, dealer] = ['admin', 'dealer'].map((role) => {
        const caller = {
          uid: rowsOf('dealers').find((one) => one.role === role).id,
          signedInAtSec: 0,
        };
        return { call: (name, input = {}) => runCall(server, name, caller, input) };
      });
      await provide({ admin, dealer });
    },
  });

  test('ranks its account by every figure', async ({ people: { dealer } }) => {
    const status = await dealer.call('getStatus', ITS_DAY);
    for (const figure of FIGURES) {
      const { rows } = await dealer.call('getBreakdown', { figure, ...ITS_DAY });
      expect(rows).toMatchObject([{ accountId: account.id, value: status[figure] }]);
    }
  });

  test('gives its Status, statement and margin watch, and verifies', async ({ people }) => {
    const { dealer } = people;
    expect(await dealer.call('getStatus', ITS_DAY)).toMatchObject({
      balance: '5012.34',
      credit: '0.00',
      floatingPl: '500.00',
      settledPl: '12.34',
      equity: '5512.34',
      openPositions: 1,
      heldEvents: 1,
    });
    const statement = await dealer.call('runReport', {
      report: 'account-statement',
      accountId: account.id,
      ...ITS_DAY,
    });
    expect(statement.totals).toMatchObject({ openingBalance: '0.00', closingBalance: '5012.34' });
    expect(statement.rows).toHaveLength(4);
    expect((await dealer.call('getMarginWatch')).rows).toMatchObject([
      { state: 'unknown', heldEvents: 1, missing: [] },
    ]);
    expect(await differencesIn(people)).toEqual([]);
  });

  test('still knows what was done once', async ({ people: { admin, dealer } }) => {
    const [deposit, bonus] = ['deposit', 'credit_in'].map((type) =>
      rowsOf('moneyTransactions').find((row) => row.type === type),
    );
    expect(await dealer.call('postMoneyTransaction', posting('deposit', '5000', 'first'))).toEqual({
      outcome: 'posted',
      id: deposit.id,
      balance: '5000.00',
      credit: '0.00',
    });
    expect(await reasonOf(admin.call('reverseTransaction', bonus))).toBe('already-reversed');

    const client = { ...rowsOf('clients')[0], updatedAt: null };
    expect(await dealer.call('saveClient', client)).toMatchObject({ updatedAt: client.createdAt });
    expect(await reasonOf(dealer.call('saveClient', { ...client, id: account.id }))).toBe(
      'email-taken',
    );
  });

  test('gives each transaction a receipt, and counts waiting postings as offered', async ({
    brokerage,
    people,
  }) => {
    const receiptsIn = async (collection, where) =>
      (await brokerage.list(collection, where))
        .map((row) => [row.refId ?? row.id, row.receipt])
        .sort();
    const receipts = await receiptsIn('moneyTransactions');
    expect(receipts).toEqual(await receiptsIn('logEvents', { kind: 'money' }));
    expect(receipts).toEqual(await receiptsIn('deliveries'));
    expect(new Set(receipts.map(([, receipt]) => receipt)).size).toBe(
      rowsOf('moneyTransactions').length,
    );

    const [bonus] = await brokerage.list('deliveries', { state: 'waiting', wasOffered: true });
    await people.admin.call('markPostingEntered', bonus);
    const { postings } = (await brokerage.feed.send({ wantPostings: true })).body;
    expect(postings).toMatchObject([
      { type: 'reversal', receipt: expect.stringMatching(/^100001-\d+$/) },
    ]);
  });

  test('takes further postings, approvals, trades and prices', async ({ brokerage, people }) => {
    const { admin, dealer } = people;
    const { feed } = brokerage;
    await feed.quote({ EURUSD: '1.05' });
    expect((await dealer.call('getMarginWatch')).rows).toMatchObject([{ state: 'call' }]);

    await admin.call('decideApproval', { id: rowsOf('approvals')[0].id, approve: true });
    await dealer.call('postMoneyTransaction', posting('withdrawal', '12.34', 'further'));
    const { nextSeq: seq } = rowsOf('sources')[0];
    await feed.close(rowsOf('positions')[0].ticket, '-5000', { seq });
    await feed.open({}, { seq: seq + 1, position: '8001', login: account.login, price: '1.04' });

    expect(await dealer.call('getStatus')).toMatchObject({
      balance: '20000.00',
      floatingPl: '1000.00',
      openPositions: 1,
    });
    const { postings } = (await feed.send({ wantPostings: true })).body;
    expect(postings.map(({ type }) => type)).toEqual(['credit_in', 'deposit', 'withdrawal']);
    expect(await differencesIn(people)).toEqual([]);
  });
});

base("format 1 is refused until the operator's command has upgraded it", async ({ brokerage }) => {
  const { server, projectId } = brokerage;
  const before = fixtureOf(1);
  await restore(server, { ...before, marginOdometers: { office: { reading: 1 } } });
  await expect(requireKnownFormat(server)).rejects.toThrow('Run npm run upgrade-data.');

  const command = ['--import', 'tsx', 'scripts/upgrade.ts', '--project', projectId];
  const { stdout } = await promisify(execFile)(process.execPath, command);
  expect(stdout).toBe(`The database has format ${FORMAT_VERSION}.\n`);
  const after = await dump(server.db);
  expect(Object.keys(after).filter((name) => !(name in COLLECTIONS))).toEqual([]);
  expect(JSON.stringify(after)).not.toMatch(/bookId|fundsMinor|heldSymbols|safeUntil/);
  const logOf = ({ logEvents }) =>
    Object.values(logEvents)
      .filter(({ createdAt }) => createdAt)
      .map(({ id, accountSeq, bookId, ...line }) => line)
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  expect(logOf(after)).toMatchObject(logOf(before));
});

base(
  'an upgrade that is cut off after each commit ends as one that ran through',
  async ({ brokerage }) => {
    const { server } = brokerage;
    await restore(server, fixtureOf(2));
    await upgradeFormat(server);
    const atOnce = await dump(server.db);

    await restore(server, fixtureOf(2));
    let runs = 0;
    for (let hasEnded = false; !hasEnded;) {
      let commitsLeft = ++runs;
      const failing = withTransactions(server, async (...call) => {
        const result = await server.db.runTransaction(...call);
        if (--commitsLeft === 0) throw new Error('Cut off');
        return result;
      });
      hasEnded = await upgradeFormat(failing).then(
        () => true,
        (error) => (error.message === 'Cut off' ? false : Promise.reject(error)),
      );
    }
    expect(runs).toBeGreaterThan(1);
    expect(await dump(server.db)).toEqual(atOnce);

    await server.db.doc('meta/format').set({ version: 2 });
    await upgradeFormat(server);
    expect(await dump(server.db)).toEqual(atOnce);
  },
);

base(
  'a posting that was rejected before the upgrade is a risk',
  async ({ brokerage: { server } }) => {
    const fixture = fixtureOf(2);
    await restore(server, fixture);
    const { id, accountId } = Object.values(fixture.deliveries).find(
      (one) => one.state === 'waiting',
    );
    await server.db.doc(`deliveries/${id}`).update({ state: 'rejected' });
    await upgradeFormat(server);
    const { id: uid } = Object.values(fixture.dealers).find(({ role }) => role === 'admin');
    const call = (name, input) => runCall(server, name, { uid, signedInAtSec: 0 }, input);
    const risks = async () =>
      (await call('previewOrder', { accountId, entry: { type: 'withdrawal', amount: '1' } })).risks;

    expect(await risks()).toContain('rejected-postings');
    await call('resendPosting', { id });
    expect(await risks()).not.toContain('rejected-postings');
  },
);

base('an upgrade does not guess the time zone of a deployed project', async () => {
  const command = ['--import', 'tsx', 'scripts/upgrade.ts', '--project', 'deployed-elsewhere'];
  await expect(promisify(execFile)(process.execPath, command)).rejects.toThrow(
    'functions/.env.deployed-elsewhere is missing',
  );
});

base('data of format 3 opens whole, and takes further money', async ({ brokerage: { server } }) => {
  const fixture = fixtureOf(3);
  await restore(server, fixture);
  await upgradeFormat(server);
  const [account] = Object.values(fixture.accounts);
  const { id: uid } = Object.values(fixture.dealers).find(({ role }) => role === 'admin');
  const call = (name, input = {}) => runCall(server, name, { uid, signedInAtSec: 0 }, input);

  expect(await call('getStatus', ITS_DAY)).toMatchObject({
    balance: '5012.34',
    floatingPl: '500.00',
    settledPl: '12.34',
    heldEvents: 1,
  });
  const order = { accountId: account.id, type: 'withdrawal', amount: '12.34' };
  await call('postMoneyTransaction', { ...order, idempotencyKey: 'k', acknowledgeRisk: true });
  expect(await call('getStatus')).toMatchObject({ balance: '5000.00' });
  expect(await differencesIn({ admin: { call } })).toEqual([]);
});

base('a database of a later format is refused, and left as it is', async ({ brokerage }) => {
  const other = { version: FORMAT_VERSION + 1 };
  await brokerage.server.db.doc('meta/format').set(other);
  await expect(requireKnownFormat(brokerage.server)).rejects.toThrow(
    `The database has format ${other.version}, and this release reads ${FORMAT_VERSION}.`,
  );
  expect(await brokerage.read('meta', 'format')).toEqual(other);
});
