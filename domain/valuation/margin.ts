import { decimal, sumDecimals } from '../decimal';
import { groupBy } from '../lists';
import type { Group } from '../records/directory';
import type { Leg } from '../records/legs';
import type { Market } from './Market';
import { sumValued, unknown, type Valued } from './valued';

export type MarginTerms = Pick<Group, 'currency' | 'leverage' | 'hedging' | 'marginCallPct'>;

function symbolMargin(symbol: string, sides: Leg[], terms: MarginTerms, market: Market): Valued {
  const spec = market.spec(symbol);
  if (!spec) return unknown(symbol);

  // Forex is margined in its base currency, unless the account is kept in its quote currency.
  const base =
    spec.margin === 'forex' && terms.currency !== spec.quoteCurrency ? spec.baseCurrency : null;
  const sizes = sides.map((leg) => decimal(base ? leg.units : leg.cost));
  const size =
    terms.hedging === 'larger' ? sizes.reduce((a, b) => (a.gt(b) ? a : b)) : sumDecimals(sizes);
  const converted = market.convert(size, base ?? spec.quoteCurrency, terms.currency);
  const leverage = Math.min(terms.leverage, spec.maxLeverage ?? terms.leverage);
  return { ...converted, known: converted.known.div(leverage) };
}

export function usedMarginOf(legs: readonly Leg[], terms: MarginTerms, market: Market): Valued {
  const bySymbol = [...groupBy(legs, (leg) => leg.symbol)];
  return sumValued(bySymbol.map(([symbol, sides]) => symbolMargin(symbol, sides, terms, market)));
}
