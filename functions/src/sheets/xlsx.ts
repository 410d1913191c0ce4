import AdmZip from 'adm-zip';
import readWorkbook from 'read-excel-file/universal';
import { LIMITS } from '@/domain/limits';
import { fieldRefusal, Refusal } from '@/domain/refusal';
import { fileTooLarge, textCell, TOP_ROWS, type Cell, type Sheet } from './cells';
import { attributeOf, formatsIn, formatted } from './formats';

const UNCOMPRESSED = 0;
const MOST_CELLS = 2 * LIMITS.fileRows * LIMITS.fileColumns;

/** The reader makes every row up to the last, and every cell up to the last value, however far apart. */
function cellsSpannedBy(xml: string): number {
  let [rows, filledRows, filledColumns] = [0, 0, 0];
  const places = xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>/]{0,80}(\/>)?/g);
  for (const [, letters = '', row, isEmpty] of places) {
    rows = Math.max(rows, Number(row));
    if (letters === '' || isEmpty) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [filledRows, filledColumns] = [rows, Math.max(filledColumns, column)];
  }
  return rows + filledRows * filledColumns;
}

/** The reader gives `#N/A`, and a formula never worked out, as empty: a balance would become 0. */
const withErrorsAsText = (xml: string) =>
  xml
    .replace(/(<c [^<>]*)t="e"/g, '$1t="str"')
    .replace(
      /<c (r="\w+")[^<>]*><f[^<>]*(?:\/>|>[^<]*<\/f>)(?<!t="str"><f[^<]*(?:<\/f>)?)(?:<v ?\/>|<v><\/v>)?<\/c>/g,
      '<c $1 t="str"><v>#FORMULA</v></c>',
    );

/** The reader gives no formats, so it is also given a sheet whose cells hold their styles. */
const withStylesAsText = (xml: string) =>
  xml.replace(/(<c\b[^<>]*>).*?(?=<c\b|<\/row>|$)/gs, (cell, tag: string) => {
    if (tag.endsWith('/>')) return cell;
    const [place = ''] = /\sr=["']\w+["']/.exec(tag) ?? [];
    return `<c${place} t="str"><v>${Number(attributeOf(tag, 's') ?? 0)}</v></c>`;
  });

interface Part {
  path: string;
  xml: string;
}

const isSheet = ({ xml }: Part) => xml.includes('sheetData');

/** Refuses what is not safe to read. No part unpacks to more than the size it declares. */
function partsOf(bytes: Buffer): Part[] {
  const entries = new AdmZip(bytes).getEntries().filter(({ name }) => /\.(xml|rels)$/.test(name));
  if (entries.reduce((sum, { header }) => sum + header.size, 0) > LIMITS.unpackedFileBytes)
    throw fileTooLarge();

  const parts = entries.map((entry) => ({
    path: entry.entryName,
    // Some programs write `<x:c>` for `<c>`.
    xml: String(entry.getData()).replace(/(<\/?)\w+:/g, '$1'),
  }));
  if (parts.filter(isSheet).reduce((sum, { xml }) => sum + cellsSpannedBy(xml), 0) > MOST_CELLS)
    throw fileTooLarge();
  return parts;
}

/** A spreadsheet keeps 15 digits. Beyond them is binary noise, or digits that it has lost. */
function parseNumber(stored: string): Cell {
  if (/^0\d+$/.test(stored)) return { number: stored };
  const shown = Number(stored).toPrecision(15);
  return { number: shown.includes('e+') ? shown : String(Number(shown)) };
}

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().replace('T00:00:00.000Z', '');
  if (typeof value === 'object') return (value as Cell | null) ?? '';
  return textCell(String(value));
}

function readParts(parts: Part[], rewriteSheet: (xml: string) => string) {
  const copy = new AdmZip();
  for (const part of parts) {
    const xml = isSheet(part) ? rewriteSheet(part.xml) : part.xml;
    copy.addFile(part.path, Buffer.from(xml)).header.method = UNCOMPRESSED;
  }
  return readWorkbook(copy.toBuffer(), { parseNumber });
}

export async function xlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = partsOf(bytes);
    const formats = formatsIn(parts.find(({ path }) => path.endsWith('/styles.xml'))?.xml ?? '');
    const sheets = await readParts(parts, withErrorsAsText);
    const styles = formats.some(Boolean) ? await readParts(parts, withStylesAsText) : [];
    return sheets.map(({ sheet, data }, index) => {
      const formatAt = (row: number, column: number) =>
        formats[Number(styles[index]?.data[row]?.[column])];
      const rows = data.map((cells, row) =>
        cells.map((value, column) => formatted(cellOf(value), formatAt(row, column))),
      );
      return { name: sheet, top: rows.slice(0, TOP_ROWS), rows: () => rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : fieldRefusal('file', 'not-a-spreadsheet');
  }
}
