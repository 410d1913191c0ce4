import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { cfd } from '../support/symbols';

const READS = [
  ['getStatus'],
  ['getBreakdown', { figure: 'equity' }],
  ['getMarginWatch'],
  ['getExposure'],
  ['getSymbolHolders', { symbol: 'EURUSD' }],
  ['runReport', { report: 'open-positions' }],
];

/** Each deposit stands behind a lot of EURUSD, which takes a margin of 1,100. */
async function holders(brokerage, ...deposits) {
  const { admin, feed } = brokerage;
  const group = await brokerage.group(await brokerage.office());
  await feed.symbols('EURUSD', cfd('COCOA', 'USD'));
  await feed.quote({ EURUSD: '1.1' });
  const accounts = [];
  for (const deposit of deposits) {
    const account = await brokerage.account(group);
    await admin.post(account, 'deposit', deposit);
    await feed.open(account);
    accounts.push(account);
  }
  return accounts;
}

test('a held open shows in every valuation of its type, and its account is unknown', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const [account] = await holders(brokerage, '5000', '5000');
  await feed.open(account, { symbol: 'UNHEARD', volume: '5000' });
  const heldIn = (accountType) =>
    Promise.all(
      READS.map(
        async ([name, input]) => (await admin.call(name, { ...input, accountType })).heldEvents,
      ),
    );

  expect(await heldIn('live')).toEqual(READS.map(() => 1));
  expect(await heldIn('all')).toEqual(READS.map(() => 1));
  expect(await heldIn('demo')).toEqual(READS.map(() => 0));
  expect((await admin.call('getMarginWatch')).rows).toMatchObject([
    { accountId: account.id, state: 'unknown', heldEvents: 1 },
  ]);
  expect((await admin.call('getMarginWatch', { countsOnly: true })).counts.unknown).toBe(1);

  const [held] = await brokerage.list('heldEvents');
  await admin.call('dismissHeldEvent', { id: held.id, comment: 'A test order' });
  expect(await admin.call('getMarginWatch')).toMatchObject({ rows: [], heldEvents: 0 });
});

test('an account in call keeps its place when it opens an unpriced symbol', async ({
  brokerage,
}) => {
  const [safe, bad, worst] = await holders(brokerage, '5000', '1000', '550');
  for (const account of [safe, worst])
    await brokerage.feed.open(account, { symbol: 'COCOA', volume: '0.01', price: '9000' });

  expect(await brokerage.admin.call('getMarginWatch')).toMatchObject({
    counts: { call: 2, near: 0, unknown: 1 },
    missing: ['COCOA'],
    rows: [
      {
        accountId: worst.id,
        state: 'call',
        pricedLevelPct: '50.00',
        depositToEndCall: '550.01',
        equity: null,
        marginLevelPct: null,
      },
      { accountId: bad.id, state: 'call' },
      { accountId: safe.id, state: 'unknown' },
    ],
  });
});

test('the audit entry of a dismissed event has its account and amount', async ({ brokerage }) => {
  const { account } = await brokerage.desk();
  const deposit = { kind: 'money', type: 'deposit' };
  await brokerage.feed.events(
    { ...deposit, account: account.number, amount: '250.005' },
    { ...deposit, login: 'MT-77', amount: '90' },
  );
  for (const { id } of await brokerage.list('heldEvents'))
    await brokerage.admin.call('dismissHeldEvent', { id, comment: 'Entered twice' });

  const entries = await brokerage.list('auditEntries', { action: 'dismiss' });
  const facts = entries.map(({ changes }) =>
    Object.fromEntries(changes.map(({ field, after }) => [field, after])),
  );
  expect(facts.sort((a, b) => b.amount - a.amount)).toMatchObject([
    { account: account.number, amount: '250.005', currency: 'USD' },
    { account: 'MT-77', amount: '90' },
  ]);
});
