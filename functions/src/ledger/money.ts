import type { MoneyOrder } from '@/domain/records/controls';
import type { MoneyTerms, MoneyTransaction } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import { mustExist } from '@/domain/refusal';
import type { Commit } from '../database/Commit';
import { book, stampOf, type Booking } from './book';

export type Origin = Pick<
  MoneyTransaction,
  'dealerId' | 'dealerEmail' | 'approverEmail' | 'source'
>;
type Facts = Pick<MoneyTransaction, 'id' | 'accountId'> & MoneyTerms & Origin;

export function moneyBooking(transaction: Facts): Booking {
  const { accountId, type, countsAs, change, comment, source, dealerEmail } = transaction;
  const { id: refId, reversesId, reference, referenceKey, counterpart } = transaction;
  return {
    kind: 'money',
    accountId,
    type,
    countsAs,
    change,
    comment,
    source,
    dealerEmail,
    refId,
    ...(reversesId && { reversesId }),
    ...(reference && { reference, referenceKey }),
    ...(counterpart && { counterpart }),
  };
}

export async function bookMoney(
  commit: Commit,
  accountId: string,
  { transactionId: id, ...terms }: MoneyOrder,
  origin: Origin,
  timing: Pick<Booking, 'occurredAt' | 'ordinal'> = {},
): Promise<Entry> {
  const facts = { id, accountId, ...terms, ...origin };
  const entry = await book(commit, { ...moneyBooking(facts), ...timing });
  commit.put('moneyTransactions', id, {
    ...facts,
    ...stampOf(entry),
    receipt: mustExist(entry.receipt),
    createdAt: entry.occurredAt,
    day: entry.day,
  });
  return entry;
}
