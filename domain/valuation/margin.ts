import { wholeCurrencyOf } from '../currency';
import { decimal, sumDecimals, ZERO, type Decimal } from '../decimal';
import { groupBy } from '../lists';
import type { Group } from '../records/directory';
import type { Leg } from '../records/legs';
import type { SymbolSpec } from '../schemas/symbols';
import type { Market } from './Market';
import { quotient } from './quotient';
import { addValued, sumValued, unknown, type Valued } from './valued';

export type MarginTerms = Pick<
  Group,
  'currency' | 'leverage' | 'hedging' | 'marginCallPct' | 'stopOutPct'
>;

/** Before leverage, a leg's margin is one of its sums × `times`, in `currency`. */
interface MarginBasis {
  sum: 'lots' | 'units' | 'cost';
  times: string;
  currency: string;
}

export function marginBasisOf(spec: SymbolSpec, accountCurrency: string): MarginBasis {
  const { baseCurrency, quoteCurrency, marginPerLot } = spec;
  if (marginPerLot) return { sum: 'lots', times: marginPerLot, currency: quoteCurrency };
  const times = spec.marginRate ?? '1';
  // Forex is margined in its base currency, unless the account is kept in its quote currency.
  const isKeptInQuote = wholeCurrencyOf(accountCurrency) === wholeCurrencyOf(quoteCurrency);
  return spec.margin === 'forex' && baseCurrency && !isKeptInQuote
    ? { sum: 'units', times, currency: baseCurrency }
    : { sum: 'cost', times, currency: quoteCurrency };
}

export const leverageOf = (spec: SymbolSpec, accountLeverage: number): number =>
  spec.marginPerLot || spec.marginRate
    ? 1
    : Math.min(accountLeverage, spec.maxLeverage ?? accountLeverage);

function legMargin(leg: Leg, terms: MarginTerms, market: Market): Valued {
  const spec = market.spec(leg);
  if (!spec) return unknown(leg.symbol);
  const { sum, times, currency } = marginBasisOf(spec, terms.currency);
  const size = decimal(leg[sum]).times(times);
  const converted = market.convert(size.gt(0) ? size : ZERO, currency, terms.currency);
  const leverage = decimal(leverageOf(spec, terms.leverage));
  return { ...converted, known: quotient(converted.known, leverage) };
}

interface SideMargin extends Valued {
  units: Decimal;
}

const HEDGED: Record<Group['hedging'], (a: SideMargin, b: SideMargin) => Decimal> = {
  both: (a, b) => a.known.plus(b.known),
  larger: (a, b) => (a.known.gt(b.known) ? a.known : b.known),
  net(a, b) {
    const larger = a.units.gt(b.units) ? a : b;
    return quotient(larger.known.times(a.units.minus(b.units).abs()), larger.units);
  },
};

function symbolMargin(legs: Leg[], terms: MarginTerms, market: Market): Valued {
  const sides = [...groupBy(legs, (leg) => leg.side).values()].map((side) => ({
    ...sumValued(side.map((leg) => legMargin(leg, terms, market))),
    units: sumDecimals(side.map((leg) => leg.units)),
  }));
  const [a, b] = sides;
  return a && b ? { ...addValued(a, b), known: HEDGED[terms.hedging](a, b) } : sumValued(sides);
}

export function usedMarginOf(legs: readonly Leg[], terms: MarginTerms, market: Market): Valued {
  const bySymbol = [...groupBy(legs, (leg) => leg.symbol).values()];
  return sumValued(bySymbol.map((ofSymbol) => symbolMargin(ofSymbol, terms, market)));
}
