import type { Account, Funds } from '../records/directory';
import type { Leg } from '../records/legs';
import { marginStateOf, valuationWith, type MarginState, type Valuation } from './account';
import type { MarginTerms } from './margin';
import type { Market } from './Market';

/**
 * An account's margin, by the positions that can be valued. What is not known of it can never
 * clear it, and never hides a call on the rest.
 */
export function assessMargin(
  account: Funds & Pick<Account, 'leverage'> & { legs: readonly Leg[] },
  terms: MarginTerms,
  market: Market,
  hasHeldEvents: boolean,
): { valuation: Valuation; state: MarginState; isWhole: boolean } {
  const value = (legs: readonly Leg[]) => valuationWith(account, legs, terms, market);
  const whole = value(account.legs);
  const isPriced = ({ missing }: Valuation) => missing.length === 0;
  const isWhole = isPriced(whole);
  const valuation = isWhole ? whole : value(account.legs.filter((leg) => isPriced(value([leg]))));
  const state = marginStateOf(valuation);
  const isSure = isWhole && !hasHeldEvents;
  return { valuation, isWhole, state: state === 'safe' && !isSure ? 'unknown' : state };
}
