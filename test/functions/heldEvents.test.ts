import { describe, expect } from 'vitest';
import { reasonOf, test } from '../support/serverTest';
import { balanceOf, moneyEvent, times, tradingDesk } from './scenes';

const SOURCE = { source: 'live-1' };
const NOT_YET_OPENED = { number: 100002 };

describe.concurrent('an event that cannot be applied', () => {
  test('is held with its reason, books nothing and blocks nothing', async ({ brokerage }) => {
    const { account, ticket: position } = await tradingDesk(brokerage);
    const trade = { account: account.number, symbol: 'EURUSD', side: 'buy', volume: '1' };
    const open = { kind: 'open', position, price: '1', ...trade };
    const close = { kind: 'close', position, price: '1', settledPl: '1' };
    const cases = [
      [moneyEvent(NOT_YET_OPENED, '1'), 'unknown-account'],
      [moneyEvent(account, '0.001'), 'invalid-amount'],
      [moneyEvent(account, '9999999999999999'), 'invalid-amount'],
      [open, 'duplicate-position'],
      [{ ...open, position: 'new', symbol: 'eurusd' }, 'unknown-symbol'],
      [{ ...close, position: 'a/b' }, 'unknown-position'],
      [{ ...close, volume: '1.01' }, 'volume-too-large'],
      [{ ...close, settledPl: '0.001' }, 'invalid-amount'],
      [{ kind: 'ack', posting: 'a/b', accepted: true }, 'unknown-posting'],
    ];

    const events = [...cases.map(([event]) => event), moneyEvent(account, '1')];
    expect((await brokerage.feed.events(...events)).body.held).toEqual(
      cases.map(([, reason], index) => ({ seq: index + 2, reason })),
    );
    expect(await brokerage.admin.call('getStatus')).toMatchObject({
      equity: '5001.00',
      openPositions: 1,
      heldEvents: cases.length,
    });
  });

  test('warns its own office, or every office if its account is unknown', async ({ brokerage }) => {
    const { account } = await brokerage.desk();
    const outsider = await brokerage.dealer([await brokerage.office()]);
    await brokerage.feed.open(account);
    expect((await outsider.call('getStatus')).heldEvents).toBe(0);
    await brokerage.feed.open(NOT_YET_OPENED);
    expect((await outsider.call('getStatus')).heldEvents).toBe(1);
  });

  test('is retried in order, and once when retries race', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { group } = await brokerage.desk();
    await feed.close(await feed.open(NOT_YET_OPENED), '25');
    expect(await admin.call('retryHeldEvents', SOURCE)).toEqual({ applied: 0, stillHeld: 2 });

    const account = await brokerage.account(group);
    await feed.symbols('EURUSD');
    const retries = await Promise.all(times(2, () => admin.call('retryHeldEvents', SOURCE)));
    expect(retries.map(({ applied }) => applied).sort()).toEqual([0, 2]);
    expect(await admin.call('getStatus')).toMatchObject({ balance: '25.00', heldEvents: 0 });
    expect((await brokerage.read('accounts', account.id)).heldEvents).toBe(0);
  });

  test('is reached behind a page of others that stay held', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { group } = await brokerage.desk();
    const strays = times(100, () => moneyEvent({ number: 5 }, '1'));
    await feed.events(...strays, moneyEvent(NOT_YET_OPENED, '1'));
    await brokerage.account(group);

    const { next: afterSeq, stillHeld } = await admin.call('retryHeldEvents', SOURCE);
    expect(stillHeld).toBe(100);
    expect(await admin.call('retryHeldEvents', { ...SOURCE, afterSeq })).toEqual({
      applied: 1,
      stillHeld: 0,
    });
  });

  test('is dismissed for good, with a comment in the audit trail', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    const { group } = await brokerage.desk();
    await feed.events(moneyEvent(NOT_YET_OPENED, '1'));
    const [{ id }] = await brokerage.list('heldEvents');
    const dismiss = (comment) => admin.call('dismissHeldEvent', { id, comment });

    expect(await reasonOf(dismiss(' '))).toBe('comment-required');
    await dismiss('Not ours');
    expect(await reasonOf(dismiss('Again'))).toBe('already-decided');
    const account = await brokerage.account(group);
    await admin.call('retryHeldEvents', SOURCE);
    expect(await balanceOf(brokerage, account)).toBe(0);
    expect((await admin.call('getStatus')).heldEvents).toBe(0);
    expect(await brokerage.list('auditEntries', { subjectId: id })).toMatchObject([
      { action: 'dismiss', comment: 'Not ours' },
    ]);
  });
});
