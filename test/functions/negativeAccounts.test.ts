import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { decide } from './guardedDesk';

/** Stopped out at −4,100. */
async function deskInDebt(brokerage, fields = {}) {
  const { feed } = brokerage;
  const desk = await brokerage.desk({ account: { source: feed.source }, ...fields });
  await feed.symbols('EURUSD');
  await feed.quote({ EURUSD: '1.1' });
  await feed.close(await feed.open(desk.account), '-4100');
  return desk;
}

async function prepare(person, office, ...debts) {
  const { id } = await person.call('prepareWriteOffs', {
    id: randomUUID(),
    officeId: office.id,
    debts: debts.map(([account, amount]) => ({ accountId: account.id, amount })),
  });
  return { id, run: () => person.call('runImport', { id }) };
}

const owe = ({ admin }, account, amount) =>
  admin.post(account, 'adjustment', `-${amount}`, { comment: 'Fee', acknowledgeRisk: true });
const balanceOf = async ({ read }, { id }) => (await read('accounts', id)).balanceMinor;
const reasonsIn = ({ left }) => left.map(({ refusal }) => refusal.reason);

test('stop-outs come first, and negative accounts are counted, totalled and listed by debt', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const { office, group } = await deskInDebt(brokerage);
  const euros = await brokerage.group(office, { currency: 'EUR', stopOutPct: '50' });
  await owe(brokerage, await brokerage.account(euros), '4000');
  const covered = await brokerage.account(group);
  await owe(brokerage, covered, '50');
  await admin.post(covered, 'credit_in', '50');
  await feed.open(await brokerage.account(group), { price: '1.103' });
  const stopped = await brokerage.account(euros);
  await admin.post(stopped, 'deposit', '500');
  await feed.open(stopped);

  const totals = {
    counts: { 'stop-out': 1, call: 1, near: 0, unknown: 0, negative: 2 },
    ...{ currency: 'USD', belowZero: 3, uncovered: '8800.00', owed: '8500.00' },
  };
  const debtors = [
    { state: 'negative', equity: '-4000.00', currency: 'EUR', depositToEndCall: null },
    { state: 'negative', equity: '-4100.00', currency: 'USD' },
  ];
  expect(await admin.call('getMarginWatch')).toMatchObject({
    ...totals,
    rows: [
      { state: 'stop-out', marginLevelPct: '50.00' },
      { state: 'call', equity: '-300.00' },
      ...debtors,
    ],
  });
  expect(await admin.call('getMarginWatch', { state: 'negative' })).toMatchObject({
    ...totals,
    rows: debtors,
  });
  expect(await admin.call('getMarginWatch', { countsOnly: true })).toMatchObject({
    ...totals,
    rows: [],
  });
});

test('a batch brings each equity to 0, and goes to the trading server', async ({ brokerage }) => {
  const { admin } = brokerage;
  const { office, group, account } = await deskInDebt(brokerage);
  const credited = await brokerage.account(group);
  await owe(brokerage, credited, '300');
  await admin.post(credited, 'credit_in', '100');

  const { run } = await prepare(admin, office, [account, '4100'], [credited, '200']);
  expect(await balanceOf(brokerage, account)).toBe(-410000);
  while ((await run()).done < 2);
  expect(await run()).toMatchObject({ done: 2, refused: 0 });
  expect([await balanceOf(brokerage, account), await balanceOf(brokerage, credited)]).toEqual([
    0, -10000,
  ]);
  expect(await admin.call('getMarginWatch')).toMatchObject({ rows: [], uncovered: '0.00' });
  expect(await brokerage.list('deliveries', { accountId: account.id })).toMatchObject([
    { state: 'waiting' },
  ]);
});

test('two administrators at once write a debt off once', async ({ brokerage }) => {
  const { office, account } = await deskInDebt(brokerage);
  const admins = [brokerage.admin, await brokerage.dealer([], { role: 'admin' })];
  const jobs = await Promise.all(admins.map((one) => prepare(one, office, [account, '4100'])));
  const results = await Promise.all(jobs.map(({ run }) => run()));
  expect(results.flatMap(reasonsIn)).toEqual(['debt-changed']);
  expect(await balanceOf(brokerage, account)).toBe(0);
});

const CHANGES = [
  ['a payment', 'debt-changed', ({ admin }, account) => admin.post(account, 'deposit', '100')],
  ['a new position', 'debt-changed', ({ feed }, account) => feed.open(account)],
  ['a held event', 'events-held', ({ feed }, account) => feed.open(account, { symbol: 'COCOA' })],
] as const;

test.for(CHANGES)(
  'after %s, a write-off is left as %s',
  async ([, reason, change], { brokerage }) => {
    const { office, account } = await deskInDebt(brokerage);
    const { run } = await prepare(brokerage.admin, office, [account, '4100']);
    await change(brokerage, account);
    expect(reasonsIn(await run())).toEqual([reason]);
    expect(await brokerage.list('moneyTransactions', { type: 'adjustment' })).toEqual([]);
  },
);

test('a debt that its trading server does not show is written off only knowingly', async ({
  brokerage,
}) => {
  const { admin, feed } = brokerage;
  const { office, group, account } = await deskInDebt(brokerage);
  const charged = await brokerage.account(group, { source: feed.source });
  const { id: posting } = await owe(brokerage, charged, '300');
  await feed.send({ wantPostings: true });
  await feed.events(
    { kind: 'ack', posting, accepted: false, reason: 'No money' },
    { kind: 'balance', account: account.number, balance: '0', credit: '0' },
  );

  const { id, run } = await prepare(admin, office, [account, '4100'], [charged, '300']);
  while ((await run()).done < 2);
  expect((await run()).left.map(({ refusal }) => refusal.risks)).toEqual([
    ['server-differs'],
    ['rejected-postings'],
  ]);
  await admin.call('postLeftRow', { id, row: 2, acknowledgeRisk: ['rejected-postings'] });
  expect(await balanceOf(brokerage, account)).toBe(-410000);
  expect(await balanceOf(brokerage, charged)).toBe(0);
});

test('one that waits for approval is checked again then', async ({ brokerage }) => {
  const { admin } = brokerage;
  const second = await brokerage.dealer([], { role: 'admin' });
  const { office, account } = await deskInDebt(brokerage, { office: { approvalAbove: '1000' } });
  expect(await (await prepare(admin, office, [account, '4100'])).run()).toMatchObject({ held: 1 });
  const again = await prepare(admin, office, [account, '4100']);
  expect((await again.run()).left).toMatchObject([{ refusal: { risks: ['possible-duplicate'] } }]);
  await admin.call('postLeftRow', { id: again.id, row: 1, acknowledgeRisk: true });

  const [one, other] = await brokerage.list('approvals', { state: 'pending' });
  await decide(second, one);
  await expect(decide(second, other, true, { acknowledgeRisk: true })).rejects.toThrow(
    'debt-changed',
  );
  expect(await balanceOf(brokerage, account)).toBe(0);
});

test('a write-off keeps to one office, and to the limit of a transaction', async ({
  brokerage,
}) => {
  const { admin } = brokerage;
  const { office, account } = await deskInDebt(brokerage);
  await expect(prepare(admin, await brokerage.office(), [account, '4100'])).rejects.toThrow(
    'invalid-input',
  );
  await owe(brokerage, account, '10000000');
  expect(reasonsIn(await (await prepare(admin, office, [account, '10004100'])).run())).toEqual([
    'debt-changed',
  ]);
  await (await prepare(admin, office, [account, '10000000'])).run();
  expect(await balanceOf(brokerage, account)).toBe(-410000);
});

test('every breakdown can be sorted smallest first', async ({ brokerage }) => {
  const { admin, feed } = brokerage;
  const { group } = await deskInDebt(brokerage);
  const winner = await brokerage.account(group);
  await brokerage.account(group);
  await feed.close(await feed.open(winner), '70');
  await feed.open(winner);
  const numbersBy = async (figure) =>
    (await admin.call('getBreakdown', { figure, smallestFirst: true })).rows.map(
      ({ number }) => number,
    );
  for (const figure of ['balance', 'equity', 'settledPl', 'openPositions'])
    expect(await numbersBy(figure), figure).toEqual([100001, 100003, 100002]);
});
