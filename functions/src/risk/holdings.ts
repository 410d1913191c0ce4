import type { Book, Holding } from '@/domain/status/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../store/Reader';

export function readHoldings(reader: Reader, books: Book[]): Promise<Holding[]> {
  const holdings = books.map(async (book) => {
    const totals = await reader.get('feedTotals', book.id);
    return { book, legs: totals ? unpackLegs(totals.legs) : [] };
  });
  return Promise.all(holdings);
}
