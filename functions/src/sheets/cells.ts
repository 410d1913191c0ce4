import type { ColumnField, DecimalMark } from '@/domain/records/imports';
import { Refusal } from '@/domain/refusal';

/** Text, or what a workbook holds as a number, whose point is always a decimal point. */
export type Cell = string | NumberCell;

interface NumberCell {
  number: string;
  /** Set where its format adds to it. Null where that format is too intricate to follow. */
  shown?: string | null;
}

/** One way to see a file as rows: a sheet of a workbook, or a CSV under one delimiter. */
export interface Sheet {
  name: string | null;
  /** Enough of its first rows to find the header in. */
  top: Cell[][];
  rows: () => Cell[][];
}

export interface Column {
  /** Its header, or its letter where it has none. */
  name: string;
  field: ColumnField | null;
  decimalMark: DecimalMark | null;
  /** The currency's code or sign that its header gives. */
  unit: string | null;
}

export interface Line {
  /** Its number in a spreadsheet. */
  row: number;
  cells: Cell[];
}

export const TOP_ROWS = 50;

export const textOf = (cell: Cell = ''): string =>
  typeof cell === 'string' ? cell : (cell.shown ?? cell.number);

export const filled = (cells: Cell[]): string[] => cells.map(textOf).filter(Boolean);

export const isFigure = (text: string): boolean => /\d/.test(text) && !/\p{L}/u.test(text);

/** Without the `="007"` and `'+44` by which exports keep a spreadsheet from reading a number. */
export const textCell = (text: string): string =>
  text
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[-+=@]|.*\d)/, '');

export const fileTooLarge = (): Refusal =>
  new Refusal('too-large', { fields: { file: 'file-too-large' } });
