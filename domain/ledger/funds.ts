import { addMinor, minorText, negateMinor } from '../money';
import type { Funds } from '../records/directory';
import type { PostingType } from '../records/history';

export const NO_FUNDS: Funds = { balanceMinor: 0, creditMinor: 0 };

export const addFunds = (a: Funds, b: Funds): Funds => ({
  balanceMinor: addMinor(a.balanceMinor, b.balanceMinor),
  creditMinor: addMinor(a.creditMinor, b.creditMinor),
});

export const negateFunds = (funds: Funds): Funds => ({
  balanceMinor: negateMinor(funds.balanceMinor),
  creditMinor: negateMinor(funds.creditMinor),
});

export const subtractFunds = (a: Funds, b: Funds): Funds => addFunds(a, negateFunds(b));

/** Balance + credit. Of a change, which moves only one of them, it is the signed amount. */
export const netMinor = (funds: Funds): number => addMinor(funds.balanceMinor, funds.creditMinor);

export const isEmpty = (funds: Funds): boolean =>
  funds.balanceMinor === 0 && funds.creditMinor === 0;

export const fundsText = (funds: Funds, currency: string) => ({
  balance: minorText(funds.balanceMinor, currency),
  credit: minorText(funds.creditMinor, currency),
});

/** A withdrawal and a credit out are entered without their minus. */
const signedBy = (type: string, minor: number) =>
  type === 'withdrawal' || type === 'credit_out' ? negateMinor(minor) : minor;

export const enteredAmountOf = (type: string, change: Funds): number =>
  signedBy(type, netMinor(change));

export function changeOf(type: PostingType, amountMinor: number): Funds {
  const signedMinor = signedBy(type, amountMinor);
  return type === 'credit_in' || type === 'credit_out'
    ? { balanceMinor: 0, creditMinor: signedMinor }
    : { balanceMinor: signedMinor, creditMinor: 0 };
}
