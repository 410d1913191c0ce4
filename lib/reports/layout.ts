import { decimal } from '@/domain/decimal';
import { recordOf } from '@/domain/lists';
import { roundingOf } from '@/domain/reports/figures';
import { t } from '@/i18n';
import { columnLabel, isFigure, isMoney, kindOf, type Cells, type ColumnKey } from './columns';

export interface Line {
  cells: Cells;
  /** Names a line that is no row of the report, such as a total. */
  label?: string;
  /** The cells that hold only their known part. */
  partial?: readonly string[];
}

export interface Table {
  /** These share the first column, one above the other. */
  pinned: readonly [ColumnKey, ColumnKey?];
  /** Those that matter most come first. */
  columns: readonly ColumnKey[];
  lines: Line[];
  /** The currency of the totals. */
  currency: string;
  /** Lines may differ in currency, so each amount names its own. */
  mixesCurrencies: boolean;
}

export interface Total {
  label: string;
  figure: { value: string | number | null; unit?: string; signed: boolean };
}

/** One report, laid out once for the screen and the files, so that they cannot differ. */
export interface Layout {
  table: Table;
  /** The totals that stay in view. */
  headline: Total[];
  sections: { title: string; totals: Total[] }[];
  /** Where rows are valued one by one: the lines that follow them. It takes their sums as well. */
  closeRows?: (rows: readonly Cells[]) => Line[];
  bySymbol?: Table;
  /** Those that were open at a statement's end. */
  positions?: Table;
}

export type Sums = Cells & { partial?: readonly string[] };

/** A total of which no part is known reads "n/a", never 0. */
export function knownOf(sums: Sums, key: ColumnKey) {
  const value = sums[key] ?? null;
  return sums.partial?.includes(key) && decimal(value ?? 0).eq(0) ? null : value;
}

export const totalsOf = (sums: Sums, keys: readonly ColumnKey[]): Total[] =>
  keys
    .filter((key) => key in sums)
    .map((key) => {
      const value = knownOf(sums, key);
      const label = columnLabel(key);
      const isPartial = value !== null && sums.partial?.includes(key);
      const unit = isMoney(key) ? sums.currency : undefined;
      return {
        label: isPartial ? t('reports.partly', { label }) : label,
        figure: { value, unit, signed: kindOf(key) === 'gain' },
      };
    });

/** The total line, led by a "Rounding" line where the printed parts do not add up to it. */
export function closeWith(
  total: Line,
  parts: readonly Cells[],
  keys: readonly ColumnKey[],
  currency: string,
): Line[] {
  const gaps: Record<string, string | undefined> = recordOf(keys, (key) =>
    roundingOf(
      total.cells[key],
      parts.map((part) => part[key]),
      currency,
    ),
  );
  if (keys.every((key) => gaps[key] === undefined)) return [total];
  return [{ label: t('reports.rounding'), cells: { ...gaps, currency } }, total];
}

/** Blank cells and zeros tell nothing. "n/a" and a partial figure do. */
export function tells({ cells, partial }: Line, key: ColumnKey): boolean {
  const value = cells[key];
  if (value === undefined || value === '') return false;
  return (
    value === null || !isFigure(key) || /[1-9]/.test(String(value)) || !!partial?.includes(key)
  );
}

/** A phone has room for two or three columns. After the first, those that tell nothing give way. */
export const forPhone = (table: Table): Table => ({
  ...table,
  columns: table.columns.filter(
    (key, index) => index === 0 || table.lines.some((line) => tells(line, key)),
  ),
});
