import { z } from 'zod';
import { netMinor } from '../ledger/funds';
import { ascending, groupBy, recordOf } from '../lists';
import { fromMinor, minorText, sumMinor } from '../money';
import { MONEY_FLOWS, type MoneyFlow, type MoneyTransaction } from '../records/history';
import type { Subledger } from '../scope/scope';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import { printTotals, sumConverted } from './figures';
import { OWNER_COLUMNS, type OwnerCells } from './ownerCells';
import { RECEIPT_COLUMNS, receiptCells, type ReceiptCells } from './receiptCells';
import { timeCells, type InZone, type TimeCells } from './terms';

export interface TransactionRow
  extends
    Pick<
      MoneyTransaction,
      'id' | 'accountId' | 'accountNumber' | 'type' | 'countsAs' | 'currency' | 'comment'
    >,
    ReceiptCells,
    OwnerCells,
    TimeCells {
  /** Signed like its effect on the balance or the credit. */
  amount: string;
  /** Absent where the trading system booked it. */
  dealer?: string;
  approver?: string;
  reversesId?: string;
  /** Also where the reversal came after the range, unless it came after the range's sign-off. */
  reversedById?: string;
  reversedByReceipt?: string;
}

export const TRANSACTION_COLUMNS = [
  'time',
  'accountNumber',
  'type',
  'amount',
  'currency',
  'dealer',
  'approver',
  'comment',
  'countsAs',
  'id',
  'reversesId',
  'reversedById',
  ...RECEIPT_COLUMNS,
  ...OWNER_COLUMNS,
  'countedOn',
  'reversesReceipt',
  'reversedByReceipt',
] as const;

export function transactionRow(
  transaction: MoneyTransaction,
  owner: OwnerCells,
  reversal: MoneyTransaction | undefined,
  inZone: InZone,
): TransactionRow {
  const { id, accountId, accountNumber, type, countsAs, currency, comment } = transaction;
  const { dealerEmail: dealer, approverEmail: approver, reversesId } = transaction;
  return {
    id,
    ...timeCells(transaction.createdAt, transaction.day, inZone),
    ...owner,
    accountId,
    accountNumber,
    type,
    countsAs,
    amount: minorText(netMinor(transaction.change), currency),
    currency,
    comment,
    ...receiptCells(transaction),
    ...(dealer && { dealer }),
    ...(approver && { approver }),
    ...(reversesId && { reversesId }),
    ...(reversal && { reversedById: reversal.id, reversedByReceipt: reversal.receipt }),
  };
}

const moneyByType = z.object({
  currency: z.string(),
  count: z.int(),
  ...recordOf(MONEY_FLOWS, () => z.string()),
});

/** A schema, because these totals travel in the cursor. */
export const transactionTotalsSchema = moneyByType.extend({
  byCurrency: z.array(moneyByType),
  partial: z.array(z.enum(MONEY_FLOWS)),
  missing: z.array(z.string()),
  stale: z.array(z.string()),
});
export type TransactionTotals = z.infer<typeof transactionTotalsSchema>;

export interface MoneySums {
  subledger: Subledger;
  flows: Record<MoneyFlow | 'moneyCount', bigint>;
}

export function transactionTotals(
  subledgers: readonly MoneySums[],
  currency: string,
  market: Market,
): TransactionTotals {
  const byCurrency = [...groupBy(subledgers, ({ subledger }) => subledger.group.currency)]
    .map(([own, alike]) => {
      const sum = (name: keyof MoneySums['flows']) =>
        sumMinor(alike.map(({ flows }) => flows[name]));
      const money = recordOf(MONEY_FLOWS, (type) => minorText(sum(type), own));
      return { currency: own, count: Number(sum('moneyCount')), ...money };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => ascending(a.currency, b.currency));

  const bySubledger = subledgers.map(({ subledger, flows }) => {
    const figures = recordOf(MONEY_FLOWS, (type) =>
      exactly(fromMinor(flows[type], subledger.group.currency)),
    );
    return { subledger, figures };
  });
  return {
    ...printTotals(sumConverted(bySubledger, MONEY_FLOWS, currency, market), currency),
    count: byCurrency.reduce((sum, { count }) => sum + count, 0),
    byCurrency,
  };
}
