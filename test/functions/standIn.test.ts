import { randomUUID } from 'node:crypto';
import { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';
import { expect } from 'vitest';
import { readOn } from '@/dev/trading/connector/checkpoints';
import { Connector } from '@/dev/trading/connector/Connector';
import { applyPosting } from '@/dev/trading/connector/offers';
import { Dice } from '@/dev/trading/Dice';
import { closePosition, editExit, placeOrder, rollOver } from '@/dev/trading/server/dealing';
import { tradeOnce } from '@/dev/trading/traders';
import { unique } from '@/domain/lists';
import { test } from '../support/serverTest';
import { differencesIn } from '../support/verify';
import { GROUPS, linkedStandIn, standIn } from './standInDesk';

const euros = (side, volume) => ({ symbol: 'EURUSD', side, volume });

function tradeFor(desk, traders, dice, hours) {
  for (let hour = 0; hour < hours; hour++) tradeOnce(dice.pick(traders), dice, (desk.atMs += HOUR));
  for (const trader of traders) rollOver(trader, desk.atMs);
}

test.for([
  ['hedging', ['in', 'out', 'out-by']],
  ['netting', ['in', 'inout', 'out']],
])('a %s server and Offdesk agree to the cent', async ([mode, entries], { brokerage }) => {
  const desk = standIn(brokerage, mode);
  await desk.linkGroups();
  const traders = GROUPS.map((group) => desk.signUp(group));
  await desk.connect();
  const dice = new Dice(3);

  for (const type of ['dividend', 'interest', 'fee', 'correction', 'credit', 'balance']) {
    tradeFor(desk, traders, dice, 50);
    desk.pay(traders[1], type, '90.50');
    desk.pay(traders[1], type, '-12.25');
    await desk.expectEqual();
  }
  const { login, ticket: deal } = desk.pay(traders[0], 'balance', '75');
  desk.server.record(login, { kind: 'cancellation', deal, change: '-75' }, desk.atMs);
  await desk.expectEqual();

  expect(unique(desk.server.history.flatMap(({ entry }) => entry ?? [])).sort()).toEqual(entries);
  const log = await brokerage.list('logEvents');
  expect(log.some(({ type }) => type === 'position_increase')).toBe(mode === 'netting');
  const corrected = unique(log.flatMap(({ corrects }) => corrects?.type ?? []));
  expect(corrected.sort()).toEqual(['deposit', 'position_close']);
  const inCents = log.filter(({ currency }) => currency === 'USC');
  expect(inCents.some(({ trade }) => trade?.swapMinor && trade.commissionMinor)).toBe(true);
  expect(inCents.some(({ charge }) => charge?.category === 'commission')).toBe(true);
  expect(await differencesIn(brokerage)).toEqual([]);
});

test('a server with a book of its own connects to an empty brokerage, and no difference is left', async ({
  brokerage,
}) => {
  const desk = standIn(brokerage, 'netting');
  const { server } = desk;
  const dice = new Dice(5);
  const traders = [...GROUPS, ...GROUPS, ...GROUPS].map((group) => desk.signUp(group));
  const blocked = desk.signUp();
  placeOrder(blocked, euros('buy', '1'), desk.atMs);
  const reversal = placeOrder(blocked, euros('sell', '3'), desk.atMs);
  const reversedAt = new Date(desk.atMs).toISOString();
  desk.pay(blocked, 'credit', '500');
  server.saveAccount(blocked.account.login, { tradingBlocked: true, leverage: 50 }, '', desk.atMs);
  tradeFor(desk, [...traders, blocked], dice, 100);

  await desk.connect();
  editExit(blocked, reversal, '1.09000', desk.atMs);
  traders.push(desk.signUp());
  tradeFor(desk, traders, dice, 30);
  await desk.connect();
  expect(await brokerage.list('accounts')).toEqual([]);

  await desk.linkGroups();
  tradeFor(desk, traders, dice, 30);
  await desk.expectEqual();

  expect(await brokerage.list('logEvents', { type: 'opening' })).toHaveLength(10);
  expect(await brokerage.list('logEvents', { type: 'deposit' })).toHaveLength(1);
  const ticket = `${reversal.position}.${reversal.ticket}`;
  expect(await brokerage.list('positions', { ticket })).toMatchObject([
    { side: 'sell', volume: '2', openedAt: reversedAt },
  ]);
  expect(await differencesIn(brokerage)).toEqual([]);
});

/**
 * Runs a connector that is killed at its nth step, a step being each moment before, during and after
 * anything that it does to either side. Gives that step, and the batch if that is still on its way.
 */
async function killAt(nth, { server, send, atMs }, dice) {
  let death = null;
  function step(name, stray = null) {
    if (nth-- > 0) return;
    death = { name, stray };
    throw new Error('Killed');
  }
  const mortal = Object.create(server);
  for (const request of ['moveMoney', 'saveAccount']) {
    mortal[request] = (...args) => {
      step(`before ${request}`);
      server[request](...args);
      step(`after ${request}`);
    };
  }
  async function sendMortally(batch) {
    step('batch lost');
    step('batch on its way', batch);
    const some = batch.events.slice(0, Math.floor(dice.between(1, batch.events.length)));
    if (nth === 0) await send({ source: batch.source, events: some });
    step('batch partly applied');
    const reply = await send(batch);
    step('reply lost');
    return reply;
  }
  await new Connector(mortal)
    .settle(sendMortally, atMs)
    .catch(({ message }) => expect(message).toBe('Killed'));
  return death;
}

test('killed at each of its steps in turn, the connector loses and repeats nothing', async ({
  brokerage,
}) => {
  const desk = await linkedStandIn(brokerage, 'netting');
  const { server, trader, account, group, send } = desk;
  const dice = new Dice(7);
  const deaths = [];

  do {
    tradeFor(desk, [trader], dice, 3);
    const type = dice.pick(['deposit', 'withdrawal', 'credit_in']);
    await brokerage.admin.post(account, type, '12.34', { acknowledgeRisk: true });
    await brokerage.admin.edit('accounts', account, { leverage: 101 + deaths.length });
    await brokerage.account(group, { source: server.settings.name, clientId: account.clientId });

    const death = await killAt(deaths.length, desk, dice);
    deaths.push(death?.name);
    const restarted = new Connector(server);
    await restarted.exchange(send, desk.atMs);
    if (death?.stray) await send(death.stray);
    await restarted.settle(send, desk.atMs);
  } while (deaths.at(-1));

  // Two batches of four steps, three requests of two, and the run that lives.
  expect(deaths).toHaveLength(15);
  expect(server.history.filter(({ comment }) => comment)).toHaveLength(3 * 15);
  expect(server.accounts.size).toBe(1 + 15);
  await desk.expectEqual();
});

test('killed while it brings in the book, it goes on from the cut that reached Offdesk', async ({
  brokerage,
}) => {
  const desk = standIn(brokerage);
  const dice = new Dice(9);
  await desk.linkGroups();
  await desk.connect();
  const traders = GROUPS.map((group) => desk.signUp(group));
  tradeFor(desk, traders, dice, 30);
  const events = readOn(desk.server, { nextSeq: 1 }).slice(0, 2);
  tradeFor(desk, traders, dice, 30);

  const statuses = [];
  await desk.connect(async (batch) => {
    if (statuses.length === 1) await desk.send({ source: batch.source, events });
    const reply = await desk.send(batch);
    statuses.push(reply.status);
    return reply;
  });
  expect(statuses).toEqual([200, 422, 200]);
  await desk.expectEqual();
});

test("an empty server's first account can be one that a dealer opens", async ({ brokerage }) => {
  const desk = standIn(brokerage);
  const [group] = await desk.linkGroups();
  await desk.connect();
  const account = await brokerage.account(group, { source: desk.server.settings.name });
  await brokerage.admin.post(account, 'deposit', '500');
  await desk.expectEqual();
  expect(await brokerage.list('accounts')).toMatchObject([{ login: '501', balanceMinor: 50_000 }]);
});

test('after a 409 the connector resends from the checkpoint', async ({ brokerage }) => {
  const { server, trader, send, pay, atMs, expectEqual } = await linkedStandIn(brokerage);
  const connector = new Connector(server);
  await connector.exchange(send, atMs);
  // As if Offdesk had taken this deposit, and was then restored from a backup.
  pay(trader, 'balance', '1');
  await connector.exchange(
    async ({ events: [{ seq, checkpoint }] }) => ({
      status: 200,
      body: { nextSeq: seq + 1, checkpoint },
    }),
    atMs,
  );

  pay(trader, 'balance', '2');
  const statuses = [];
  const watched = (batch) => send(batch).then((reply) => (statuses.push(reply.status), reply));
  await connector.settle(watched, atMs);
  expect(statuses).toEqual([409, 200]);
  await expectEqual();
});

test('a posting is known by its id, since a receipt may be given again', ({ brokerage }) => {
  const { server, signUp, atMs } = standIn(brokerage);
  const { account } = signUp();
  const posting = {
    login: '501',
    balanceChange: '500.00',
    creditChange: '0.00',
    receipt: '100001-2',
  };
  const [first, second] = [randomUUID(), randomUUID()];
  for (const id of [first, first, second, first]) applyPosting(server, { ...posting, id }, atMs);
  expect(account.balance.toFixed()).toBe('11000');
});

test("the server's wall clock gets the offset that held at the time", ({ brokerage }) => {
  const desk = standIn(brokerage);
  const trader = desk.signUp();
  const [{ checkpoint }] = readOn(desk.server, { nextSeq: 1 });
  const stamps = ['2026-01-07T22:30:01.005Z', '2026-07-07T22:30:00.000Z'].map((time) => {
    desk.atMs = Date.parse(time);
    return desk.pay(trader, 'balance', '1').time;
  });
  expect(stamps).toEqual(['2026-01-08 00:30:01.005', '2026-07-08 01:30:00.000']);
  expect(readOn(desk.server, { nextSeq: 2, checkpoint }).map(({ time }) => time)).toEqual([
    '2026-01-08T00:30:01.005+02:00',
    '2026-07-08T01:30:00.000+03:00',
  ]);
});

test('an exit that was sent before a restart is still the one corrected', async ({ brokerage }) => {
  const desk = await linkedStandIn(brokerage);
  const { trader, account } = desk;
  const exits = ['1', '2'].map((volume) => {
    const { position } = placeOrder(trader, euros('buy', volume), desk.atMs);
    return closePosition(trader, trader.account.positions.get(position), {}, (desk.atMs += DAY));
  });
  await brokerage.admin.post(account, 'deposit', '5');
  await desk.expectEqual();

  editExit(trader, exits[0], '1.09500', desk.atMs);
  await desk.expectEqual();
  expect(await brokerage.list('positions', { closePrice: '1.09500' })).toMatchObject([
    { ticket: String(exits[0].position), volume: '1' },
  ]);
});

test('the server rejects what its books cannot cover, and takes it once they can', async ({
  brokerage,
}) => {
  const { trader, account, connect, pay, atMs, expectEqual } = await linkedStandIn(brokerage);
  // The client trades on the money just before the dealer pays it out.
  placeOrder(trader, euros('buy', '5'), atMs);
  const { id } = await brokerage.admin.post(account, 'withdrawal', '9000');
  await connect();
  expect(await brokerage.read('deliveries', id)).toMatchObject({
    state: 'rejected',
    rejection: 'Not enough free margin',
  });
  expect(trader.account.balance.toFixed()).toBe('9982.5');

  pay(trader, 'balance', '9000');
  await brokerage.admin.call('resendPosting', { id });
  await expectEqual();
});

test("the server's statements show a difference between the books", async ({ brokerage }) => {
  const { server, trader, account, connect, atMs } = await linkedStandIn(brokerage);
  await brokerage.admin.post(account, 'adjustment', '25', { comment: 'Mistake', bookOnly: true });
  server.issueStatement(trader.account, atMs);
  await connect();
  expect(await brokerage.read('accounts', account.id)).toMatchObject({
    mismatch: { balanceMinor: -2500 },
  });
});
