import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { Commit } from '@/functions/src/database/Commit';
import { openAccount } from '@/functions/src/directory/openAccount';
import { reasonOf, test } from '../support/serverTest';
import { moneyEvent, times } from './scenes';
import { closeEvent, openEvent } from '../support/feedEvents';
import { expectBooks } from './serverScenes';

const LOGIN = { login: 'A77' };
const ON_SERVER = { source: 'live-1', login: 'a77' };

describe.concurrent('held events are applied by themselves', () => {
  test('once their login exists, so that a withdrawal cannot take the money again', async ({
    brokerage,
  }) => {
    const { group } = await brokerage.desk();
    await brokerage.feed.events(
      moneyEvent({}, '1000', LOGIN),
      moneyEvent({}, '900', { ...LOGIN, type: 'withdrawal' }),
      moneyEvent({}, '5', { login: 'another' }),
    );
    const account = await brokerage.account(group, ON_SERVER);
    const withdrawal = brokerage.admin.post(account, 'withdrawal', '900');
    expect(await reasonOf(withdrawal)).toBe('insufficient-funds');
    await expectBooks(brokerage, { balance: '100.00', heldEvents: 1 });
  });

  test('in order, as first the login comes and then the symbol', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { account } = await brokerage.desk();
    await feed.events(
      ...times(60, (n) => openEvent(LOGIN, `p${n}`)),
      ...times(60, (n) => closeEvent(`p${n}`, '1')),
    );
    await admin.edit('accounts', account, ON_SERVER);
    expect((await brokerage.read('accounts', account.id)).heldEvents).toBe(120);

    await feed.symbols('EURUSD');
    await expectBooks(brokerage, { balance: '60.00', openPositions: 0, heldEvents: 0 });
    const entries = await brokerage.list('logEvents', { source: 'live-1' });
    entries.sort((a, b) => a.accountSeq - b.accountSeq);
    expect(entries.map(({ ordinal }) => ordinal)).toEqual(times(120, (n) => n + 1));
    expect(await brokerage.list('awaited')).toEqual([]);
  });

  test('without the money that an opening balance already holds', async ({ brokerage }) => {
    const { feed, server } = brokerage;
    const { group, client } = await brokerage.desk();
    const time = '2024-03-04T10:00:00.000Z';
    await feed.symbols('EURUSD');
    await feed.events(
      moneyEvent({}, '1000', { ...LOGIN, time }),
      openEvent(LOGIN, 'p', { time }),
      closeEvent('p', '50', { volume: '0.5', time }),
      moneyEvent({}, '7', LOGIN),
    );
    const funds = { balanceMinor: 105_000, creditMinor: 0 };
    const opening = { funds, asAt: '2024-03-05T00:00:00.000Z', seq: null };
    const account = { id: randomUUID(), groupId: group.id, type: 'live', leverage: null };
    await Commit.run(server, (commit) =>
      openAccount(commit, null, { ...account, ...ON_SERVER, client, opening }),
    );
    expect((await brokerage.read('accounts', account.id)).heldEvents).toBe(4);

    await feed.events({ kind: 'amend', of: 3, settledPl: '60' });
    await expectBooks(brokerage, { balance: '1057.00', openPositions: 1, heldEvents: 1 });
  });

  test('but one that named an unused number only counts against its new owner', async ({
    brokerage,
  }) => {
    const { admin, feed } = brokerage;
    const { group } = await brokerage.desk();
    await feed.events(moneyEvent({ number: 100002 }, '900', { type: 'withdrawal' }));
    const account = await brokerage.account(group);
    await feed.send();
    await admin.post(account, 'deposit', '1000');
    await expect(admin.post(account, 'withdrawal', '900')).rejects.toMatchObject({
      details: { risks: ['held-events'] },
    });
    await expectBooks(brokerage, { balance: '1000.00', heldEvents: 1 });
  });
});

describe.concurrent('a close of 99,999.50 yen', () => {
  async function heldClose(brokerage) {
    const { account } = await brokerage.desk({ office: { baseCurrency: 'JPY' } });
    await brokerage.feed.symbols('USDJPY');
    const ticket = await brokerage.feed.open(account, { symbol: 'USDJPY', price: '150' });
    await brokerage.feed.close(ticket, '99999.50', { price: '151.005', swap: '-0.5' });
    return (await brokerage.list('heldEvents'))[0];
  }

  test('is booked once an administrator has it rounded', async ({ brokerage }) => {
    const { id } = await heldClose(brokerage);
    const round = () => brokerage.admin.call('roundHeldEvent', { id });
    expect(await round()).toEqual({ id, isApplied: true });
    expect(await reasonOf(round())).toBe('already-decided');
    await expectBooks(brokerage, { balance: '100000', openPositions: 0, heldEvents: 0 });
    expect(await brokerage.list('positions')).toMatchObject([
      { closePrice: '151.005', swapMinor: -1 },
    ]);
    const [{ changes }] = await brokerage.list('auditEntries', { action: 'round' });
    expect(changes).toContainEqual({ field: 'amount', before: '99999.50', after: '100000' });
  });

  test.for([
    [{}, 0],
    [{ keepOpen: true }, 1],
  ])(
    'is dismissed with %o, which leaves %i open',
    async ([choice, openPositions], { brokerage }) => {
      const { id } = await heldClose(brokerage);
      await brokerage.admin.call('dismissHeldEvent', { id, comment: 'Booked by hand', ...choice });
      await expectBooks(brokerage, { balance: '0', openPositions, heldEvents: 0 });
    },
  );
});

test('a close is not dismissed in silence while its open may still be applied', async ({
  brokerage,
}) => {
  await brokerage.feed.events(openEvent(LOGIN, 'p'), closeEvent('p', '1'));
  const [{ id }] = await brokerage.list('heldEvents', { seq: 2 });
  const dismissal = brokerage.admin.call('dismissHeldEvent', { id, comment: 'Not ours' });
  expect(await reasonOf(dismissal)).toBe('position-stays-open');
});
