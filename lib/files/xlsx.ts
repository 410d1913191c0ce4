import { strToU8, Zip, ZipDeflate } from 'fflate';
import { t } from '@/i18n';
import type { Cell, TableWriter } from './table';
import { frameOf, rowXml, SHEET_END, sheetPath, sheetStart } from './xlsxParts';

/** The quickest. It still packs a sheet to about a tenth. */
const PACKING = { level: 1 } as const;

function openPart(zip: Zip, path: string) {
  const part = new ZipDeflate(path, PACKING);
  zip.add(part);
  return (xml: string, isLast = false) => part.push(strToU8(xml), isLast);
}

function openSheet(zip: Zip, index: number, header: readonly string[]) {
  const write = openPart(zip, sheetPath(index));
  let lastRow = 0;
  function add(rows: readonly Cell[][], end = '') {
    const start = lastRow === 0 ? sheetStart(header, rows) : '';
    lastRow ||= 1;
    write(start + rows.map((cells) => rowXml(cells, ++lastRow)).join('') + end, end !== '');
  }
  return { add, endWith: (rows: readonly Cell[][]) => add(rows, SHEET_END) };
}

function joined(chunks: readonly Uint8Array[]) {
  const bytes = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A workbook with the rows on one sheet, packed as they come, and the summary on another. */
export const xlsxWriter: TableWriter<Uint8Array<ArrayBuffer>> = (header) => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const frame = frameOf([t('files.sheet.rows'), t('files.sheet.summary')]);
  for (const [path, xml] of Object.entries(frame)) openPart(zip, path)(xml, true);
  const sheet = openSheet(zip, 0, header);

  return {
    add: (rows) => sheet.add(rows),
    finish({ totals, notes }) {
      sheet.endWith([]);
      openSheet(zip, 1, [t('files.item'), t('files.value'), t('terms.currency')]).endWith([
        ...totals.map(({ label, value, currency = '' }) => [label, value, currency]),
        ...(totals.length > 0 ? [[]] : []),
        ...notes,
      ]);
      zip.end();
      return joined(chunks);
    },
  };
};
