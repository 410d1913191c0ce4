import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sumFlows } from '@/domain/ledger/flows';
import { BALANCES_COLUMNS, balanceTotals, valueBalance } from '@/domain/reports/balances';
import { rollForward } from '@/domain/reports/figures';
import { officeSummary, SUMMARY_COLUMNS } from '@/domain/reports/officeSummary';
import { POSITION_COLUMNS, positionRow, positionTotals } from '@/domain/reports/openPositions';
import { STATEMENT_COLUMNS, statementTotals } from '@/domain/reports/statement';
import { statementPositions } from '@/domain/reports/statementPositions';
import { TRANSACTION_COLUMNS, transactionTotals } from '@/domain/reports/transactions';
import { legOf } from '@/domain/valuation/legs';
import { Market } from '@/domain/valuation/Market';
import { csvWriter } from '@/lib/files/csv';
import { barsOf } from '@/lib/reports/bars';
import { reportWriter } from '@/lib/reports/file';
import { cellLabel, rangeLabel } from '@/lib/reports/labels';
import { layoutOf } from '@/lib/reports/layouts';
import { statementWriter } from '@/lib/reports/pdf/statement';
import { forex, sentBy } from '../support/symbols';

const TIME = '2026-03-29T02:30:00.000+09:00';
const range = { from: '2026-03-29', to: '2026-03-29' };
const office = { id: 'o', code: 'NYC', name: 'New York', baseCurrency: 'USD' };
const tick = { symbol: 'EURUSD', bid: '1.105', ask: '1.105', updatedAt: TIME };
const market = new Market([sentBy('live-1', [forex('EURUSD')], [tick])], {
  nowMs: Date.parse(TIME),
});
const markets = { prices: market, rates: market, openingRates: market };

const subledgerOf = (name, currency) => ({ id: name, office, group: { id: name, name, currency } });
const scopeOf = (subledgers) => ({ offices: [office], subledgers, currency: 'USD', range });
const deposited = [{ days: { [range.to]: { deposit: 100, moneyCount: 1 } } }];
/** It gains half a cent, which prints as a whole one. */
const position = {
  ...{ symbol: 'EURUSD', side: 'buy', volume: '1', contractSize: 1, openPrice: '1.1' },
  ...{ accountNumber: 100001, currency: 'USD', openedAt: TIME },
};

function pageOf(report, columns, { rows, totals }) {
  const heading = { ...range, asOf: TIME, timeZone: 'Asia/Tokyo', accountType: 'live' };
  const table = { report, columns, rows, totals, rowCount: rows.length };
  return {
    ...heading,
    offices: [office],
    filters: {},
    signOffs: [],
    ratesUsed: [],
    laterCloses: [],
    ...table,
  };
}

function exported(report, columns, table) {
  const page = pageOf(report, columns, table);
  const writer = reportWriter(page, csvWriter);
  for (const row of page.rows) writer.add([row]);
  const csv = writer.finish(page);
  const { data, errors } = Papa.parse(csv, { header: true, newline: '\r\n' });
  expect(errors).toEqual([]);
  return data;
}

function exportedTransactions(currencies, rows = []) {
  const flows = sumFlows(deposited, range);
  const sums = currencies.map((code) => ({ subledger: subledgerOf(code, code), flows }));
  const totals = transactionTotals(sums, 'USD', market);
  return exported('transactions', TRANSACTION_COLUMNS, { rows, totals });
}

/** By the first two columns, where the totals and notes stand. */
const summaryOf = (lines) => Object.fromEntries(lines.map(Object.values));

const withComment = (comment) =>
  exportedTransactions(['USD'], [{ time: TIME, type: 'withdrawal', amount: '-5.00', comment }])[0];

test('any comment comes back from the CSV as it was, but for its guards', () => {
  const unguarded = (text) => text.replace(/([;\t\r\n])'(?=[ "]*[-=+@－＝＋＠])/g, '$1');
  const unit = fc.oneof(fc.constantFrom(...',"\n\r\t;\'='), fc.string({ unit: 'grapheme' }));
  fc.assert(
    fc.property(
      fc.string({ unit }),
      (text) => unguarded(withComment(`x${text}`).Comment) === unguarded(`x${text}`),
    ),
    { seed: 12 },
  );
});

test.each(['=1+1', '+44 20', '-5', '@SUM(A1)', '\t1', ' =1', '＝1', '=1\n2'])(
  'the comment %j stays text, beside an amount that stays a number',
  (comment) => {
    expect(withComment(comment)).toMatchObject({ Comment: `'${comment}`, Amount: '-5.00' });
  },
);

test('times keep the brokerage’s clock, whatever the phone’s zone', () => {
  expect(withComment('').Time).toBe('2026-03-29 02:30:00');
  expect(cellLabel({ time: TIME }, 'time')).toBe('29 Mar 2026, 02:30');
  expect(rangeLabel({ from: '2025-12-31', to: '2026-01-02' })).toBe('31 Dec 2025 – 2 Jan 2026');
});

test('a total that lacks a rate is partial or n/a, and the CSV says why', () => {
  expect(summaryOf(exportedTransactions(['EUR', 'JPY']))).toMatchObject({
    'Totals in USD: Deposits (partial)': '1.11',
    'EUR accounts: Deposits': '1.00',
    'JPY accounts: Deposits': '100',
  });

  const lines = exportedTransactions(['JPY']);
  expect(summaryOf(lines)['Totals in USD: Deposits']).toBe('n/a');
  expect(lines.at(-1).Account).toMatch(/^No price or rate for JPY\/USD/);
});

test('a statement’s table closes only after its last row', () => {
  const report = {
    report: 'account-statement',
    rows: [{ type: 'deposit' }],
    totals: {},
    positions: [],
  };
  const lastLabel = (rowCount) => layoutOf({ ...report, rowCount }).table.lines.at(-1).label;
  expect([2, 1].map(lastLabel)).toEqual([undefined, 'Closing balance']);
});

test('positions that miss their total get a Rounding row', () => {
  const subledger = subledgerOf('Standard', 'USD');
  const row = positionRow(position, subledger, 'USD', market, String);
  const totals = positionTotals(
    [{ subledger, legs: [position, position].map(legOf) }],
    'USD',
    market,
  );
  const lines = exported('open-positions', POSITION_COLUMNS, { rows: [row, row], totals });

  expect(lines.map((line) => line['P/L in USD']).filter(Boolean)).toEqual(['0.01', '0.01']);
  expect(summaryOf(lines)).toMatchObject({
    'Rounding of the rows: P/L in USD': '-0.01',
    'EURUSD total: P/L in USD': '0.01',
    'Total: P/L in USD': '0.01',
  });
});

/** Each account holds 1.00, and gains half a cent where its symbol has a price. */
function balancesOf(...accounts) {
  const held = accounts.map(([currency, symbol = 'EURUSD']) => ({
    ...{ subledger: subledgerOf('Standard', currency), balanceMinor: 100, creditMinor: 0 },
    ...{ accounts: 1, legs: [legOf({ ...position, symbol })] },
  }));
  const rows = held.map((one) => valueBalance(one.subledger.group, one, 'USD', markets).row);
  return { rows, totals: balanceTotals(held, undefined, 'USD', markets) };
}

function roundingsOf(table, rowCount = table.rows.length) {
  const { lines } = layoutOf({ report: 'balances', ...table, rowCount }).table;
  const summary = summaryOf(exported('balances', BALANCES_COLUMNS, table));
  return {
    onScreen: lines.find(({ label }) => label === 'Rounding')?.cells,
    inFile: Object.entries(summary).filter(([label]) => label.startsWith('Rounding')),
  };
}

test('balances that miss their total get a Rounding line, once all their rows are read', () => {
  const table = balancesOf(['USD'], ['USD']);
  expect(roundingsOf(table)).toEqual({
    onScreen: { floatingPl: '-0.01', equity: '-0.01', currency: 'USD' },
    inFile: [
      ['Rounding of the rows: Equity', '-0.01'],
      ['Rounding of the rows: Floating P/L', '-0.01'],
    ],
  });
  expect(roundingsOf(table, 3).onScreen).toBeUndefined();
});

test.each([
  ['another currency', ['EUR']],
  ['an account that is n/a', ['USD', 'USDJPY']],
])('what balances lack because of %s is not called rounding', (_, account) => {
  expect(roundingsOf(balancesOf(['USD'], account, ['USD']))).toEqual({ inFile: [] });
});

test('a short statement is one page, with its trades, positions and notes', () => {
  const legs = ['buy', 'sell'].flatMap((side) =>
    ['EURUSD', 'USDJPY'].map((symbol) => legOf({ ...position, side, symbol })),
  );
  const held = { subledger: subledgerOf('A', 'EUR'), balanceMinor: 100, creditMinor: 0, legs };
  const totals = statementTotals(rollForward(held, deposited, range), held, market);
  const close = {
    ...{ ...position, time: TIME, type: 'position_close', ticket: '90000001', amount: '110.00' },
    ...{ openPrice: '1.10000', closePrice: '1.10120', reason: 'take-profit' },
    ...{ swap: '-3.00', commission: '-7.00', balance: '125000.00', credit: '0.00' },
  };
  const rows = Array(4).fill(close);
  const writer = statementWriter();
  writer.add(rows);
  const html = writer.finish({
    ...pageOf('account-statement', STATEMENT_COLUMNS, { rows, totals }),
    account: { number: 100001, clientName: 'Ada Byron', login: '50213' },
    positions: statementPositions(held, market),
    ratesUsed: [{ from: 'USD', to: 'EUR', rate: '0.904977375566', day: null }],
  });
  expect(html.match(/Page \d of \d/g)).toEqual(['Page 1 of 1']);
});

test('the positions’ CSV holds each symbol’s count and lots, as the screen does', () => {
  const legs = [position, { ...position, side: 'sell', volume: '2.5' }].map(legOf);
  const totals = positionTotals(
    [{ subledger: subledgerOf('Standard', 'USD'), legs }],
    'USD',
    market,
  );
  const lines = exported('open-positions', POSITION_COLUMNS, { rows: [], totals });

  expect(summaryOf(lines)).toMatchObject({
    'EURUSD total: Positions': '2',
    'EURUSD total: Buy lots': '1',
    'EURUSD total: Sell lots': '2.5',
  });
});

test('a group whose equity leaves out a part is marked in the CSV', () => {
  const subledgers = [subledgerOf('Priced', 'USD'), subledgerOf('Unpriced', 'USD')];
  const histories = ['EURUSD', 'USDJPY'].map((symbol, index) => ({
    ...{ subledger: subledgers[index], balanceMinor: 100, creditMinor: 0, accounts: 1 },
    ...{ legs: [legOf({ ...position, symbol })], months: deposited },
    rolled: rollForward({ balanceMinor: 100, creditMinor: 0 }, deposited, range),
  }));
  const table = officeSummary(scopeOf(subledgers), histories, markets);

  expect(exported('office-summary', SUMMARY_COLUMNS, table).slice(0, 2)).toMatchObject([
    { Group: 'Priced', Equity: '1.01' },
    { Group: 'Unpriced (partial)', Equity: '1.00' },
  ]);
});

test('groups get a Rounding row only where they share their office’s currency', () => {
  function summarise(currency) {
    const subledgers = [subledgerOf('=A', 'USD'), subledgerOf('B', currency)];
    const held = { balanceMinor: 100, creditMinor: 0, accounts: 1, legs: [legOf(position)] };
    const histories = subledgers.map((subledger) => ({
      subledger,
      ...held,
      rolled: rollForward(held, deposited, range),
      months: deposited,
    }));
    const table = officeSummary(scopeOf(subledgers), histories, markets);
    return exported('office-summary', SUMMARY_COLUMNS, table)
      .filter((line) => line.Equity || line.Office.endsWith('Equity'))
      .map((line) =>
        [line.Office, line.Group, line.Equity, line.Currency].filter(Boolean).join(' '),
      );
  }
  expect(summarise('USD')).toEqual([
    "NYC '=A 1.01 USD",
    'NYC B 1.01 USD',
    'Rounding: Equity -0.01 USD',
    'NYC total: Equity 2.01 USD',
  ]);
  expect(summarise('EUR').slice(1)).toEqual(['NYC B 1.00 EUR', 'NYC total: Equity 2.12 USD']);
});

test('the chart’s bars rise and fall from zero, each at its own day', () => {
  const points = [
    { day: '2026-03-01', value: '30.00' },
    { day: '2026-03-02', value: null },
    { day: '2026-03-04', value: '-10.00' },
  ];
  const bars = barsOf(points, { from: '2026-03-01', to: '2026-03-04' }, 80, 42);
  expect(bars).toMatchObject({ gains: 'M3 31v-30h14v30z', losses: 'M63 31v10h14v-10z' });
  expect(bars.dayNear(55)).toBe('2026-03-04');
});
