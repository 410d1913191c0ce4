import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { reasonOf, refusalOf, test } from '../support/serverTest';
import { cfd } from '../support/symbols';

test('a note says who and when, is added once, and is never changed', async ({ brokerage }) => {
  const { office, group, client, account } = await brokerage.desk();
  const dealer = await brokerage.dealer([office]);
  const note = { id: randomUUID(), clientId: client.id, accountId: account.id, text: 'On a train' };
  brokerage.setClock('2026-03-05T09:30:00Z');
  const sent = [1, 2].map(() => dealer.call('addNote', { ...note, outcome: 'Left a voicemail' }));
  expect(await Promise.all(sent)).toEqual([{ id: note.id }, { id: note.id }]);
  expect(await reasonOf(dealer.call('addNote', note))).toBe('changed-by-someone-else');
  expect(await brokerage.list('notes')).toMatchObject([
    {
      ...note,
      outcome: 'Left a voicemail',
      dealerEmail: dealer.email,
      createdAt: expect.stringMatching(/^2026-03-05T09:3/),
    },
  ]);

  const another = (changes) => dealer.call('addNote', { ...note, id: randomUUID(), ...changes });
  for (const [changes, fields] of [
    [{ text: '  ' }, { text: 'required' }],
    [{ text: 'x'.repeat(501) }, { text: 'too-long' }],
    [{ accountId: (await brokerage.account(group)).id }, { accountId: 'other-owner' }],
  ])
    expect((await refusalOf(another(changes))).fields).toEqual(fields);
  await another({ text: '', outcome: 'no-answer' });
  expect(await brokerage.list('notes')).toHaveLength(2);
});

test('notes follow their client to another office', async ({ brokerage }) => {
  const { admin } = brokerage;
  const client = await brokerage.client(await brokerage.office());
  await admin.call('addNote', { id: randomUUID(), clientId: client.id, text: 'Moving abroad' });
  const { id: officeId } = await brokerage.office();
  await admin.edit('clients', client, { officeId });
  expect(await brokerage.list('notes')).toMatchObject([{ officeId }]);
});

test('lifetime money counts deleted accounts, and no reversal, transfer, credit or demo money', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const { office, group, client, account } = await brokerage.desk();
  const own = (of, fields = {}) => brokerage.account(of, { clientId: client.id, ...fields });
  const closed = await own(group);
  const demo = await own(group, { type: 'demo' });
  const yen = await own(await brokerage.group(office, { currency: 'JPY' }));
  await admin.post(closed, 'deposit', '300');
  await admin.post(closed, 'withdrawal', '100');
  const transfer = { fromAccountId: closed.id, toAccountId: account.id, amount: '200' };
  await admin.call('transferMoney', { ...transfer, idempotencyKey: 'move' });
  await admin.call('deleteAccount', { id: closed.id });
  await admin.post(demo, 'deposit', '99999');
  await admin.post(yen, 'deposit', '5000');
  await admin.post(account, 'credit_in', '50');
  await admin.call('reverseTransaction', { id: (await admin.post(account, 'withdrawal', '7')).id });
  await feed.events(
    { kind: 'money', account: account.number, type: 'deposit', amount: '9000' },
    { kind: 'amend', of: 1, amount: '2000' },
  );
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: '1.10500' });
  await feed.open(account);

  // The sums are on the accounts: no history is read.
  for (const name of ['logEvents', 'moneyTransactions', 'accountMonths'])
    await brokerage.server.db.recursiveDelete(brokerage.server.db.collection(name));
  expect(await admin.call('valueClient', { id: client.id })).toMatchObject({
    lifetime: [
      { currency: 'USD', deposits: '2300.00', withdrawals: '100.00', net: '2200.00' },
      { currency: 'JPY', deposits: '5000', withdrawals: '0', net: '5000' },
    ],
    accounts: [
      { id: account.id, equity: '2750.00' },
      { id: demo.id, equity: '99999.00' },
      { id: yen.id, equity: '5000' },
      { id: closed.id, isDeleted: true },
    ],
  });
});

test('an account with an unpriced position has the margin watch’s state on every screen', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const { client, account } = await brokerage.desk();
  await feed.symbols('EURUSD', cfd('COCOA', 'USD'));
  await feed.quote({ EURUSD: '1.10000' });
  await feed.open(account);
  await feed.open(account, { symbol: 'COCOA', price: '9000' });
  for (const [amount, state] of [
    ['1000', 'call'],
    ['500', 'near'],
    ['9000', 'unknown'],
  ]) {
    await admin.post(account, 'deposit', amount);
    expect([
      (await admin.call('getMarginWatch')).rows[0].state,
      (await admin.call('valueAccount', { id: account.id })).marginState,
      (await admin.call('valueClient', { id: client.id })).accounts[0].marginState,
    ]).toEqual([state, state, state]);
  }
});

test('each entry keeps the funds that it left, within one batch and when it is late', async ({
  brokerage,
}) => {
  const { account } = await brokerage.desk();
  const money = { kind: 'money', account: account.number };
  await brokerage.feed.events(
    { ...money, type: 'deposit', amount: '100' },
    { ...money, type: 'credit_in', amount: '5' },
    { ...money, kind: 'charge', category: 'fee', amount: '-7', time: '2024-03-05T09:30:00Z' },
  );
  const entries = await brokerage.list('logEvents', { movesMoney: true });
  expect(entries.sort((a, b) => a.accountSeq - b.accountSeq).map((one) => one.fundsAfter)).toEqual([
    { balanceMinor: 10_000, creditMinor: 0 },
    { balanceMinor: 10_000, creditMinor: 500 },
    { balanceMinor: 9300, creditMinor: 500 },
  ]);
});
