import Papa from 'papaparse';
import { LIMITS } from '@/domain/limits';
import { fieldRefusal, Refusal } from '@/domain/refusal';
import { fileTooLarge, textCell, TOP_ROWS, type Sheet } from './cells';

const BYTE_ORDER_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };
/** Empty lines do not count as rows, but there is an end to them too. */
const MOST_LINES = 4 * LIMITS.fileRows;

export function csvSheets(bytes: Buffer): Sheet[] {
  const decoded = new TextDecoder(BYTE_ORDER_MARKS[bytes.toString('hex', 0, 2)]).decode(bytes);
  if (/[\0\ufffd]/.test(decoded)) throw fieldRefusal('file', 'not-unicode');
  const text = decoded.replace(/\r\r?\n|\r/g, '\n');

  return [',', ';', '\t', '|'].map((delimiter) => {
    const parse = (preview: number) =>
      Papa.parse<string[]>(text, { delimiter, newline: '\n', preview, transform: textCell });
    function rows() {
      const { data, errors } = parse(MOST_LINES);
      const row = errors[0]?.row;
      if (row !== undefined)
        throw new Refusal('invalid-input', { fields: { file: 'broken-quotes' }, row: row + 1 });
      if (data.length === MOST_LINES) throw fileTooLarge();
      return data;
    }
    return { name: null, top: parse(TOP_ROWS).data, rows };
  });
}
