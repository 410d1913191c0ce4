import type { Report } from '@/domain/calls/reports';
import { sumDecimals } from '@/domain/decimal';
import { groupBy, recordOf } from '@/domain/lists';
import { t } from '@/i18n';
import {
  figureCell,
  type Cell,
  type FileTotal,
  type Summary,
  type TableWriter,
  type Writer,
} from '../files/table';
import {
  cellText,
  columnLabel,
  isFigure,
  isMoney,
  kindOf,
  type Cells,
  type ColumnKey,
} from './columns';
import { headingFacts, rateFacts, warningsOf } from './labels';
import type { Line, Sums, Table } from './layout';
import { layoutOf } from './layouts';

/** Takes a report's rows, and then its last page, which has all the totals. */
export type ReportWriter<Content> = Writer<Sums, Report, Content>;

const marked = (label: string, isPartial: unknown) =>
  isPartial ? t('reports.partly', { label }) : label;

function cellOf(cells: Sums, key: ColumnKey): Cell {
  const text = cellText(cells, key);
  if (!text) return text;
  if (isFigure(key)) return figureCell(text);
  if (kindOf(key) === 'time' || kindOf(key) === 'day') return { time: text };
  return key === 'group' ? marked(text, cells.partial?.length) : text;
}

/** A table's line of totals, as one total for each of its figures. */
const spread = (name: string, { cells, partial }: Line, table: Table): FileTotal[] =>
  table.columns
    .filter((key) => isFigure(key) && cells[key] !== undefined)
    .map((key) => ({
      label: marked(`${name}: ${columnLabel(key, table.currency)}`, partial?.includes(key)),
      value: cellOf(cells, key),
      currency: isMoney(key) ? (cells.currency ?? table.currency) : undefined,
    }));

const spreadTable = (table: Table | undefined, nameOf: (cells: Cells) => string) =>
  table?.lines.flatMap((line) => spread(line.label ?? nameOf(line.cells), line, table)) ?? [];

/** Every total that the screen has, in any of its parts. */
function totalsOf(report: Report): FileTotal[] {
  const { table, sections, bySymbol, positions } = layoutOf(report);
  if (report.report === 'office-summary') {
    const { columns } = report;
    return table.lines.flatMap((line) =>
      line.label ? spread(line.label, line, { ...table, columns }) : [],
    );
  }
  return [
    ...sections.flatMap(({ title, totals }) =>
      totals.map(({ label, figure }) => ({
        label: report.report === 'transactions' ? `${title}: ${label}` : label,
        value: cellOf({ amount: figure.value }, 'amount'),
        currency: figure.unit,
      })),
    ),
    ...spreadTable(bySymbol, (cells) => t('reports.totalOf', { name: cellText(cells, 'symbol') })),
    ...spreadTable(positions, (cells) => `${cellText(cells, 'symbol')} ${cellText(cells, 'side')}`),
  ];
}

/** The columns in which each row is rounded by itself. */
const VALUED = ['value', 'floatingPl', 'equity'] as const;

/** One row for each currency, which holds its rows' sums. */
const sumByCurrency = (rows: readonly Cells[]): Cells[] =>
  [...groupBy(rows, ({ currency }) => currency)].map(([currency, own]) => ({
    currency,
    ...recordOf(VALUED, (key) =>
      sumDecimals(own.map((cells) => String(cells[key] ?? 0))).toFixed(),
    ),
  }));

/** What the printed rows lack to reach their total: the line before it on screen. */
function roundingOfRows(report: Report, sums: Cells[]): FileTotal[] {
  const { table, closeRows } = layoutOf(report);
  const rounding = closeRows?.(sums).at(-2);
  return rounding ? spread(t('reports.roundingOfRows'), rounding, table) : [];
}

function notesOf(report: Report, rejected: number): Summary['notes'] {
  const warnings = [
    ...warningsOf(report),
    report.heldEvents > 0 && t('status.held', { count: report.heldEvents }),
    rejected > 0 && t('reports.rejected.warning', { count: rejected }),
  ].filter((warning) => warning !== false);
  return [
    [t('reports.report'), t(`reports.name.${report.report}`)],
    [t('reports.view.rows'), figureCell(String(report.rowCount))],
    ...headingFacts(report),
    ...rateFacts(report).map(([pair, rate]): [string, Cell] => [pair, figureCell(rate)]),
    ...warnings.map((warning): [string, Cell] => [t('reports.heading.warning'), warning]),
  ];
}

/** A report for a spreadsheet. It has all of its columns, also those that a phone leaves out. */
export function reportWriter<Content>(
  first: Report,
  open: TableWriter<Content>,
): ReportWriter<Content> {
  const columns: ColumnKey[] = [...first.columns];
  if ('rejectedIds' in first) columns.push('rejection');
  const file = open(columns.map((key) => columnLabel(key, first.totals.currency)));
  const isSummed = 'closeRows' in layoutOf(first);
  let sums: Cells[] = [];
  let rejected = 0;
  return {
    add(rows) {
      file.add(rows.map((cells) => columns.map((key) => cellOf(cells, key))));
      if (isSummed) sums = sumByCurrency([...sums, ...rows]);
      rejected += rows.filter(({ rejection }) => rejection).length;
    },
    finish: (last) =>
      file.finish({
        totals: [...roundingOfRows(last, sums), ...totalsOf(last)],
        notes: notesOf(last, rejected),
      }),
  };
}
