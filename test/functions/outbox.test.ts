import { describe, expect } from 'vitest';
import { reasonOf, test } from '../support/serverTest';

/** An account on `live-1`, with a deposit of 100 on its way there. */
async function linkedDesk(brokerage, link = { source: 'live-1', login: '77' }) {
  const { admin, feed, read } = brokerage;
  const { office, account } = await brokerage.desk({ account: link });
  const offers = async (from = feed) => (await from.send({ wantPostings: true })).body.postings;
  const difference = async () => (await read('accounts', account.id)).mismatch?.balanceMinor;
  return {
    admin,
    office,
    account,
    offers,
    difference,
    deposit: await admin.post(account, 'deposit', '100', { comment: 'Wire' }),
    offered: async () => (await offers()).map(({ id }) => id),
    ack: ({ id }, accepted, from = feed) =>
      from.events({ kind: 'ack', posting: id, accepted, reason: 'Market closed' }),
    async compare(balance) {
      await feed.events({ kind: 'balance', account: account.number, balance, credit: '0' });
      return difference();
    },
  };
}

describe.concurrent('a dealer’s posting', () => {
  test('is offered to its own source, oldest first, until acknowledged', async ({ brokerage }) => {
    const { admin, account, deposit, offers, offered, ack } = await linkedDesk(brokerage);
    const credit = await admin.post(account, 'credit_in', '5', { reference: 'Bonus 7' });
    const to = { account: 100001, login: '77', currency: 'USD' };
    expect(await offers()).toEqual([
      {
        id: deposit.id,
        ...to,
        type: 'deposit',
        balanceChange: '100.00',
        creditChange: '0.00',
        comment: 'Wire',
        receipt: deposit.receipt,
      },
      {
        id: credit.id,
        ...to,
        type: 'credit_in',
        balanceChange: '0.00',
        creditChange: '5.00',
        comment: '',
        receipt: credit.receipt,
        reference: 'Bonus 7',
      },
    ]);

    const other = brokerage.otherFeed('live-2');
    expect(await offers(other)).toEqual([]);
    expect((await ack(credit, true, other)).body.held).toMatchObject([
      { reason: 'unknown-posting' },
    ]);
    await ack(deposit, true);
    expect(await offered()).toEqual([credit.id]);
  });

  test('is offered with at most 99 others', async ({ brokerage }) => {
    const { admin, account, deposit, offered } = await linkedDesk(brokerage);
    const ids = [deposit.id];
    while (ids.length <= 100) ids.push((await admin.post(account, 'deposit', '1')).id);
    expect(await offered()).toEqual(ids.slice(0, 100));
  });

  test('waits for its account to be given a source', async ({ brokerage }) => {
    const { admin, account, deposit, offers } = await linkedDesk(brokerage, {});
    expect(await offers()).toEqual([]);
    await admin.edit('accounts', account, { source: 'live-1', login: '9' });
    expect(await offers()).toMatchObject([{ id: deposit.id, login: '9' }]);
  });

  test('stays booked when rejected, to be sent again or entered by hand', async ({ brokerage }) => {
    const { admin, deposit, offered, ack, compare } = await linkedDesk(brokerage);
    await ack(deposit, false);
    expect(await offered()).toEqual([]);
    expect(await brokerage.read('deliveries', deposit.id)).toMatchObject({
      state: 'rejected',
      rejection: 'Market closed',
    });

    await admin.call('resendPosting', deposit);
    expect(await offered()).toEqual([deposit.id]);
    await admin.call('markPostingEntered', deposit);
    expect(await offered()).toEqual([]);
    expect(await compare('100')).toBeUndefined();
    expect(await reasonOf(admin.call('resendPosting', deposit))).toBe('already-decided');
    expect(await brokerage.list('auditEntries', { subjectId: deposit.id })).toHaveLength(2);
  });
});

describe.concurrent('a reversal', () => {
  test('waits until its original is accepted', async ({ brokerage }) => {
    const { admin, deposit, offers, offered, ack } = await linkedDesk(brokerage);
    await offered();
    const reversal = await admin.call('reverseTransaction', deposit);
    expect(await offered()).toEqual([deposit.id]);
    expect((await ack(reversal, true)).body.held).toHaveLength(1);
    await ack(deposit, true);
    expect(await offers()).toMatchObject([{ id: reversal.id, balanceChange: '-100.00' }]);
  });

  test('is not sent, nor is its original, if that was never offered', async ({ brokerage }) => {
    const { admin, deposit, offered, ack, compare } = await linkedDesk(brokerage);
    await admin.call('reverseTransaction', deposit);
    expect(await offered()).toEqual([]);
    expect(await compare('0')).toBeUndefined();
    expect((await ack(deposit, true)).body.held).toMatchObject([{ reason: 'unknown-posting' }]);
  });

  test('is not sent to a server that the account gets later', async ({ brokerage }) => {
    const { admin, account, deposit, offered } = await linkedDesk(brokerage, {});
    await admin.call('reverseTransaction', deposit);
    await admin.edit('accounts', account, { source: 'live-1', login: '9' });
    expect(await offered()).toEqual([]);
  });

  test('is sent if its original was entered by hand', async ({ brokerage }) => {
    const { admin, deposit, offered } = await linkedDesk(brokerage);
    await admin.call('markPostingEntered', deposit);
    const reversal = await admin.call('reverseTransaction', deposit);
    expect(await offered()).toEqual([reversal.id]);
  });

  test('that races the first offer leaves both sent or neither', async ({ brokerage }) => {
    const { admin, deposit, offered, ack } = await linkedDesk(brokerage);
    const [reversal, first] = await Promise.all([
      admin.call('reverseTransaction', deposit),
      offered(),
    ]);
    if (first.length > 0) await ack(deposit, true);
    expect([[], [deposit.id, reversal.id]]).toContainEqual([...first, ...(await offered())]);
  });

  test.for(['before', 'after'])(
    'is not sent if made %s a rejection',
    async (when, { brokerage }) => {
      const { admin, deposit, offered, ack, compare } = await linkedDesk(brokerage);
      await offered();
      const reversal = { ...deposit, acknowledgeRisk: ['rejected-postings'] };
      const steps = [() => admin.call('reverseTransaction', reversal), () => ack(deposit, false)];
      for (const step of when === 'before' ? steps : steps.reverse()) await step();

      expect(await offered()).toEqual([]);
      expect(await compare('0')).toBeUndefined();
      expect(await reasonOf(admin.call('resendPosting', deposit))).toBe('already-decided');
    },
  );
});

describe.concurrent('the trading system’s balance', () => {
  test('is compared allowing for postings on their way, and never taken', async ({ brokerage }) => {
    const { admin, deposit, ack, compare } = await linkedDesk(brokerage);
    expect(await compare('0')).toBeUndefined();
    await ack(deposit, true);
    await ack(deposit, true);
    expect(await compare('97.50')).toBe(-250);
    expect((await admin.call('getStatus')).balance).toBe('100.00');
    expect(await compare('100')).toBeUndefined();
  });

  test('is met by an administrator’s book-only adjustment, which is not sent', async ({
    brokerage,
  }) => {
    const { admin, office, account, deposit, ...link } = await linkedDesk(brokerage);
    const settle = (person) =>
      person.post(account, 'adjustment', '-2.50', { comment: 'Swap', bookOnly: true });
    await link.compare('-2.50');

    expect(await reasonOf(settle(await brokerage.dealer([office])))).toBe('not-allowed');
    const adjustment = await settle(admin);
    expect(await link.difference()).toBeUndefined();
    await admin.call('reverseTransaction', adjustment);
    expect(await link.offered()).toEqual([deposit.id]);
  });

  test('stops differing once a late acknowledgement explains it', async ({ brokerage }) => {
    const { deposit, ack, compare, difference } = await linkedDesk(brokerage);
    expect(await compare('100')).toBe(10000);
    await ack(deposit, true);
    expect(await difference()).toBeUndefined();
  });

  test('stops differing once a held event explains it', async ({ brokerage }) => {
    const { feed } = brokerage;
    const { admin, account, compare, difference } = await linkedDesk(brokerage);
    await feed.close(await feed.open(account), '25');
    expect(await compare('25')).toBe(2500);
    await feed.symbols('EURUSD');
    await admin.call('retryHeldEvents', { source: feed.source });
    expect(await difference()).toBeUndefined();
  });
});
