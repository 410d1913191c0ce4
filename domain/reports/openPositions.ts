import { sumDecimals } from '../decimal';
import { ascending, groupBy } from '../lists';
import type { Position } from '../records/history';
import type { Leg, Side } from '../records/legs';
import { clientsPlOf } from '../scope/clientsPl';
import type { Subledger, Holding } from '../scope/scope';
import { countPositions, legOf } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { valuePosition, type ValuedPosition } from '../valuation/position';
import { isPartial } from '../valuation/valued';
import { printKnown, printTotals, type PrintedTotals } from './figures';
import type { InZone } from './terms';

export interface PositionRow extends ValuedPosition, Pick<Position, 'accountId' | 'accountNumber'> {
  /** `floatingPl` in the currency of the totals. */
  value: string | null;
}

export const POSITION_COLUMNS = [
  'accountNumber',
  'ticket',
  'openedAt',
  'symbol',
  'side',
  'volume',
  'openPrice',
  'currentPrice',
  'floatingPl',
  'currency',
  'value',
] as const;

interface SymbolTotals {
  symbol: string;
  openPositions: number;
  buyLots: string;
  sellLots: string;
  floatingPl: string | null;
  /** `floatingPl` holds only the parts that are known. */
  partial: boolean;
}

export interface PositionTotals extends PrintedTotals<'floatingPl'> {
  openPositions: number;
  bySymbol: SymbolTotals[];
}

export function positionRow(
  position: Position,
  subledger: Subledger,
  currency: string,
  market: Market,
  inZone: InZone,
): PositionRow {
  const holding = { subledger, legs: [legOf(position)] };
  return {
    ...valuePosition(position, market),
    accountId: position.accountId,
    accountNumber: position.accountNumber,
    openedAt: inZone(position.openedAt),
    value: printKnown(clientsPlOf([holding], currency, market), currency),
  };
}

const legsOf = (holdings: readonly Holding[]) => holdings.flatMap(({ legs }) => legs);

const lotsOf = (legs: readonly Leg[], side: Side) =>
  sumDecimals(legs.filter((leg) => leg.side === side).map(({ lots }) => lots)).toFixed();

export function positionTotals(
  holdings: readonly Holding[],
  currency: string,
  market: Market,
): PositionTotals {
  const single = holdings.flatMap(({ subledger, legs }) =>
    legs.map((leg) => ({ symbol: leg.symbol, subledger, legs: [leg] })),
  );
  const bySymbol = [...groupBy(single, ({ symbol }) => symbol)]
    .sort(([a], [b]) => ascending(a, b))
    .map(([symbol, own]) => {
      const legs = legsOf(own);
      const floatingPl = clientsPlOf(own, currency, market);
      return {
        symbol,
        openPositions: countPositions(legs),
        buyLots: lotsOf(legs, 'buy'),
        sellLots: lotsOf(legs, 'sell'),
        floatingPl: printKnown(floatingPl, currency),
        partial: isPartial(floatingPl),
      };
    });

  return {
    ...printTotals({ floatingPl: clientsPlOf(holdings, currency, market) }, currency),
    openPositions: countPositions(legsOf(holdings)),
    bySymbol,
  };
}
