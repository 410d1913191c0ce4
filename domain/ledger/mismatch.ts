import type { Account, Funds, Mismatch } from '../records/directory';
import { isEmpty, subtractFunds } from './funds';

/** The trading system should hold our figures less what it has not accepted yet. */
export function mismatchWith(account: Account, theirs: Mismatch): Mismatch | null {
  return narrowMismatch(theirs, subtractFunds(account, account.undelivered));
}

/** What is left of a mismatch once our side has moved by `change`. */
export function narrowMismatch(mismatch: Mismatch, change: Funds): Mismatch | null {
  const rest = subtractFunds(mismatch, change);
  return isEmpty(rest) && !mismatch.positions && !mismatch.margin ? null : { ...mismatch, ...rest };
}
