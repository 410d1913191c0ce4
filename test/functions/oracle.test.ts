import { AggregateField } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { FIGURES } from '@/domain/status/totals';
import { assertSameRanking, assertSameStatus } from '../bench/baseline/agreement';
import { literalRanking, literalStatus } from '../bench/baseline/status';
import { ticketOf } from '../bench/book/activity';
import { seedBook } from '../bench/book/seed';
import { billed } from '../bench/frame/billing';
import { test } from '../support/serverTest';

async function everyRow(admin, request) {
  const { rows, next } = await admin.call('getBreakdown', request);
  return next ? [...rows, ...(await everyRow(admin, { ...request, cursor: next }))] : rows;
}

test('Status and its breakdowns equal a reading of every account and position', async ({
  brokerage,
}) => {
  const book = await seedBook(brokerage, 60, { withHistory: true, seed: 4_242_421 });
  const { admin, feed, accounts, offices, groups } = book;
  const demo = await book.account(groups[5], { type: 'demo' });
  await admin.post(demo, 'deposit', '900');
  await book.otherFeed('demo-1', { demo: true }).open(demo);
  await admin.post(await book.account(groups[9]), 'credit_in', '75');
  await book.account(groups[14]);
  await feed.close(ticketOf(accounts[1], 0), '-12', { volume: '0.005' });
  await admin.edit('accounts', accounts[0], { groupId: groups[2].id });

  const scopes = [
    {},
    { accountType: 'all', officeId: offices[1].id, ...book.historyRange },
    { groupId: groups[2].id },
  ];
  for (const scope of scopes) {
    assertSameStatus(await admin.call('getStatus', scope), await literalStatus(book.server, scope));
    const rank = await literalRanking(book.server, scope);
    for (const figure of FIGURES) {
      const rows = await everyRow(admin, { ...scope, figure });
      expect(rows).toHaveLength(rank(figure).length);
      assertSameRanking(rows, rank(figure));
    }
  }
});

test('Status leaves out what that reading finds no price or rate for', async ({ brokerage }) => {
  const book = await seedBook(brokerage, 5);
  await book.feed.symbols('USDMXN');
  await book.feed.open(book.accounts[3], { symbol: 'USDMXN' });
  const dinars = await book.group(book.offices[1], { name: 'Dinar', currency: 'KWD' });
  await book.admin.post(await book.account(dinars), 'deposit', '40');

  const literal = await literalStatus(book.server);
  expect(literal.missing).toEqual(['KWD/GBP', 'USDMXN']);
  assertSameStatus(await book.admin.call('getStatus'), literal);
});

test('the benchmarks count reads and writes as Firestore bills them', async ({ brokerage }) => {
  const { db } = brokerage.server;
  const things = db.collection('things');
  const [a, b, absent] = ['a', 'b', 'absent'].map((id) => things.doc(id));
  const inTransaction = async (transaction) => {
    await Promise.all([transaction.get(a), transaction.getAll(a, b), transaction.get(things)]);
    transaction.update(a, { size: 3 });
  };

  for (const [action, reads, writes] of [
    [() => Promise.all([a.set({ size: 1 }), b.create({ size: 2 })]), 0, 2],
    [() => a.get(), 1, 0],
    [() => db.getAll(a, b, absent), 3, 0],
    [() => things.select().get(), 2, 0],
    [() => things.where('size', '>', 9).get(), 1, 0],
    [() => things.aggregate({ sum: AggregateField.sum('size') }).get(), 1, 0],
    [() => db.runTransaction(inTransaction), 5, 1],
  ] as const) {
    expect(await billed(action), String(action)).toMatchObject({ reads, writes });
  }
});
