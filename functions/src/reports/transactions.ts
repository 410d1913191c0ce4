import { z } from 'zod';
import { isReversible } from '@/domain/ledger/orders';
import type { MoneyTransaction } from '@/domain/records/history';
import { ratesUsedIn, ratesUsedSchema } from '@/domain/reports/rates';
import {
  TRANSACTION_COLUMNS,
  transactionRow,
  transactionTotals,
  transactionTotalsSchema,
} from '@/domain/reports/transactions';
import { day, instant } from '@/domain/schemas/fields';
import { reversalIdOf } from '../database/ids';
import type { Reader } from '../database/Reader';
import { defineReport } from './define';
import { readRates } from './markets';
import { readMoneySums, transactionsOf } from './moneyTotals';
import { withOwners } from './owners';
import { readRejectedIds, withOriginals } from './receipts';
import { readRows, within, type Stream } from './rows';
import { inZoneOf, isAfterSignOff, type Subject } from './subject';

/** The totals cost a read per subledger and month, so the first page hands them on to the others. */
const placeSchema = z.object({
  after: z.tuple([day, instant, z.int(), z.int()]),
  totals: transactionTotalsSchema,
  used: ratesUsedSchema,
});

async function readTotals(reader: Reader, subject: Subject) {
  const { subledgers, currency } = subject.scope;
  const [market, sums] = await Promise.all([
    readRates(reader, subject),
    Promise.all(subledgers.map((subledger) => readMoneySums(reader, subject, subledger))),
  ]);
  return { totals: transactionTotals(sums, currency, market), used: ratesUsedIn(market) };
}

/** History is never edited, so a transaction does not itself know that it was reversed. */
async function readReversals(reader: Reader, subject: Subject, transactions: MoneyTransaction[]) {
  const ids = transactions.filter(isReversible).map(({ id }) => reversalIdOf(id));
  const reversals = await reader.getAll('moneyTransactions', ids);
  return new Map(
    reversals
      .filter((reversal) => !isAfterSignOff(subject, reversal))
      .map((reversal) => [reversal.reversesId, reversal]),
  );
}

export const runTransactions = defineReport(
  'transactions',
  placeSchema,
  async (reader, subject, { place, size }) => {
    const stream: Stream<MoneyTransaction> = {
      queries: within(subject, transactionsOf(reader, subject)),
      order: ['day', 'createdAt', 'accountNumber', 'accountSeq'],
    };
    const [{ totals, used }, { found, after }] = await Promise.all([
      place ?? readTotals(reader, subject),
      readRows(reader, stream, place?.after, size),
    ]);
    const [reversals, rejectedIds] = await Promise.all([
      readReversals(reader, subject, found),
      readRejectedIds(reader, found),
    ]);
    const rows = await withOwners(reader, found, (transaction, owner) =>
      transactionRow(transaction, owner, reversals.get(transaction.id), inZoneOf(reader)),
    );
    return {
      table: {
        columns: TRANSACTION_COLUMNS,
        rows: await withOriginals(reader, rows),
        rejectedIds,
        rowCount: totals.count,
        totals,
      },
      used,
      next: after && { after, totals, used },
    };
  },
);
