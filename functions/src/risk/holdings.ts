import type { Holding } from '@/domain/risk/netExposure';
import type { Book } from '@/domain/status/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../store/Reader';

export function readHoldings(reader: Reader, books: Book[]): Promise<Holding[]> {
  const holdings = books.map(async (book) => {
    const totals = await reader.get('feedTotals', book.id);
    return { book, legs: totals ? unpackLegs(totals.legs) : [] };
  });
  return Promise.all(holdings);
}
