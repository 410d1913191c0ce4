import { decimal } from '@/domain/decimal';
import { isPresent, unique } from '@/domain/lists';
import type { DecimalMark } from '@/domain/records/imports';
import { readTypedNumber, type TypedNumber } from '@/domain/typedNumber';
import { visibleText } from '@/domain/visibleText';
import type { Cell } from './cells';

const UNIT = /[A-Z]{0,2}\p{Sc}|(?<![A-Z])[A-Z]{3,4}(?![A-Z])/u;
/** An accountant's brackets, and a bank's minus or DR after the figure. */
const NEGATIVE = /^\(([^-−]*)\)$|^([^-−]+?) *(?:[-−]|DR)$/;

function partsOf(cell: string) {
  const text = visibleText(cell.slice(0, 100));
  const [unit = null] = UNIT.exec(text) ?? [];
  const signed = text.replace(UNIT, '').replace(/CR$/, '').trim();
  const negative = NEGATIVE.exec(signed);
  const digits = (negative?.[1] ?? negative?.[2] ?? signed).trim();
  return { unit, isNegative: negative !== null, digits: /^[-–—]$/.test(digits) ? '0' : digits };
}

/** The currency's code or sign that is written beside an amount. */
export const unitOf = (cell: Cell): string | null =>
  typeof cell === 'string' ? partsOf(cell).unit : null;

function markShownBy(cell: Cell): DecimalMark | null {
  if (typeof cell !== 'string') return null;
  const { digits } = partsOf(cell);
  const marks = digits.match(/[.,]/g);
  if (!marks || 'problem' in readTypedNumber(digits)) return null;
  const isGrouping = marks.at(-1) === marks.at(-2);
  return (marks.at(-1) === '.') === isGrouping ? ',' : '.';
}

/** Null unless some of a column's numbers show it, and none shows the other. */
export function decimalMarkOf(cells: Cell[]): DecimalMark | null {
  const [mark = null, other] = unique(cells.map(markShownBy).filter(isPresent));
  return other ? null : mark;
}

/** A spreadsheet saves a long number as it shows it, such as `1.23457E+15`. */
export const hasLostDigits = (text: string): boolean => /^-?\d([.,]\d+)?e\+\d+$/i.test(text);

/** `mark` decides only what could mean two things, such as `1,234`. */
export function readNumber(
  cell: Cell,
  mark: DecimalMark | null,
): TypedNumber | { problem: 'digits-lost' } {
  if (typeof cell !== 'string') return { value: decimal(cell.number).round(10).toFixed() };
  const { digits, isNegative } = partsOf(cell);
  if (digits === '') return { problem: 'not-a-number' };
  if (hasLostDigits(digits)) return { problem: 'digits-lost' };
  let read = readTypedNumber(digits);
  if (mark && 'problem' in read && read.problem === 'ambiguous-number')
    read = readTypedNumber(digits.includes(mark) ? `${digits}0` : `${digits}${mark}0`);
  return isNegative && 'value' in read ? { value: decimal(read.value).neg().toFixed() } : read;
}
