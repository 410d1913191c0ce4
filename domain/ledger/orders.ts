import { decimal, fitsDecimals } from '../decimal';
import { LIMITS } from '../limits';
import { toMinor } from '../money';
import type { MoneyOrder } from '../records/controls';
import type { MoneyTransaction, PostingType } from '../records/history';
import { Refusal, type FieldProblem } from '../refusal';
import { changeOf, negateFunds, netMinor } from './funds';

export interface PostingEntry {
  type: PostingType;
  amount: string;
  comment: string;
  bookOnly?: boolean;
}

export type OrderTerms = Omit<MoneyOrder, 'transactionId'>;

/** The limits on what a dealer enters. They do not bind the trading system. */
export function amountProblem(type: PostingType, amount: string): FieldProblem | null {
  const value = decimal(amount);
  if (value.eq(0)) return 'zero';
  if (value.lt(0) && type !== 'adjustment') return 'negative';
  if (!fitsDecimals(value, LIMITS.postingDecimals)) return 'too-many-decimals';
  return value.abs().gt(LIMITS.postingAmount) ? 'above-limit' : null;
}

export function postingTerms(entry: PostingEntry, currency: string): OrderTerms {
  const { type, comment, bookOnly = false } = entry;
  const amountMinor = toMinor(entry.amount, currency);
  return {
    type,
    countsAs: type,
    amountMinor,
    change: changeOf(type, amountMinor),
    comment,
    bookOnly,
    reversesId: null,
  };
}

export const isReversible = (transaction: MoneyTransaction): boolean =>
  transaction.type !== 'reversal' && transaction.dealerId !== null;

export function reversalTerms(original: MoneyTransaction, comment: string): OrderTerms {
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
