import { netMinor } from '@/domain/ledger/funds';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { AccountStamp, MoneyTransaction } from '@/domain/records/history';
import type { Commit } from '../database/Commit';
import { book } from './book';

type Origin = Pick<
  MoneyTransaction,
  'dealerId' | 'dealerEmail' | 'approverEmail' | 'source' | 'createdAt'
>;

export async function bookMoney(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  origin: Origin,
  ordinal = 0,
): Promise<AccountStamp> {
  const { transactionId: id, ...terms } = order;
  const amountMinor = netMinor(order.change);
  const stamp = await book(commit, account, {
    writer: origin.source === null ? 'desk' : 'feed',
    change: order.change,
    flows: { [order.countsAs]: amountMinor, moneyCount: 1 },
    log: {
      kind: 'money',
      type: order.type,
      refId: id,
      amountMinor,
      trade: null,
      dealerEmail: origin.dealerEmail,
      occurredAt: origin.createdAt,
      ordinal,
    },
  });
  commit.put('moneyTransactions', id, {
    id,
    ...stamp,
    ...terms,
    ...origin,
    day: commit.server.dayOf(origin.createdAt),
  });
  return stamp;
}
