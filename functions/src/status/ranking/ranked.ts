import type { Decimal } from '@/domain/decimal';
import { convertFromBook, type Book, type Scope } from '@/domain/status/scope';
import type { FigureName } from '@/domain/status/totals';
import type { Market } from '@/domain/valuation/Market';
import { isPartial, type Valued } from '@/domain/valuation/valued';
import type { Reader } from '../../store/Reader';

export interface Ranking {
  reader: Reader;
  scope: Scope;
  market: Market;
  figure: FigureName;
}

export interface Ranked {
  accountId: string;
  number: number;
  /** In the scope's currency. Null where no part of it is known. */
  value: Decimal | null;
  partial: boolean;
}

export function rank(
  { scope, market }: Ranking,
  book: Book,
  account: { id: string; number: number },
  amount: Decimal | Valued,
): Ranked {
  const converted = convertFromBook(amount, book, scope.currency, market);
  const partial = isPartial(converted);
  const value = partial && converted.known.eq(0) ? null : converted.known;
  return { accountId: account.id, number: account.number, value, partial };
}

/** Largest first, "n/a" last, and equals by account number. */
export function byRank(a: Ranked, b: Ranked): number {
  const byValue = a.value && b.value ? b.value.cmp(a.value) : Number(!a.value) - Number(!b.value);
  return byValue || a.number - b.number;
}
