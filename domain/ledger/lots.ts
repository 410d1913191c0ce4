import { decimal, roundTo } from '../decimal';
import { guardMinor } from '../money';
import type { Position } from '../records/history';
import type { Leg } from '../records/legs';
import { legOf, sumLegs } from '../valuation/legs';

const MEAN_PRICE_DIGITS = 12;

/** Some of a position's lots, with their share of its cost and of what it has accrued. */
export function partOf<Lots extends Pick<Position, 'volume' | 'cost' | 'accruedMinor'>>(
  whole: Lots,
  volume: string,
): Lots {
  const { cost, accruedMinor } = whole;
  const shareOf = (sum: string | number) => decimal(sum).times(volume).div(whole.volume);
  return {
    ...whole,
    volume,
    ...(cost && { cost: decimal(volume).eq(whole.volume) ? cost : shareOf(cost).toFixed() }),
    ...(accruedMinor && { accruedMinor: guardMinor(Number(roundTo(shareOf(accruedMinor), 0))) }),
  };
}

/** A change to a position's leg that leaves its lots alone. */
export const legChangeOf = (position: Position, sums: Partial<Leg>): Leg => ({
  ...legOf(partOf(position, '0')),
  positions: 0,
  ...sums,
});

export const NOT_CLOSED = {
  closePrice: null,
  closedAt: null,
  closedDay: null,
  settledPlMinor: null,
  swapMinor: null,
  commissionMinor: null,
  reason: null,
};

/** The position once a change is added to what it holds. It is cancelled if that leaves nothing. */
export function withLegChange(position: Position, change: Leg): Position {
  const [leg] = sumLegs(position.status === 'open' ? [legOf(position), change] : [change]);
  if (!leg) return { ...position, status: 'cancelled' };
  const isExact = (price: string) => decimal(leg.units).times(price).eq(leg.cost);
  const openPrice = isExact(position.openPrice)
    ? position.openPrice
    : decimal(leg.cost).div(leg.units).prec(MEAN_PRICE_DIGITS).toFixed();
  return {
    ...position,
    ...NOT_CLOSED,
    status: 'open',
    volume: leg.lots,
    openPrice,
    cost: isExact(openPrice) ? null : leg.cost,
    accruedMinor: leg.accruedMinor,
  };
}
