import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { unique } from '../lists';
import type { Account, AccountRef, Client, Office, Searchable } from '../records/directory';
import { clip, compact, PAIR_LETTERS, pairToken, respelledWordsOf, wordsOf } from './normalise';

const PAIRED_WORDS = 12;
/** How many of a phone's last digits people read out. */
const PHONE_ENDINGS = [4, 6, 7];

type Person = Pick<Client, 'firstName' | 'lastName' | 'email' | 'phone' | 'idNumber'>;

function startsOf(word: string, letters?: number): string[] {
  const characters = [...clip(word, letters)];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Each way to type each written word, in its parts: O'Brien is "o brien" and "obrien". */
const partsOf = (name: string) =>
  name.split(/\s+/).flatMap((written, place) => {
    const spellings = [wordsOf(written), [compact(written)], respelledWordsOf(written)];
    return unique(spellings.map((words) => words.join(' '))).flatMap((spelling) =>
      spelling.split(' ').map((word) => ({ word, place, spelling })),
    );
  });

// A query can ask for only one token, so "jo sm" needs a token of its own to stay cheap.
function nameTokens(name: string): string[] {
  const parts = partsOf(name);
  const paired = [...parts]
    .sort((a, b) => b.word.length - a.word.length)
    .slice(0, PAIRED_WORDS)
    .map((part) => ({ ...part, starts: startsOf(part.word, PAIR_LETTERS) }));
  const pairs = paired.flatMap((own, index) =>
    paired
      .slice(index + 1)
      // Nobody types one word in two spellings.
      .filter(({ place, spelling }) => place !== own.place || spelling === own.spelling)
      .flatMap(({ starts }) => starts)
      .flatMap((other) => own.starts.map((start) => pairToken(start, other))),
  );
  return [...parts.flatMap(({ word }) => startsOf(word)), ...pairs];
}

/** A client on the line gives only a login's number: 7001 for MT5-7001, and 50216 for 0050216. */
function loginSpellings(login: string): string[] {
  const [digits = ''] = login.split(/\D+/).sort((a, b) => b.length - a.length);
  return [login, digits, digits.replace(/^0+/, '')];
}

function phoneSpellings(phone: string): string[] {
  const parsed = parsePhoneNumberFromString(phone);
  return parsed ? [phone, `00${phone}`, parsed.nationalNumber, parsed.formatNational()] : [phone];
}

/** How a record is found and ordered: by the words of its name, and by the start of any code. */
export function searchable(name: string, codes: readonly string[] = []): Searchable {
  const whole = [name, ...codes].flatMap((text) => startsOf(compact(text)));
  return {
    sortKey: wordsOf(name).join(' '),
    searchTokens: unique([...nameTokens(name), ...whole]),
  };
}

export const searchableOffice = ({ code, name }: Pick<Office, 'code' | 'name'>): Searchable =>
  searchable(`${code} ${name}`, [name]);

export function searchableClient(person: Person, accounts: readonly AccountRef[]): Searchable {
  const { sortKey, searchTokens } = searchable(`${person.lastName} ${person.firstName}`, [
    `${person.firstName} ${person.lastName}`,
    person.email,
    person.idNumber,
    ...phoneSpellings(person.phone),
    ...accounts.flatMap(({ number, login }) => [String(number), ...loginSpellings(login ?? '')]),
  ]);
  const endings = PHONE_ENDINGS.map((digits) => person.phone.slice(-digits)).filter(Boolean);
  return { sortKey, searchTokens: unique([...searchTokens, ...endings]) };
}

export function searchableAccount(person: Person, account: AccountRef): Searchable {
  return {
    ...searchableClient(person, [account]),
    sortKey: String(account.number).padStart(12, '0'),
  };
}

/** By what the account itself shows, and nothing that spells out an e-mail, phone or ID number. */
export const searchableAlone = (account: AccountRef & Pick<Account, 'clientName'>): Searchable =>
  searchableAccount(
    { firstName: '', lastName: account.clientName, email: '', phone: '', idNumber: '' },
    account,
  );
