import type { Query, WhereFilterOp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { decimal, withoutResidue, ZERO } from '@/domain/decimal';
import { PAGE_SIZE, QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, groupBy, unique } from '@/domain/lists';
import { fromMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { convertFromBook, type Book } from '@/domain/status/scope';
import { isPartial } from '@/domain/valuation/valued';
import { bookIdsOf } from '../scope';
import { rank, type Ranked, type Ranking } from './ranked';

/** The stored value and the number of the last account taken from an index. */
export const indexPlaceSchema = z.tuple([z.int(), z.int()]);
type IndexPlace = z.infer<typeof indexPlaceSchema>;

export interface IndexedRank extends Ranked {
  place: IndexPlace;
}

interface Lane {
  accounts: Query<Account>;
  /** Any one of its books, since they convert alike. */
  book: Book;
  /** How its accounts' stored value compares with 0. */
  signs: WhereFilterOp[];
}

// For the accounts that a scan leaves out: which they are, their order, and whether the figure is 0.
const PLANS = {
  balance: { field: 'balanceMinor', idleOnly: false, isZero: false },
  credit: { field: 'creditMinor', idleOnly: false, isZero: false },
  openPositions: { field: 'openPositions', idleOnly: false, isZero: false },
  equity: { field: 'fundsMinor', idleOnly: true, isZero: false },
  floatingPl: { field: 'fundsMinor', idleOnly: true, isZero: true },
  settledPl: { field: 'balanceMinor', idleOnly: false, isZero: true },
} as const;

const LARGEST_AMOUNT = decimal(Number.MAX_SAFE_INTEGER);

export const indexHoldsOnlyZeros = ({ figure }: Ranking): boolean => PLANS[figure].isZero;

/** The whole brokerage's books in one currency are one query, however many groups there are. */
function accountsOf({ reader, scope }: Ranking, books: Book[]): Query<Account>[] {
  const accounts = reader.collection('accounts');
  const currencies = unique(books.map(({ group }) => group.currency));
  const inCurrencies = scope.books.filter(({ group }) => currencies.includes(group.currency));
  if (!scope.isWhole || inCurrencies.length > books.length) {
    return chunk(bookIdsOf({ books }), QUERY_COMBINATIONS).map((ids) =>
      accounts.where('bookId', 'in', ids),
    );
  }
  const ofTypes = accounts.where('type', 'in', unique(books.map(({ accountType }) => accountType)));
  return currencies.map((currency) => ofTypes.where('currency', '==', currency));
}

/** Books that convert alike keep their order when converted, so one query can rank them together. */
export function lanesOf(ranking: Ranking): Lane[] {
  const { scope, figure, market } = ranking;
  const convert = (book: Book) => convertFromBook(LARGEST_AMOUNT, book, scope.currency, market);
  const alike = groupBy(scope.books, (book) =>
    figure === 'openPositions' || PLANS[figure].isZero
      ? ''
      : `${book.group.currency} ${withoutResidue(convert(book).known).toFixed()}`,
  );
  return [...alike].flatMap(([conversion, all]) => {
    // With no rate, 0 is still 0 and all else is n/a, so the index's order no longer holds.
    const hasNoRate = conversion && isPartial(convert(all[0]));
    const parts: Lane['signs'][] = hasNoRate ? [['>'], ['>=', '<='], ['<']] : [[]];
    return accountsOf(ranking, all).flatMap((accounts) =>
      parts.map((signs) => ({ accounts, book: all[0], signs })),
    );
  });
}

/** More than a page of a lane's accounts, unless it ends first. */
export async function rankByIndex(
  ranking: Ranking,
  { accounts, book, signs }: Lane,
  after: IndexPlace | null,
  scanned: ReadonlySet<string>,
): Promise<IndexedRank[]> {
  const { reader, figure } = ranking;
  const { field, idleOnly, isZero } = PLANS[figure];
  const inLane = signs.reduce((query, sign) => query.where(field, sign, 0), accounts);
  const ordered = (idleOnly ? inLane.where('hasPositions', '==', false) : inLane)
    .orderBy(field, 'desc')
    .orderBy('number');

  const rankOf = (account: Account): IndexedRank => {
    const place: IndexPlace = [account[field], account.number];
    const isMoney = !isZero && field !== 'openPositions';
    const ranked = rank(
      ranking,
      book,
      account,
      isMoney ? fromMinor(account[field], account.currency) : ZERO,
    );
    return {
      ...ranked,
      place,
      ...(field === 'openPositions' && { value: decimal(account[field]) }),
    };
  };

  const found: IndexedRank[] = [];
  // The limit doubles while scanned accounts crowd out the others.
  for (let place = after, limit = PAGE_SIZE + 1; found.length <= PAGE_SIZE; limit *= 2) {
    const ranks = (
      await reader.list((place ? ordered.startAfter(...place) : ordered).limit(limit))
    ).map(rankOf);
    found.push(...ranks.filter(({ accountId }) => !scanned.has(accountId)));
    place = ranks[limit - 1]?.place ?? null;
    if (!place) break;
  }
  return found;
}
