import { LIMITS } from '@/domain/limits';
import { isPresent, unique } from '@/domain/lists';
import type { ColumnField, DecimalMark, ImportKind } from '@/domain/records/imports';
import { fieldRefusal } from '@/domain/refusal';
import {
  fileTooLarge,
  filled,
  isFigure,
  textOf,
  type Column,
  type Line,
  type Sheet,
} from './cells';
import { csvSheets } from './csv';
import { fieldsOfHeaders, holdsAmounts, unitOfHeader } from './headers';
import { decimalMarkOf } from './numbers';
import { findTotals } from './totalsRows';
import { xlsxSheets } from './xlsx';

export interface Table {
  sheet: string | null;
  sheets: string[];
  /** 0 where there is no header. */
  headerRow: number;
  columns: Column[];
  lines: Line[];
  /** The rows that were taken for totals, and left out. */
  totalsRows: number[];
}

/** What a person has said about a file, in place of what would be worked out. */
interface Corrections {
  sheet?: string | null;
  columns?: (ColumnField | null)[] | null;
  decimalMark?: DecimalMark | null;
}

/** A ZIP archive, or the container of an old or a locked workbook. */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];

/** The row with the most known headers, or else the first wide one if it has no figure in it. */
function findHeader(kind: ImportKind, sheet: Sheet) {
  const widest = Math.max(1, ...sheet.top.map((cells) => filled(cells).length));
  const rows = sheet.top.flatMap((cells, index) => {
    const texts = filled(cells).slice(0, LIMITS.fileColumns);
    if (filled(cells).length <= widest / 2) return [];
    const known = unique(fieldsOfHeaders(kind, texts).filter(isPresent)).length;
    const isHeader = known > 1 || !texts.some(isFigure);
    return { sheet, known: isHeader ? known : 0, headerRow: isHeader ? index + 1 : 0 };
  });
  const best = rows.reduce((a, b) => (b.known > (a?.known ?? 0) ? b : a), rows[0]);
  return best && { ...best, size: (widest - 1) * rows.length };
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Finds the table in a CSV or XLSX file, whatever stands above it and between its rows. */
export async function readTable(
  kind: ImportKind,
  bytes: Buffer,
  corrections: Corrections = {},
): Promise<Table> {
  if (bytes.length > LIMITS.fileBytes) throw fileTooLarge();
  const isWorkbook = WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4));
  const found = (isWorkbook ? await xlsxSheets(bytes) : csvSheets(bytes))
    .map((sheet) => findHeader(kind, sheet))
    .filter(isPresent);
  const [best] = found
    .filter(({ sheet }) => sheet.name === (corrections.sheet ?? sheet.name))
    .sort((a, b) => b.known - a.known || (isWorkbook ? 0 : b.size - a.size));
  if (!best) throw fieldRefusal('file', 'no-rows');

  const { sheet, headerRow } = best;
  const rows = sheet.rows();
  const headers = (rows[headerRow - 1] ?? []).map(textOf);
  // An empty row goes, and so does the header where each printed page repeats it.
  const below = rows
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(headerRow)
    .filter(({ cells }) => cells.some((cell, index) => cell !== '' && cell !== headers[index]));
  const characters = below.reduce((sum, { cells }) => sum + filled(cells).join('').length, 0);
  const width = below.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    headers.findLastIndex(Boolean) + 1,
  );
  if (width > LIMITS.fileColumns || characters > LIMITS.fileBytes) throw fileTooLarge();

  const fields = corrections.columns ?? fieldsOfHeaders(kind, headers.slice(0, width));
  const length = headerRow ? Math.min(width, headers.length) : width;
  const columns = Array.from({ length }, (_, index): Column => {
    const field = fields[index] ?? null;
    const amounts = holdsAmounts(field) ? below.map(({ cells }) => cells[index] ?? '') : [];
    const decimalMark = decimalMarkOf(amounts) ?? corrections.decimalMark ?? null;
    const name = headers[index] || letterOf(index);
    return { name, field, decimalMark, unit: unitOfHeader(name) };
  });
  const totals = findTotals(below, columns);
  const lines = below.filter((line) => !totals.has(line));
  if (lines.length > LIMITS.fileRows) throw fileTooLarge();
  if (lines.length === 0) throw fieldRefusal('file', 'no-rows');

  return {
    sheet: sheet.name,
    sheets: found.map((one) => one.sheet.name).filter(isPresent),
    headerRow,
    columns,
    lines,
    totalsRows: [...totals].map(({ row }) => row),
  };
}
