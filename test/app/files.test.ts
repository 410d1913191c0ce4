import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { convertPages } from '@/lib/files/convert';
import { csvOf } from '@/lib/files/csv';
import { xlsxWriter } from '@/lib/files/xlsx';
import { cutIntoPages } from '@/lib/reports/pdf/pages';

test.each([
  ...['00123456', '12345678901234567890', '123456789012', '1E5', '1/2', '3-4', '1.50', '12:30'],
  ...['5%', '(20)', '$5', 'Mar-26', '5 June', '2026-03-29', '3 pm', 'TRUE', '#N/A'],
])('the text %j is guarded in a CSV', (text) => {
  expect(csvOf([[text, { figure: '-5.00' }]])).toBe(`'${text},-5.00`);
});

test.each(['100001', '100001-42', 'Wire 7', 'May', 'EURUSD', 'US30', '29 Mar 2026', 'n/a'])(
  'the text %j needs no guard',
  (text) => expect(csvOf([[text]])).toBe(text),
);

test.each(['a;=3+3', 'a;=3+3;b', 'a\t@x', '\t=1', 'a\n+1;', 'a;"=3+3;'])(
  '%j starts no formula, whatever a spreadsheet splits it at',
  (text) => {
    const csv = csvOf([[text]]);
    expect(csv).toMatch(/^"[^]*"$/);
    expect(csv.split(/[;\t\n]/).filter((piece) => /^"*[-=+@]/.test(piece))).toEqual([]);
  },
);

function sheetsOf(header, pages, summary = { totals: [], notes: [] }) {
  const writer = xlsxWriter(header);
  for (const rows of pages) writer.add(rows);
  const parts = unzipSync(writer.finish(summary));
  return [1, 2].map((number) => strFromU8(parts[`xl/worksheets/sheet${number}.xml`]));
}

/** A number as it is stored, or text in quotes. */
function cellIn(sheet, place) {
  const [, number, text] = sheet.match(`<c r="${place}"[^>]*>(?:<v>([^<]*)|<is><t[^>]*>([^<]*))`);
  return number ?? `"${text}"`;
}

test('a workbook has typed cells under a frozen header, and its summary on another sheet', () => {
  const [rows, summary] = sheetsOf(
    ['Time', 'Amount', 'Comment'],
    [
      [[{ time: '2026-03-29 06:00:00' }, { figure: '-20.50' }, '00123456']],
      [[{ time: '2026-03-30' }, { figure: '90071992547409.91' }, '=1 <&> 你好 😀 \u0001 _x0041_']],
    ],
    { totals: [{ label: 'Withdrawals', value: { figure: '-20.50' } }], notes: [['Login', '007']] },
  );
  expect(['A2', 'B2', 'C2', 'A3', 'B3', 'C3'].map((place) => cellIn(rows, place))).toEqual([
    ...['46110.25', '-20.50', '"00123456"'],
    ...['46111', '"90071992547409.91"', '"=1 &#60;&#38;&#62; 你好 😀 _x0001_ _x005F_x0041_"'],
  ]);
  expect(rows).toMatch(/<pane ySplit="1"[^>]*state="frozen"/);
  expect(rows).not.toContain('Withdrawals');
  expect(['B2', 'B4'].map((place) => cellIn(summary, place))).toEqual(['-20.50', '"007"']);
});

test('a workbook with no rows keeps its header, also past column Z', () => {
  const [rows] = sheetsOf(
    Array.from({ length: 28 }, (_, index) => `No. ${index + 1}`),
    [],
  );
  expect(['Z1', 'AB1'].map((place) => cellIn(rows, place))).toEqual(['"No. 26"', '"No. 28"']);
});

const pageAt = (start) => ({
  rows: Array.from({ length: 250 }, (_, index) => start + index),
  next: start < 500 ? start + 250 : undefined,
});

test('a page is converted before the next is read, and other work gets turns within it', async () => {
  const [converted, doneAtRead] = [[], []];
  let [sinceTurn, mostAtOnce] = [0, 0];
  await convertPages({
    first: pageAt(0),
    async read(start) {
      doneAtRead.push(converted.length);
      return pageAt(start);
    },
    add(rows) {
      converted.push(...rows);
      sinceTurn += rows.length;
      mostAtOnce = Math.max(mostAtOnce, sinceTurn);
      setTimeout(() => (sinceTurn = 0), 0);
    },
    onProgress() {},
  });
  expect(converted).toEqual(Array.from({ length: 750 }, (_, index) => index));
  expect({ doneAtRead, mostAtOnce }).toEqual({ doneAtRead: [250, 500], mostAtOnce: 100 });
});

test('a total takes a row along to a new page, however many rows there are', () => {
  const section = { height: 50 };
  for (let count = 1; count < 120; count += 1) {
    const row = { section, height: 18 };
    const pages = cutIntoPages([...Array(count).fill(row), { ...row, followsOn: true }], 20);
    expect(pages.flat()).toHaveLength(count + 1);
    expect(pages.filter((page) => page[0].followsOn || page.length > 35)).toEqual([]);
  }
});
