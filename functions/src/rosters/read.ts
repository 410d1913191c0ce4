import { unique } from '@/domain/lists';
import { addMinor } from '@/domain/money';
import { blockOf, rosterIdOf, type Roster, type RosterKey } from '@/domain/records/rosters';
import type { Book, Scope } from '@/domain/status/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../store/Reader';
import { lacksLegs, readSettledName, unpackLine } from './line';

export async function countBlocks(reader: Reader): Promise<number> {
  const last = (await reader.get('counters', 'accounts'))?.last;
  return last ? blockOf(last) + 1 : 0;
}

const typesOf = (scope: Scope) => unique(scope.books.map(({ accountType }) => accountType));

async function readRosters(reader: Reader, scope: Scope): Promise<Roster<string>[]> {
  const length = await countBlocks(reader);
  const ids = scope.offices.flatMap(({ id: officeId }) =>
    typesOf(scope).flatMap((accountType) =>
      Array.from({ length }, (_, block) => rosterIdOf({ officeId, accountType, block })),
    ),
  );
  return reader.getAll('rosters', ids);
}

/** A roster holds its whole office. This finds no book for a group that the scope leaves out. */
function bookFinder(scope: Scope, roster: RosterKey) {
  const books = scope.books.filter(({ accountType }) => accountType === roster.accountType);
  const byGroup = new Map(books.map((book) => [book.group.id, book]));
  return (groupId: string) => byGroup.get(groupId);
}

/** Every account in the scope. */
export async function readListings(reader: Reader, scope: Scope) {
  const listings = (await readRosters(reader, scope)).flatMap((roster) => {
    const findBook = bookFinder(scope, roster);
    return Object.entries(roster.lines).flatMap(([name, line]) => {
      const listing = unpackLine(name, line);
      const book = findBook(listing.groupId);
      return book ? Object.assign(listing, { book }) : [];
    });
  });
  const completions = listings.filter(lacksLegs).map(async (listing) => {
    listing.legs = unpackLegs((await reader.require('accounts', listing.id)).legs);
  });
  await Promise.all(completions);
  return listings;
}

function readSettledRosters(reader: Reader, scope: Scope) {
  const officeIds = scope.offices.map(({ id }) => id);
  const ofTypes = typesOf(scope).map((accountType) => {
    const inRange = reader
      .collection('settledRosters')
      .where('accountType', '==', accountType)
      .where('day', '>=', scope.range.from)
      .where('day', '<=', scope.range.to);
    return scope.isWhole ? reader.list(inRange) : reader.listIn(inRange, 'officeId', officeIds);
  });
  return Promise.all(ofTypes);
}

/** By number, what each account settled in the scope's groups and days, even if it has since left. */
export async function readSettled(reader: Reader, scope: Scope) {
  const settled = new Map<number, { book: Book; minor: number }>();
  for (const roster of (await readSettledRosters(reader, scope)).flat()) {
    const findBook = bookFinder(scope, roster);
    for (const [name, line] of Object.entries(roster.lines)) {
      const { number, groupId } = readSettledName(name);
      // An account only moves within its office and currency, so any of its books converts alike.
      const book = findBook(groupId);
      if (book)
        settled.set(number, { book, minor: addMinor(settled.get(number)?.minor ?? 0, line) });
    }
  }
  return settled;
}
