import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import { afterAll, beforeAll, expect, test } from 'vitest';
import logins from '@/dev/logins.json';
import { seedSample } from '@/dev/sample/seed';
import { connectServer } from '@/dev/stack/server';
import { unique } from '@/domain/lists';
import { fullName } from '@/domain/records/directory';
import { LOG_TYPES } from '@/domain/records/journal';
import { CALL_OUTCOMES } from '@/domain/records/notes';
import { missingDetailsOf } from '@/domain/schemas/client';
import { marginStateOf, valuationOf } from '@/domain/valuation/account';
import { readMarketOn } from '@/functions/src/market/marketOn';
import { readMarket } from '@/functions/src/market/read';
import { Reader } from '@/functions/src/database/Reader';
import { expectEqualBooks } from '../support/equalBooks';

const NOW = '2026-03-10T00:20:00.000Z';
const { app, server } = connectServer({
  projectId: `demo-${randomUUID().slice(0, 13)}`,
  nowMs: () => Date.parse(NOW),
});
const reader = new Reader(server);
const all = async (name) => (await server.db.collection(name).get()).docs.map((row) => row.data());
const valuesOf = (rows, field) => unique(rows.flatMap((row) => row[field] ?? [])).sort();

let servers;
let accounts;
beforeAll(async () => {
  servers = (await seedSample(server)).connectors.map((connector) => connector.server);
  accounts = await all('accounts');
}, 300_000);
afterAll(() => deleteApp(app));

test('the sample has three offices, its staff, 30 symbols and 200 varied accounts', async () => {
  expect(valuesOf(await all('offices'), 'baseCurrency')).toEqual(['GBP', 'JPY', 'USD']);
  const staff = await all('dealers');
  expect(staff.map((row) => [row.email, row.role, row.officeIds.length]).sort()).toEqual([
    [logins.admin.email, 'admin', 0],
    [logins.dealer.email, 'dealer', 2],
    [logins.secondAdmin.email, 'admin', 0],
    [logins.viewer.email, 'viewer', 3],
  ]);
  expect(valuesOf(staff, 'name')).toHaveLength(4);

  const quotes = await all('quotes');
  expect(quotes).toHaveLength(30);
  expect(valuesOf(quotes, 'updatedAt')).toEqual([NOW]);

  expect(accounts).toHaveLength(200);
  expect(valuesOf(accounts, 'currency')).toEqual(['EUR', 'GBP', 'JPY', 'USC', 'USD']);
  expect(accounts.filter(({ type }) => type === 'demo')).toHaveLength(24);
  expect(accounts.filter(({ status }) => status === 'disabled')).toHaveLength(1);
  expect(accounts.filter(({ source }) => source === null)).toHaveLength(4);
  expect(accounts.filter(({ type, opening }) => type === 'live' && opening)).toHaveLength(150);
});

test('account 100152 is in USD and on no server, as the manual says', () => {
  const named = accounts.find(({ number }) => number === 100152);
  expect(named).toMatchObject({ type: 'live', currency: 'USD', source: null });
});

test("the sample's 160 clients have distinct names, and all their details", async () => {
  const clients = await all('clients');
  expect(clients).toHaveLength(160);
  expect(unique(clients.map(fullName))).toHaveLength(160);
  expect(clients.flatMap(missingDetailsOf)).toEqual([]);
});

test('the sample has accounts at every stage of risk, and one that a stop-out left below zero', async () => {
  const market = await readMarket(reader);
  const states = await Promise.all(
    accounts.map(async (account) =>
      marginStateOf(valuationOf(account, await reader.require('groups', account.groupId), market)),
    ),
  );
  const unsafe = states.filter((state) => state !== 'safe');
  expect(unsafe.sort().join()).toBe('call,call,near,near,near,stop-out');

  const stoppedOut = (await all('positions')).find(({ reason }) => reason === 'stop-out');
  expect(accounts.filter(({ balanceMinor }) => balanceMinor < 0)).toMatchObject([
    { id: stoppedOut.accountId, openPositions: 0 },
  ]);
});

test('the sample has a month of every kind of entry, and some even just after midnight', async () => {
  const log = (await all('logEvents')).filter(({ createdAt }) => createdAt);
  expect(valuesOf(log, 'type')).toEqual([...LOG_TYPES].sort());
  expect(valuesOf(log, 'reference').length).toBeGreaterThan(30);
  expect(unique(log.map(({ occurredAt }) => occurredAt.slice(0, 10))).length).toBeGreaterThan(30);
  expect(log.filter(({ occurredAt }) => occurredAt > NOW)).toEqual([]);
  const today = log.filter(({ occurredAt }) => occurredAt >= '2026-03-10');
  expect(valuesOf(today, 'kind')).toEqual(['charge', 'money', 'position_close', 'position_open']);
});

test('the sample has notes and calls, blocks, commands, and requests that wait', async () => {
  const notes = await all('notes');
  expect(valuesOf(notes, 'outcome')).toEqual([...CALL_OUTCOMES].sort());
  expect(notes.filter(({ outcome }) => outcome === null)).toHaveLength(3);
  expect(valuesOf(accounts, 'blocks')).toEqual(['trading', 'withdrawals']);
  const commands = (await all('deliveries')).filter(({ kind }) => kind === 'command');
  expect(valuesOf(commands, 'type')).toEqual(['create-account', 'update-account']);
  const requests = (await all('approvals')).map(({ state, cause }) => `${state} ${cause}`);
  expect(requests.sort()).toEqual([
    'approved over-limit',
    'pending easier-terms',
    'pending over-limit',
  ]);
});

test.for(['2026-02-03', '2026-02-04', '2026-02-28', '2026-03-09'])(
  'the sample has closing prices for %s',
  async (day) => {
    const market = await readMarketOn(
      reader,
      { accountType: 'live', offices: await all('offices') },
      day,
    );
    const { age } = market.rate('GBP', 'JPY');
    expect(age.oldestPriceAt).toBe(`${day}T23:59:59.999Z`);
  },
);

test('London has signed off last month', async () => {
  const signed = (await all('offices')).filter(({ signOff }) => signOff);
  expect(signed).toMatchObject([{ code: 'LDN', signOff: { through: '2026-02-28' } }]);
});

test("the sample's books equal its trading servers', with nothing held or on its way", async () => {
  expect(await all('heldEvents')).toEqual([]);
  await expectEqualBooks(server, servers, Date.parse(NOW));
});
