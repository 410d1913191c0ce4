import type { MoneyOrder } from '@/domain/records/controls';
import type { MoneyTransaction } from '@/domain/records/history';
import type { Entry } from '@/domain/records/journal';
import type { Commit } from '../database/Commit';
import { book, stampOf, type Booking } from './book';

type Origin = Pick<MoneyTransaction, 'dealerId' | 'dealerEmail' | 'approverEmail' | 'source'>;
type Facts = Pick<MoneyTransaction, 'id' | 'accountId'> &
  Omit<MoneyOrder, 'transactionId'> &
  Origin;

export function moneyBooking(transaction: Facts): Booking {
  const { accountId, type, countsAs, change, comment, source, dealerEmail } = transaction;
  const { id: refId, reversesId } = transaction;
  return {
    kind: 'money',
    ...{ accountId, type, countsAs, change, comment, source, dealerEmail, refId },
    ...(reversesId && { reversesId }),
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
    createdAt: entry.occurredAt,
    day: entry.day,
  });
  return entry;
}
