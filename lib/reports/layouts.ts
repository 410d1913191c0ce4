import type { Report } from '@/domain/calls/reports';
import { recordOf, unique } from '@/domain/lists';
import { MONEY_FLOWS, POSTING_TYPES } from '@/domain/records/history';
import { CLOSED_FIGURES } from '@/domain/reports/closedTrades';
import { OWNER_COLUMNS } from '@/domain/reports/ownerCells';
import { RECEIPT_COLUMNS } from '@/domain/reports/receiptCells';
import { BALANCE_STEPS, CREDIT_STEPS, SUMMARY_FIGURES } from '@/domain/reports/officeSummary';
import { CLOSE_COLUMNS } from '@/domain/reports/statement';
import { HELD_FIGURES } from '@/domain/status/totals';
import { t } from '@/i18n';
import type { Cells, ColumnKey } from './columns';
import { closeWith, knownOf, tells, totalsOf, type Layout, type Line, type Sums } from './layout';

const BALANCE = [...BALANCE_STEPS, 'balanceRounding', 'closingBalance'] as const;
const CREDIT = [...CREDIT_STEPS, 'creditRounding', 'closingCredit'] as const;
const VALUED = ['floatingPl', 'equity'] as const;
const MAIN_STEPS = ['deposit', 'withdrawal', 'settledPl'] as const;

/** Those of `keys` that are `always` shown, and the others unless they are 0. */
const totalsInView = (sums: Sums, keys: readonly ColumnKey[], always: readonly ColumnKey[]) =>
  totalsOf(
    sums,
    keys.filter(
      (key) => always.includes(key) || tells({ cells: sums, partial: sums.partial }, key),
    ),
  );

/** It adds up, from the opening balance to the closing one. */
const balanceInView = (sums: Sums) =>
  totalsInView(sums, BALANCE, ['openingBalance', ...MAIN_STEPS, 'closingBalance']);

/** Lines in different currencies are not meant to add up. */
const areAllIn = (currency: string, parts: readonly Cells[]) =>
  parts.every((part) => part.currency === currency);

const fundsSections = (totals: Cells) => [
  { title: t('terms.figure.balance'), totals: totalsOf(totals, BALANCE) },
  { title: t('terms.figure.credit'), totals: totalsOf(totals, CREDIT) },
];

function statement({ rows, rowCount, totals, positions }: Report<'account-statement'>): Layout {
  const { currency } = totals;
  const fundsAt = (end: 'opening' | 'closing'): Line => ({
    label: t(`reports.column.${end}Balance`),
    cells: { balance: totals[`${end}Balance`], credit: totals[`${end}Credit`], currency },
  });
  const lines = [fundsAt('opening'), ...rows.map((cells) => ({ cells }))];
  if (rows.length >= rowCount) lines.push(fundsAt('closing'));
  const trade = ['symbol', 'side', 'volume', 'openPrice', 'closePrice', 'ticket'] as const;
  const details = [
    ...RECEIPT_COLUMNS,
    'rejection',
    'reversesReceipt',
    ...trade,
    ...CLOSE_COLUMNS,
    'countedOn',
    'comment',
  ] as const;
  return {
    table: {
      pinned: ['type', 'time'],
      columns: ['amount', 'balance', 'credit', ...details],
      lines,
      currency,
      mixesCurrencies: false,
    },
    headline: balanceInView(totals),
    sections: [
      ...fundsSections(totals),
      { title: t('reports.atEnd'), totals: totalsOf(totals, VALUED) },
    ],
    positions: {
      pinned: ['symbol', 'side'],
      columns: ['floatingPl', 'volume', 'openPrice', 'marketPrice', 'openPositions'],
      lines: positions.map((cells) => ({ cells })),
      currency,
      mixesCurrencies: false,
    },
  };
}

function transactions({ rows, totals }: Report<'transactions'>): Layout {
  const { currency, byCurrency } = totals;
  const lines = rows.map((cells) => ({ cells }));
  const details = [
    ...RECEIPT_COLUMNS,
    'rejection',
    'reversesReceipt',
    'reversedByReceipt',
    'comment',
    'approver',
    'countedOn',
    ...OWNER_COLUMNS,
  ] as const;
  const headline = totalsInView(totals, MONEY_FLOWS, POSTING_TYPES);
  const isConverted = byCurrency.some((own) => own.currency !== currency);
  return {
    table: {
      pinned: ['accountNumber', 'time'],
      columns: unique(['amount', 'type', 'client', 'receipt', 'dealer', ...details]),
      lines,
      currency,
      mixesCurrencies: true,
    },
    headline,
    sections: [
      { title: t('reports.totalsIn', { currency }), totals: totalsOf(totals, MONEY_FLOWS) },
      ...(isConverted ? byCurrency : []).map((own) => ({
        title: t('reports.inCurrency', { currency: own.currency }),
        totals: totalsOf(own, MONEY_FLOWS),
      })),
    ],
  };
}

function officeSummary({ rows, totals }: Report<'office-summary'>): Layout {
  const { currency, byOffice } = totals;
  const figures = [...BALANCE, ...CREDIT, ...VALUED];
  const close = (label: string, sums: Sums & { currency: string }, parts: Cells[]) => {
    const line = { label, cells: sums, partial: sums.partial };
    return closeWith(line, parts, areAllIn(sums.currency, parts) ? figures : [], sums.currency);
  };

  const lines = byOffice.flatMap((office) => {
    const groups = rows.filter(({ officeId }) => officeId === office.officeId);
    return [
      ...groups.map((cells) => ({ cells, partial: cells.partial })),
      ...close(t('reports.totalOf', { name: office.office }), office, groups),
    ];
  });
  if (byOffice.length > 1) {
    const known = recordOf(SUMMARY_FIGURES, (key) => knownOf(totals, key));
    lines.push(...close(t('reports.total'), { ...totals, ...known }, byOffice));
  }
  return {
    table: {
      pinned: ['group', 'office'],
      columns: unique(['closingBalance', 'equity', ...MAIN_STEPS, ...figures, 'accounts']),
      lines,
      currency,
      mixesCurrencies: true,
    },
    headline: [...balanceInView(totals), ...totalsOf(totals, ['equity'])],
    sections: [
      ...fundsSections(totals),
      { title: t('reports.atEnd'), totals: totalsOf(totals, ['accounts', ...VALUED]) },
    ],
  };
}

function openPositions({ rows, rowCount, totals }: Report<'open-positions'>): Layout {
  const { currency, openPositions: count } = totals;
  const partialIf = (isPartial: boolean) => (isPartial ? ['value'] : []);
  const total = {
    label: t('reports.total'),
    cells: { value: knownOf(totals, 'floatingPl'), openPositions: count, currency },
    partial: partialIf(totals.partial.length > 0),
  };
  const close = (parts: readonly Cells[]) => closeWith(total, parts, ['value'], currency);
  const symbols = totals.bySymbol.map(({ floatingPl: value, partial, ...cells }) => ({
    cells: { ...cells, value, currency },
    partial: partialIf(partial),
  }));

  const prices = ['side', 'volume', 'openPrice', 'currentPrice'] as const;
  return {
    table: {
      pinned: ['symbol', 'accountNumber'],
      columns: ['value', ...prices, 'floatingPl', 'ticket', 'openedAt'],
      lines: [...rows.map((cells) => ({ cells })), ...(rows.length < rowCount ? [] : close(rows))],
      currency,
      mixesCurrencies: true,
    },
    headline: totalsOf(totals, ['openPositions', 'floatingPl']),
    sections: [],
    closeRows: close,
    bySymbol: {
      pinned: ['symbol'],
      columns: ['value', 'openPositions', 'buyLots', 'sellLots'],
      lines: [...symbols, ...close(symbols.map(({ cells }) => cells))],
      currency,
      mixesCurrencies: false,
    },
  };
}

function balances({ rows, rowCount, totals }: Report<'balances'>): Layout {
  const { currency, partial } = totals;
  const known = recordOf(HELD_FIGURES, (key) => knownOf(totals, key));
  const total = { label: t('reports.total'), cells: { ...known, currency }, partial };
  // A partial total holds parts of rows that read "n/a", so they are not meant to add up to it.
  const whole = VALUED.filter((key) => !partial.includes(key));
  const closeRows = (parts: readonly Cells[]) =>
    closeWith(total, parts, areAllIn(currency, parts) ? whole : [], currency);
  const lines: Line[] = rows.map((cells) => ({ cells }));
  if (rows.length >= rowCount) lines.push(...closeRows(rows));
  const headline = totalsOf(totals, [...HELD_FIGURES, 'negativeEquity']);
  const details = OWNER_COLUMNS.filter((key) => key !== 'client');
  return {
    table: {
      pinned: ['number', 'client'],
      columns: ['equity', 'balance', 'credit', 'floatingPl', ...details],
      lines,
      currency,
      mixesCurrencies: true,
    },
    headline,
    sections: [{ title: t('reports.totalsIn', { currency }), totals: headline }],
    closeRows,
  };
}

function closedTrades({ rows, totals }: Report<'closed-trades'>): Layout {
  const { currency, trades, bySymbol, partial } = totals;
  const lines = rows.map((cells) => ({ cells }));
  const known = recordOf(CLOSED_FIGURES, (key) => knownOf(totals, key));
  const total = { label: t('reports.total'), cells: { ...known, trades, currency }, partial };
  const type = rows.some(({ corrects }) => corrects) ? (['type'] as const) : [];
  const deal = ['accountNumber', 'side', 'volume', 'openPrice', 'closePrice'] as const;
  return {
    table: {
      pinned: ['symbol', 'time'],
      columns: [
        'settledPl',
        ...type,
        ...deal,
        ...CLOSE_COLUMNS,
        'ticket',
        'countedOn',
        ...OWNER_COLUMNS,
      ],
      lines,
      currency,
      mixesCurrencies: true,
    },
    headline: totalsOf(totals, [...CLOSED_FIGURES, 'trades']),
    sections: [],
    bySymbol: {
      pinned: ['symbol'],
      columns: ['settledPl', 'trades', 'volume', 'swap', 'commission'],
      lines: [
        ...bySymbol.map((sums) => ({ cells: { ...sums, currency }, partial: sums.partial })),
        ...closeWith(total, bySymbol, CLOSED_FIGURES, currency),
      ],
      currency,
      mixesCurrencies: false,
    },
  };
}

/** `report.rows` are the rows read so far. */
export function layoutOf(report: Report): Layout {
  switch (report.report) {
    case 'account-statement':
      return statement(report);
    case 'transactions':
      return transactions(report);
    case 'office-summary':
      return officeSummary(report);
    case 'open-positions':
      return openPositions(report);
    case 'balances':
      return balances(report);
    case 'closed-trades':
      return closedTrades(report);
  }
}
