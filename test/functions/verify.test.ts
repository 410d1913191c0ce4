import { FieldValue } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { entryIdOf } from '@/functions/src/database/ids';
import { rebuildTotals } from '@/functions/src/verify/rebuild';
import { test } from '../support/serverTest';
import { differencesIn, verifyWhole } from '../support/verify';
import { byHand, longHistory, tradedDesk } from './tradedBooks';

// Short steps put a step's end inside every kind of figure, with few rows.
vi.mock('@/functions/src/verify/stepSize', () => ({ STEP_SIZE: 40 }));

test('empty books are right', async ({ brokerage }) => {
  const { pages, differences } = await verifyWhole(brokerage.admin);
  expect(differences).toEqual([]);
  expect(pages.at(-1)).toMatchObject({ done: 0, total: 0 });
});

test('a balance altered by hand is found, and only its account is named', async ({ brokerage }) => {
  const { account } = await tradedDesk(brokerage);
  expect(await differencesIn(brokerage)).toEqual([]);

  await byHand(brokerage, 'accounts', account.id).update({ balanceMinor: 51235 });
  expect(await differencesIn(brokerage)).toEqual([
    {
      subject: { kind: 'account', id: account.id, number: 100001 },
      figure: 'balance',
      day: null,
      leg: null,
      currency: 'USD',
      stored: '512.35',
      recomputed: '512.34',
    },
  ]);
});

test('an altered running total, leg and day total each name their group', async ({ brokerage }) => {
  const { group } = await tradedDesk(brokerage);
  const totals = `${group.id}_live`;
  const [{ closedDay: day }] = await brokerage.list('positions', { status: 'closed' });
  const { legs } = await brokerage.read('runningTotals', `${totals}_source-live-1`);
  await byHand(brokerage, 'runningTotals', `${totals}_desk`).update({ creditMinor: 0 });
  await byHand(brokerage, 'runningTotals', `${totals}_source-live-1`).update({
    legs: legs.replace('1.5', '1.6'),
  });
  await byHand(brokerage, 'subledgerMonths', `${totals}_source-live-1_${day.slice(0, 7)}`).update({
    [`days.${day}.settledPl`]: 1,
  });

  const subject = { kind: 'group', id: group.id, name: 'Standard', officeCode: 'LDN' };
  const leg = { symbol: 'EURUSD', side: 'buy' };
  expect(await differencesIn(brokerage)).toMatchObject([
    { subject, figure: 'credit', stored: '0.00', recomputed: '40.00' },
    { subject, figure: 'lots', leg, currency: null, stored: '1.6', recomputed: '1.5' },
    { subject, figure: 'settledPl', day, stored: '0.01', recomputed: '12.34' },
  ]);
});

test.for([
  ['amountMinor', 'amount'],
  ['change.balanceMinor', 'balance'],
])(
  "a transaction's %s altered by hand is found until it is put right",
  async ([field, figure], { brokerage }) => {
    await tradedDesk(brokerage);
    const [deposit] = await brokerage.list('moneyTransactions', { type: 'deposit' });
    await byHand(brokerage, 'moneyTransactions', deposit.id).update({ [field]: 500.5 });
    const found = [
      {
        subject: { number: 100001 },
        figure,
        day: deposit.day,
        stored: '5.005',
        recomputed: '500.00',
      },
    ];
    expect(await differencesIn(brokerage)).toMatchObject(found);
    expect(await differencesIn(brokerage)).toMatchObject(found);

    expect(await rebuildTotals(brokerage.server)).toEqual([]);
    expect(await brokerage.read('moneyTransactions', deposit.id)).toEqual(deposit);
  },
);

test('a transaction with no entry, and an altered position, are named and left alone', async ({
  brokerage,
}) => {
  await tradedDesk(brokerage);
  const [deposit] = await brokerage.list('moneyTransactions', { type: 'deposit' });
  const [position] = await brokerage.list('positions', { status: 'open' });
  await byHand(brokerage, 'moneyTransactions', 'copy').set(deposit);
  await byHand(brokerage, 'positions', position.id).update({ volume: '7' });
  expect(await rebuildTotals(brokerage.server)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ figure: 'lots', stored: '7', recomputed: '1.5' }),
      expect.objectContaining({ figure: 'amount', stored: '500.00', recomputed: '0.00' }),
    ]),
  );
  expect(await brokerage.read('moneyTransactions', 'copy')).toEqual(deposit);
});

test.for(['[{', '[]', null, FieldValue.delete()])(
  'legs that read %j are found',
  async (legs, { brokerage }) => {
    const { account } = await brokerage.desk();
    await byHand(brokerage, 'accounts', account.id).update({ legs });
    expect(await differencesIn(brokerage)).toMatchObject([
      { figure: 'legs', stored: 'unreadable' },
    ]);
    expect(await rebuildTotals(brokerage.server)).toEqual([]);
    expect(await differencesIn(brokerage)).toEqual([]);
  },
);

test.for([
  ['altered', (entry) => entry.update({ 'change.balanceMinor': 1 })],
  ['removed', (entry) => entry.delete()],
])(
  'an entry that was %s is named, and nothing is rebuilt from it',
  async ([, spoil], { brokerage }) => {
    const { account } = await tradedDesk(brokerage);
    await spoil(byHand(brokerage, 'logEvents', entryIdOf(account.id, 2)));
    const [first] = await rebuildTotals(brokerage.server);
    expect(first).toMatchObject({
      subject: { id: account.id },
      figure: 'journal',
      recomputed: '1',
    });
    expect(await brokerage.admin.call('getStatus')).toMatchObject({ balance: '512.34' });
  },
);

test('a check reads no entry twice, unless it is asked to start again', async ({ brokerage }) => {
  const { account } = await tradedDesk(brokerage);
  expect(await differencesIn(brokerage)).toEqual([]);
  await byHand(brokerage, 'logEvents', entryIdOf(account.id, 2)).delete();
  await brokerage.admin.post(account, 'deposit', '1');
  expect(await differencesIn(brokerage)).toEqual([]);

  const { rows } = await brokerage.admin.call('verifyBooks', { fromStart: true });
  expect(rows[0]).toMatchObject({ figure: 'journal' });
});

test('a check reports progress, and goes on days later, while trading goes on', async ({
  brokerage,
}) => {
  const { account } = await longHistory(brokerage);
  const { pages, differences } = await verifyWhole(brokerage.admin, async () => {
    brokerage.setClock(brokerage.server.nowMs() + 9 * 86_400_000);
    await brokerage.admin.post(account, 'deposit', '1');
    await brokerage.feed.open(account);
  });

  expect(differences).toEqual([]);
  expect(pages.length).toBeGreaterThan(3);
  const progress = pages.map(({ done }) => done);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(pages.at(-1)).toMatchObject({ done: 2, total: 2 });
});

test('two checks at once both find the same difference', async ({ brokerage }) => {
  const { account } = await tradedDesk(brokerage);
  await byHand(brokerage, 'accounts', account.id).update({ balanceMinor: 1 });
  const found = await Promise.all([differencesIn(brokerage), differencesIn(brokerage)]);
  expect(found).toMatchObject([[{ stored: '0.01' }], [{ stored: '0.01' }]]);
});

test('a difference is found once, wherever the pages end', async ({ brokerage }) => {
  await longHistory(brokerage);
  const accounts = await brokerage.list('accounts');
  for (const { id } of accounts)
    await byHand(brokerage, 'accounts', id).update({ creditMinor: FieldValue.increment(1) });

  const named = (await differencesIn(brokerage)).map(({ subject }) => subject.number);
  expect(named.sort()).toEqual(accounts.map(({ number }) => number).sort());
});
