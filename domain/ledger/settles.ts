import type { Funds } from '../records/directory';

const isWithin = (part: number, whole: number) =>
  part >= Math.min(0, whole) && part <= Math.max(0, whole);

/** The change takes our side toward the trading server's, and not past it. */
export const settlesPartOf = (difference: Funds | null, change: Funds): boolean =>
  isWithin(change.balanceMinor, difference?.balanceMinor ?? 0) &&
  isWithin(change.creditMinor, difference?.creditMinor ?? 0);
