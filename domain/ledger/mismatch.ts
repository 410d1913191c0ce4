import type { AccountBooks, Funds, Mismatch } from '../records/directory';
import { addLegs, countPositions, packLegs, unpackLegs, type Leg } from '../valuation/legs';
import { addFunds, isEmpty, netMinor, NO_FUNDS, subtractFunds } from './funds';

export const EMPTY_BOOKS: AccountBooks = {
  ...NO_FUNDS,
  legs: packLegs([]),
  openPositions: 0,
  hasPositions: false,
  lastSeq: 0,
  heldEvents: 0,
  undelivered: NO_FUNDS,
  mismatch: null,
};

export function afterMoney(books: AccountBooks, change: Funds): Funds {
  const funds = addFunds(books, change);
  // Refuses funds whose sum, and so the equity, would be past the safe range.
  netMinor(funds);
  return funds;
}

export function afterTrade(books: AccountBooks, change: Leg): Partial<AccountBooks> {
  const legs = addLegs(unpackLegs(books.legs), [change]);
  return {
    legs: packLegs(legs),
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
