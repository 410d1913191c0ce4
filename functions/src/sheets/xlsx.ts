import AdmZip from 'adm-zip';
import readWorkbook from 'read-excel-file/universal';
import { LIMITS } from '@/domain/limits';
import { fieldRefusal, Refusal } from '@/domain/refusal';
import { fileTooLarge, textCell, TOP_ROWS, type Cell, type Sheet } from './cells';
import { leadingZerosWriter } from './leadingZeros';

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

/** Some programs write `<x:c>` for `<c>`. */
const xmlOf = (part?: AdmZip.IZipEntry) =>
  part
    ?.getData()
    .toString()
    .replace(/(<\/?)\w+:/g, '$1') ?? '';

/** A copy of the archive that is safe to read. No part unpacks to more than the size it declares. */
function measured(bytes: Buffer): Buffer {
  const parts = new AdmZip(bytes).getEntries().filter(({ name }) => /\.(xml|rels)$/.test(name));
  if (parts.reduce((sum, { header }) => sum + header.size, 0) > LIMITS.unpackedFileBytes)
    throw fileTooLarge();

  const withZeros = leadingZerosWriter(xmlOf(parts.find(({ name }) => name === 'styles.xml')));
  const copy = new AdmZip();
  let cells = 0;
  for (const part of parts) {
    const xml = xmlOf(part);
    cells += xml.includes('sheetData') ? cellsSpannedBy(xml) : 0;
    if (cells > MOST_CELLS) throw fileTooLarge();
    const asShown = withZeros(withErrorsAsText(xml));
    copy.addFile(part.entryName, Buffer.from(asShown)).header.method = UNCOMPRESSED;
  }
  return copy.toBuffer();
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

export async function xlsxSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    const sheets = await readWorkbook(measured(bytes), { parseNumber });
    return sheets.map(({ sheet, data }) => {
      const rows = data.map((cells) => cells.map(cellOf));
      return { name: sheet, top: rows.slice(0, TOP_ROWS), rows: () => rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : fieldRefusal('file', 'not-a-spreadsheet');
  }
}
