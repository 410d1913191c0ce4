import { decimal, sumDecimals } from '../decimal';
import type { Entry } from '../records/journal';
import { unpackLegs } from '../records/legs';

/** What a ticket's closes add up to, however many parts it was closed in. */
export function sumCloses(closes: readonly Entry[]) {
  const legs = closes.flatMap((close) => unpackLegs(close.legs));
  const total = (minorOf: (close: Entry) => number | null | undefined) =>
    closes.reduce((sum, close) => sum + (minorOf(close) ?? 0), 0);
  return {
    closedLots: sumDecimals(legs.map(({ lots }) => decimal(lots).neg())).toFixed(),
    settledPlMinor: total(({ change }) => change.balanceMinor),
    swapMinor: total(({ trade }) => trade?.swapMinor),
    commissionMinor: total(({ trade }) => trade?.commissionMinor),
    isCorrected: closes.some(({ corrects }) => corrects),
  };
}
