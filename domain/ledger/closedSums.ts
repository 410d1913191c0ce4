import { sumDecimals } from '../decimal';
import { ascending, groupBy } from '../lists';
import { addMinor } from '../money';
import type { Entry } from '../records/journal';
import { unpackLegs } from '../records/legs';

/** One symbol's closed trades, net of their corrections. */
export interface ClosedSum {
  symbol: string;
  trades: number;
  lots: string;
  settledPlMinor: number;
  swapMinor: number;
  commissionMinor: number;
}

/** What an entry adds to the closed trades, if it is a close or corrects one. */
export function closedSumOf({ kind, trade, legs, change, corrects }: Entry): ClosedSum | undefined {
  if (kind !== 'position_close' || !trade) return undefined;
  return {
    symbol: trade.symbol,
    trades: corrects ? 0 - Number(corrects.isCancelled) : 1,
    lots: sumDecimals(unpackLegs(legs).map(({ lots }) => lots))
      .neg()
      .toFixed(),
    settledPlMinor: change.balanceMinor,
    swapMinor: trade.swapMinor ?? 0,
    commissionMinor: trade.commissionMinor ?? 0,
  };
}

const packLine = (sum: ClosedSum) =>
  [sum.symbol, sum.trades, sum.lots, sum.settledPlMinor, sum.swapMinor, sum.commissionMinor].join(
    '\t',
  );

function unpackLine(line: string): ClosedSum {
  const [symbol = '', trades, lots = '', settledPl, swap, commission] = line.split('\t');
  return {
    symbol,
    trades: Number(trades),
    lots,
    settledPlMinor: Number(settledPl),
    swapMinor: Number(swap),
    commissionMinor: Number(commission),
  };
}

const linesOf = (packed = '') => (packed ? packed.split('\n') : []);

export const unpackClosedSums = (packed: string | undefined): ClosedSum[] =>
  linesOf(packed).map(unpackLine);

/** One sum for each symbol. */
export const sumBySymbol = (sums: readonly ClosedSum[]): ClosedSum[] =>
  [...groupBy(sums, ({ symbol }) => symbol)].map(([symbol, own]) => {
    const total = (name: Exclude<keyof ClosedSum, 'symbol' | 'lots'>) =>
      own.reduce((sum, one) => addMinor(sum, one[name]), 0);
    return {
      symbol,
      trades: total('trades'),
      lots: sumDecimals(own.map(({ lots }) => lots)).toFixed(),
      settledPlMinor: total('settledPlMinor'),
      swapMinor: total('swapMinor'),
      commissionMinor: total('commissionMinor'),
    };
  });

/** A line for each symbol, sorted, so that the text is the same in whatever order trades are added. */
export function addToClosedSums(packed: string | undefined, change: ClosedSum): string {
  const lines = groupBy(linesOf(packed), (line) => line.startsWith(`${change.symbol}\t`));
  const changed = sumBySymbol([...(lines.get(true) ?? []).map(unpackLine), change]);
  return [...(lines.get(false) ?? []), ...changed.map(packLine)].sort(ascending).join('\n');
}
