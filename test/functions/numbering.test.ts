import { GrpcStatus } from 'firebase-admin/firestore';
import { describe, expect } from 'vitest';
import { eventSchema } from '@/domain/schemas/events';
import { digestOf } from '@/functions/src/feed/digests';
import { test } from '../support/serverTest';
import { tradingServer } from '../support/tradingServer';
import { withTransactions } from '../support/transactions';
import { moneyEvent, times } from './scenes';
import { expectBooks } from './serverScenes';

const time = '2024-03-04T10:00:00.000Z';

async function depositing(brokerage) {
  const { account } = await brokerage.desk();
  return {
    deposit: (seq, amount, rest = {}) => moneyEvent(account, amount, { seq, time, ...rest }),
    send: (...events) => brokerage.feed.send({ events }),
  };
}

describe.concurrent('a source’s numbering', () => {
  test.for([2, 1200])(
    'cannot restart after %i events, one from the future',
    async (count, { brokerage }) => {
      const { deposit, send } = await depositing(brokerage);
      const ahead = new Date(Date.now() + 3 * 3_600_000).toISOString();
      const fillers = times(count - 1, (n) => ({
        ...deposit(n + 2, '0'),
        ...{ kind: 'balance', balance: '1', credit: '0' },
      }));
      const events = [deposit(1, '1', { time: ahead }), ...fillers];
      await send(...events);

      const now = { time: new Date().toISOString() };
      const restarted = await send(deposit(1, '20', now), deposit(2, '30', now));
      expect(restarted).toEqual({ status: 422, body: { nextSeq: count + 1 } });
      expect((await send(...events)).status).toBe(200);
      await expectBooks(brokerage, { balance: '1.00' });
    },
  );

  test('cannot be shared by two connectors, even when they race', async ({ brokerage }) => {
    const { deposit, send } = await depositing(brokerage);
    await send();
    const replies = await Promise.all(
      ['a', 'b'].map((comment) => send(deposit(1, '5', { comment }))),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    await expectBooks(brokerage, { balance: '5.00' });
  });

  test('knows an event again however it is written', async ({ brokerage }) => {
    const { deposit, send } = await depositing(brokerage);
    await send(deposit(1, '5'));
    const respelled = { time: '2024-03-04T12:00:00+02:00', comment: null, checkpoint: 'row 9' };
    expect((await send(deposit(1, '5.00', respelled))).status).toBe(200);
    // Stored digests must match in every later release.
    expect(digestOf(eventSchema.parse(deposit(1, '5')))).toBe('QLdsHZY1');
  });

  test('comes with the latest checkpoint in every reply', async ({ brokerage }) => {
    const { deposit, send } = await depositing(brokerage);
    const body = { nextSeq: 3, checkpoint: ' deal 77 ', checkpointSeq: 1 };
    const applied = { status: 200, body: { ...body, held: [] } };
    const later = (seq) => deposit(seq, '9', { checkpoint: 'never' });

    expect(await send(deposit(1, '1', { checkpoint: ' deal 77 ' }), deposit(2, '1'))).toEqual(
      applied,
    );
    expect(await send()).toEqual(applied);
    expect(await send(later(4))).toEqual({ status: 409, body });
    expect(await send(later(2), later(3))).toEqual({ status: 422, body });
    await expectBooks(brokerage, { balance: '2.00' });
  });

  test('outlives its retirement, and the loss of its document', async ({ brokerage }) => {
    const { deposit, send } = await depositing(brokerage);
    const retiredAt = async () => (await brokerage.read('sources', 'live-1')).retiredAt;
    await send(deposit(1, '500'));
    await brokerage.admin.call('retireSource', { source: 'live-1' });
    expect(await retiredAt()).toEqual(expect.any(String));
    expect(await brokerage.list('auditEntries', { action: 'retire' })).toHaveLength(1);

    expect((await send(deposit(1, '500'))).body.nextSeq).toBe(2);
    expect(await retiredAt()).toBeNull();
    await brokerage.server.db.doc('sources/live-1').delete();
    expect((await send(deposit(1, '500'))).body.nextSeq).toBe(2);
    await expectBooks(brokerage, { balance: '500.00' });
  });

  test('passes an event that the database will not store, and holds it', async ({ brokerage }) => {
    const { server } = brokerage;
    const { deposit } = await depositing(brokerage);
    const strict = withTransactions(server, (body, options) =>
      server.db.runTransaction((transaction) => {
        const create = transaction.create.bind(transaction);
        transaction.create = (ref, entry) => {
          if (entry.amountMinor !== 700) return create(ref, entry);
          throw Object.assign(new Error('Too large.'), { code: GrpcStatus.INVALID_ARGUMENT });
        };
        return body(transaction);
      }, options),
    );
    const events = ['1', '1', '7', '1', '1'].map((amount, index) => deposit(index + 1, amount));
    expect((await tradingServer(strict, 'live-1').send({ events })).body).toEqual({
      nextSeq: 6,
      held: [{ seq: 3, reason: 'invalid-amount' }],
    });
    await expectBooks(brokerage, { balance: '4.00', heldEvents: 1 });
  });
});
