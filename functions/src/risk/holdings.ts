import type { Subledger, Holding } from '@/domain/scope/scope';
import { unpackLegs } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';

/** What each subledger holds, of one symbol or of all. */
export function readHoldings(
  reader: Reader,
  subledgers: Subledger[],
  symbol: string | null = null,
): Promise<Holding[]> {
  const holdings = subledgers.map(async (subledger) => {
    const totals = await reader.get('feedTotals', subledger.id);
    const legs = totals ? unpackLegs(totals.legs) : [];
    return { subledger, legs: legs.filter((leg) => leg.symbol === (symbol ?? leg.symbol)) };
  });
  return Promise.all(holdings);
}
