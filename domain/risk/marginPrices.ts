import { decimal, withoutResidue, type Decimal } from '../decimal';
import { groupBy, isPresent } from '../lists';
import type { Account } from '../records/directory';
import { unpackLegs, type Leg, type Side } from '../records/legs';
import { marginLevelPctOf, valuationOf } from '../valuation/account';
import type { MarginTerms } from '../valuation/margin';
import type { Market } from '../valuation/Market';
import { netOf } from './netExposure';

/** Bids for a buyer and asks for a seller. Null where no price of this symbol crosses the level. */
export interface MarginPrices {
  symbol: string;
  side: Side;
  now: string;
  call: string | null;
  /** Absent where the group has no such level. */
  stopOut?: string | null;
}

/** The search starts at a thousandth of the price, and doubles until it is this many times it. */
const FURTHEST_MULTIPLE = 100;

function netHoldingOf(legs: [Leg, ...Leg[]], currency: string, market: Market) {
  const [spec, quote] = [market.spec(legs[0]), market.bidAsk(legs[0])];
  const units = netOf(legs, 'units');
  if (!spec || !quote || units.eq(0)) return null;
  const side: Side = units.gt(0) ? 'buy' : 'sell';
  const price = side === 'buy' ? quote.bid : quote.ask;
  const size = market.convert(units.times(price), spec.quoteCurrency, currency).known.abs();
  return { spec, side, price, size };
}

/** Of the two neighbouring points nearest `from` between which `holds` changes, the one where it does. */
function findEdge(from: number, direction: number, holds: (points: number) => boolean) {
  const atStart = holds(from);
  const scale = Math.max(Math.abs(from), 1000);
  const lowest = from > 0 ? 1 : -Infinity;
  let [near, far] = [from, from];
  for (let step = Math.ceil(scale / 1000); near === far; step *= 2) {
    if (near === lowest || step > scale * FURTHEST_MULTIPLE) return null;
    far = Math.max(lowest, from + (atStart ? -direction : direction) * step);
    if (!Number.isSafeInteger(far)) return null;
    if (holds(far) === atStart) near = far;
  }
  while (Math.abs(far - near) > 1) {
    const middle = near + Math.trunc((far - near) / 2);
    if (holds(middle) === atStart) near = middle;
    else far = middle;
  }
  return atStart ? near : far;
}

/**
 * Where an account's largest net holding takes it to its group's levels, with the spread and all
 * other prices still. They are searched for, since a pair also converts the P/L and the margin.
 */
export function marginPricesOf(
  account: Pick<Account, 'balanceMinor' | 'creditMinor' | 'legs' | 'leverage' | 'type'>,
  terms: MarginTerms,
  market: Market,
): MarginPrices | null {
  const [largest] = [...groupBy(unpackLegs(account.legs), ({ symbol }) => symbol).values()]
    .map((legs) => netHoldingOf(legs, terms.currency, market.seenBy(account.type)))
    .filter(isPresent)
    .sort((a, b) => b.size.cmp(a.size));
  if (!largest || valuationOf(account, terms, market).missing.length > 0) return null;

  const { side, price, spec } = largest;
  const { symbol, digits } = spec;
  const priceAt = (points: number) => decimal(points).times(`1e-${digits}`);
  const now = price.times(`1e${digits}`).round().toNumber();

  function reaching(levelPct: string) {
    const edge = findEdge(now, side === 'buy' ? -1 : 1, (points) => {
      const move = (quoted: Decimal) => quoted.plus(priceAt(points)).minus(price);
      const moved = market.supposing(new Map([[symbol, move]]));
      const level = marginLevelPctOf(valuationOf(account, terms, moved));
      return level !== null && withoutResidue(level).lte(levelPct);
    });
    return edge === null ? null : priceAt(edge).toFixed(digits);
  }
  return {
    symbol,
    side,
    now: price.toFixed(digits),
    call: reaching(terms.marginCallPct),
    ...(terms.stopOutPct && { stopOut: reaching(terms.stopOutPct) }),
  };
}
