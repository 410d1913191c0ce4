import { describe, expect } from 'vitest';
import { Commit } from '@/functions/src/database/Commit';
import { Reader } from '@/functions/src/database/Reader';
import { book } from '@/functions/src/ledger/book';
import { readMonthEndLegs } from '@/functions/src/totals/legs';
import { unpackLegs } from '@/domain/records/legs';
import { dump } from '../support/dump';
import { test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { balanceOf, moneyEvent, tradingDesk } from './scenes';

async function pathsWrittenBy({ server }, action) {
  const before = await dump(server.db);
  await action();
  return Object.entries(await dump(server.db)).flatMap(([name, documents]) =>
    Object.keys(documents)
      .filter((id) => JSON.stringify(documents[id]) !== JSON.stringify(before[name]?.[id]))
      .map((id) => `${name}/${id}`),
  );
}

describe.concurrent('the journal', () => {
  test('takes several entries in one commit, and statements and checks know their kind', async ({
    brokerage,
  }) => {
    const { admin } = brokerage;
    const { account } = await brokerage.desk();
    const charge = (balanceMinor) => ({
      accountId: account.id,
      kind: 'charge',
      type: 'adjustment',
      change: { balanceMinor, creditMinor: 0 },
    });
    await Commit.run(brokerage.server, (commit) =>
      Promise.all([book(commit, charge(10_000)), book(commit, charge(700))]),
    );

    expect(await balanceOf(brokerage, account)).toBe(10_700);
    expect(await admin.call('getStatus')).toMatchObject({ balance: '107.00' });
    expect(
      await admin.call('runReport', { report: 'account-statement', accountId: account.id }),
    ).toMatchObject({
      rowCount: 2,
      rows: [{ balance: '100.00' }, { balance: '107.00' }],
      totals: { charges: '107.00', closingBalance: '107.00' },
    });
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('has dealers and each source write documents of their own', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { account, group, ticket } = await tradingDesk(brokerage);
    const [second, third] = [await brokerage.account(group), await brokerage.account(group)];
    const other = brokerage.otherFeed('live-2');
    const otherTicket = await other.open(third);

    const paths = [
      ...(await pathsWrittenBy(brokerage, () => admin.post(second, 'deposit', '5'))),
      ...(await pathsWrittenBy(brokerage, () => other.close(otherTicket, '3'))),
      ...(await pathsWrittenBy(brokerage, async () => {
        await feed.close(ticket, '2');
        await feed.events(moneyEvent(account, '1'));
      })),
    ];
    expect(paths).toEqual([...new Set(paths)]);
  });

  test('counts a late close in the group that held the account, and corrects its moves', async ({
    brokerage,
  }) => {
    const { admin, feed } = brokerage;
    brokerage.setClock('2025-12-01T10:00:00Z');
    const { account, office, group, ticket } = await tradingDesk(brokerage);
    const vip = await brokerage.group(office, { name: 'VIP' });
    brokerage.setClock('2026-01-05T10:00:00Z');
    await admin.edit('accounts', account, { groupId: vip.id });
    await feed.close(ticket, '70', { time: '2025-12-28T10:00:00Z' });

    const summary = async (from, to) =>
      (await admin.call('runReport', { report: 'office-summary', from, to })).rows;
    expect(await summary('2025-12-01', '2025-12-31')).toMatchObject([
      { groupId: group.id, settledPl: '70.00', closingBalance: '5070.00' },
      { groupId: vip.id, settledPl: '0.00', closingBalance: '0.00' },
    ]);
    expect(await summary('2026-01-01', '2026-01-31')).toMatchObject([
      { movedBalance: '-5070.00', closingBalance: '0.00' },
      { movedBalance: '5070.00', closingBalance: '5070.00' },
    ]);
    for (const { id: groupId } of [group, vip])
      expect(await admin.call('getStatus', { groupId })).toMatchObject({ openPositions: 0 });
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test("keeps each month's last legs, in whatever order the trades arrive", async ({
    brokerage,
  }) => {
    const { account, group } = await brokerage.desk();
    await brokerage.feed.symbols('EURUSD');
    for (const [month, volume] of [
      ['05', '4'],
      ['09', '8'],
      ['01', '1'],
      ['03', '2'],
      ['01', '16'],
    ])
      await brokerage.feed.open(account, { volume, time: `2025-${month}-10T10:00:00Z` });

    const share = {
      officeId: group.officeId,
      groupId: group.id,
      accountType: 'live',
      source: 'live-1',
    };
    const lotsAt = async (month) =>
      unpackLegs(await readMonthEndLegs(new Reader(brokerage.server), share, month))[0]?.lots;
    const months = ['2024-12', '2025-01', '2025-02', '2025-03', '2025-08', '2025-09', '2026-01'];
    expect(await Promise.all(months.map(lotsAt))).toEqual([
      undefined,
      '17',
      '17',
      '19',
      '23',
      '31',
      '31',
    ]);
    expect(await differencesIn(brokerage)).toEqual([]);
  });
});
