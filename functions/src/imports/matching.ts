import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, groupBy, unique } from '@/domain/lists';
import { FIRST_ACCOUNT_NUMBER, type Account } from '@/domain/records/directory';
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

/** A row's Account and Login cells if it has either, and otherwise its text. */
function namesIn(row: Row) {
  const [number, login] = [row.code('account'), row.code('login')];
  const codes = number || login ? undefined : codesIn(row);
  return {
    numbers: (codes ?? [number])
      .filter((code) => /^[1-9]\d{5,6}$/.test(code) && Number(code) >= FIRST_ACCOUNT_NUMBER)
      .map(Number),
    logins: (codes ?? [login]).flatMap(spellingsOfLogin),
    accountAsLogin: spellingsOfLogin(number),
  };
}

/** Gives a function that lists every account of the office that one of these rows names. */
export async function accountsNamedIn(reader: Reader, officeId: string, rows: Row[]) {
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

  const names = new Map(rows.map((row) => [row, namesIn(row)]));
  const all = [...names.values()];
  const [byNumber, byLogin] = await Promise.all([
    accountsBy(
      'number',
      all.flatMap(({ numbers }) => numbers),
    ),
    accountsBy(
      'login',
      all.flatMap(({ logins, accountAsLogin }) => [...logins, ...accountAsLogin]),
    ),
  ]);
  // Other systems head their logins "Account". If one cell there is only a login, any may be one.
  const accountsMayBeLogins = all.some(
    ({ numbers, accountAsLogin }) =>
      accountAsLogin.some((login) => byLogin.has(login)) &&
      !numbers.some((number) => byNumber.has(number)),
  );
  return (row: Row): NamedAccount[] => {
    const { numbers = [], logins = [], accountAsLogin = [] } = names.get(row) ?? {};
    const named = [
      ...numbers.flatMap((number) => byNumber.get(number) ?? []),
      ...[...logins, ...(accountsMayBeLogins ? accountAsLogin : [])].flatMap(
        (login) => byLogin.get(login) ?? [],
      ),
    ];
    return [...new Map(named.map((account) => [account.id, account])).values()];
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
