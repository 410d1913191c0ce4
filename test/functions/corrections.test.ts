import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { test } from '../support/serverTest';
import { moneyEvent, tradingDesk } from './scenes';
import { closeEvent, openEvent } from '../support/feedEvents';
import { apply, expectBooks, reasonsOf } from './serverScenes';

const amend = (of, figures) => ({ kind: 'amend', of, ...figures });
const cancel = (of) => ({ kind: 'cancel', of });
const PAST = '2024-03-04';

describe.concurrent('a correction', () => {
  test('of a close adds the difference on its own day, and edits no entry', async ({
    brokerage,
  }) => {
    const { ticket } = await tradingDesk(brokerage);
    await apply(brokerage, closeEvent(ticket, '500', { swap: '-2', time: `${PAST}T10:00:00Z` }));
    const [close] = await brokerage.list('logEvents', { kind: 'position_close' });
    const figures = { settledPl: '100', price: '1.101', swap: '-3' };
    await apply(brokerage, amend(2, figures), amend(2, figures));

    await expectBooks(brokerage, { settledPl: '100.00', balance: '5100.00' });
    const settled = async (range) => (await brokerage.admin.call('getStatus', range)).settledPl;
    expect([await settled({ from: PAST, to: PAST }), await settled({})]).toEqual([
      '500.00',
      '-400.00',
    ]);
    expect(await brokerage.read('logEvents', close.id)).toEqual(close);
    expect(await brokerage.list('logEvents', { linkedId: close.id })).toMatchObject([
      { kind: 'position_close', amountMinor: -40000, trade: { price: '1.101', swapMinor: -100 } },
    ]);
    expect(await brokerage.list('positions')).toMatchObject([
      { settledPlMinor: 10000, closePrice: '1.101', swapMinor: -300 },
    ]);
  });

  test('of money or a charge counts in the same total, and cancels it as amended, once', async ({
    brokerage,
  }) => {
    const { account } = await brokerage.desk();
    const fee = { kind: 'charge', account: account.number, category: 'fee', amount: '-9' };
    await apply(
      brokerage,
      moneyEvent(account, '500', { type: 'withdrawal' }),
      moneyEvent(account, '70', { type: 'credit_in' }),
      fee,
      amend(1, { amount: '50' }),
      amend(2, { amount: '80' }),
    );
    await apply(brokerage, amend(3, { amount: '-4' }), cancel(2));
    expect(reasonsOf(await brokerage.feed.events(cancel(2), amend(2, { amount: '1' })))).toEqual([
      'already-cancelled',
      'already-cancelled',
    ]);

    await expectBooks(brokerage, { balance: '-54.00', credit: '0.00' });
    for (const [report, count] of Object.entries({ 'account-statement': 7, transactions: 5 })) {
      const table = await brokerage.admin.call('runReport', { report, accountId: account.id });
      expect(table.totals).toMatchObject({ withdrawal: '-50.00', credit_in: '0.00' });
      expect([table.rowCount, new Set(table.rows.map(({ id }) => id)).size]).toEqual([
        count,
        count,
      ]);
    }
  });

  test('that cancels a close opens its lots again, with their accrual', async ({ brokerage }) => {
    const { ticket: position } = await tradingDesk(brokerage);
    await apply(
      brokerage,
      { kind: 'accrual', position, amount: '-10' },
      closeEvent(position, '30', { volume: '0.3' }),
      closeEvent(position, '70'),
    );
    await apply(brokerage, cancel(3));
    await expectBooks(brokerage, { settledPl: '70.00', floatingPl: '-3.00', openPositions: 1 });

    await apply(brokerage, amend(4, { settledPl: '7' }), closeEvent(position, '3'));
    await expectBooks(brokerage, { settledPl: '10.00', openPositions: 0 });
    await apply(brokerage, cancel(4), cancel(7));
    await expectBooks(brokerage, { settledPl: '0.00', floatingPl: '-10.00', openPositions: 1 });
    expect(await brokerage.list('positions', { status: 'closed' })).toEqual([]);
  });

  test('of an open or an increase moves the mean price, unless a close has followed', async ({
    brokerage,
  }) => {
    const { account, ticket: position } = await tradingDesk(brokerage);
    await apply(
      brokerage,
      { kind: 'increase', position, volume: '2', price: '1.2' },
      amend(1, { price: '1.09' }),
      amend(2, { price: '1.08' }),
    );
    await expectBooks(brokerage, { floatingPl: '5000.00' });

    const late = [closeEvent(position, '1', { volume: '1' }), amend(1, { price: '1' }), cancel(2)];
    expect(reasonsOf(await brokerage.feed.events(...late))).toEqual([
      'already-closed',
      'already-closed',
    ]);
    await apply(brokerage, cancel(5), cancel(1));
    await expectBooks(brokerage, { floatingPl: '4000.00', openPositions: 1 });
    await apply(brokerage, { kind: 'accrual', position, amount: '-1' }, cancel(2));
    await expectBooks(brokerage, { equity: '5000.00', openPositions: 0 });

    await apply(brokerage, openEvent({ account: account.number }, position, { side: 'sell' }));
    await expectBooks(brokerage, { equity: '5000.00', openPositions: 1 });
  });

  test('of a held event tries it again with what waited for it, or ends it', async ({
    brokerage,
  }) => {
    const { account } = await tradingDesk(brokerage);
    await brokerage.feed.events(
      openEvent({ account: account.number }, 'p', { price: '0' }),
      closeEvent('p', '25', { volume: '0.5' }),
      moneyEvent(account, '0.001'),
    );
    const corrections = [amend(2, { price: '1.1' }), cancel(4), amend(5, { amount: '0.01' })];
    const reply = await brokerage.feed.events(moneyEvent(account, '0.011'), ...corrections);
    expect(reply.body.held).toEqual([{ seq: 5, reason: 'invalid-amount' }]);
    await expectBooks(brokerage, { balance: '5025.01', openPositions: 2, heldEvents: 0 });
  });

  test('is held where it names no such event, or a figure that the event lacks', async ({
    brokerage,
  }) => {
    const { ticket: position } = await tradingDesk(brokerage);
    const reply = await brokerage.feed.events(
      { kind: 'accrual', position, amount: '-1' },
      cancel(2),
      cancel(99),
      amend(1, { price: '1.2', commission: '-7' }),
      amend(1, {}),
    );
    expect(reasonsOf(reply)).toEqual([
      'unknown-event',
      'unknown-event',
      'invalid-value',
      'invalid-value',
    ]);
    expect(reasonsOf(await brokerage.otherFeed('live-2').events(cancel(1)))).toEqual([
      'unknown-event',
    ]);
    await expectBooks(brokerage, { equity: '4999.00', openPositions: 1 });
  });

  test('in any mix keeps the books whole, and cancelling all leaves nothing', async ({
    brokerage,
  }) => {
    const { account } = await tradingDesk(brokerage);
    const volume = fc.constantFrom('0.1', '0.3', '1');
    const price = fc.constantFrom('1.1', '1.23457', '0.9');
    const amount = fc.constantFrom('-0.01', '10', '-33.33');
    const kind = fc.constant;
    const open = openEvent({ account: account.number }, '');
    const anyEvent = fc.oneof(
      fc.constant(open),
      fc.record({ kind: kind('increase'), volume, price }),
      fc.record({ kind: kind('accrual'), amount }),
      fc.record({
        kind: kind('close'),
        price,
        settledPl: amount,
        volume: fc.option(volume),
      }),
      fc.record({ kind: kind('amend'), back: fc.nat(6), price }),
      fc.record({ kind: kind('amend'), back: fc.nat(6), settledPl: amount }),
      fc.record({ kind: kind('cancel'), back: fc.nat(12) }),
    );
    const events = fc.sample(anyEvent, { seed: 16, numRuns: 240 }).map((event, index) => ({
      ...(index % 12 === 0 ? open : event),
      position: String(Math.floor(index / 12)),
      of: index + 1 - event.back,
    }));
    await brokerage.feed.events(...events.slice(0, 120));
    await brokerage.feed.events(...events.slice(120));
    expect((await brokerage.list('logEvents', { type: 'correction' })).length).toBeGreaterThan(10);
    await expectBooks(brokerage, {});

    await brokerage.feed.events(...events.map((_, index) => cancel(241 - index)), cancel(1));
    await expectBooks(brokerage, { equity: '5000.00', settledPl: '0.00', openPositions: 0 });
    expect((await brokerage.read('accounts', account.id)).legs).toBe('');
  });
});
