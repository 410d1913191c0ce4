import { afterAll, beforeAll, expect, test } from 'vitest';
import { FIGURES } from '@/domain/status/totals';
import { openBrokerage } from '../support/brokerage';
import { refusalOf } from '../support/serverTest';
import { allRows, moneyEvent, times } from './scenes';

const ACCOUNTS = 56;
const RANGE = { from: '2024-02-01', to: '2024-03-31' };
let brokerage;
let accounts;

/** Every seventh account stays empty. The others get ties, debts, and positions with no price. */
function historyOf(account, index) {
  if (index % 7 === 0) return [];
  const position = String(index);
  const symbol = index % 11 === 0 ? 'AUDUSD' : 'EURUSD';
  const side = index % 4 === 0 ? 'sell' : 'buy';
  const time = `2024-0${(index % 3) + 1}-15T10:00:00Z`;
  const settledPl = String((index % 13) - 4);
  return [
    moneyEvent(account, String(((index % 9) - 2) * 700), { type: 'adjustment' }),
    moneyEvent(account, String(index % 4), { type: 'credit_in' }),
    {
      kind: 'open',
      position,
      account: account.number,
      symbol,
      side,
      volume: '1',
      price: `1.${index}`,
    },
    {
      kind: 'close',
      position,
      price: '1.1',
      settledPl,
      time,
      volume: index % 6 < 2 ? null : '0.5',
    },
  ];
}

beforeAll(async () => {
  brokerage = await openBrokerage();
  const { feed } = brokerage;
  await feed.symbols('EURUSD', 'GBPUSD', 'USDJPY', 'AUDUSD');
  await feed.quote({ EURUSD: ['1.2301', '1.2304'], GBPUSD: '1.2703', USDJPY: '151.37' });

  const places = [];
  // Nothing quotes CHF.
  for (const [baseCurrency, currencies] of [
    ['GBP', ['GBP', 'JPY', 'CHF']],
    ['USD', ['USD', 'JPY']],
  ] as const) {
    const office = await brokerage.office({ baseCurrency });
    const { id: clientId } = await brokerage.client(office);
    for (const currency of currencies)
      places.push([await brokerage.group(office, { currency }), { clientId }]);
  }
  accounts = [];
  while (accounts.length < ACCOUNTS) {
    accounts.push(await brokerage.account(...places[accounts.length % places.length]));
  }
  expect((await feed.events(...accounts.flatMap(historyOf))).body.held).toEqual([]);
});

afterAll(() => brokerage.close());

test.for(FIGURES)(
  '%s lists each account once, largest first, adding up to Status',
  async (figure) => {
    const rows = await allRows(brokerage.admin, 'getBreakdown', { figure, ...RANGE });
    const status = await brokerage.admin.call('getStatus', RANGE);
    const values = rows.filter(({ value }) => value !== null).map(({ value }) => Number(value));
    const sum = values.reduce((a, b) => a + b);

    expect(rows.map(({ number }) => number).sort()).toEqual(times(ACCOUNTS, (n) => 100001 + n));
    expect(values).toEqual([...values].sort((a, b) => b - a));
    expect(sum).not.toBe(0);
    expect(Math.abs(sum - Number(status[figure]))).toBeLessThanOrEqual(0.005 * ACCOUNTS);
  },
);

test('later pages are read at the instant of the first', async () => {
  const { admin } = brokerage;
  const request = { figure: 'balance' };
  const before = await allRows(admin, 'getBreakdown', request);
  const first = await admin.call('getBreakdown', request);
  await admin.post({ id: before[30].accountId }, 'deposit', '9000000');

  const rest = await allRows(admin, 'getBreakdown', { ...request, cursor: first.next });
  expect([...first.rows, ...rest]).toEqual(before);
});

test('a cursor that is none is refused by name', async () => {
  const call = brokerage.admin.call('getBreakdown', { figure: 'equity', cursor: 'page-2' });
  expect(await refusalOf(call)).toEqual({ reason: 'invalid-input', fields: { cursor: 'invalid' } });
});
