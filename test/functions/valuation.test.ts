import { describe, expect } from 'vitest';
import { figuresOf, marginStateOf } from '@/domain/valuation/account';
import { test } from '../support/serverTest';
import { cfd } from '../support/symbols';

const OIL = cfd('OIL', 'USD', { contractSize: 1000 });

async function valued({ admin }, { id }) {
  const { situation, rows } = await admin.call('valueAccount', { id });
  return { ...situation, ...figuresOf(situation), state: marginStateOf(situation), rows };
}

describe.concurrent('one position', () => {
  test.for([
    ['a price below 0', OIL, {}, '10.00', '-37.63', { floatingPl: '-47630.00' }],
    [
      'shares in pence',
      cfd('VOD', 'GBp', { contractSize: 1000 }),
      { currency: 'GBP' },
      '400',
      '410',
      { floatingPl: '100.00' },
    ],
    [
      'a margin rate',
      { ...OIL, marginRate: '0.01' },
      { leverage: 30 },
      '70',
      '70',
      { usedMargin: '700.00' },
    ],
    ['a fixed margin', { ...OIL, marginPerLot: 1250.5 }, {}, '70', '80', { usedMargin: '1250.50' }],
    [
      'a leverage cap of 3.33',
      { ...OIL, maxLeverage: '3.33' },
      {},
      '33.3',
      '1',
      { usedMargin: '10000.00' },
    ],
    [
      'a contract size of 0.001',
      { ...OIL, contractSize: 0.001 },
      {},
      '60000',
      '70000',
      { floatingPl: '10.00' },
    ],
    [
      'a cent group',
      OIL,
      { currency: 'USC' },
      '70',
      '71',
      { floatingPl: '100000.00', usedMargin: '70000.00' },
    ],
    ['a group in USDT', cfd('BTCUSDT', 'USDT'), { currency: 'USDT' }, '5', '7', { equity: '2.00' }],
    ['a group in CNH', cfd('A50', 'CNH'), { currency: 'CNH' }, '5', '7', { equity: '2.00' }],
  ] as const)('with %s', async ([, spec, group, price, bid, figures], { brokerage }) => {
    const { feed } = brokerage;
    const { account } = await brokerage.desk({ group });
    await feed.symbols(spec);
    await feed.quote({ [spec.symbol]: '0.10' });
    await feed.open(account, { symbol: spec.symbol, price });
    await feed.quote({ [spec.symbol]: bid });
    expect(await valued(brokerage, account)).toMatchObject(figures);
  });

  test('takes margin at its account’s own leverage, down to the stop-out', async ({
    brokerage,
  }) => {
    const { feed, admin } = brokerage;
    const { account } = await brokerage.desk({ group: { stopOutPct: '50' } });
    await admin.edit('accounts', account, { leverage: 500 });
    await admin.post(account, 'deposit', '110');
    await feed.symbols('EURUSD');
    await feed.quote({ EURUSD: '1.1' });
    await feed.open(account);
    expect(await valued(brokerage, account)).toMatchObject({ usedMargin: '220.00' });
    expect(await admin.call('getMarginWatch')).toMatchObject({
      counts: { 'stop-out': 1, call: 0 },
      rows: [{ state: 'stop-out', depositToEndCall: '110.01' }],
    });
  });

  test('is not converted at an index that names two currencies', async ({ brokerage }) => {
    const { feed } = brokerage;
    const { account } = await brokerage.desk();
    await feed.symbols('USDJPY', cfd('JP225', 'JPY', { baseCurrency: 'USD' }));
    await feed.open(account, { symbol: 'USDJPY', price: '149' });
    await feed.quote({ USDJPY: '150' });
    await feed.quote({ JP225: '39000' });
    expect(await valued(brokerage, account)).toMatchObject({ floatingPl: '666.67' });
  });
});

describe.concurrent('sources', () => {
  test('a demo source prices demo accounts, and touches nothing live', async ({ brokerage }) => {
    const { feed, admin, read } = brokerage;
    const demo = brokerage.otherFeed('demo-1', { demo: true });
    const { account, group } = await brokerage.desk();
    await feed.symbols('EURUSD');
    await feed.open(account);
    await feed.quote({ EURUSD: '1.105' });
    await demo.symbols('EURUSD', 'GBPUSD');
    await demo.open(await brokerage.account(group, { type: 'demo' }));
    await demo.quote({ EURUSD: '1.2', GBPUSD: '1.3' });
    await brokerage.otherFeed(feed.source, { demo: true }).quote({ EURUSD: '1.4' });

    for (const [accountType, floatingPl] of Object.entries({
      live: '500.00',
      demo: '10000.00',
      all: '10500.00',
    })) {
      const totals = { floatingPl };
      expect(await admin.call('getStatus', { accountType })).toMatchObject(totals);
      expect(await admin.call('getExposure', { accountType })).toMatchObject({ totals });
      expect(
        await admin.call('runReport', { report: 'open-positions', accountType }),
      ).toMatchObject({ totals });
    }
    const { rows } = await admin.call('getBreakdown', { figure: 'floatingPl', accountType: 'all' });
    expect(rows.map(({ value, floatingPl }) => [value, floatingPl])).toEqual([
      ['10000.00', '10000.00'],
      ['500.00', '500.00'],
    ]);
    expect((await admin.call('getMarginWatch', { accountType: 'all' })).rows).toMatchObject([
      { type: 'live' },
    ]);
    expect(await read('quotes', 'EURUSD')).toMatchObject({ bid: '1.105', high: '1.105' });
    expect(await read('quotes', 'GBPUSD')).toMatchObject({ bid: '1.3' });

    await feed.open(account, { symbol: 'GBPUSD' });
    expect(await brokerage.list('heldEvents')).toMatchObject([{ reason: 'unknown-symbol' }]);
  });

  test('a rate that only a demo source has is missing, and named as a pair', async ({
    brokerage,
  }) => {
    const demo = brokerage.otherFeed('demo-1', { demo: true });
    const { account } = await brokerage.desk({
      office: { baseCurrency: 'GBP' },
      group: { currency: 'CHF' },
    });
    await brokerage.admin.post(account, 'deposit', '100');
    await demo.symbols('GBPCHF');
    await demo.quote({ GBPCHF: '1.1' });
    expect(await brokerage.admin.call('getStatus', { accountType: 'all' })).toMatchObject({
      missing: ['CHF/GBP'],
    });
  });

  test('each has its own definition and price, and borrows only what it lacks', async ({
    brokerage,
  }) => {
    const [a, b, c] = ['A', 'B', 'C'].map((name) => brokerage.otherFeed(name));
    const { account } = await brokerage.desk();
    const floatingPl = async () => (await valued(brokerage, account)).floatingPl;
    await a.symbols(cfd('GOLD', 'USD', { contractSize: 100 }));
    await b.symbols(cfd('GOLD', 'USD'));
    await c.symbols(cfd('GOLD', 'USX'));
    await a.open(account, { symbol: 'GOLD', price: '2000' });

    await c.quote({ GOLD: '200100' });
    expect(await floatingPl()).toBeNull();
    await b.quote({ GOLD: '2005' });
    expect(await floatingPl()).toBe('500.00');
    await a.quote({ GOLD: '2010' });
    await b.quote({ GOLD: '2020' });
    expect(await floatingPl()).toBe('1000.00');
  });
});
