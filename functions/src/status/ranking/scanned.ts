import type { Query } from 'firebase-admin/firestore';
import { sumFlows } from '@/domain/ledger/flows';
import { groupBy } from '@/domain/lists';
import { fromMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import type { Book } from '@/domain/status/scope';
import { floatingPlOf } from '@/domain/valuation/floating';
import { unpackLegs } from '@/domain/valuation/legs';
import { addValued, exactly } from '@/domain/valuation/valued';
import { duringRange } from '../books';
import { bookIdsOf } from '../scope';
import { byRank, rank, type Ranked, type Ranking } from './ranked';

const HOLDER_FIELDS = ['id', 'number', 'bookId', 'legs', 'fundsMinor'] as const;
type Holder = Pick<Account, (typeof HOLDER_FIELDS)[number]>;
type BookOf = (row: { bookId: string }) => Book;

async function rankHolders(ranking: Ranking, bookOf: BookOf): Promise<Ranked[]> {
  const { reader, scope, market, figure } = ranking;
  const holders = reader
    .collection('accounts')
    .where('hasPositions', '==', true)
    .select(...HOLDER_FIELDS) as Query<Holder>;
  return (await reader.listIn(holders, 'bookId', bookIdsOf(scope))).map((holder) => {
    const book = bookOf(holder);
    const { currency } = book.group;
    const floatingPl = floatingPlOf(unpackLegs(holder.legs), currency, market);
    const amount =
      figure === 'equity'
        ? addValued(floatingPl, exactly(fromMinor(holder.fundsMinor, currency)))
        : floatingPl;
    return rank(ranking, book, holder, amount);
  });
}

async function rankTraders(ranking: Ranking, bookOf: BookOf): Promise<Ranked[]> {
  const { reader, scope } = ranking;
  const months = await reader.listIn(
    duringRange(reader.collection('accountMonths'), scope.range),
    'bookId',
    bookIdsOf(scope),
  );
  return [...groupBy(months, ({ accountId }) => accountId)].flatMap(([id, own]) => {
    const { settledPl } = sumFlows(own, scope.range);
    if (settledPl === 0) return [];
    // An account only moves within its office and currency, so any of its books converts alike.
    const book = bookOf(own[0]);
    return rank(
      ranking,
      book,
      { id, number: own[0].accountNumber },
      fromMinor(settledPl, book.group.currency),
    );
  });
}

/** Ranks the accounts whose figure no index holds. It reads no position. */
export async function rankByScan(ranking: Ranking): Promise<Ranked[]> {
  const books = new Map(ranking.scope.books.map((book) => [book.id, book]));
  const bookOf: BookOf = ({ bookId }) => mustExist(books.get(bookId));
  switch (ranking.figure) {
    case 'equity':
    case 'floatingPl':
      return (await rankHolders(ranking, bookOf)).sort(byRank);
    case 'settledPl':
      return (await rankTraders(ranking, bookOf)).sort(byRank);
    default:
      return [];
  }
}
