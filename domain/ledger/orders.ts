import { decimal, fitsDecimals } from '../decimal';
import { LIMITS } from '../limits';
import { toMinor } from '../money';
import type { MoneyTerms, MoneyTransaction, PostingType } from '../records/history';
import { Refusal, type FieldProblem } from '../refusal';
import { comparableText } from '../visibleText';
import { changeOf, negateFunds, netMinor } from './funds';

export interface PostingEntry {
  type: PostingType;
  amount: string;
  comment: string;
  reference?: string;
  bookOnly?: boolean;
  settles?: boolean;
  writesOff?: true;
}

/** The limits on what a dealer enters. They do not bind the trading system. */
export function amountProblem(
  type: MoneyTerms['type'],
  amount: string,
  bookOnly = false,
): FieldProblem | null {
  const value = decimal(amount);
  if (value.eq(0)) return 'zero';
  if (value.lt(0) && type !== 'adjustment') return 'negative';
  // It may have to match the trading system, which books all of a currency's decimals.
  if (!bookOnly && !fitsDecimals(value, LIMITS.postingDecimals)) return 'too-many-decimals';
  return value.abs().gt(LIMITS.postingAmount) ? 'above-limit' : null;
}

/** References are compared without letter case or spaces. */
export const referenceKeyOf = (reference: string): string =>
  comparableText(reference).replace(/ /g, '');

export function postingTerms(entry: PostingEntry, currency: string): MoneyTerms {
  const { type, comment, reference, bookOnly = false, settles, writesOff } = entry;
  const amountMinor = toMinor(entry.amount, currency);
  return {
    type,
    countsAs: type,
    amountMinor,
    change: changeOf(type, amountMinor),
    comment,
    ...(reference && { reference, referenceKey: referenceKeyOf(reference) }),
    bookOnly,
    ...(settles && { settles }),
    ...(writesOff && { writesOff }),
    reversesId: null,
  };
}

export const isReversible = (transaction: MoneyTransaction): boolean =>
  transaction.type !== 'reversal' && transaction.dealerId !== null;

/** A transfer is reversed from the side that received it. */
export const givingBackIdOf = ({ id, change, counterpart }: MoneyTransaction): string =>
  counterpart && change.balanceMinor < 0 ? counterpart.transactionId : id;

export function reversalTerms(original: MoneyTransaction, comment: string): MoneyTerms {
  if (!isReversible(original)) throw new Refusal('not-reversible');
  const change = negateFunds(original.change);
  return {
    type: 'reversal',
    countsAs: original.countsAs,
    amountMinor: netMinor(change),
    change,
    comment,
    bookOnly: original.bookOnly,
    reversesId: original.id,
  };
}
