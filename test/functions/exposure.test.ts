import { expect } from 'vitest';
import { test } from '../support/serverTest';
import { cfd } from '../support/symbols';

async function twoOffices(brokerage) {
  const { feed } = brokerage;
  const home = await brokerage.desk();
  const abroad = await brokerage.desk({ office: { baseCurrency: 'GBP' } });
  await feed.symbols('EURUSD', 'GBPUSD', cfd('UK100', 'GBP'), cfd('UNPRICED', 'USD'));
  await feed.quote({ EURUSD: ['1.1050', '1.1052'], GBPUSD: '1.25', UK100: '8000' });
  await feed.open(home.account, { volume: '1', price: '1.1' });
  await feed.open(abroad.account, { volume: '3', price: '1.104' });
  await feed.open(abroad.account, { side: 'sell', volume: '1.5', price: '1.11' });
  await feed.open(home.account, { symbol: 'UK100', side: 'sell', volume: '40', price: '7990' });
  return { home, abroad };
}

test('exposure nets each symbol, largest first, and agrees with Status', async ({ brokerage }) => {
  const { admin } = brokerage;
  const { abroad } = await twoOffices(brokerage);
  const exposure = await admin.call('getExposure');

  expect(exposure.rows).toMatchObject([
    {
      symbol: 'UK100',
      bought: { lots: '0', meanOpenPrice: null },
      netLots: '-40',
      netValue: '-400000.00',
      floatingPl: '-500.00',
    },
    {
      symbol: 'EURUSD',
      bought: { lots: '4', meanOpenPrice: '1.10300' },
      sold: { lots: '1.5', meanOpenPrice: '1.11000' },
      netLots: '2.5',
      openPositions: 3,
      netValue: '276275.00',
      floatingPl: '1520.00',
    },
  ]);
  const { floatingPl } = await admin.call('getStatus');
  expect(exposure.totals).toMatchObject({ symbols: 2, openValue: '676275.00', floatingPl });
  expect(
    await admin.call('getExposure', { officeId: abroad.office.id, symbol: 'EURUSD' }),
  ).toMatchObject({
    currency: 'GBP',
    rows: [{ netLots: '1.5', netValue: '132612.00', floatingPl: '816.00' }],
  });
});

test('a symbol with no price keeps its lots, comes last and is named', async ({ brokerage }) => {
  const { home } = await twoOffices(brokerage);
  await brokerage.feed.open(home.account, { symbol: 'UNPRICED', volume: '7', price: '10' });
  const { rows, totals } = await brokerage.admin.call('getExposure');
  expect(rows[2]).toMatchObject({ netLots: '7', netValue: null, floatingPl: null, partial: true });
  expect(totals).toMatchObject({ openValue: '676275.00', missing: ['UNPRICED'] });
});

test('a symbol’s holders come largest first and add up to its exposure', async ({ brokerage }) => {
  const { admin } = brokerage;
  const { home, abroad } = await twoOffices(brokerage);
  const symbol = 'EURUSD';
  expect(await admin.call('getSymbolHolders', { symbol })).toMatchObject({
    holders: 2,
    exposure: (await admin.call('getExposure', { symbol })).rows[0],
    rows: [
      { accountId: abroad.account.id, netLots: '1.5', floatingPl: '1020.00' },
      { accountId: home.account.id, netLots: '1', floatingPl: '500.00' },
    ],
  });

  const dealer = await brokerage.dealer([abroad.office]);
  expect(await dealer.call('getSymbolHolders', { symbol: 'UK100' })).toMatchObject({
    rows: [],
    exposure: null,
  });
});

test('exposure is paged, and its totals are rounded once', async ({ brokerage }) => {
  const { admin, feed } = brokerage;
  const { account } = await brokerage.desk();
  const names = Array.from({ length: 26 }, (_, index) => `SHARE${index + 10}`);
  await feed.symbols(...names.map((name) => cfd(name, 'USD', { digits: 3 })));
  await feed.quote(Object.fromEntries(names.map((name) => [name, '10.004'])));
  const trade = { kind: 'open', account: account.number, side: 'buy', volume: '1', price: '10' };
  await feed.events(...names.map((symbol) => ({ ...trade, symbol, position: symbol })));

  const first = await admin.call('getExposure');
  const second = await admin.call('getExposure', { cursor: first.next });
  expect([...first.rows, ...second.rows].map(({ symbol }) => symbol)).toEqual(names);
  expect(second.next).toBeUndefined();
  expect(second.totals).toMatchObject({ floatingPl: '0.10' });
});
