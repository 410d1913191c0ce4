import { isPresent, unique } from '@/domain/lists';
import type { MoneyTransaction } from '@/domain/records/history';
import type { ReceiptCells } from '@/domain/reports/receiptCells';
import type { Reader } from '../database/Reader';

type Posted = Pick<MoneyTransaction, 'id' | 'counterpart' | 'dealerEmail'>;

const sidesOf = ({ id, counterpart }: Posted) => [id, counterpart?.transactionId].filter(isPresent);

/** Those that stand rejected by a trading server. A transfer does if either of its sides does. */
export async function readRejectedIds(reader: Reader, transactions: readonly Posted[]) {
  const postings = transactions.filter(({ dealerEmail }) => dealerEmail !== null);
  const rejected = reader.collection('deliveries').where('state', '==', 'rejected');
  const found = await reader.listIn(rejected, 'id', unique(postings.flatMap(sidesOf)));
  const ids = new Set(found.map(({ id }) => id));
  return postings.filter((one) => sidesOf(one).some((id) => ids.has(id))).map(({ id }) => id);
}

/** Gives each reversal its original's receipt number, wherever that original is. */
export const withOriginals = <Row extends ReceiptCells & { reversesId?: string }>(
  reader: Reader,
  rows: readonly Row[],
): Promise<Row[]> =>
  Promise.all(
    rows.map(async (row) => {
      if (!row.reversesId) return row;
      const { receipt } = await reader.require('moneyTransactions', row.reversesId);
      return { ...row, reversesReceipt: receipt };
    }),
  );
