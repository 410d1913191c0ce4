import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { reasonOf, refusalOf, test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { balanceOf, endsOf, moneyEvent } from './scenes';

const ON_SERVERS = { from: { source: 'live-1' }, to: { source: 'live-1' } };

/** One client's two accounts, the first of which holds 1,000 USD. */
async function twoAccounts(brokerage, { currency = 'USD', ...fields } = {}) {
  const { admin, feed } = brokerage;
  const {
    office,
    group,
    client,
    account: from,
  } = await brokerage.desk({ office: fields.office, account: fields.from });
  const other = currency === 'USD' ? group : await brokerage.group(office, { currency });
  const to = await brokerage.account(other, { clientId: client.id, ...fields.to });
  await feed.events(moneyEvent(from, '1000'));
  const ids = { fromAccountId: from.id, toAccountId: to.id };
  const offers = async () => (await feed.send({ wantPostings: true })).body.postings;
  return {
    ...{ office, group, from, to },
    transfer: (amount, rest = {}, person = admin) =>
      person.call('transferMoney', { ...ids, amount, idempotencyKey: randomUUID(), ...rest }),
    reverse: ({ id }) => admin.call('reverseTransaction', { id, acknowledgeRisk: true }),
    balances: () => Promise.all([from, to].map((account) => balanceOf(brokerage, account))),
    offered: async () =>
      (await offers()).map(({ account, balanceChange }) => `${account} ${balanceChange}`),
    async answer(accepted) {
      const [{ id: posting }] = await offers();
      await feed.events({ kind: 'ack', posting, accepted });
    },
  };
}

describe.concurrent('a transfer', () => {
  test('books both sides once, as neither deposit nor withdrawal', async ({ brokerage }) => {
    const { admin } = brokerage;
    const { from, transfer, balances } = await twoAccounts(brokerage);
    const key = { idempotencyKey: 'k' };
    const result = await transfer('300', key);

    expect(result).toMatchObject({
      outcome: 'posted',
      balance: '700.00',
      received: '300.00',
      receipt: '100001-3',
    });
    expect(await transfer('300.0', key)).toEqual(result);
    expect(await admin.call('resolvePosting', key)).toEqual(result);
    expect(await reasonOf(transfer('301', key))).toBe('key-reused');
    expect((await refusalOf(transfer('300'))).risks).toEqual(['possible-duplicate']);
    expect(await balances()).toEqual([70000, 30000]);
    for (const [request, transfers] of [
      [{ report: 'account-statement', accountId: from.id }, '-300.00'],
      [{ report: 'transactions', accountId: from.id }, '-300.00'],
      [{ report: 'office-summary' }, '0.00'],
    ]) {
      const { totals } = await admin.call('runReport', request);
      expect(totals).toMatchObject({ deposit: '1000.00', withdrawal: '0.00', transfers });
    }
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('is checked as a withdrawal, between accounts of one client and type', async ({
    brokerage,
  }) => {
    const { admin } = brokerage;
    const { group, from, to, transfer, balances } = await twoAccounts(brokerage);
    const strangers = await brokerage.account(group);
    const demo = await brokerage.account(group, { clientId: from.clientId, type: 'demo' });

    for (const { id: toAccountId } of [from, strangers, demo])
      expect((await refusalOf(transfer('1', { toAccountId }))).fields).toEqual({
        toAccountId: 'other-owner',
      });
    for (const amount of ['0', '-5', '1.001'])
      expect(await reasonOf(transfer(amount))).toBe('invalid-amount');
    expect(await reasonOf(transfer('0', {}, await brokerage.dealer()))).toBe('not-allowed');
    expect(await reasonOf(transfer('1000.01'))).toBe('insufficient-funds');
    await admin.edit('accounts', to, { status: 'disabled' });
    expect(await reasonOf(transfer('1'))).toBe('account-disabled');
    expect(await balances()).toEqual([100000, 0]);
  });

  test('cannot overdraw by racing another', async ({ brokerage }) => {
    const { transfer, balances } = await twoAccounts(brokerage);
    expect(await endsOf([transfer('600'), transfer('600')])).toEqual([
      'insufficient-funds',
      'posted',
    ]);
    expect(await balances()).toEqual([40000, 60000]);
  });

  test('converts at a fresh mid, half away from zero, and is reversed at the same', async ({
    brokerage,
  }) => {
    const { feed } = brokerage;
    const { transfer, reverse, balances } = await twoAccounts(brokerage, { currency: 'JPY' });
    expect(await reasonOf(transfer('1'))).toBe('rate-unavailable');
    await feed.symbols('USDJPY');
    await feed.quote({ USDJPY: ['150.400', '150.600'] });
    const paid = await transfer('1');
    expect(paid.received).toBe('151');

    brokerage.setClock(Date.now() + 301_000);
    expect(await reasonOf(transfer('2'))).toBe('rate-unavailable');
    const [received] = await brokerage.list('moneyTransactions', { rate: '150.5' });
    expect(await endsOf([reverse(paid), reverse(received)])).toEqual([
      'already-reversed',
      'posted',
    ]);
    expect(await balances()).toEqual([100000, 0]);
    expect(await differencesIn(brokerage)).toEqual([]);
  });

  test('counts as leaving, and is approved at a fresh rate', async ({ brokerage }) => {
    const { admin, feed } = brokerage;
    await brokerage.dealer([], { role: 'admin' });
    const { office, from, to, transfer, balances } = await twoAccounts(brokerage, {
      currency: 'EUR',
      office: { approvalAbove: '500' },
    });
    const dealer = await brokerage.dealer([office]);
    await feed.symbols('EURUSD');
    await feed.quote({ EURUSD: '1.25000' });
    expect((await transfer('300', {}, dealer)).received).toBe('240.00');
    expect((await dealer.post(from, 'withdrawal', '201')).outcome).toBe('awaiting-approval');
    const { id, outcome } = await transfer('400', {}, dealer);
    expect(outcome).toBe('awaiting-approval');

    await feed.events(moneyEvent(to, '240', { type: 'withdrawal' }));
    expect((await refusalOf(admin.call('deleteAccount', to))).unfinished).toEqual(['requests']);
    await feed.quote({ EURUSD: '1.60000' });
    expect((await admin.call('decideApproval', { id, approve: true })).received).toBe('250.00');
    expect(await balances()).toEqual([30000, 25000]);
  });

  test('by a dealer waits if it would leave equity below 0', async ({ brokerage }) => {
    const { feed } = brokerage;
    const { office, from, transfer } = await twoAccounts(brokerage);
    await feed.symbols('EURUSD');
    await feed.quote({ EURUSD: '1.02000' });
    await feed.open(from, { volume: '0.1' });
    const result = await transfer(
      '800',
      { acknowledgeRisk: true },
      await brokerage.dealer([office]),
    );
    expect(result.outcome).toBe('awaiting-approval');
  });
});

describe.concurrent('the trading system', () => {
  test('is offered the paying side first, in a reversal too', async ({ brokerage }) => {
    const { transfer, reverse, offered, answer } = await twoAccounts(brokerage, ON_SERVERS);
    const paid = await transfer('300');
    expect(await offered()).toEqual(['100001 -300.00']);
    await answer(true);
    expect(await offered()).toEqual(['100002 300.00']);

    await reverse(paid);
    for (const next of ['100002 300.00', '100002 -300.00', '100001 300.00']) {
      expect(await offered()).toEqual([next]);
      await answer(true);
    }
    expect(await offered()).toEqual([]);
  });

  test('is offered the receiving side at once where the payer has no server', async ({
    brokerage,
  }) => {
    const { transfer, offered } = await twoAccounts(brokerage, { to: ON_SERVERS.to });
    await transfer('300');
    expect(await offered()).toEqual(['100002 300.00']);
  });

  test('is offered nothing of one that is reversed in time', async ({ brokerage }) => {
    const { transfer, reverse } = await twoAccounts(brokerage, ON_SERVERS);
    await reverse(await transfer('300'));
    expect(await brokerage.list('deliveries', { state: 'cancelled' })).toHaveLength(4);
  });

  test.for([
    ['paying', [false], []],
    ['receiving', [true, false], ['100001 300.00']],
  ])(
    'that rejects the %s side puts both accounts at risk',
    async ([, answers, owed], { brokerage }) => {
      const { from, to, transfer, reverse, offered, answer } = await twoAccounts(
        brokerage,
        ON_SERVERS,
      );
      const withdraw = (account) => brokerage.admin.post(account, 'withdrawal', '1');
      const paid = await transfer('300');
      for (const accepted of answers) await answer(accepted);

      expect(await offered()).toEqual([]);
      for (const account of [from, to])
        expect((await refusalOf(withdraw(account))).risks).toEqual(['rejected-postings']);
      await reverse(paid);
      expect(await offered()).toEqual(owed);
      expect((await withdraw(from)).balance).toBe('999.00');
    },
  );
});
