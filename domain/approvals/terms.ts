import { decimal } from '../decimal';
import type { Group } from '../records/directory';

export type TradingTerms = Pick<Group, 'leverage' | 'marginCallPct' | 'hedging'>;

/** Each rule asks for no more margin than the one before it. */
const STRICTEST_FIRST: Group['hedging'][] = ['both', 'larger', 'net'];

/** The terms that would let an account hold or pay out more. */
export function easedTerms(before: TradingTerms, after: TradingTerms): (keyof TradingTerms)[] {
  const eased: (keyof TradingTerms)[] = [];
  if (after.leverage > before.leverage) eased.push('leverage');
  if (decimal(after.marginCallPct).lt(before.marginCallPct)) eased.push('marginCallPct');
  if (STRICTEST_FIRST.indexOf(after.hedging) > STRICTEST_FIRST.indexOf(before.hedging))
    eased.push('hedging');
  return eased;
}
