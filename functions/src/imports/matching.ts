import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, groupBy, unique } from '@/domain/lists';
import { FIRST_ACCOUNT_NUMBER, type Account } from '@/domain/records/directory';
import { ACCOUNT_COLUMNS } from '@/domain/records/imports';
import { respelledWordsOf, wordsOf } from '@/domain/search/normalise';
import { toLatinDigits } from '@/domain/typedNumber';
import type { Reader } from '../database/Reader';
import type { Row } from '../sheets/Row';

const FIELDS = [
  'id',
  'number',
  'login',
  'officeId',
  'clientName',
  'currency',
  'type',
  'status',
] as const;
export type NamedAccount = Pick<Account, (typeof FIELDS)[number]>;

/** Dates, times, amounts, and IBANs in their groups of four: no account is named in these. */
const OTHER_NUMBERS =
  /\b(\d{1,4}([./-])\d{1,2}\2\d{1,4}|\d{1,2}(:\d\d)+|\d+([.,]\d{3})*[.,]\d\d?|[A-Z]{2}\d\d( [A-Z\d]{4}){3,7}( \d{1,3})?)\b/g;
const LABEL = /^(account|acct|acc|login|konto|compte|ref|nr|no)(?=\d)/i;
const MOST_CHARACTERS = 2000;

/** The words that could be a number or a login: "ref:MT5-7001," gives "MT5-7001", "MT5" and "7001". */
function codesIn(row: Row): string[] {
  const written = (['description', 'reference', 'payer'] as const).map((name) => row.text(name));
  const text = toLatinDigits(written.join(' ').slice(0, MOST_CHARACTERS)).replace(
    OTHER_NUMBERS,
    ' ',
  );
  const words = text.match(/[\p{L}\d]+(?:[-_.][\p{L}\d]+)*/gu) ?? [];
  return words
    .flatMap((word) => [word, ...word.split(/[-_.]/).map((part) => part.replace(LABEL, ''))])
    .filter((code) => /\d/.test(code) && code.length <= 64);
}

const spellingsOfLogin = (code: string) =>
  code ? [code, code.toUpperCase(), code.toLowerCase()] : [];

const namesOf = (asNumbers: string[], asLogins: string[]) => ({
  numbers: asNumbers
    .filter((code) => /^[1-9]\d{5,6}$/.test(code) && Number(code) >= FIRST_ACCOUNT_NUMBER)
    .map(Number),
  logins: asLogins.flatMap(spellingsOfLogin),
});
type Names = ReturnType<typeof namesOf>;

/** The cell that may be either a number or a login, and the rest: other such cells, or else the text. */
function namesIn(row: Row): { either: Names; rest: Names } {
  const [either = '', number = '', login = ''] = ACCOUNT_COLUMNS.map((name) => row.code(name));
  const codes = either || number || login ? undefined : codesIn(row);
  return {
    either: namesOf([either], [either]),
    rest: namesOf(codes ?? [number], codes ?? [login]),
  };
}

const distinct = (accounts: NamedAccount[]) => [
  ...new Map(accounts.map((account) => [account.id, account])).values(),
];

/** Never a guess between two. */
function onlyAccount(row: Row, either: NamedAccount[], rest: NamedAccount[]) {
  const isBorneOut = ({ id, clientName }: NamedAccount) =>
    rest.some((one) => one.id === id) || isSameName(row.text('payer'), clientName);
  const isByNumber = ({ number }: NamedAccount) => String(number) === row.code('accountOrLogin');
  const collides = either.length > 1 && either.some(isByNumber);
  const meant = collides ? either.filter(isBorneOut) : either;
  if (collides && meant.length !== 1) return row.flag('accountOrLogin', 'number-or-login');

  const [account, other] = distinct([...meant, ...rest]);
  const column = ACCOUNT_COLUMNS.find((name) => row.text(name)) ?? 'description';
  if (other) return row.flag(column, 'several-accounts');
  return account ?? row.flag(column, 'no-account');
}

/** Gives a function that finds the one account of the office that one of these rows names, or flags it. */
export async function accountFinder(reader: Reader, officeId: string, rows: Row[]) {
  const ofOffice = reader
    .collection('accounts')
    .where('officeId', '==', officeId)
    .select(...FIELDS);
  async function accountsBy(field: 'number' | 'login', values: (number | string)[]) {
    const found: NamedAccount[] = [];
    for (const wave of chunk(chunk(unique(values), QUERY_COMBINATIONS), 20)) {
      const lists = wave.map((some) => reader.list(ofOffice.where(field, 'in', some)));
      found.push(...((await Promise.all(lists)).flat() as NamedAccount[]));
    }
    return groupBy(found, (account) => account[field]);
  }

  const all = rows.map(namesIn).flatMap(({ either, rest }) => [either, rest]);
  const [byNumber, byLogin] = await Promise.all([
    accountsBy(
      'number',
      all.flatMap(({ numbers }) => numbers),
    ),
    accountsBy(
      'login',
      all.flatMap(({ logins }) => logins),
    ),
  ]);
  const accountsOf = ({ numbers, logins }: Names) =>
    distinct([
      ...numbers.flatMap((number) => byNumber.get(number) ?? []),
      ...logins.flatMap((login) => byLogin.get(login) ?? []),
    ]);
  return (row: Row): NamedAccount | undefined => {
    const { either, rest } = namesIn(row);
    return onlyAccount(row, accountsOf(either), accountsOf(rest));
  };
}

const NO_PART_OF_NAME = /^(mr|mrs|ms|miss|dr|herr|frau|mme|mlle|[a-z]|\d+)$/;

/** The same words in any order, without titles, initials or accents. Anything less is for a person. */
export function isSameName(payer: string, client: string): boolean {
  const spellingsOf = (name: string) =>
    [name, name.replace(/['’-]/g, '')]
      .flatMap((written) => [wordsOf(written), respelledWordsOf(written)])
      .map((words) =>
        words
          .filter((word) => !NO_PART_OF_NAME.test(word))
          .sort()
          .join(' '),
      )
      .filter(Boolean);
  const known = spellingsOf(client);
  return spellingsOf(payer).some((spelling) => known.includes(spelling));
}
