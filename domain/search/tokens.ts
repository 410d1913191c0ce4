import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { unique } from '../lists';
import type { AccountRef, Client, Searchable } from '../records/directory';
import { clip, compact, PAIR_LETTERS, pairToken, wordsOf } from './normalise';

const PAIRED_WORDS = 8;

type Person = Pick<Client, 'firstName' | 'lastName' | 'email' | 'phone' | 'idNumber'>;

function startsOf(word: string, letters?: number): string[] {
  const characters = [...clip(word, letters)];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

// A query can ask for only one token, so "jo sm" needs a token of its own to stay cheap.
function nameTokens(name: string): string[] {
  const parts = wordsOf(name);
  const joined = name
    .split(/\s+/)
    .map(compact)
    .filter((word) => !parts.includes(word));
  const words = [...parts, ...joined];
  const starts = [...words]
    .sort((a, b) => b.length - a.length)
    .slice(0, PAIRED_WORDS)
    .map((word) => startsOf(word, PAIR_LETTERS));
  const pairs = starts.flatMap((own, index) =>
    starts
      .slice(index + 1)
      .flat()
      .flatMap((other) => own.map((start) => pairToken(start, other))),
  );
  return [...words.flatMap((word) => startsOf(word)), ...pairs];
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

export function searchableClient(person: Person, accounts: readonly AccountRef[]): Searchable {
  return searchable(`${person.lastName} ${person.firstName}`, [
    `${person.firstName} ${person.lastName}`,
    person.email,
    person.idNumber,
    ...phoneSpellings(person.phone),
    ...accounts.flatMap(({ number, login }) => [String(number), login ?? '']),
  ]);
}

export function searchableAccount(person: Person, account: AccountRef): Searchable {
  return {
    ...searchableClient(person, [account]),
    sortKey: String(account.number).padStart(12, '0'),
  };
}
