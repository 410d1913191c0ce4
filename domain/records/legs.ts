export const SIDES = ['buy', 'sell'] as const;
export type Side = (typeof SIDES)[number];

/** Open positions of one source, symbol and side, summed. P/L and margin are linear in these. */
export interface Leg {
  source: string;
  symbol: string;
  side: Side;
  positions: number;
  lots: string;
  /** Lots × contract size. */
  units: string;
  /** Units × open price. */
  cost: string;
  /** Swap and commission that the server has not booked yet, in the account's currency. */
  accruedMinor: number;
}

/**
 * Legs as text, which is cheap to read and needs no index: each follows a line break, with tabs
 * between its fields. No name of a source or a symbol can hold either.
 */
export type PackedLegs = string;

/** What a leg's packed text starts with. */
export const legKeyOf = ({ source, symbol, side }: Leg): string =>
  `\n${source}\t${symbol}\t${side}\t`;

export const packLegs = (legs: readonly Leg[]): PackedLegs =>
  legs
    .map(
      (leg) =>
        legKeyOf(leg) + [leg.positions, leg.lots, leg.units, leg.cost, leg.accruedMinor].join('\t'),
    )
    .join('');

function unpackLeg(line: string): Leg {
  const [source, symbol, side, positions, lots, units, cost, accrued] = line.split('\t');
  const isSide = side === 'buy' || side === 'sell';
  if (!source || !symbol || !isSide || !lots || !units || !cost || !accrued)
    throw new SyntaxError('A stored leg cannot be read.');
  const counts = { positions: Number(positions), accruedMinor: Number(accrued) };
  return { source, symbol, side, lots, units, cost, ...counts };
}

export const unpackLegs = (packed: PackedLegs): Leg[] =>
  packed === '' ? [] : packed.slice(1).split('\n').map(unpackLeg);
