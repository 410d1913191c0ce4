import fc from 'fast-check';
import { expect } from 'vitest';
import logins from '@/dev/logins.json';
import { signatureHeaders } from '@/dev/stack/wire';
import { receiveBatch } from '@/functions/src/feed/receive';
import { test } from '../support/serverTest';
import { forex } from '../support/symbols';
import { moneyEvent } from './scenes';

const time = '2024-03-04T10:00:00Z';

function receive({ server }, body) {
  const request = { method: 'POST', headers: signatureHeaders(body), rawBody: Buffer.from(body) };
  return receiveBatch(server, request, logins.feedSecret);
}

function soundBatch(source, account) {
  const trade = { position: '1', price: '1.1', volume: '1' };
  const events = [
    moneyEvent(account, '100', { comment: 'Wire' }),
    { kind: 'open', account: account.number, symbol: 'EURUSD', side: 'buy', ...trade },
    { kind: 'close', ...trade, volume: '0.5', settledPl: '2' },
    { kind: 'balance', account: account.number, balance: '102', credit: '0' },
    { kind: 'ack', posting: 'none', accepted: false, reason: 'No' },
  ];
  return {
    source,
    symbols: [forex('EURUSD')],
    quotes: [{ symbol: 'EURUSD', bid: '1.1', ask: '1.2', time }],
    events: events.map((event, index) => ({ seq: index + 1, time, ...event })),
  };
}

const FIELDS = ['symbols', 'quotes', 'events'].flatMap((list) =>
  soundBatch('', {})[list].flatMap((item, index) =>
    Object.keys(item).map((name) => [list, index, name]),
  ),
);

const damage = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom(undefined, '', ' ', '..', 'a/b', '__proto__', '\ud800', 'x'.repeat(600), 2 ** 53),
  fc.constantFrom('0', '-0', '-1', '7', '0.001', '1e3', '1,5', 'NaN', '9999999999999999', 0, 3, 9),
  fc.constantFrom('2024-02-30T00:00:00Z', '2024-03-04T10:00:00', '0001-01-01T00:00:00+14:00'),
);

test('a damaged batch is refused by field, or each event is booked whole or held', async ({
  brokerage,
}) => {
  const { account } = await brokerage.desk();
  const expected = { balanceMinor: 0, openPositions: 0 };
  const statuses = new Set();
  let run = 0;

  const property = fc.asyncProperty(fc.constantFrom(...FIELDS), damage, async (path, value) => {
    const [list, index, name] = path;
    const batch = soundBatch(`source-${++run}`, account);
    batch[list][index][name] = value;
    const { status, body } = await receive(brokerage, JSON.stringify(batch));
    statuses.add(status);

    if (status === 400) {
      expect(body.field).toBe(path.join('.'));
      expect(await brokerage.read('sources', batch.source)).toBeUndefined();
    } else {
      const held = await brokerage.list('heldEvents', { source: batch.source });
      for (let seq = 1; seq < body.nextSeq; seq++) {
        if (held.some((event) => event.seq === seq)) continue;
        const { kind, amount, settledPl, volume } = batch.events.find((event) => event.seq === seq);
        expected.balanceMinor += Math.round(100 * Number(amount ?? settledPl ?? 0));
        expected.openPositions += Number(kind === 'open') - Number(kind === 'close' && !volume);
      }
    }
    expect(await brokerage.read('accounts', account.id)).toMatchObject(expected);
  });
  await fc.assert(property, { seed: 7, numRuns: 200, endOnFailure: true });

  expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
  expect(await brokerage.admin.call('getStatus')).toMatchObject({
    balance: (expected.balanceMinor / 100).toFixed(2),
    openPositions: expected.openPositions,
  });
});

test('a signed body that is no batch is refused by field, and writes nothing', async ({
  brokerage,
}) => {
  const whole = JSON.stringify(soundBatch('live-1', { number: 1 }));
  const cutShort = fc.nat(whole.length - 1).map((length) => whole.slice(0, length));
  const latin1 = fc.constant(Buffer.from('{"source":"Zürich"}', 'latin1'));
  const property = fc.asyncProperty(
    fc.oneof(fc.json(), fc.string(), cutShort, latin1),
    async (body) => {
      expect(await receive(brokerage, body)).toMatchObject({
        status: 400,
        body: { field: expect.stringMatching(/^(body|source)$/) },
      });
    },
  );
  await fc.assert(property, { seed: 7 });
  expect(await brokerage.list('sources')).toEqual([]);
});
