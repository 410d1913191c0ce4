import { unique } from '../lists';
import type { AccountBooks, Funds, Mismatch } from '../records/directory';
import { addLegs, countPositions, packLegs, unpackLegs, type Leg } from '../valuation/legs';
import { addFunds, isEmpty, netMinor, NO_FUNDS, subtractFunds } from './funds';

/** Goes with every change to an account's money, legs or group. */
export const DUE_FOR_VALUATION = { safeUntil: 0 };

export const EMPTY_BOOKS: AccountBooks = {
  ...NO_FUNDS,
  ...DUE_FOR_VALUATION,
  fundsMinor: 0,
  legs: packLegs([]),
  heldSymbols: [],
  openPositions: 0,
  hasPositions: false,
  lastSeq: 0,
  heldEvents: 0,
  undelivered: NO_FUNDS,
  mismatch: null,
};

export function afterMoney(books: AccountBooks, change: Funds): Partial<AccountBooks> {
  const funds = addFunds(books, change);
  return { ...funds, ...DUE_FOR_VALUATION, fundsMinor: netMinor(funds) };
}

export function afterTrade(books: AccountBooks, change: Leg): Partial<AccountBooks> {
  const legs = addLegs(unpackLegs(books.legs), [change]);
  return {
    ...DUE_FOR_VALUATION,
    legs: packLegs(legs),
    heldSymbols: unique(legs.map((leg) => leg.symbol)),
    openPositions: countPositions(legs),
    hasPositions: legs.length > 0,
  };
}

/** The trading system should hold our figures less what it has not accepted yet. */
export function mismatchWith(books: AccountBooks, theirs: Mismatch): Mismatch | null {
  return narrowMismatch(theirs, subtractFunds(books, books.undelivered));
}

/** What is left of a mismatch once our side has moved by `change`. */
export function narrowMismatch(mismatch: Mismatch, change: Funds): Mismatch | null {
  const rest = subtractFunds(mismatch, change);
  return isEmpty(rest) ? null : { ...mismatch, ...rest };
}
