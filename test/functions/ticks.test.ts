import { describe, expect, vi } from 'vitest';
import { Reader } from '@/functions/src/database/Reader';
import { readMarket } from '@/functions/src/market/read';
import { test } from '../support/serverTest';
import { cfd, forex } from '../support/symbols';
import { tradingServer } from '../support/tradingServer';
import { withTransactions } from '../support/transactions';
import { moneyEvent } from './scenes';

vi.mock('firebase-functions/logger');

const time = '2024-03-04T10:00:00Z';
const tick = (symbol, bid, rest = {}) => ({ symbol, bid, ask: bid, time, ...rest });

/** A cold server, which shows each transaction's writes to `check` before it commits them. */
const watched = (server, check) =>
  withTransactions({ ...server, markets: new Map() }, (attempt, options) =>
    server.db.runTransaction(async (transaction) => {
      const set = vi.spyOn(transaction, 'set');
      const result = await attempt(transaction);
      await check(set.mock.calls.map(([{ path }, data]) => ({ path, data })));
      return result;
    }, options),
  );

/** The ids of the tables that a server has unpacked anew while `work` ran. */
async function tablesRead(server, work) {
  const before = new Map(server.markets);
  await work();
  return [...server.markets].filter(([id, table]) => before.get(id) !== table).map(([id]) => id);
}

describe.concurrent('ticks and symbols', () => {
  test('a bad one is dropped and named, and is listed until it is put right', async ({
    brokerage,
  }) => {
    const { feed, read } = brokerage;
    const { account } = await brokerage.desk();
    const dropped = [
      { symbol: 'OIL', problem: 'invalid-value', field: 'contractSize' },
      { symbol: 'GBPUSD', problem: 'invalid-value', field: 'bid' },
      { symbol: 'OIL', problem: 'unknown-symbol' },
    ];
    const reply = await feed.send({
      symbols: [cfd('OIL', 'USD', { contractSize: 0 }), forex('EURUSD'), forex('GBPUSD')],
      quotes: [tick('OIL', '70'), tick('OIL', '71'), tick('GBPUSD', 'NaN'), tick('EURUSD', '1.1')],
      events: [{ seq: 1, time, ...moneyEvent(account, '5') }],
    });
    expect(reply).toMatchObject({ status: 200, body: { nextSeq: 2, held: [], dropped } });
    expect(await read('quotes', 'EURUSD')).toMatchObject({ bid: '1.1' });
    expect(await brokerage.list('marketHeads')).toMatchObject([{ dropped }]);

    await feed.send({ symbols: [cfd('OIL', 'USD')], quotes: [tick('GBPUSD', '1.3')] });
    expect(await brokerage.list('marketHeads')).toMatchObject([{ dropped: [] }]);
  });

  test('a time may have a space for its T, and an offset with no colon', async ({ brokerage }) => {
    await brokerage.feed.symbols('EURUSD');
    await brokerage.feed.quote({ EURUSD: '1.1' }, '2024-03-04 12:00:00.5+0200');
    expect(await brokerage.read('quotes', 'EURUSD')).toMatchObject({
      updatedAt: '2024-03-04T10:00:00.500Z',
    });
  });

  test('two sources that quote one symbol write no document in common, and one stands in for the other', async ({
    brokerage,
  }) => {
    const written = { A: new Set(), B: new Set() };
    const [a, b] = Object.entries(written).map(([name, paths]) =>
      tradingServer(
        watched(brokerage.server, (writes) => writes.forEach(({ path }) => paths.add(path))),
        name,
      ),
    );
    // A source's very first symbols add it to the list of markets.
    for (const name of Object.keys(written)) await brokerage.otherFeed(name).symbols('GBPUSD');
    await a.symbols('EURUSD');
    await b.symbols('EURUSD');
    await b.quote({ EURUSD: '1.2' }, time);
    await a.quote({ EURUSD: '1.1' }, '2024-03-04T10:00:30Z');
    expect([...written.A].filter((path) => written.B.has(path))).toEqual([]);
    expect(await brokerage.read('quotes', 'EURUSD')).toMatchObject({ bid: '1.2' });

    await a.quote({ EURUSD: '1.1' }, '2024-03-04T10:00:31Z');
    expect(await brokerage.read('quotes', 'EURUSD')).toMatchObject({ bid: '1.1' });
  });

  test('ticks that cannot be stored stop neither events nor the heartbeat', async ({
    brokerage,
  }) => {
    const { account } = await brokerage.desk();
    const failing = watched(brokerage.server, (writes) => {
      if (writes.some(({ path }) => path.startsWith('prices/'))) throw new Error('Too big');
    });
    const reply = await tradingServer(failing, 'live-1').send({
      symbols: [forex('EURUSD')],
      quotes: [tick('EURUSD', '1.1')],
      events: [{ seq: 1, time, ...moneyEvent(account, '5') }],
    });
    expect(reply.body).toMatchObject({ nextSeq: 2, dropped: [{ problem: 'not-stored' }] });
    expect(await brokerage.read('accounts', account.id)).toMatchObject({ balanceMinor: 500 });
    expect(await brokerage.read('sources', 'live-1')).toHaveProperty('heartbeatAt');
  });
});

test(
  '3,000 ticking symbols fit production’s commits, and are read only where they change',
  { timeout: 120_000 },
  async ({ brokerage }) => {
    const { account } = await brokerage.desk();
    const FULL_DAY_BYTES = 288 * 50;
    const sizeOf = ({ path, data }) =>
      path.length +
      (path.startsWith('quoteCloses/') ? FULL_DAY_BYTES : JSON.stringify(data).length);
    const commits = [];
    const feed = tradingServer(
      watched(brokerage.server, (writes) => commits.push(writes.map(sizeOf))),
      'live-1',
    );
    const names = Array.from({ length: 3000 }, (_, index) => String(index).padStart(32, 'S'));
    await feed.symbols(...names.slice(0, 2000).map((name) => cfd(name, 'USD')));
    await feed.symbols(...names.slice(2000).map((name) => cfd(name, 'USD')));
    const quotes = [time, '2024-03-04T10:05:00Z'].flatMap((at) =>
      names.map((name) => tick(name, '1234567890.123456', { time: at })),
    );
    expect((await feed.send({ quotes })).body).not.toHaveProperty('dropped');
    expect(Object.keys((await brokerage.read('quoteCloses', names[2999])).closes)).toHaveLength(1);
    expect(Math.max(...commits.flat())).toBeLessThan(2 ** 19);
    expect(Math.max(...commits.map((sizes) => sizes.reduce((a, b) => a + b, 0)))).toBeLessThan(
      5 * 2 ** 20,
    );

    const other = { ...brokerage.server, markets: new Map() };
    const look = () => readMarket(new Reader(other));
    const open = () => tradingServer(other, 'live-1').open(account, { symbol: names[0] });
    expect(await tablesRead(other, open)).toEqual(['market/live_live-1']);
    expect(await tablesRead(other, look)).toHaveLength(10);
    expect(await tablesRead(other, look)).toEqual([]);
    await feed.quote({ [names[2999]]: '5' });
    expect(await tablesRead(other, look)).toEqual(['prices/live_live-1@9']);
  },
);
