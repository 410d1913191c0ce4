import type { z } from 'zod';
import { toMinor } from '@/domain/money';
import {
  ACCOUNT_COLUMNS,
  type ColumnField,
  type ImportProblem,
  type RowProblem,
} from '@/domain/records/imports';
import { attempt, fieldProblemSchema, Refusal } from '@/domain/refusal';
import { isMarkOf } from '@/domain/typedAmount';
import { visibleText } from '@/domain/visibleText';
import { textOf, type Cell, type Line } from './cells';
import { hasLostDigits, readNumber, unitOf } from './numbers';
import type { Table } from './table';

const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. '’])\d{3}(\1\d{3})*$/;

/** One row of a table, read by field. It gathers its problems, the first of each column. */
export class Row {
  readonly problems: RowProblem[] = [];
  readonly number: number;

  constructor(
    private readonly table: Table,
    readonly line: Line,
  ) {
    this.number = line.row;
    // A delimiter inside a value has moved the cells after it.
    if (line.cells.slice(table.columns.length).some(Boolean)) this.flag(null, 'extra-cells');
  }

  private indexOf(field: ColumnField | null): number {
    return field ? this.table.columns.findIndex((column) => column.field === field) : -1;
  }

  private cell(field: ColumnField | null): Cell {
    return this.line.cells[this.indexOf(field)] ?? '';
  }

  flag(field: ColumnField | null, problem: ImportProblem): undefined {
    const column = this.table.columns[this.indexOf(field)]?.name;
    const value = textOf(this.cell(field));
    if (!this.problems.some((earlier) => earlier.column === column))
      this.problems.push({ row: this.number, problem, ...(column && { column, value }) });
  }

  has(field: ColumnField): boolean {
    return this.indexOf(field) >= 0;
  }

  /** Of all the field's columns together. Empty where it has none. */
  text(field: ColumnField): string {
    const cells = this.line.cells.filter((_, index) => this.table.columns[index]?.field === field);
    const text = cells.map(textOf).join(' ').replace(/\s+/g, ' ').trim();
    if (/^#(N\/A|FORMULA|[A-Z/0]+[!?])$/.test(text)) this.flag(field, 'invalid');
    return text;
  }

  /** A login or the like, which a spreadsheet may have taken for a number. */
  code(field: ColumnField): string {
    const code = visibleText(this.text(field));
    if (hasLostDigits(code)) this.flag(field, 'digits-lost');
    const [cell, namesAccount] = [this.cell(field), ACCOUNT_COLUMNS.some((one) => one === field)];
    if (namesAccount && typeof cell !== 'string' && cell.shown === null)
      this.flag(field, 'number-format');
    // An ID number or a reference may really be written in groups.
    if (namesAccount && GROUPED_DIGITS.test(code)) return code.replace(/\D/g, '');
    return code.replace(/^(\d+)\.0$/, '$1');
  }

  /** A plain decimal; undefined where the cell is empty or has a problem. */
  amount(field: ColumnField): string | undefined {
    if (this.cell(field) === '') return undefined;
    const mark = this.table.columns[this.indexOf(field)]?.decimalMark ?? null;
    const read = readNumber(this.cell(field), mark);
    return 'value' in read ? read.value : this.flag(field, read.problem);
  }

  minor(field: ColumnField, amount: string, currency: string): number | undefined {
    const minor = attempt(() => toMinor(amount, currency));
    if (!(minor instanceof Refusal)) return minor;
    return this.flag(field, minor.details.fields?.amount ?? minor.details.reason);
  }

  /** Flags another currency in the Currency cell, or in one of these amounts or its header. */
  requireCurrency(currency: string, amounts: ColumnField[]): void {
    const isOther = (unit: string | null) => unit && !isMarkOf(currency, unit);
    if (isOther(this.code('currency'))) this.flag('currency', 'wrong-currency');
    for (const field of amounts) {
      const { unit = null } = this.table.columns[this.indexOf(field)] ?? {};
      if (isOther(unitOf(this.cell(field)) ?? unit)) this.flag(field, 'wrong-currency');
    }
  }

  parse<Value>(field: ColumnField, schema: z.ZodType<Value>, input: unknown): Value | undefined {
    const { data, error } = schema.safeParse(input);
    return error ? this.flag(field, fieldProblemSchema.parse(error.issues[0]?.message)) : data;
  }
}
