import { decimal, roundTo } from '../decimal';
import { ascending } from '../lists';
import { legKeyOf, type Leg } from '../records/legs';
import { marketOf, type Holding } from '../scope/scope';
import { floatingPlOf } from '../valuation/floating';
import type { Market } from '../valuation/Market';
import { exitPriceOf } from '../valuation/position';
import { quotient } from '../valuation/quotient';
import { printWhole } from '../valuation/valued';

/** An account's positions of one symbol and side that were open at a statement's end. */
export interface StatementPosition extends Pick<Leg, 'symbol' | 'side'> {
  openPositions: number;
  volume: string;
  /** Their weighted mean. */
  openPrice: string;
  marketPrice: string | null;
  floatingPl: string | null;
}

const MOST_PRICE_DECIMALS = 10;

export function statementPositions({ subledger, legs }: Holding, whole: Market) {
  const { currency } = subledger.group;
  const market = marketOf(subledger, whole);
  return legs
    .filter(({ units }) => decimal(units).gt(0))
    .sort((a, b) => ascending(legKeyOf(a), legKeyOf(b)))
    .map((leg): StatementPosition => {
      const floatingPl = floatingPlOf([leg], currency, market);
      const mean = quotient(decimal(leg.cost), decimal(leg.units));
      return {
        symbol: leg.symbol,
        side: leg.side,
        openPositions: leg.positions,
        volume: leg.lots,
        openPrice: roundTo(mean, market.spec(leg)?.digits ?? MOST_PRICE_DECIMALS),
        marketPrice: exitPriceOf(leg, market),
        floatingPl: printWhole(floatingPl, currency),
      };
    });
}
