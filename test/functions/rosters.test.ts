import { setTimeout } from 'node:timers/promises';
import { describe, expect } from 'vitest';
import { ACCOUNTS_PER_ROSTER_PAGE } from '@/domain/records/rosters';
import { runCall } from '@/functions/src/calls/runCall';
import { rebuildTotals } from '@/functions/src/verify/rebuild';
import { test } from '../support/serverTest';
import { cfd } from '../support/symbols';
import { withTransactions } from '../support/transactions';
import { differencesIn } from '../support/verify';
import { times, tradingDesk } from './scenes';

async function ranking({ admin }, figure, scope = {}) {
  const { rows } = await admin.call('getBreakdown', { figure, ...scope });
  return rows.map(({ number, value }) => [number, value]);
}

describe.concurrent('a ranking', () => {
  test('follows an account to another type, and drops a deleted one', async ({ brokerage }) => {
    const { account } = await brokerage.desk();
    await brokerage.admin.edit('accounts', account, { type: 'demo' });
    expect(await ranking(brokerage, 'balance')).toEqual([]);
    expect(await ranking(brokerage, 'balance', { accountType: 'all' })).toEqual([[100001, '0.00']]);

    await brokerage.admin.call('deleteAccount', account);
    expect(await ranking(brokerage, 'balance', { accountType: 'all' })).toEqual([]);
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('leaves settled P/L with the group that booked it', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { office, group, account, ticket } = await tradingDesk(brokerage);
    const vip = await brokerage.group(office, { name: 'VIP' });
    await feed.close(ticket, '7', { volume: '0.5' });
    await admin.edit('accounts', account, { groupId: vip.id });
    await feed.close(ticket, '2');

    expect(await ranking(brokerage, 'settledPl', { groupId: group.id })).toEqual([
      [100001, '7.00'],
    ]);
    expect(await ranking(brokerage, 'settledPl', { groupId: vip.id })).toEqual([[100001, '2.00']]);
    expect(await ranking(brokerage, 'settledPl')).toEqual([[100001, '9.00']]);
    expect(await ranking(brokerage, 'balance', { groupId: group.id })).toEqual([]);
    expect(await ranking(brokerage, 'balance', { groupId: vip.id })).toEqual([[100001, '5009.00']]);
  });

  test('reads a page once for all who ask at once, and again if that fails', async ({
    brokerage,
  }) => {
    await brokerage.desk();
    let reads = 0;
    const slow = withTransactions(brokerage.server, (attempt, options) =>
      brokerage.server.db.runTransaction((transaction) => {
        async function getAll(...refs) {
          if (!refs.some(({ path }) => path?.startsWith('rosters/')))
            return transaction.getAll(...refs);
          if (++reads === 1) throw new Error('Unavailable');
          return setTimeout(300, await transaction.getAll(...refs));
        }
        return attempt({ getAll });
      }, options),
    );
    const caller = { uid: brokerage.admin.id, signedInAtSec: Infinity };
    const rank = () => runCall(slow, 'getBreakdown', caller, { figure: 'balance' });

    await expect(rank()).rejects.toThrow('Unavailable');
    const pages = await Promise.all(times(4, rank));
    expect(pages.map(({ rows }) => rows.length)).toEqual([1, 1, 1, 1]);
    expect(reads).toBe(2);
  });

  test('spans pages', async ({ brokerage }) => {
    const { group } = await brokerage.desk();
    await brokerage.server.db
      .doc('counters/accounts')
      .update({ [group.officeId]: 2 * ACCOUNTS_PER_ROSTER_PAGE - 1 });
    for (const amount of ['1', '2'])
      await brokerage.admin.post(await brokerage.account(group), 'deposit', amount);

    expect(await ranking(brokerage, 'balance')).toEqual([
      [100003, '2.00'],
      [100002, '1.00'],
      [100001, '0.00'],
    ]);
    expect(await brokerage.list('rosters')).toHaveLength(3);
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('values an account that holds more symbols than a line does', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { account } = await brokerage.desk();
    const symbols = times(99, (n) => `株式${n}`);
    const trade = { kind: 'open', account: account.number, side: 'buy', volume: '1', price: '3' };
    await feed.symbols(...symbols.map((symbol) => cfd(symbol, 'USD')));
    await feed.quote(Object.fromEntries(symbols.map((symbol) => [symbol, '2'])));
    await feed.events(...symbols.map((symbol) => ({ ...trade, symbol, position: symbol })));

    const [{ lines }] = await brokerage.list('rosters', { source: feed.source });
    expect(lines[account.number].length).toBeLessThan(100);
    expect(await ranking(brokerage, 'floatingPl')).toEqual([[100001, '-99.00']]);
    expect((await admin.call('getMarginWatch')).rows).toMatchObject([{ state: 'call' }]);
    expect(await admin.call('getSymbolHolders', { symbol: '株式59' })).toMatchObject({
      holders: 1,
    });
    expect(await differencesIn(brokerage)).toEqual([]);
  });
});

test('a roster written anew leaves out an account that only moved money, and is gone', async ({
  brokerage,
}) => {
  const { admin, server } = brokerage;
  const { group, ticket } = await tradingDesk(brokerage);
  await brokerage.feed.close(ticket, '7');
  const passer = await brokerage.account(group);
  for (const type of ['deposit', 'withdrawal']) await admin.post(passer, type, '5');
  await admin.call('deleteAccount', passer);

  await server.db.recursiveDelete(server.db.collection('settledRosters'));
  await rebuildTotals(server);
  expect(await ranking(brokerage, 'settledPl')).toEqual([[100001, '7.00']]);
});

test('a corrected balance is ranked right before the rebuild has ended', async ({ brokerage }) => {
  const { account } = await brokerage.desk();
  await brokerage.server.db.doc(`accounts/${account.id}`).update({ balanceMinor: 900 });
  await brokerage.admin.post(account, 'deposit', '5');

  expect(await ranking(brokerage, 'balance')).toEqual([[100001, '14.00']]);
  const cutOff = rebuildTotals(brokerage.server, () => Promise.reject(new Error('cut off')));
  await expect(cutOff).rejects.toThrow('cut off');
  expect(await ranking(brokerage, 'balance')).toEqual([[100001, '5.00']]);
});

describe.concurrent('"Verify books" finds, and a rebuild mends,', () => {
  const rewrite =
    (change) =>
    (ref, { lines }) => {
      const [[name, line]] = Object.entries(lines);
      return ref.update({ lines: { [name]: change(line) } });
    };
  const FAULTS = {
    'a wrong balance on a roster': [
      'rosters',
      rewrite((line) => line.replace('500700', '500701')),
      { figure: 'balance', stored: '5007.01', recomputed: '5007.00' },
    ],
    'a line that cannot be read': [
      'rosters',
      rewrite(() => '[{'),
      { figure: 'balance', recomputed: '5007.00' },
    ],
    'a lost roster': ['rosters', (ref) => ref.delete(), { figure: 'balance', stored: '0.00' }],
    'a wrong settled P/L': [
      'settledRosters',
      rewrite(() => 0.5),
      { figure: 'settledPl', stored: '0.005', recomputed: '7.00' },
    ],
    'P/L in a month with no trade': [
      'settledRosters',
      (ref, roster) =>
        ref.parent
          .doc(ref.id.replace(roster.period, '2020-02-03'))
          .set({ ...roster, period: '2020-02-03' }),
      { figure: 'settledPl', day: '2020-02-03', stored: '7.00', recomputed: '0.00' },
    ],
  };

  test.for(Object.keys(FAULTS))('%s', async (name, { brokerage }) => {
    const [collection, spoil, difference] = FAULTS[name];
    const { account, ticket } = await tradingDesk(brokerage);
    await brokerage.feed.close(ticket, '7', { volume: '0.5' });
    const roster = (await brokerage.server.db.collection(collection).get()).docs.find((one) =>
      one.get('source'),
    );
    await spoil(roster.ref, roster.data());

    const [first] = await differencesIn(brokerage);
    expect(first).toMatchObject({ ...difference, onRoster: true, subject: { id: account.id } });
    expect(await rebuildTotals(brokerage.server)).toEqual([]);
    expect(await differencesIn(brokerage)).toEqual([]);
    expect(await brokerage.read(collection, roster.id)).toEqual(roster.data());
    expect(await brokerage.list('auditEntries', { subject: 'totals' })).toHaveLength(1);
  });
});
