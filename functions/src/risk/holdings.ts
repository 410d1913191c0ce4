import type { Book, Holding } from '@/domain/status/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../store/Reader';

/** What each book holds, of one symbol or of all. */
export function readHoldings(
  reader: Reader,
  books: Book[],
  symbol: string | null = null,
): Promise<Holding[]> {
  const holdings = books.map(async (book) => {
    const totals = await reader.get('feedTotals', book.id);
    const legs = totals ? unpackLegs(totals.legs) : [];
    return { book, legs: legs.filter((leg) => leg.symbol === (symbol ?? leg.symbol)) };
  });
  return Promise.all(holdings);
}
