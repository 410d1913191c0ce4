import { z } from 'zod';
import { isReversible } from '@/domain/ledger/orders';
import { groupBy } from '@/domain/lists';
import type { MoneyTransaction } from '@/domain/records/history';
import type { MonthOfDays } from '@/domain/records/totals';
import {
  TRANSACTION_COLUMNS,
  transactionRow,
  transactionTotals,
  transactionTotalsSchema,
} from '@/domain/reports/transactions';
import { duringRange } from '../totals/read';
import { subledgerIdsOf } from '../scope/readScope';
import { reversalIdOf } from '../database/ids';
import { readMarket } from '../market/read';
import type { Reader } from '../database/Reader';
import { defineReport } from './define';
import { historyKeySchema, moneyStream, readStream, takePage } from './rows';
import { inZoneOf, type Subject } from './subject';

/** The totals cost a read per subledger and month, so the first page hands them on to the others. */
const placeSchema = z.object({ after: historyKeySchema, totals: transactionTotalsSchema });

async function readTotals(reader: Reader, { scope, account }: Subject) {
  const [market, months] = await Promise.all([
    readMarket(reader),
    account
      ? reader.listIn(duringRange(reader.collection('accountMonths'), scope.range), 'accountId', [
          account.id,
        ])
      : reader.listIn(
          duringRange(reader.collection('bookMonths'), scope.range),
          'bookId',
          subledgerIdsOf(scope),
        ),
  ]);
  // An account only moves within its office and currency, so its earlier subledgers convert alike.
  const bySubledger = groupBy<MonthOfDays, string>(
    months,
    ({ bookId }) => account?.bookId ?? bookId,
  );
  return transactionTotals(scope, ({ id }) => bySubledger.get(id) ?? [], market);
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
    const [totals, found] = await Promise.all([
      place?.totals ?? readTotals(reader, subject),
      readStream(reader, moneyStream(reader, subject), place?.after, size),
    ]);
    const { entries, after } = takePage(found, size);
    const reversalIds = await readReversalIds(reader, entries);
    const rows = entries.map((entry) =>
      transactionRow(entry, reversalIds.get(entry.id), inZoneOf(reader)),
    );
    return {
      table: { columns: TRANSACTION_COLUMNS, rows, rowCount: totals.count, totals },
      next: after && { after, totals },
    };
  },
);
