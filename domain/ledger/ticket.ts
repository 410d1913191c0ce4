import { decimal, sumDecimals } from '../decimal';
import type { Entry } from '../records/journal';
import { unpackLegs } from '../records/legs';

/** What a ticket's closes add up to, however many parts it was closed in. */
export function sumCloses(closes: readonly Entry[]) {
  const legs = closes.flatMap((close) => unpackLegs(close.legs));
  return {
    closedLots: sumDecimals(legs.map(({ lots }) => decimal(lots).neg())).toFixed(),
    settledPlMinor: closes.reduce((sum, { change }) => sum + change.balanceMinor, 0),
  };
}
