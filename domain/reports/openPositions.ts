import { sumDecimals } from '../decimal';
import { ascending, groupBy } from '../lists';
import type { Position } from '../records/history';
import type { Leg, Side } from '../records/legs';
import { convertFromSubledger, type Subledger, type Holding } from '../scope/scope';
import { floatingPlOf } from '../valuation/floating';
import { countPositions, legOf } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { valuePosition, type ValuedPosition } from '../valuation/position';
import { isPartial, sumValued } from '../valuation/valued';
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

const valueOf = ({ subledger, legs }: Holding, currency: string, market: Market) =>
  convertFromSubledger(
    floatingPlOf(legs, subledger.group.currency, market.seenBy(subledger.accountType)),
    subledger,
    currency,
    market,
  );

export function positionRow(
  position: Position,
  subledger: Subledger,
  currency: string,
  market: Market,
  inZone: InZone,
): PositionRow {
  return {
    ...valuePosition(position, market),
    accountId: position.accountId,
    accountNumber: position.accountNumber,
    openedAt: inZone(position.openedAt),
    value: printKnown(valueOf({ subledger, legs: [legOf(position)] }, currency, market), currency),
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
  const sum = (some: readonly Holding[]) =>
    sumValued(some.map((holding) => valueOf(holding, currency, market)));

  const single = holdings.flatMap(({ subledger, legs }) =>
    legs.map((leg) => ({ symbol: leg.symbol, subledger, legs: [leg] })),
  );
  const bySymbol = [...groupBy(single, ({ symbol }) => symbol)]
    .sort(([a], [b]) => ascending(a, b))
    .map(([symbol, own]) => {
      const legs = legsOf(own);
      const floatingPl = sum(own);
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
    ...printTotals({ floatingPl: sum(holdings) }, currency),
    openPositions: countPositions(legsOf(holdings)),
    bySymbol,
  };
}
