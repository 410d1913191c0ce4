import { sumDecimals } from '../decimal';
import { sumBySymbol, type ClosedSum } from '../ledger/closedSums';
import { ascending, groupBy, recordOf } from '../lists';
import { fromMinor, minorText } from '../money';
import type { Entry } from '../records/journal';
import type { Subledger } from '../scope/scope';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import {
  printLine,
  printTotals,
  sumConverted,
  type PrintedLine,
  type PrintedTotals,
} from './figures';
import { OWNER_COLUMNS, type OwnerCells } from './ownerCells';
import { CLOSE_COLUMNS, entryCells, type EntryCells } from './statement';
import type { InZone } from './terms';

/** A close, or a correction of one. A correction's amounts are differences. */
export interface ClosedTradeRow
  extends EntryCells, OwnerCells, Pick<Entry, 'accountId' | 'accountNumber'> {
  settledPl: string;
}

export const CLOSED_TRADE_COLUMNS = [
  'time',
  'accountNumber',
  'type',
  'ticket',
  'symbol',
  'side',
  'volume',
  'openPrice',
  'closePrice',
  'settledPl',
  'currency',
  ...CLOSE_COLUMNS,
  ...OWNER_COLUMNS,
  'countedOn',
  'id',
] as const;

export const closedTradeRow = (
  entry: Entry,
  owner: OwnerCells,
  inZone: InZone,
): ClosedTradeRow => ({
  ...entryCells(entry, inZone),
  ...owner,
  accountId: entry.accountId,
  accountNumber: entry.accountNumber,
  settledPl: minorText(entry.change.balanceMinor, entry.currency),
});

/** Swap and commission are parts of settled P/L. */
export const CLOSED_FIGURES = ['settledPl', 'swap', 'commission'] as const;
type Figure = (typeof CLOSED_FIGURES)[number];

export interface ClosedTradeTotals extends PrintedTotals<Figure> {
  /** The closes, less those that were cancelled. */
  trades: number;
  bySymbol: (PrintedLine<Figure> & { symbol: string; trades: number; volume: string })[];
}

export function closedTradeTotals(
  subledgers: readonly { subledger: Subledger; sums: ClosedSum[] }[],
  currency: string,
  market: Market,
): ClosedTradeTotals {
  const parts = subledgers.flatMap(({ subledger, sums }) =>
    sumBySymbol(sums).map((sum) => ({
      ...sum,
      subledger,
      figures: recordOf(CLOSED_FIGURES, (name) =>
        exactly(fromMinor(sum[`${name}Minor`], subledger.group.currency)),
      ),
    })),
  );
  const converted = (some: typeof parts) => sumConverted(some, CLOSED_FIGURES, currency, market);
  const countTrades = (some: typeof parts) => some.reduce((sum, { trades }) => sum + trades, 0);
  const bySymbol = [...groupBy(parts, ({ symbol }) => symbol)]
    .sort(([a], [b]) => ascending(a, b))
    .map(([symbol, own]) => ({
      symbol,
      trades: countTrades(own),
      volume: sumDecimals(own.map(({ lots }) => lots)).toFixed(),
      ...printLine(converted(own), currency),
    }));
  return { ...printTotals(converted(parts), currency), trades: countTrades(parts), bySymbol };
}
