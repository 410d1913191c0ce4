import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { refusalOf, test } from '../support/serverTest';
import { decide, guardedDesk, hoursAhead } from './guardedDesk';
import { balanceOf, endsOf, moneyEvent, times, tradingDesk } from './scenes';

const WAITS = 'awaiting-approval';
const KNOWINGLY = { acknowledgeRisk: true };
const outcomeOf = async (call) => (await call).outcome;
const transfer = (person, from, to, amount) =>
  person.call('transferMoney', {
    fromAccountId: from.id,
    toAccountId: to.id,
    amount,
    idempotencyKey: randomUUID(),
    ...KNOWINGLY,
  });

describe.concurrent("a client's money of 24 hours", () => {
  test('of six deposits just under the limit, only the first books', async ({ brokerage }) => {
    const { admin, group, account } = await guardedDesk(brokerage);
    const outcomes = [];
    while (outcomes.length < 6)
      outcomes.push(await outcomeOf(admin.post(account, 'deposit', '999')));
    expect(outcomes).toEqual(['posted', ...times(5, () => WAITS)]);

    expect(await outcomeOf(admin.post(account, 'withdrawal', '1000'))).toBe('posted');
    expect(await outcomeOf(admin.post(await brokerage.account(group), 'deposit', '999'))).toBe(
      'posted',
    );
    const entry = { type: 'withdrawal', amount: '0.01' };
    expect((await admin.call('previewOrder', { accountId: account.id, entry })).waits).toBe(true);
  });

  test('holds when postings race on different accounts', async ({ brokerage }) => {
    const { admin, group, client } = await guardedDesk(brokerage);
    const accounts = [];
    while (accounts.length < 3)
      accounts.push(await brokerage.account(group, { clientId: client.id }));
    const ends = await endsOf(accounts.map((account) => admin.post(account, 'deposit', '600')));
    expect(ends).toEqual([WAITS, WAITS, 'posted']);
  });

  test('counts what waits, and neither approved, demo nor server money', async ({ brokerage }) => {
    const { admin, second, group, client, account } = await guardedDesk(brokerage);
    const demo = await brokerage.account(group, { clientId: client.id, type: 'demo' });
    expect(await outcomeOf(admin.post(demo, 'deposit', '50000'))).toBe('posted');
    await brokerage.feed.events(moneyEvent(account, '7000'));

    const large = await admin.post(account, 'deposit', '2000');
    const small = await admin.post(account, 'credit_in', '1');
    expect(small.outcome).toBe(WAITS);
    await decide(second, large);
    await decide(second, small, false);
    expect(await outcomeOf(admin.post(account, 'deposit', '1000'))).toBe('posted');
  });

  test('outlives a deleted account, and ends after 24 hours', async ({ brokerage }) => {
    const { admin, group, client, account } = await guardedDesk(brokerage);
    const brief = await brokerage.account(group, { clientId: client.id });
    await admin.post(brief, 'deposit', '900');
    await admin.post(brief, 'withdrawal', '900');
    await admin.call('deleteAccount', brief);

    brokerage.setClock(hoursAhead(23.9));
    const early = await admin.post(account, 'deposit', '200');
    expect(early.outcome).toBe(WAITS);
    await admin.call('withdrawApproval', early);
    brokerage.setClock(hoursAhead(24.1));
    expect(await outcomeOf(admin.post(account, 'deposit', '200'))).toBe('posted');
  });

  test('counts a transfer as leaving, and not as entering', async ({ brokerage }) => {
    const { admin, group, client, account } = await guardedDesk(brokerage);
    const other = await brokerage.account(group, { clientId: client.id });
    expect(await outcomeOf(transfer(admin, account, other, '800'))).toBe('posted');
    expect(await outcomeOf(admin.post(other, 'deposit', '1000'))).toBe('posted');
    expect(await outcomeOf(admin.post(other, 'withdrawal', '201'))).toBe(WAITS);
  });
});

describe.concurrent('with no limit, paying out more than the equity', () => {
  async function losingDesk(brokerage) {
    const desk = await tradingDesk(brokerage, { group: { leverage: 1000 } });
    await brokerage.admin.post(desk.account, 'deposit', '5000');
    await brokerage.feed.quote({ EURUSD: '1.01000' });
    return { ...desk, dealer: await brokerage.dealer([desk.office]) };
  }

  test("waits for an administrator, whatever the dealer's tick", async ({ brokerage }) => {
    const { dealer, group, client, account } = await losingDesk(brokerage);
    const request = await dealer.post(account, 'withdrawal', '9000', KNOWINGLY);
    expect(request).toMatchObject({ outcome: WAITS, balance: '10000.00' });
    const other = await brokerage.account(group, { clientId: client.id });
    expect(await outcomeOf(transfer(dealer, account, other, '1000.01'))).toBe(WAITS);

    await decide(brokerage.admin, request, true, KNOWINGLY);
    expect(await balanceOf(brokerage, account)).toBe(100000);
  });

  test('books down to 0 for a dealer, and beyond for an administrator', async ({ brokerage }) => {
    const { dealer, account } = await losingDesk(brokerage);
    for (const person of [dealer, brokerage.admin])
      expect(await outcomeOf(person.post(account, 'withdrawal', '1000', KNOWINGLY))).toBe('posted');
  });
});

test('a request locks the client, type, source and login of its accounts', async ({
  brokerage,
}) => {
  const { admin, second, office, group, client, account } = await guardedDesk(brokerage);
  const fresh = await brokerage.account(group);
  const receiving = await brokerage.account(group, { clientId: client.id });
  const request = await admin.post(fresh, 'deposit', '50000');
  await transfer(admin, account, receiving, '2000');

  const clientId = (await brokerage.client(office)).id;
  const changes = { clientId, type: 'demo', source: 'elsewhere', login: '1' };
  for (const one of [fresh, receiving]) {
    expect(await refusalOf(admin.edit('accounts', one, changes))).toEqual({
      reason: 'field-locked',
      fields: { clientId: 'locked', type: 'locked', source: 'locked', login: 'locked' },
    });
  }
  await decide(second, request, false);
  await admin.edit('accounts', fresh, changes);
  expect(await brokerage.read('accounts', fresh.id)).toMatchObject(changes);
});

test('a decision stays unread until its maker has seen it', async ({ brokerage }) => {
  const { admin, second, account } = await guardedDesk(brokerage);
  const declined = await admin.post(account, 'deposit', '2000');
  await admin.call('withdrawApproval', await admin.post(account, 'deposit', '3000'));
  await decide(second, declined, false);
  const unread = () => brokerage.list('approvals', { isUnread: true });
  expect(await unread()).toMatchObject([{ id: declined.id }]);
  await admin.call('markDecisionsRead', { ids: [declined.id] });
  expect(await unread()).toEqual([]);
});
