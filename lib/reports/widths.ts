import { TYPE_SCALE } from '@/constants/typeScale';
import { numberLabel } from '../labels/format';
import { columnLabel, isFigure, isMoney, type Cells, type ColumnKey } from './columns';
import { cellLabel } from './labels';
import type { Table } from './layout';

// Rows are drawn one by one and cannot size a column together, so widths are reckoned from the text.
const CHARACTER = TYPE_SCALE.chip.fontSize * 0.6;
const HEAD_CHARACTER = TYPE_SCALE.tab.fontSize * 0.62;
const UNIT = 30;
/** Longer text takes a second line. Figures have no such bound. */
const WIDEST_TEXT = 240;

/** The converted column names its currency in its head. */
export const showsUnit = (table: Table, key: ColumnKey): boolean =>
  table.mixesCurrencies && isMoney(key) && key !== 'value';

/** With a character to spare. Points and commas are half as wide as the rest. */
const widthOf = (text: string) =>
  ((text.length + text.replace(/[.,]/g, '').length) / 2 + 1) * CHARACTER;

/** The room that a column's content needs, in points at the normal text size. */
export function contentWidth(table: Table, key: ColumnKey): number {
  const lengthIn = (cells: Cells) => String(cells[key] ?? '').replace(/^-/, '').length;
  const longest = table.lines.reduce<Cells>(
    (found, { cells }) => (lengthIn(cells) >= lengthIn(found) ? cells : found),
    {},
  );
  const content = isFigure(key)
    ? widthOf(numberLabel(longest[key] ?? null, { signed: true }))
    : Math.min(WIDEST_TEXT, widthOf(cellLabel(longest, key)));
  // An m is as wide as two other letters.
  const head = columnLabel(key, table.currency).replace(/m/g, 'nn').length * HEAD_CHARACTER;
  return Math.ceil(Math.max(head, content + (showsUnit(table, key) ? UNIT : 0)));
}
