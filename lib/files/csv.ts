import Papa from 'papaparse';
import { t } from '@/i18n';
import { textOf, type Cell, type TableWriter } from './table';

/** Without it, Excel reads a file in the computer's own code page. */
export const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^(\s*[-=+@－＝＋＠]|[\t\r])/;
/** A spreadsheet that splits only at semicolons or tabs does not see our quotes. */
const BEFORE_INNER_FORMULA = /[;\t\r\n](?=[ "]*[-=+@－＝＋＠])/g;
const NUMBER_OR_DATE =
  /^(?=.*\d)(?:[-+\d\s.,/:%()$€£¥et]|[ap]m\b|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|jun|july?|aug(?:ust)?|sep(?:tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)+$/i;
const TRUTH_OR_ERROR = /^\s*(true|false|#n\/a|#[a-z/0]+[!?])\s*$/i;
/** A short whole number, a receipt number and a day in full read the same in a spreadsheet. */
const READS_THE_SAME = /^(0|[1-9]\d{0,10}|[1-9]\d{5,}-\d+|\d\d? [A-Z][a-z]{2} \d{4}(, [\d:]+)?)$/;

const isMisread = (text: string) =>
  FORMULA.test(text) ||
  TRUTH_OR_ERROR.test(text) ||
  (NUMBER_OR_DATE.test(text) && !READS_THE_SAME.test(text));

/** An apostrophe keeps a spreadsheet from running text, or making a number or a date of it. */
const asText = (text: string) =>
  text && (isMisread(text) ? "'" : '') + text.replace(BEFORE_INNER_FORMULA, "$&'");

export const csvOf = (lines: readonly (readonly Cell[])[]): string =>
  Papa.unparse(
    lines.map((cells) =>
      cells.map((cell) => (typeof cell === 'string' ? asText(cell) : textOf(cell))),
    ),
    { quotes: (field: string) => /[;\t]/.test(field) },
  );

/**
 * A header, the rows, an empty line, and the summary. All lines are as wide. The summary's labels
 * and values are in the first two columns, where no table has a figure.
 */
export const csvWriter: TableWriter<string> = (header) => {
  const parts = [csvOf([header])];
  const currencyColumn = header.indexOf(t('terms.currency'));
  const line = (cells: Cell[], currency = '') =>
    header.map((_, column) => cells[column] ?? (column === currencyColumn ? currency : ''));
  return {
    add(rows) {
      if (rows.length > 0) parts.push(csvOf(rows));
    },
    finish({ totals, notes }) {
      const summary = csvOf([
        line([]),
        ...totals.map(({ label, value, currency }) => line([label, value], currency)),
        ...notes.map((note) => line(note)),
      ]);
      return [...parts, summary].join('\r\n');
    },
  };
};
