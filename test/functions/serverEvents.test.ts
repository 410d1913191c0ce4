import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';
import { moneyEvent, tradingDesk } from './scenes';
import { closeEvent, openEvent } from '../support/feedEvents';
import { apply, expectBooks, reasonsOf } from './serverScenes';

const OIL = { symbol: 'WTI', quoteCurrency: 'USD', digits: 2, contractSize: 1000, margin: 'cfd' };

describe.concurrent('a trading server’s events', () => {
  test('add lots to a netted position, at a mean price that loses nothing', async ({
    brokerage,
  }) => {
    const { ticket: position } = await tradingDesk(brokerage);
    await apply(brokerage, { kind: 'increase', position, volume: '2000000', price: '1.2' });
    await expectBooks(brokerage, { floatingPl: '-20000000000.00', openPositions: 1 });
    expect(await brokerage.list('positions')).toMatchObject([
      { volume: '2000001', openPrice: '1.19999995' },
    ]);

    await apply(brokerage, closeEvent(position, '0', { volume: '666667' }));
    await expectBooks(brokerage, { floatingPl: '-13333333333.33', openPositions: 1 });
    await apply(brokerage, closeEvent(position, '0'));
    expect(await brokerage.list('accounts')).toMatchObject([{ legs: '', openPositions: 0 }]);
  });

  test('set what a position has accrued, of which a partial close takes its share', async ({
    brokerage,
  }) => {
    const { ticket: position } = await tradingDesk(brokerage);
    const accrual = (amount) => ({ kind: 'accrual', position, amount });
    await apply(brokerage, accrual('-100'), accrual('-150.01'), accrual('-150.01'));
    await expectBooks(brokerage, { balance: '5000.00', equity: '4849.99' });
    const entries = await brokerage.list('logEvents', { kind: 'accrual' });
    expect(entries.map(({ createdAt }) => createdAt)).toEqual([undefined, undefined]);

    const items = { swap: '-75', commission: '-3.5', reason: 'stop-loss' };
    await apply(brokerage, closeEvent(position, '-78.5', { volume: '0.5', ...items }));
    await expectBooks(brokerage, { settledPl: '-78.50', floatingPl: '-75.00' });
    const stored = { swapMinor: -7500, commissionMinor: -350, reason: 'stop-loss' };
    expect(await brokerage.list('positions', { status: 'closed' })).toMatchObject([stored]);
    expect(await brokerage.list('logEvents', { kind: 'position_close' })).toMatchObject([
      { trade: stored },
    ]);
  });

  test('book charges, which reports show by themselves', async ({ brokerage }) => {
    const { account, ticket: position } = await tradingDesk(brokerage);
    const charge = { kind: 'charge', account: account.number };
    await apply(
      brokerage,
      { ...charge, category: 'commission', amount: '-7', position },
      { ...charge, category: 'dividend', amount: '12.34', position: 'unheard of' },
      { ...charge, category: 'interest', amount: '0.66', comment: 'December' },
    );
    await expectBooks(brokerage, { balance: '5006.00', settledPl: '0.00' });

    const run = (report, rest) => brokerage.admin.call('runReport', { report, ...rest });
    const totals = { deposit: '5000.00', charges: '6.00', closingBalance: '5006.00' };
    expect(await run('office-summary')).toMatchObject({ totals });
    expect(await run('account-statement', { accountId: account.id })).toMatchObject({
      totals,
      rowCount: 4,
      rows: [
        { type: 'deposit' },
        { type: 'charge', category: 'commission', ticket: position, balance: '4993.00' },
        { category: 'dividend', amount: '12.34' },
        { category: 'interest', comment: 'December', balance: '5006.00' },
      ],
    });
  });

  test('open a cfd below zero', async ({ brokerage }) => {
    const { account } = await brokerage.desk();
    await brokerage.feed.symbols(OIL);
    await brokerage.feed.quote({ WTI: '2' });
    await brokerage.feed.open(account, { symbol: 'WTI', price: '-37.63' });
    await expectBooks(brokerage, { floatingPl: '39630.00', heldEvents: 0 });
  });

  test('lose only the event with a value out of range, and a long comment’s end', async ({
    brokerage,
  }) => {
    const { account, ticket: position } = await tradingDesk(brokerage);
    const owner = { account: account.number };
    const values = [
      openEvent(owner, 'a', { volume: '0' }),
      openEvent(owner, 'b', { price: '-1' }),
      openEvent(owner, 'c', { side: 'long' }),
      openEvent(owner, 'x'.repeat(1_500_000)),
      { kind: 'increase', position, volume: '-1', price: '1' },
      closeEvent(position, '1', { reason: 'bored' }),
      moneyEvent(account, '1', { type: 'bonus' }),
      moneyEvent(account, '1', { time: '0001-01-01T00:00:00Z' }),
      moneyEvent(account, '1', { checkpoint: 'x'.repeat(201) }),
      { kind: 'charge', ...owner, category: 'tip', amount: '1' },
    ];
    const amounts = ['-1', '0.30000000000000004', '1'.repeat(17)].map((amount) =>
      moneyEvent(account, amount),
    );
    const sound = moneyEvent(account, '1', { comment: '😀'.repeat(501) });

    expect(reasonsOf(await brokerage.feed.events(...values, ...amounts, sound))).toEqual([
      ...values.map(() => 'invalid-value'),
      ...amounts.map(() => 'invalid-amount'),
    ]);
    expect(await brokerage.list('moneyTransactions', { dealerId: null })).toMatchObject([
      { comment: '😀'.repeat(500) },
    ]);
    await expectBooks(brokerage, { balance: '5001.00', openPositions: 1 });
  });

  test('compare positions exactly, and margin within 2%', async ({ brokerage }) => {
    const { account, ticket } = await tradingDesk(brokerage);
    const owner = { account: account.number };
    // The deposit has not reached the server.
    const balance = (rest) => ({ kind: 'balance', ...owner, balance: '0', credit: '0', ...rest });
    const mismatch = async () => (await brokerage.read('accounts', account.id)).mismatch;
    const lots = (position, volume) => ({ position, volume });

    await apply(brokerage, balance({ margin: '1121', positions: [lots(ticket, '1.00')] }));
    expect(await mismatch()).toBeNull();

    const differing = { margin: '2250', positions: [lots(ticket, '0.9'), lots('theirs', '2')] };
    await apply(brokerage, openEvent(owner, 'ours'), balance(differing), balance());
    expect(await mismatch()).toMatchObject({
      balanceMinor: 0,
      margin: { theirs: '2250.00', ours: '2200.00' },
      positions: {
        count: 3,
        first: [
          { ticket, theirs: '0.9', ours: '1' },
          { ticket: 'theirs', theirs: '2', ours: '0' },
          { ticket: 'ours', theirs: '0', ours: '1' },
        ],
      },
    });

    const closes = [ticket, 'ours'].map((position) => closeEvent(position, '0'));
    await apply(brokerage, ...closes, balance({ margin: '0', positions: [] }));
    expect(await mismatch()).toBeNull();
  });
});
