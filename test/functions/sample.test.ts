import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { afterAll, beforeAll, expect, test } from 'vitest';
import logins from '@/dev/logins.json';
import { seedSample } from '@/dev/sample/seed';
import { connectServer } from '@/dev/stack/server';
import { unique } from '@/domain/lists';
import { LOG_TYPES } from '@/domain/records/journal';
import { marginStateOf, valuationOf } from '@/domain/valuation/account';
import { readMarket } from '@/functions/src/market/read';
import { Reader } from '@/functions/src/database/Reader';

const NOW = '2026-03-10T00:20:00.000Z';
const { app, server } = connectServer({
  projectId: `demo-${randomUUID().slice(0, 13)}`,
  nowMs: () => Date.parse(NOW),
});
const reader = new Reader(server);
const all = async (name) => (await server.db.collection(name).get()).docs.map((row) => row.data());
const valuesOf = (rows, field) => unique(rows.map((row) => row[field])).sort();

let system;
let accounts;
beforeAll(async () => {
  system = await seedSample(server);
  accounts = await all('accounts');
}, 300_000);
afterAll(() => deleteApp(app));

test('the sample has three offices, its staff, 30 symbols and 200 varied accounts', async () => {
  const offices = await all('offices');
  expect(valuesOf(offices, 'baseCurrency')).toEqual(['GBP', 'JPY', 'USD']);
  expect(valuesOf(offices, 'approvalAbove')).toEqual([null]);
  const staff = (await all('dealers')).map((row) => [row.email, row.role, row.officeIds.length]);
  expect(staff.sort()).toEqual([
    [logins.admin.email, 'admin', 0],
    [logins.dealer.email, 'dealer', 2],
    [logins.secondAdmin.email, 'admin', 0],
  ]);

  const quotes = await all('quotes');
  expect(quotes).toHaveLength(30);
  expect(valuesOf(quotes, 'updatedAt')).toEqual([NOW]);

  expect(accounts).toHaveLength(200);
  expect(accounts.filter(({ type }) => type === 'demo')).toHaveLength(24);
  expect(accounts.filter(({ status }) => status === 'disabled')).toHaveLength(1);
  expect(accounts.filter(({ source }) => source === null)).toHaveLength(4);
});

test('two sample accounts are in margin call and three are near it', async () => {
  const market = await readMarket(reader);
  const states = await Promise.all(
    accounts.map(async (account) =>
      marginStateOf(valuationOf(account, await reader.require('groups', account.groupId), market)),
    ),
  );
  expect(
    states
      .filter((state) => state !== 'safe')
      .sort()
      .join(),
  ).toBe('call,call,near,near,near');
});

test('the sample has a month of every kind of entry, and some even just after midnight', async () => {
  const log = (await all('logEvents')).filter(({ createdAt }) => createdAt);
  expect(valuesOf(log, 'type')).toEqual([...LOG_TYPES].sort());
  expect(unique(log.map(({ occurredAt }) => occurredAt.slice(0, 10))).length).toBeGreaterThan(30);
  expect(log.filter(({ occurredAt }) => occurredAt > NOW)).toEqual([]);
  const today = log.filter(({ occurredAt }) => occurredAt >= '2026-03-10');
  expect(valuesOf(today, 'kind')).toEqual(['money', 'position_close', 'position_open']);
});

test("the sample's books equal its trading servers', with nothing held or on its way", async () => {
  for (const ours of accounts.filter(({ source }) => source !== null)) {
    const theirs = system[ours.type].server.accounts.get(ours.number);
    expect(ours).toMatchObject({ ...theirs.funds, openPositions: theirs.trades.length });
  }
  const sent = (await all('deliveries')).filter(({ source }) => source !== null);
  expect(valuesOf(sent, 'state')).toEqual(['accepted']);
  expect(await all('heldEvents')).toEqual([]);
});
