import { expect } from 'vitest';
import { sendDirectly } from '@/dev/stack/server';
import { Connector } from '@/dev/trading/Connector';
import { Dice } from '@/dev/trading/Dice';
import { SYMBOLS } from '@/dev/trading/instruments';
import { Prices } from '@/dev/trading/Prices';
import { tradeOnce } from '@/dev/trading/traders';
import { TradingServer } from '@/dev/trading/TradingServer';
import { test } from '../support/serverTest';

/** One account with 10,000 on both sides. */
async function link(brokerage) {
  const { account, group } = await brokerage.desk({
    account: { source: 'stand-in', login: '501' },
  });
  const server = new TradingServer('stand-in', 'live', new Prices(Date.now()));
  const theirs = server.register(account.number, '501', group);
  const connector = new Connector(server);
  const send = sendDirectly(brokerage.server);
  server.deposit(theirs, '10000', '', Date.now());
  await connector.settle(send, Date.now(), {
    symbols: SYMBOLS,
    quotes: server.prices.ticksAt(Date.now()),
  });

  async function expectEqualBooks() {
    expect(await brokerage.read('accounts', account.id)).toMatchObject({
      ...theirs.funds,
      openPositions: theirs.trades.length,
      undelivered: { balanceMinor: 0, creditMinor: 0 },
      mismatch: null,
    });
    expect(await brokerage.list('heldEvents')).toEqual([]);
  }
  return { account, server, theirs, connector, send, expectEqualBooks };
}

test('both books end equal through lost batches, lost replies and restarts', async ({
  brokerage,
}) => {
  const { account, server, theirs, send, expectEqualBooks } = await link(brokerage);
  const lose = () => Promise.reject(new Error('lost'));
  const transports = [send, (batch) => send(batch).then(lose), lose];
  const dice = new Dice(7);
  let connector = new Connector(server);

  for (let step = 0; step < 24; step++) {
    await brokerage.admin.post(account, dice.pick(['deposit', 'withdrawal', 'credit_in']), '12.34');
    tradeOnce({ server, account: theirs }, dice, Date.now());
    if (step % 5 === 4) connector = new Connector(server);
    await connector
      .exchange(transports[step % 3] ?? send, Date.now())
      .catch(({ message }) => expect(message).toBe('lost'));
  }
  await connector.settle(send, Date.now());

  await expectEqualBooks();
  expect(await brokerage.list('deliveries', { state: 'accepted' })).toHaveLength(24);
  expect(await brokerage.list('positions', { status: 'closed' })).not.toEqual([]);
});

test('after a 409 the stand-in resends from the gap', async ({ brokerage }) => {
  const { server, theirs, connector, send, expectEqualBooks } = await link(brokerage);
  const statuses: number[] = [];
  const watched = (batch) => send(batch).then((reply) => (statuses.push(reply.status), reply));
  // As if Offdesk had taken this deposit, and was then restored from a backup.
  server.deposit(theirs, '1', '', Date.now());
  await connector.exchange(
    async () => ({ status: 200, body: { nextSeq: 3, held: [] } }),
    Date.now(),
  );

  server.deposit(theirs, '2', '', Date.now());
  await connector.settle(watched, Date.now());

  expect(statuses).toEqual([409, 200]);
  await expectEqualBooks();
});

test('a posting that is offered twice is applied once', async ({ brokerage }) => {
  const { account, theirs, connector, send, expectEqualBooks } = await link(brokerage);
  await brokerage.admin.post(account, 'deposit', '500');
  const withoutAcks = (batch) => send({ ...batch, events: [] });
  await connector.exchange(withoutAcks, Date.now());
  await connector.exchange(withoutAcks, Date.now());
  await connector.settle(send, Date.now());

  expect(theirs.funds.balanceMinor).toBe(1_050_000);
  await expectEqualBooks();
});

test('the stand-in rejects what its books cannot cover, and takes it once they can', async ({
  brokerage,
}) => {
  const { account, server, theirs, connector, send, expectEqualBooks } = await link(brokerage);
  // The client trades on the money just before the dealer pays it out.
  server.open(theirs, { symbol: 'EURUSD', side: 'buy', volume: '5' }, Date.now());
  const { id } = await brokerage.admin.post(account, 'withdrawal', '9000');
  await connector.settle(send, Date.now());
  expect(await brokerage.read('deliveries', id)).toMatchObject({
    state: 'rejected',
    rejection: 'Not enough free margin',
  });
  expect(theirs.funds.balanceMinor).toBe(1_000_000);

  server.deposit(theirs, '9000', '', Date.now());
  await brokerage.admin.call('resendPosting', { id });
  await connector.settle(send, Date.now());
  await expectEqualBooks();
});

test("the stand-in's balance events show a difference between the books", async ({ brokerage }) => {
  const { account, server, theirs, connector, send } = await link(brokerage);
  await brokerage.admin.post(account, 'adjustment', '25', { comment: 'Mistake', bookOnly: true });
  server.reportBalance(theirs, Date.now());
  await connector.settle(send, Date.now());
  expect(await brokerage.read('accounts', account.id)).toMatchObject({
    mismatch: { balanceMinor: -2500 },
  });
});
