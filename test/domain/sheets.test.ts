import AdmZip from 'adm-zip';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { LIMITS } from '@/domain/limits';
import { isSameName } from '@/functions/src/imports/matching';
import { readAccount } from '@/functions/src/imports/readAccount';
import { readPosting } from '@/functions/src/imports/readPosting';
import { Row } from '@/functions/src/sheets/Row';
import { readTable } from '@/functions/src/sheets/table';

const DESTINATION = {
  officeId: '0d5f1f0e-6b0c-4b53-9c1e-7a1f3b8e52d4',
  source: 'live-1',
  sourceType: null,
  groups: [{ id: 'g', name: 'Standard', currency: 'USD', leverage: 100 }],
  defaultGroup: 'Standard',
};

/** Each row as it is read, or its problems. */
async function read(kind, content, corrections) {
  const table = await readTable(kind, Buffer.from(content), corrections);
  return table.lines.map((line) => {
    const row = new Row(table, line);
    const value = kind === 'accounts' ? readAccount(row, DESTINATION) : readPosting(row)?.entry;
    return value ?? row.problems.map(({ problem }) => `${row.number} ${problem}`).join();
  });
}
const refusalOf = (content) => read('accounts', content).catch(({ details }) => details);
const workbookOf = (rows) => writeWorkbook(rows).toBuffer();

function edited(workbook, path, edit) {
  const zip = new AdmZip(workbook);
  zip.updateFile(path, Buffer.from(edit(zip.readAsText(path))));
  return zip.toBuffer();
}

async function workbookWith(edit) {
  const workbook = await workbookOf([
    ['Name', 'Balance'],
    ['Ada', 7],
  ]);
  return edited(workbook, 'xl/worksheets/sheet1.xml', edit);
}

describe('a file as people save it gives the clean file’s accounts', () => {
  const CLEAN = `Login,Name,E-mail,Phone,Country,Leverage,Balance,Credit
007,Chloé D'Arcy,chloe@example.com,+442079460123,GB,500,12500.50,0
8,"Orbis, Ltd",,,DE,100,1000,25
9,Wayan,,,ID,1000,-40.25,0`;
  const SAVED = `\ufeffAccounts, 3 May;;
\r
LOGIN; Full Name ;Email;Tel.;country;Leverage;Balance (USD);Credit\r
="007";Chloé  D'Arcy;Chloe@Example.com;020 7946 0123;UK;1 : 500;12 500,50;\r
;;;;;;;
8;Orbis, Ltd;n/a;-;Deutschland;1:100;1.000;25,00\r
LOGIN; Full Name ;Email;Tel.;country;Leverage;Balance (USD);Credit\r
9;Wayan;;;indonesia;1:1.000;(40,25);-\r
;Grand total;;;;;13 460,25;25,00\r
`;

  test.for(
    Object.entries({
      semicolons: () => SAVED,
      'UTF-16 with tabs': () => Buffer.from(SAVED.replaceAll(';', '\t'), 'utf16le'),
      'big-endian UTF-16': () => Buffer.from(SAVED, 'utf16le').swap16(),
      'a totals row with no label': () => `${CLEAN}\n,,,,,,13460.25,25`,
      'a workbook with a cover sheet': () =>
        workbookOf([
          { sheet: 'Cover', data: [['Exported by', 'Back office']] },
          {
            sheet: 'Accounts',
            data: [
              ['Accounts'],
              CLEAN.split('\n')[0].split(','),
              [
                '007',
                "Chloé D'Arcy",
                'chloe@example.com',
                442079460123,
                'GBR',
                500,
                12500.499999999998,
              ],
              [8, 'Orbis, Ltd', null, null, 'de', '1:100', 1000, 25],
              [9, 'Wayan', null, null, 'ID', 1000, -40.25, 0],
            ],
          },
        ]),
    }),
  )('%s', async ([, content]) => {
    const clean = await read('accounts', CLEAN);
    expect(clean).toMatchObject([
      { terms: { login: '007', leverage: 500 }, funds: { balanceMinor: 1250050 } },
      { terms: { leverage: null, client: { firstName: '', lastName: 'Orbis, Ltd' } } },
      { funds: { balanceMinor: -4025, creditMinor: 0 } },
    ]);
    expect(await read('accounts', await content())).toEqual(clean);
  });
});

test.for([
  [['1,234', '5'], null, ['2 ambiguous-number', '5']],
  [['1,234', '5'], '.', ['1234', '5']],
  [['1,230', '5'], ',', ['1.23', '5']],
  [['1,234', '5.50'], null, ['1234', '5.5']],
  [['1.234', '1.000.000'], null, ['1234', '1000000']],
  [['1.234', '5,5', '5.5'], null, ['2 ambiguous-number', '5.5', '5.5']],
  [["11'373.94", '$20.00', '7 USD', '9.50 CR'], null, ['11373.94', '20', '7', '9.5']],
  [['5-', '(5)', '5 DR', '-$5'], null, ['2 pays-out', '3 pays-out', '4 pays-out', '5 pays-out']],
  [['1.25E+04', '#N/A', 'USD'], null, ['2 digits-lost', '3 not-a-number', '4 not-a-number']],
])('a column of %j with the mark %s', async ([cells, decimalMark, expected]) => {
  const file = ['Account;Amount', ...cells.map((cell) => `100001;${cell}`)].join('\n');
  const rows = await read('postings', file, { decimalMark });
  expect(rows.map((row) => row.amount ?? row)).toEqual(expected);
});

test('a row is a deposit only where it surely brings money in', async () => {
  const typesIn = async (file) => (await read('postings', file)).map((row) => row.type ?? row);
  expect(await typesIn('Type,Debit,Credit\nACH,,5\nATM,5,\nWithdrawal,5,0\n,5,6')).toEqual([
    'deposit',
    '3 pays-out',
    'withdrawal',
    '5 in-and-out',
  ]);
  expect(
    await typesIn('Type,Amount\nCredit,5\nDebit,5\nPayout,5\nCredit in,5\nDeposit,-5'),
  ).toEqual(['deposit', '3 pays-out', '4 unknown-type', 'credit_in', '6 negative']);
});

test('a damaged row is a problem, and never a wrong account', async () => {
  const file =
    'Login,Name,Balance\n1,Ada,1,234.50\n1.23457E+15,Bo,1\n3,Cy,€5\n4,Total,5\n5,#REF!,5';
  expect(await read('accounts', file)).toMatchObject([
    '2 extra-cells',
    '3 digits-lost',
    '4 wrong-currency',
    { terms: { login: '4' } },
    '6 invalid',
  ]);

  for (const cell of [
    '<c r="B2" t="e"><v>#N/A</v></c>',
    '<c r="B2"><f>1+1</f><v/></c>',
    '<x:c xmlns:x="x" r="B2" t="e"><x:v>#N/A</x:v></x:c>',
  ]) {
    const workbook = await workbookWith((xml) => xml.replace(/<c r="B2".*?<\/c>/, cell));
    expect(await read('accounts', workbook)).toEqual(['2 not-a-number']);
  }
});

test.for(['50,216', '50.216', '50 216', "50'216"])('the login %s is 50216', async (written) => {
  expect(await read('accounts', `Login;Name;ID\n${written};Ada;12.345`)).toMatchObject([
    { terms: { login: '50216', client: { idNumber: '12.345' } } },
  ]);
});

test.for([
  ['0000000', '0050216'],
  ['0000', '50216'],
  ['0######', '050216'],
  ['000\\-0000;@', '005-0216'],
  ['000\\ 0000', '0050216'],
  ['"MT"0000000', 'MT0050216'],
  ['[Blue]\\M\\T\\5\\-0_);\\(0\\)', 'MT5-50216'],
  ['"A&B;"General"/1"', 'A&B;50216/1'],
  ['"7"000000', '7050216'],
  ['"00"General', '0050216'],
  ['#,##0.00', '50216'],
])('a login is what the number format %s shows', async ([format, login]) => {
  const cell = { value: 50216, format };
  const workbook = await workbookOf([
    ['Login', 'Name', 'Balance'],
    [cell, 'Ada', cell],
    [7, 'Bo', 1],
  ]);
  expect(await read('accounts', workbook)).toMatchObject([
    { terms: { login }, funds: { balanceMinor: 5021600 } },
    { terms: { login: '7' } },
  ]);
});

test('a format on text counts too, and one that cannot be followed is a problem', async () => {
  const workbook = await workbookOf([
    [{ value: 'Login', format: '@' }, 'Name', 'Balance'],
    [{ value: '00123', format: '@' }, 'Ada', { value: 5, format: '"$"#,##0.00' }],
    [{ value: 123, format: '[<1000]"MT"0;0' }, 'Bo', 1],
    [{ value: 12.5, format: '"MT"00000' }, 'Cy', 1],
    [null, 'Total', { value: 7, format: '0" kr"' }],
  ]);
  // The writer gives text only the built-in format 49.
  const prefixed = edited(workbook, 'xl/styles.xml', (xml) =>
    xml.replace('</numFmts>', '<numFmt numFmtId="49" formatCode="\\M\\T@"/>$&'),
  );
  expect(await read('accounts', prefixed)).toMatchObject([
    { terms: { login: 'MT00123' }, funds: { balanceMinor: 500 } },
    '3 number-format',
    '4 number-format',
  ]);
});

test.for([
  ['not-unicode', () => Buffer.from('Name\nChloé', 'latin1')],
  ['not-unicode', () => Buffer.from('Name\nChloe', 'utf16le')],
  ['not-a-spreadsheet', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['broken-quotes', () => 'Name,Balance\n"Ada,1\nBo,2'],
  ['no-rows', () => 'Name,Balance\n'],
  ['file-too-large', () => `Name${'\nAda'.repeat(LIMITS.fileRows + 1)}`],
  ['file-too-large', () => `Name${',Note'.repeat(LIMITS.fileColumns)}\nAda`],
  ['file-too-large', () => Buffer.alloc(LIMITS.fileBytes + 1, 'a')],
  ['file-too-large', () => workbookWith((xml) => xml + ' '.repeat(LIMITS.unpackedFileBytes))],
  [
    'file-too-large',
    () =>
      workbookWith((xml) =>
        xml.replace('r="B2"', 'r="XFD1048576"').replace('r="2"', 'r="1048576"'),
      ),
  ],
])('a file is refused as %s (%#)', async ([file, content]) => {
  expect(await refusalOf(await content())).toMatchObject({ fields: { file } });
});

test('a part that unpacks to more than it declares is refused', async () => {
  const zip = await workbookWith((xml) => xml + ' '.repeat(100_000));
  const sizeInDirectory = zip.lastIndexOf('xl/worksheets/sheet1.xml') - 22;
  zip.writeUInt32LE(1000, sizeInDirectory);
  expect(await refusalOf(zip)).toMatchObject({ fields: { file: 'not-a-spreadsheet' } });
});

test.for([
  ['MUELLER, JUERGEN', 'Jürgen Müller', true],
  ['MRS CHLOE A DARCY', "Chloé D'Arcy", true],
  ['J MULLER', 'Jürgen Müller', false],
  ['Jürgen Müller Holding', 'Jürgen Müller', false],
])('%s is %s: %s', ([payer, client, expected]) => {
  expect(isSameName(payer, client)).toBe(expected);
});

test('formatting in a sheet’s last row does not make it too large', async () => {
  const styled = '<row r="1048576" ht="12.8"><c r="XFD1048576"/></row>';
  const workbook = await workbookWith((xml) =>
    xml
      .replace('</row></sheetData>', `</row>${styled}</sheetData>`)
      .replace(/r="B(\d)"/g, 'r="Z$1"'),
  );
  expect(await read('accounts', workbook)).toMatchObject([{ funds: { balanceMinor: 700 } }]);
});
