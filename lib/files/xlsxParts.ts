import { millisecondsInDay } from 'date-fns/constants';
import { textOf, type Cell } from './table';

// The XML inside a workbook, as ECMA-376 has it.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** A spreadsheet keeps this many digits of a number. A longer figure is written as text. */
const MOST_DIGITS = 15;
/** A spreadsheet's number for 1 January 1970. */
const EPOCH_DAY = 25_569;
const WIDEST_COLUMN = 50;

const FORMATS = [
  'yyyy\\-mm\\-dd',
  'yyyy\\-mm\\-dd\\ hh:mm:ss',
  '#,##0',
  ...Array.from({ length: MOST_DIGITS }, (_, index) => `#,##0.${'0'.repeat(index + 1)}`),
];
const FIRST_FORMAT_ID = 164;
/** Places in `cellXfs`. A figure's is `figure` plus its decimals. */
const STYLE = { head: 1, text: 2, day: 3, time: 4, figure: 5 };

const list = (tag: string, items: string[]) =>
  `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern: string) => `<fill><patternFill patternType="${pattern}"/></fill>`;
const format = (code: string, index: number) =>
  `<numFmt numFmtId="${FIRST_FORMAT_ID + index}" formatCode="${code}"/>`;
const style = (formatId: number, fontId: number, rest = '') =>
  `<xf numFmtId="${formatId}" fontId="${fontId}" fillId="0" borderId="0" ${rest}/>`;

const STYLES = [
  `${XML}<styleSheet ${MAIN}>`,
  list('numFmts', FORMATS.map(format)),
  list('fonts', ['', '<b/>'].map(font)),
  list('fills', ['none', 'gray125'].map(fill)),
  list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  list('cellStyleXfs', [style(0, 0)]),
  list('cellXfs', [
    style(0, 0, 'xfId="0"'),
    style(0, 1, 'xfId="0" applyFont="1"'),
    style(0, 0, 'xfId="0" quotePrefix="1"'),
    ...FORMATS.map((_, at) => style(FIRST_FORMAT_ID + at, 0, 'xfId="0" applyNumberFormat="1"')),
  ]),
  list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  '</styleSheet>',
].join('');

/** What XML cannot hold is written `_x0001_`, and so is the start of text that looks like that. */
const escaped = (text: string) =>
  text
    .replace(/[&<>"\r]/g, (mark) => `&#${mark.charCodeAt(0)};`)
    .replace(
      /[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4}_)/g,
      (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

const lettersOf = (column: number): string =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

const textXml = (place: string, text: string, look = STYLE.text) =>
  text &&
  `<c r="${place}" s="${look}" t="inlineStr"><is><t xml:space="preserve">${escaped(text)}</t></is></c>`;

const numberXml = (place: string, value: string | number, look: number) =>
  `<c r="${place}" s="${look}"><v>${value}</v></c>`;

function cellXml(place: string, cell: Cell): string {
  if (typeof cell === 'string') return textXml(place, cell);
  if ('time' in cell) {
    const [day, clock] = cell.time.split(' ');
    const days = Date.parse(`${day}T${clock ?? '00:00:00'}Z`) / millisecondsInDay;
    return numberXml(place, EPOCH_DAY + days, clock ? STYLE.time : STYLE.day);
  }
  const [whole = '', decimals = ''] = cell.figure.replace(/^-?0?/, '').split('.');
  return whole.length + decimals.length > MOST_DIGITS
    ? textXml(place, cell.figure)
    : numberXml(place, cell.figure, STYLE.figure + decimals.length);
}

/** `row` counts from 1, which is the header's. */
export const rowXml = (cells: readonly Cell[], row: number): string =>
  `<row r="${row}">${cells.map((cell, column) => cellXml(lettersOf(column) + row, cell)).join('')}</row>`;

/** A sheet as far as its frozen header, with columns wide enough for `sample`. */
export function sheetStart(header: readonly string[], sample: readonly Cell[][]): string {
  const columns = header.map((label, column) => {
    // A figure that does not fit shows as ###, and later rows may have longer ones.
    const lengths = sample.map(({ [column]: cell = '' }) =>
      Math.max(textOf(cell).length, typeof cell === 'string' && cell ? 0 : MOST_DIGITS),
    );
    const width = Math.min(WIDEST_COLUMN, Math.max(label.length + 1, ...lengths) + 3);
    return `<col min="${column + 1}" max="${column + 1}" width="${width}" customWidth="1"/>`;
  });
  const head = header.map((label, column) => textXml(`${lettersOf(column)}1`, label, STYLE.head));
  return [
    `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">`,
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>',
    `</sheetView></sheetViews><cols>${columns.join('')}</cols>`,
    `<sheetData><row r="1">${head.join('')}</row>`,
  ].join('');
}

export const SHEET_END = '</sheetData></worksheet>';

export const sheetPath = (index: number) => `xl/worksheets/sheet${index + 1}.xml`;

function relations(links: { type: string; path: string }[]): string {
  const items = links.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** All of a workbook but its sheets, by path. */
export function frameOf(sheetNames: readonly string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_, index) => ({ type: 'worksheet', path: sheetPath(index) })),
    { type: 'styles', path: 'xl/styles.xml' },
  ];
  const sheets = sheetNames.map(
    (name, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  return {
    '[Content_Types].xml': [
      `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
      '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
      '<Default Extension="xml" ContentType="application/xml"/>',
      ...[{ type: 'sheet.main', path: 'xl/workbook.xml' }, ...parts].map(
        ({ type, path }) =>
          `<Override PartName="/${path}" ContentType="${CONTENT_TYPE}.${type}+xml"/>`,
      ),
      '</Types>',
    ].join(''),
    '_rels/.rels': relations([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `${XML}<workbook ${MAIN} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(
      parts.map(({ type, path }) => ({ type, path: path.replace('xl/', '') })),
    ),
    'xl/styles.xml': STYLES,
  };
}
