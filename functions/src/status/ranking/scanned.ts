import type { Query } from 'firebase-admin/firestore';
import { sumFlows } from '@/domain/ledger/flows';
import { groupBy } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import { shortlist, valueStake, type Stake } from '@/domain/status/shortlist';
import { packLegs } from '@/domain/valuation/legs';
import { duringRange } from '../books';
import { listInScope } from '../scope';
import { byRank, rank, type Ranking } from './ranked';

const HOLDER_FIELDS = ['id', 'number', 'bookId', 'legs', 'fundsMinor'] as const;
type Holder = Pick<Account, (typeof HOLDER_FIELDS)[number]>;
type Scanned = Omit<Stake, 'book'> & Pick<Account, 'id' | 'number' | 'bookId'>;

async function scanHolders({ reader, scope, figure }: Ranking): Promise<Scanned[]> {
  const holders = reader
    .collection('accounts')
    .where('hasPositions', '==', true)
    .select(...HOLDER_FIELDS) as Query<Holder>;
  return (await listInScope(reader, scope, holders, 'type')).map((holder) => ({
    ...holder,
    bookedMinor: figure === 'equity' ? holder.fundsMinor : 0,
  }));
}

async function scanTraders({ reader, scope }: Ranking): Promise<Scanned[]> {
  const inRange = duringRange(reader.collection('accountMonths'), scope.range);
  const months = await listInScope(reader, scope, inRange, 'accountType');
  const legs = packLegs([]);
  return [...groupBy(months, ({ accountId }) => accountId)].flatMap(([id, own]) => {
    const bookedMinor = sumFlows(own, scope.range).settledPl;
    // An account only moves within its office and currency, so any of its books converts alike.
    const { accountNumber: number, bookId } = own[0];
    return bookedMinor === 0 ? [] : { id, number, bookId, bookedMinor, legs };
  });
}

async function scan(ranking: Ranking): Promise<Scanned[]> {
  const { figure } = ranking;
  if (figure === 'equity' || figure === 'floatingPl') return scanHolders(ranking);
  return figure === 'settledPl' ? scanTraders(ranking) : [];
}

/** The accounts whose figure no index holds, with the first `count` ranked. It reads no position. */
export async function rankByScan(ranking: Ranking, count: number) {
  const { scope, market } = ranking;
  const books = new Map(scope.books.map((book) => [book.id, book]));
  const stakes = (await scan(ranking)).map((row) =>
    Object.assign(row, { book: mustExist(books.get(row.bookId)) }),
  );
  const leaders = shortlist(stakes, count, scope.currency, market)
    .map((stake) => rank(ranking, stake.book, stake, valueStake(stake, market)))
    .sort(byRank)
    .slice(0, count);
  return { leaders, scannedIds: new Set(stakes.map(({ id }) => id)) };
}
