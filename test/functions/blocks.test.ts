import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { reasonOf, refusalOf, test } from '../support/serverTest';
import { decide, guardedDesk } from './guardedDesk';
import { accountEvent, blocking, STANDARD, VIP } from './linkedDesk';

describe.concurrent('a block', () => {
  test('on withdrawals stops them and transfers out, and lets money in', async ({ brokerage }) => {
    const { admin } = brokerage;
    const { account, group, client } = await brokerage.desk();
    const other = await brokerage.account(group, { clientId: client.id });
    const transfer = (from, to) =>
      admin.call('transferMoney', {
        fromAccountId: from.id,
        toAccountId: to.id,
        amount: '5',
        idempotencyKey: randomUUID(),
      });
    await admin.edit('accounts', account, blocking('withdrawals'));
    await admin.edit('accounts', other, blocking('trading'));
    for (const one of [account, other]) await admin.post(one, 'deposit', '100');

    expect(await reasonOf(admin.post(account, 'withdrawal', '1'))).toBe('withdrawals-blocked');
    expect(await reasonOf(transfer(account, other))).toBe('withdrawals-blocked');
    await transfer(other, account);
    await admin.edit('accounts', account, { blocks: null });
    expect(await admin.post(account, 'withdrawal', '105')).toMatchObject({ balance: '0.00' });
  });

  test('stops a withdrawal that was already awaiting approval', async ({ brokerage }) => {
    const { account, admin, second } = await guardedDesk(brokerage);
    const request = await admin.post(account, 'withdrawal', '2000');
    await admin.edit('accounts', account, blocking('withdrawals'));
    expect(await reasonOf(decide(second, request))).toBe('withdrawals-blocked');
  });

  test('needs a reason, outlasts an older program, and is lifted by an administrator only', async ({
    brokerage,
  }) => {
    const { account, office } = await brokerage.desk();
    const dealer = await brokerage.dealer([office]);
    const edit = (changes) => dealer.edit('accounts', account, changes);
    const noReason = { fields: { blockReason: 'required' } };
    expect(await refusalOf(edit({ blocks: ['trading'], blockReason: ' ' }))).toMatchObject(
      noReason,
    );

    await edit(blocking('withdrawals', 'trading', 'trading'));
    await edit({ blocks: undefined, blockReason: undefined, leverage: 50 });
    expect(await brokerage.read('accounts', account.id)).toMatchObject(
      blocking('trading', 'withdrawals'),
    );
    expect(await refusalOf(edit({ blockReason: null }))).toMatchObject(noReason);
    for (const blocks of [null, [], ['trading']])
      expect(await reasonOf(edit({ blocks }))).toBe('not-allowed');
    expect(await reasonOf(edit({ blocks: [], updatedAt: account.updatedAt }))).toBe(
      'changed-by-someone-else',
    );

    await brokerage.admin.edit('accounts', account, { blocks: [] });
    const [lifted] = await brokerage.list('auditEntries', {
      action: 'edit',
      dealerId: brokerage.admin.id,
    });
    expect(lifted.changes).toEqual([
      { field: 'blocks', before: ['trading', 'withdrawals'], after: null },
      { field: 'blockReason', before: 'Chargeback', after: null },
    ]);
  });
});

describe.concurrent("a link to a server's group", () => {
  test('belongs to one group, is kept when absent, and is for administrators', async ({
    brokerage,
  }) => {
    const { admin } = brokerage;
    const { office, group } = await brokerage.desk({
      group: { serverGroups: [STANDARD, STANDARD] },
    });
    const dealer = await brokerage.dealer([office]);
    const shouted = { serverGroups: [{ ...STANDARD, name: 'REAL\\Standard' }] };
    expect(await refusalOf(brokerage.group(office, shouted))).toEqual({
      reason: 'name-taken',
      fields: { serverGroups: 'taken' },
    });
    expect(await reasonOf(dealer.edit('groups', group, { serverGroups: [VIP] }))).toBe(
      'not-allowed',
    );
    await dealer.edit('groups', group, { name: 'Retail' });
    await dealer.edit('groups', group, { serverGroups: undefined, leverage: 50 });
    expect((await brokerage.read('groups', group.id)).serverGroups).toEqual([STANDARD]);

    await admin.edit('groups', group, { serverGroups: null });
    expect(await brokerage.group(office, shouted)).toMatchObject(shouted);
  });

  test('waits for approval where an office with a limit uses that server', async ({
    brokerage,
  }) => {
    const { admin, second } = await guardedDesk(brokerage, { account: { source: 'live-1' } });
    const { group } = await brokerage.desk();
    const request = await admin.edit('groups', group, { serverGroups: [STANDARD] });
    await brokerage.feed.events(accountEvent('9'));
    expect(await brokerage.list('accounts', { login: '9' })).toEqual([]);

    await decide(second, request);
    await brokerage.feed.send();
    expect(await brokerage.list('accounts', { login: '9' })).toMatchObject([{ groupId: group.id }]);
  });
});
