import { z } from 'zod';
import { sumFlows } from '../ledger/flows';
import { netMinor } from '../ledger/funds';
import { ascending, groupBy, recordOf } from '../lists';
import { fromMinor, minorText } from '../money';
import { MONEY_FLOWS, type MoneyTransaction } from '../records/history';
import type { MonthOfDays } from '../records/totals';
import type { Subledger, Scope } from '../scope/scope';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import { printTotals, sumConverted } from './figures';
import { RECEIPT_COLUMNS, receiptCells, type ReceiptCells } from './receiptCells';
import type { InZone, ZonedTime } from './terms';

export interface TransactionRow
  extends
    Pick<
      MoneyTransaction,
      'id' | 'accountId' | 'accountNumber' | 'type' | 'countsAs' | 'currency' | 'comment'
    >,
    ReceiptCells {
  time: ZonedTime;
  /** Signed like its effect on the balance or the credit. */
  amount: string;
  /** Absent where the trading system booked it. */
  dealer?: string;
  approver?: string;
  reversesId?: string;
  /** Also where the reversal came after the range. */
  reversedById?: string;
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
] as const;

export function transactionRow(
  transaction: MoneyTransaction,
  reversedById: string | undefined,
  inZone: InZone,
): TransactionRow {
  const { id, accountId, accountNumber, type, countsAs, currency, comment } = transaction;
  const { dealerEmail: dealer, approverEmail: approver, reversesId } = transaction;
  return {
    id,
    time: inZone(transaction.createdAt),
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
    ...(reversedById && { reversedById }),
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

export function transactionTotals(
  { subledgers, range, currency }: Scope,
  monthsOf: (subledger: Subledger) => MonthOfDays[],
  market: Market,
): TransactionTotals {
  const byCurrency = [...groupBy(subledgers, ({ group }) => group.currency)]
    .map(([own, alike]) => {
      const flows = sumFlows(alike.flatMap(monthsOf), range);
      const money = recordOf(MONEY_FLOWS, (type) => minorText(flows[type], own));
      return { currency: own, count: Number(flows.moneyCount), ...money };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => ascending(a.currency, b.currency));

  const bySubledger = subledgers.map((subledger) => {
    const flows = sumFlows(monthsOf(subledger), range);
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
