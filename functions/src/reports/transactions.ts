import { z } from 'zod';
import { isReversible } from '@/domain/ledger/orders';
import { groupBy } from '@/domain/lists';
import type { MoneyTransaction } from '@/domain/records/history';
import { subledgerIdOf, type MonthOfDays } from '@/domain/records/totals';
import {
  TRANSACTION_COLUMNS,
  transactionRow,
  transactionTotals,
  transactionTotalsSchema,
} from '@/domain/reports/transactions';
import { day, instant } from '@/domain/schemas/fields';
import { duringRange, readSubledgerMonths } from '../totals/read';
import { reversalIdOf } from '../database/ids';
import { readMarket } from '../market/read';
import type { Reader } from '../database/Reader';
import { defineReport } from './define';
import { onDays, readRows, within, type Stream } from './rows';
import { inZoneOf, type Subject } from './subject';

/** The totals cost a read per subledger and month, so the first page hands them on to the others. */
const placeSchema = z.object({
  after: z.tuple([day, instant, z.int(), z.int()]),
  totals: transactionTotalsSchema,
});

async function readMonths(reader: Reader, { scope, account }: Subject) {
  if (account) {
    const own = reader.collection('accountMonths').where('accountId', '==', account.id);
    // An account only moves within its office and currency, so its earlier groups convert alike.
    const months = await reader.list(duringRange(own, scope.range));
    return months.map((month) => ({ ...month, groupId: account.groupId }));
  }
  const reads = scope.subledgers.map((one) => readSubledgerMonths(reader, one, scope.range));
  return (await Promise.all(reads)).flatMap(({ months }) => months);
}

async function readTotals(reader: Reader, subject: Subject) {
  const [market, months] = await Promise.all([
    readMarket(reader, subject.scope.accountType),
    readMonths(reader, subject),
  ]);
  const bySubledger = groupBy<MonthOfDays, string>(months, subledgerIdOf);
  return transactionTotals(subject.scope, ({ id }) => bySubledger.get(id) ?? [], market);
}

/** History is never edited, so a transaction does not itself know that it was reversed. */
async function readReversalIds(reader: Reader, transactions: MoneyTransaction[]) {
  const ids = transactions.filter(isReversible).map(({ id }) => reversalIdOf(id));
  const reversals = await reader.getAll('moneyTransactions', ids);
  return new Map(reversals.map(({ reversesId, id }) => [reversesId, id]));
}

export const runTransactions = defineReport(
  'transactions',
  placeSchema,
  async (reader, subject, { place, size }) => {
    const stream: Stream<MoneyTransaction> = {
      queries: within(subject, onDays(reader.collection('moneyTransactions'), subject.scope.range)),
      order: ['day', 'createdAt', 'accountNumber', 'accountSeq'],
    };
    const [totals, { found, after }] = await Promise.all([
      place?.totals ?? readTotals(reader, subject),
      readRows(reader, stream, place?.after, size),
    ]);
    const reversalIds = await readReversalIds(reader, found);
    const rows = found.map((transaction) =>
      transactionRow(transaction, reversalIds.get(transaction.id), inZoneOf(reader)),
    );
    return {
      table: { columns: TRANSACTION_COLUMNS, rows, rowCount: totals.count, totals },
      next: after && { after, totals },
    };
  },
);
