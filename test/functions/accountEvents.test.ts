import { describe, expect } from 'vitest';
import { groupBy } from '@/domain/lists';
import { closeEvent, openEvent } from '../support/feedEvents';
import { test } from '../support/serverTest';
import { tradingServer } from '../support/tradingServer';
import { accountEvent, blocking, linkedDesk, STANDARD, VIP } from './linkedDesk';
import { moneyEvent, times } from './scenes';
import { apply, expectBooks, reasonsOf } from './serverScenes';

const GOLD = { source: 'live-1', name: 'real\\gold' };
const withLogin = async (brokerage, login) => (await brokerage.list('accounts', { login }))[0];

describe.concurrent('an account event for a new login', () => {
  test('brings in the client, the balance and then its positions, and sends nothing back', async ({
    brokerage,
  }) => {
    const { vip, ask } = await linkedDesk(brokerage);
    const details = {
      email: 'Grace@Example.com',
      phone: '020 7946 0001',
      country: 'United Kingdom',
      idNumber: 'X1',
    };
    const terms = { group: 'REAL\\vip', leverage: 500, tradingBlocked: true };
    const opening = { balance: '1200.50', credit: '100' };
    await brokerage.feed.symbols('EURUSD');
    await apply(
      brokerage,
      accountEvent('9', { ...details, ...terms, opening }),
      openEvent({ login: '9' }, 'p', { time: '2024-03-04T10:00:00Z' }),
      { kind: 'balance', login: '9', ...opening, positions: [{ position: 'p', volume: '1' }] },
    );
    const account = await withLogin(brokerage, '9');
    expect(account).toMatchObject({
      number: 100002,
      groupId: vip.id,
      leverage: 500,
      blocks: ['trading'],
      mismatch: null,
      serverLink: { tradingStopped: true },
    });
    expect(await brokerage.read('clients', account.clientId)).toMatchObject({
      firstName: 'Grace Brewster',
      lastName: 'Hopper',
      email: 'grace@example.com',
      phone: '+442079460001',
      country: 'GB',
    });
    expect(await brokerage.list('positions')).toMatchObject([
      { openedAt: '2024-03-04T10:00:00.000Z' },
    ]);
    expect(await brokerage.list('auditEntries', { source: 'live-1' })).toHaveLength(2);
    expect(await brokerage.list('moneyTransactions')).toEqual([]);
    expect(await ask()).toMatchObject({ commands: [], postings: [] });
    await expectBooks(brokerage, { balance: '1200.50', credit: '100.00', openPositions: 1 });
    // A block with no reason does not keep a dealer from editing.
    await brokerage.admin.edit('accounts', account, { leverage: 10 });
  });

  test("joins the office's client with that e-mail, and leaves out details that are none", async ({
    brokerage,
  }) => {
    const { client } = await linkedDesk(brokerage);
    await apply(
      brokerage,
      accountEvent('1', { email: client.email.toUpperCase() }),
      accountEvent('2', {
        name: 'Acme Trading Ltd',
        email: 'n/a',
        phone: '123',
        country: 'Atlantis',
      }),
    );
    expect(await withLogin(brokerage, '1')).toMatchObject({
      clientId: client.id,
      clientName: 'Ada Byron',
      hasHistory: false,
    });
    expect(await brokerage.list('clients', { lastName: 'Acme Trading Ltd' })).toMatchObject([
      { email: '', phone: '', country: '' },
    ]);
  });

  test('is held whole for a value out of range', async ({ brokerage }) => {
    await linkedDesk(brokerage);
    const reply = await brokerage.feed.events(
      accountEvent('1', { leverage: 2000 }),
      accountEvent('2', { name: ' ' }),
      accountEvent('x'.repeat(65)),
      accountEvent('4', { opening: { balance: '1.005' } }),
      accountEvent('5', { opening: { balance: '9'.repeat(300) } }),
      accountEvent('6', { opening: { balance: '1', credit: '-1' } }),
      accountEvent('7', { opening: { balance: '-3' } }),
    );
    expect(reasonsOf(reply)).toEqual([
      ...times(3, () => 'invalid-value'),
      ...times(3, () => 'invalid-amount'),
    ]);
    expect(await withLogin(brokerage, '7')).toMatchObject({ number: 100002, balanceMinor: -300 });
    expect(await brokerage.list('clients')).toHaveLength(2);
  });

  test('waits for its group, and then books with all that followed, but no earlier money', async ({
    brokerage,
  }) => {
    const { group } = await linkedDesk(brokerage);
    const own = { login: '9' };
    await brokerage.feed.symbols('EURUSD');
    const reply = await brokerage.feed.events(
      moneyEvent({}, '1000', own),
      openEvent(own, 'p'),
      closeEvent('p', '50', { volume: '0.5' }),
      accountEvent('9', { group: GOLD.name, opening: { balance: '1050' } }),
      moneyEvent({}, '7', own),
    );
    expect(reasonsOf(reply)[3]).toBe('unknown-group');

    await brokerage.admin.edit('groups', group, { serverGroups: [STANDARD, GOLD] });
    await expectBooks(brokerage, { balance: '1057.00', openPositions: 1, heldEvents: 0 });
    expect(await brokerage.list('awaited')).toEqual([]);
  });

  test('can be retried by hand, with what followed it', async ({ brokerage }) => {
    const { admin, feed, server } = brokerage;
    const { group } = await linkedDesk(brokerage);
    await feed.events(accountEvent('9', { group: GOLD.name }), moneyEvent({}, '7', { login: '9' }));
    const [{ awaits }] = await brokerage.list('heldEvents', { reason: 'unknown-group' });
    await server.db.doc(`awaited/${awaits}`).delete();
    await admin.edit('groups', group, { serverGroups: [GOLD] });

    expect(await admin.call('retryHeldEvents', { source: 'live-1' })).toEqual({
      applied: 2,
      stillHeld: 0,
    });
    expect(await withLogin(brokerage, '9')).toMatchObject({ balanceMinor: 700, heldEvents: 0 });
  });

  test('keeps the opening balance of an earlier one that is still held', async ({ brokerage }) => {
    const { group, vip } = await linkedDesk(brokerage);
    await brokerage.feed.events(
      accountEvent('9', { group: GOLD.name, opening: { balance: '100' } }),
      moneyEvent({}, '7', { login: '9' }),
      accountEvent('9'),
    );
    await brokerage.admin.edit('groups', vip, { serverGroups: [GOLD] });
    expect(await withLogin(brokerage, '9')).toMatchObject({ groupId: group.id, mismatch: null });
    await expectBooks(brokerage, { balance: '107.00', heldEvents: 0 });
  });

  test('comes in commits of a safe size, and says how far it got when time runs out', async ({
    brokerage,
  }) => {
    await linkedDesk(brokerage);
    const time = new Date().toISOString();
    const name = 'Maximiliana Wolfeschlegel Featherstonehaugh Cholmondeley Montgomery Marjoribanks';
    const events = times(90, (n) =>
      accountEvent(`${n}`, { seq: n + 1, time, name, opening: { balance: '1' } }),
    );
    let readings = 0;
    const slow = { ...brokerage.server, nowMs: () => Date.now() - (readings++ === 0 ? 41_000 : 0) };

    const { status, body } = await tradingServer(slow, 'live-1').send({ events });
    expect(status).toBe(409);
    expect(await brokerage.list('logEvents', { kind: 'opening' })).toHaveLength(body.nextSeq - 1);
    expect(body.nextSeq).toBeGreaterThan(1);
    expect(await brokerage.feed.send({ events })).toEqual({
      status: 200,
      body: { nextSeq: 91, held: [] },
    });
    const commits = groupBy(
      await brokerage.list('accounts', { clientName: name }),
      ({ createdAt }) => createdAt,
    );
    expect(Math.max(...[...commits.values()].map(({ length }) => length))).toBeLessThan(30);
    await expectBooks(brokerage, { balance: '90.00' });
  });
});

describe.concurrent('an account event for a known login', () => {
  test('updates its group, leverage and block, and never its client', async ({ brokerage }) => {
    const { account, vip, commands, stored } = await linkedDesk(brokerage);
    await brokerage.feed.symbols('EURUSD');
    await apply(
      brokerage,
      openEvent({ account: account.number }, 'p'),
      accountEvent('7001', {
        group: VIP.name,
        leverage: 20,
        tradingBlocked: true,
        email: 'x@example.com',
      }),
    );
    const { clientId, clientName, createdAt, searchTokens } = account;
    expect(await stored()).toMatchObject({
      groupId: vip.id,
      leverage: 20,
      blocks: ['trading'],
      clientId,
      clientName,
      createdAt,
      searchTokens,
    });
    await apply(brokerage, openEvent({ login: '7001' }, 'late', { time: account.createdAt }));
    expect(await brokerage.list('positions', { groupId: vip.id })).toHaveLength(2);

    await apply(brokerage, accountEvent('7001', { group: VIP.name }));
    expect(await stored()).toMatchObject({ leverage: 20, blocks: ['trading'] });
    await apply(brokerage, accountEvent('7001', { leverage: 100, tradingBlocked: false }));
    expect(await stored()).toMatchObject({ leverage: null, blocks: [] });
    expect(await commands()).toEqual([]);
    await expectBooks(brokerage, { openPositions: 2 });
  });

  test('books its opening if it has no entry, and otherwise only compares it', async ({
    brokerage,
  }) => {
    const { stored } = await linkedDesk(brokerage);
    const report = (balance) => apply(brokerage, accountEvent('7001', { opening: { balance } }));
    await report('100');
    await report('100');
    expect(await stored()).toMatchObject({ balanceMinor: 10_000, mismatch: null });
    await report('130');
    expect(await stored()).toMatchObject({
      balanceMinor: 10_000,
      mismatch: { balanceMinor: 3000 },
    });
  });

  test('is held for a group of another office or currency, until a fitting one is linked', async ({
    brokerage,
  }) => {
    const { admin, feed } = brokerage;
    const { office, vip, stored } = await linkedDesk(brokerage);
    const abroad = { ...GOLD, name: 'real\\abroad' };
    const euros = await brokerage.group(office, { currency: 'EUR', serverGroups: [GOLD] });
    await brokerage.group(await brokerage.office(), { serverGroups: [abroad] });
    const reply = await feed.events(
      accountEvent('7001', { group: abroad.name }),
      accountEvent('7001', { group: GOLD.name }),
    );
    expect(reasonsOf(reply)).toEqual(['unknown-group', 'unknown-group']);

    await admin.edit('groups', euros, { serverGroups: [] });
    await admin.edit('groups', vip, { serverGroups: [GOLD] });
    expect(await stored()).toMatchObject({ groupId: vip.id, heldEvents: 1 });
  });

  test('updates nothing while a command is unanswered, and lifts no block that it refused', async ({
    brokerage,
  }) => {
    const { account, commands, answer, stored } = await linkedDesk(brokerage);
    const report = () =>
      apply(brokerage, accountEvent('7001', { leverage: 400, tradingBlocked: false }));
    await brokerage.admin.edit('accounts', account, { leverage: 10, ...blocking('trading') });
    await report();
    expect(await stored()).toMatchObject({ leverage: 10, blocks: ['trading'] });

    await answer((await commands())[0], { accepted: false });
    await report();
    expect(await stored()).toMatchObject({ leverage: 400, blocks: ['trading'] });
  });

  test('does not turn the echo of "Disabled" into a block', async ({ brokerage }) => {
    const { account, commands, answer } = await linkedDesk(brokerage);
    await brokerage.admin.edit('accounts', account, { status: 'disabled' });
    await answer((await commands())[0]);
    await apply(brokerage, accountEvent('7001', { tradingBlocked: true }));
    await brokerage.admin.edit('accounts', account, { status: 'active' });
    expect(await commands()).toMatchObject([{ tradingBlocked: false }]);
  });

  test('from a demo batch does not touch a live account', async ({ brokerage }) => {
    await linkedDesk(brokerage);
    const demo = brokerage.otherFeed('live-1', { demo: true });
    expect(reasonsOf(await demo.events(accountEvent('7001'), accountEvent('9')))).toEqual([
      'forbidden-account',
    ]);
    expect(await withLogin(brokerage, '9')).toMatchObject({ type: 'demo' });
  });
});
