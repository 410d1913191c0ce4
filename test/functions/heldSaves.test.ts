import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { makeFirstAdmin } from '@/functions/src/directory/dealers';
import { reasonOf, refusalOf, test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { decide, guardedDesk } from './guardedDesk';

describe.concurrent('in an office with a limit', () => {
  test('a raised leverage frees no margin until it is approved', async ({ brokerage }) => {
    const { admin, office, group, account } = await guardedDesk(brokerage, {
      group: { leverage: 10 },
    });
    const dealer = await brokerage.dealer([office]);
    const withdraw = () => dealer.post(account, 'withdrawal', '900');
    const request = await dealer.edit('groups', group, { leverage: 1000 });
    expect(await dealer.edit('groups', group, { leverage: 1000 })).toEqual(request);
    expect(await reasonOf(withdraw())).toBe('insufficient-funds');
    await decide(admin, request);
    expect((await withdraw()).outcome).toBe('posted');
  });

  test("a group's easier terms wait, and the rest is saved", async ({ brokerage }) => {
    const { admin, second, group } = await guardedDesk(brokerage);
    const stored = () => brokerage.read('groups', group.id);
    for (const [easier, rest] of [
      [{ marginCallPct: '99.5' }, { leverage: 50, name: 'Renamed' }],
      [{ hedging: 'larger' }, { stopOutPct: '20' }],
      [{ hedging: 'net', leverage: 51 }, { marginCallPct: '120' }],
    ]) {
      const { marginCallPct, hedging, leverage } = await stored();
      const request = await admin.edit('groups', group, { ...easier, ...rest });
      expect(await stored()).toMatchObject({ marginCallPct, hedging, leverage, ...rest });
      await decide(second, request);
      expect(await stored()).toMatchObject({ ...easier, ...rest });
    }
    expect(await admin.edit('groups', group, { hedging: 'both' })).not.toHaveProperty('approvalId');
  });

  test("an account's higher leverage, or its move to easier terms, waits", async ({
    brokerage,
  }) => {
    const { admin, second, office, account } = await guardedDesk(brokerage);
    const easier = await brokerage.group(office, { leverage: 20, marginCallPct: '50' });
    const stored = () => brokerage.read('accounts', account.id);
    await admin.edit('accounts', account, { leverage: 50 });
    for (const change of [{ leverage: null }, { leverage: 101 }, { groupId: easier.id }]) {
      const before = await stored();
      const request = await admin.edit('accounts', account, change);
      expect(await stored()).toEqual(before);
      await decide(second, request);
      expect(await stored()).toMatchObject(change);
    }
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('a request lapses when its record changes', async ({ brokerage }) => {
    const { admin, second, group } = await guardedDesk(brokerage);
    const request = await admin.edit('groups', group, { leverage: 500 });
    await second.edit('groups', group, { name: 'Retail' });
    expect(await brokerage.read('approvals', request.approvalId)).toMatchObject({
      state: 'lapsed',
      isUnread: true,
    });
    expect(await reasonOf(decide(second, request))).toBe('changed-by-someone-else');
    expect((await brokerage.read('groups', group.id)).leverage).toBe(100);
  });

  test('a maker who has become a viewer gets nothing approved', async ({ brokerage }) => {
    const { admin, office, group, account } = await guardedDesk(brokerage);
    const dealer = await brokerage.dealer([office]);
    const requests = [
      await dealer.edit('groups', group, { leverage: 500 }),
      await dealer.post(account, 'deposit', '2000'),
    ];
    await admin.edit('dealers', dealer, { role: 'viewer' });
    for (const request of requests)
      expect(await reasonOf(decide(admin, request))).toBe('maker-lost-rights');
  });

  test("another office's first account on its server waits", async ({ brokerage }) => {
    const source = 'live-1';
    const { admin, second } = await guardedDesk(brokerage, { account: { source, login: '1' } });
    const { account } = await brokerage.desk();
    const open = (login) =>
      admin.call('createAccount', { ...account, id: randomUUID(), source, login });
    expect(await reasonOf(open('1'))).toBe('login-taken');
    expect(await admin.edit('accounts', account, { source })).toHaveProperty('approvalId');

    const first = await open('777');
    expect(await brokerage.list('accounts', { source })).toHaveLength(1);
    await decide(second, first);
    expect(await brokerage.read('accounts', first.id)).toMatchObject({
      source,
      login: '777',
      searchTokens: expect.arrayContaining(['777']),
    });
    expect(await open('778')).not.toHaveProperty('approvalId');
  });
});

describe.concurrent('while any office has a limit', () => {
  const userOf = ({ server }, { id }) => server.auth.getUser(id);

  test('an administrator cannot invite or promote their own approver', async ({ brokerage }) => {
    const { admin, second } = await guardedDesk(brokerage);
    const friend = { email: 'friend@example.com', role: 'admin', officeIds: [], active: true };
    for (const request of [
      await admin.call('saveDealer', { id: randomUUID(), ...friend }),
      await admin.edit('dealers', await brokerage.dealer(), { role: 'admin' }),
    ]) {
      expect((await brokerage.read('dealers', request.id)).role).not.toBe('admin');
      expect((await userOf(brokerage, request)).customClaims?.role).not.toBe('admin');
      expect(await reasonOf(decide(admin, request))).toBe('own-request');
      await decide(second, request);
      expect(await userOf(brokerage, request)).toMatchObject({
        disabled: false,
        customClaims: { role: 'admin' },
      });
    }
  });

  test("an administrator's new e-mail waits", async ({ brokerage }) => {
    const { admin, second } = await guardedDesk(brokerage);
    const request = await admin.edit('dealers', second, { email: 'mine@example.com' });
    expect((await userOf(brokerage, second)).email).toBe(second.email);
    await decide(second, request);
    expect((await userOf(brokerage, second)).email).toBe('mine@example.com');
  });

  test('suspending never waits, and the operator then makes the second', async ({ brokerage }) => {
    const { admin, second } = await guardedDesk(brokerage);
    await admin.edit('dealers', second, { active: false, email: 'mine@example.com' });
    expect(await admin.edit('dealers', second, { active: true })).toHaveProperty('approvalId');
    expect(await userOf(brokerage, second)).toMatchObject({ disabled: true, email: second.email });

    expect(await makeFirstAdmin(brokerage.server, second.email)).toBe(second.id);
    expect((await userOf(brokerage, second)).disabled).toBe(false);
    expect(await reasonOf(second.call('getServerTime'))).toBe('not-allowed');
    expect(await reasonOf(makeFirstAdmin(brokerage.server, 'third@example.com'))).toBe(
      'not-allowed',
    );
  });
});

describe.concurrent('an edit', () => {
  test.for([
    ['groups', 'stopOutPct', '30'],
    ['accounts', 'leverage', 500],
    ['dealers', 'name', 'Grace Hopper'],
  ])(
    'of %s keeps an absent %s, and clears it with null',
    async ([from, field, value], { brokerage }) => {
      const { group, account } = await brokerage.desk();
      const record = { groups: group, accounts: account, dealers: brokerage.admin }[from];
      for (const [sent, stored] of [
        [value, value],
        [undefined, value],
        [null, null],
      ]) {
        await brokerage.admin.edit(from, record, { [field]: sent });
        expect((await brokerage.read(from, record.id))[field]).toBe(stored);
      }
    },
  );

  test('keeps stop-out at or below margin call', async ({ brokerage }) => {
    const group = await brokerage.group(await brokerage.office(), { stopOutPct: '100' });
    const edit = brokerage.admin.edit('groups', group, { marginCallPct: '99' });
    expect((await refusalOf(edit)).fields).toEqual({ stopOutPct: 'stop-out-level' });
  });
});
