import { decimal, roundTo, sumDecimals, type Decimal } from '../decimal';
import { groupBy } from '../lists';
import type { Leg, Side } from '../records/legs';
import { printKnown } from '../reports/figures';
import { conversionOf, convertFromSubledger, type Holding } from '../scope/scope';
import { floatingPlOf } from '../valuation/floating';
import { countPositions, sumLegs } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { caveatsOf, isPartial, sumValued, unknown, type Valued } from '../valuation/valued';

/** What clients hold of one symbol, unrounded. The house stands on the other side. */
export interface Exposure {
  symbol: string;
  legs: Leg[];
  /** Of its prices, where the symbol is known. */
  digits: number | undefined;
  /** Units bought less units sold, at the mid price. */
  netValue: Valued;
  floatingPl: Valued;
}

export interface SideFigures {
  lots: string;
  /** Weighted by size; null with nothing on this side. */
  meanOpenPrice: string | null;
}

/** An exposure as it is printed. */
export interface ExposureFigures {
  symbol: string;
  bought: SideFigures;
  sold: SideFigures;
  netLots: string;
  openPositions: number;
  netValue: string | null;
  floatingPl: string | null;
  /** `floatingPl` holds only the parts that are known. */
  partial: boolean;
}

export interface ExposureTotals {
  symbols: number;
  /** The symbols' net values added up without their signs. */
  openValue: string | null;
  floatingPl: string | null;
  missing: string[];
  stale: string[];
}

export const netOf = <Size extends 'lots' | 'units'>(
  legs: readonly Pick<Leg, 'side' | Size>[],
  size: Size,
): Decimal => sumDecimals(legs.map((leg) => decimal(leg[size]).times(leg.side === 'buy' ? 1 : -1)));

const legsOf = (parts: readonly { legs: Leg[] }[]) => sumLegs(parts.flatMap(({ legs }) => legs));

/** Each source's legs of the symbol go at that source's price. */
function netValueOf(legs: Leg[], currency: string, market: Market): Valued {
  const values = [...groupBy(legs, (leg) => leg.source).values()].map((sides) => {
    const spec = market.spec(sides[0]);
    const price = market.bidAsk(sides[0]);
    if (!spec || !price) return unknown(sides[0].symbol);
    const known = netOf(sides, 'units').times(price.bid.plus(price.ask)).times('0.5');
    return market.convert({ known, missing: [], ...price.age }, spec.quoteCurrency, currency);
  });
  return sumValued(values);
}

/** One exposure a symbol. Floating P/L is converted as Status converts it, so the two agree. */
export function exposuresOf(
  holdings: readonly Holding[],
  currency: string,
  market: Market,
): Exposure[] {
  // Subledgers that convert alike are added first, since dividing is what valuation spends its time on.
  const lanes = groupBy(holdings, ({ subledger }) => conversionOf(subledger));
  const parts = [...lanes.values()].flatMap((lane) =>
    [...groupBy(legsOf(lane), (leg) => leg.symbol)].map(([symbol, legs]) => {
      const { subledger } = lane[0];
      const seen = market.seenBy(subledger.accountType);
      const inSubledger = floatingPlOf(legs, subledger.group.currency, seen);
      return {
        symbol,
        legs,
        digits: seen.spec(legs[0])?.digits,
        netValue: netValueOf(legs, currency, seen),
        floatingPl: convertFromSubledger(inSubledger, subledger, currency, market),
      };
    }),
  );
  return [...groupBy(parts, (part) => part.symbol)].map(([symbol, ofSymbol]) => ({
    symbol,
    legs: legsOf(ofSymbol),
    digits: ofSymbol[0].digits,
    netValue: sumValued(ofSymbol.map((part) => part.netValue)),
    floatingPl: sumValued(ofSymbol.map((part) => part.floatingPl)),
  }));
}

/** Largest first whichever its side, and "n/a" last. */
export const bySize = ({ netValue: a }: Exposure, { netValue: b }: Exposure): number =>
  Number(isPartial(a)) - Number(isPartial(b)) || b.known.abs().cmp(a.known.abs());

function sideFigures({ legs, digits }: Exposure, side: Side): SideFigures {
  const ofSide = legs.filter((candidate) => candidate.side === side);
  const [leg] = sumLegs(ofSide.map((one) => ({ ...one, source: '' })));
  return {
    lots: leg?.lots ?? '0',
    meanOpenPrice:
      leg && digits !== undefined ? roundTo(decimal(leg.cost).div(leg.units), digits) : null,
  };
}

export function exposureFigures(exposure: Exposure, currency: string): ExposureFigures {
  const { symbol, legs, netValue, floatingPl } = exposure;
  return {
    symbol,
    bought: sideFigures(exposure, 'buy'),
    sold: sideFigures(exposure, 'sell'),
    netLots: netOf(legs, 'lots').toFixed(),
    openPositions: countPositions(legs),
    netValue: printKnown(netValue, currency),
    floatingPl: printKnown(floatingPl, currency),
    partial: isPartial(floatingPl),
  };
}

export function exposureTotals(exposures: readonly Exposure[], currency: string): ExposureTotals {
  const openValue = sumValued(
    exposures.map(({ netValue }) => ({ ...netValue, known: netValue.known.abs() })),
  );
  const floatingPl = sumValued(exposures.map((exposure) => exposure.floatingPl));
  return {
    symbols: exposures.length,
    openValue: printKnown(openValue, currency),
    floatingPl: printKnown(floatingPl, currency),
    ...caveatsOf([openValue, floatingPl]),
  };
}
