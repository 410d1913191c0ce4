import type { Subledger, Holding } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';
import { readSubledgerTotals } from '../totals/read';

/** What each subledger holds, of one symbol or of all. */
export function readHoldings(
  reader: Reader,
  subledgers: Subledger[],
  symbol: string | null = null,
): Promise<Holding[]> {
  const holdings = subledgers.map(async (subledger) => {
    const { legs } = await readSubledgerTotals(reader, subledger);
    return { subledger, legs: legs.filter((leg) => leg.symbol === (symbol ?? leg.symbol)) };
  });
  return Promise.all(holdings);
}
