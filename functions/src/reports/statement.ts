import { z } from 'zod';
import type { MoneyTransaction, Position } from '@/domain/records/history';
import { fieldRefusal } from '@/domain/refusal';
import { rollForward } from '@/domain/reports/figures';
import { STATEMENT_COLUMNS, statementRows, statementTotals } from '@/domain/reports/statement';
import { duringRange } from '../totals/read';
import type { Reader } from '../database/Reader';
import { defineReport } from './define';
import {
  historyKeySchema,
  moneyStream,
  readStream,
  takePage,
  within,
  type HistoryKey,
  type Stream,
} from './rows';
import { inZoneOf, type Subject } from './subject';

const placeSchema = z.object({
  after: historyKeySchema,
  funds: z.object({ balanceMinor: z.int(), creditMinor: z.int() }),
});

function closedTrades(reader: Reader, subject: Subject): Stream<Position> {
  const { from, to } = subject.scope.range;
  const inRange = reader
    .collection('positions')
    .where('closedDay', '>=', from)
    .where('closedDay', '<=', to);
  return {
    queries: within(subject, inRange),
    order: ['closedDay', 'closedAt', 'accountNumber', 'accountSeq'],
  };
}

export const runStatement = defineReport(
  'account-statement',
  placeSchema,
  async (reader, subject, { place, size }) => {
    const { account, scope } = subject;
    if (!account) throw fieldRefusal('accountId', 'required');

    const ownMonths = reader.collection('accountMonths').where('accountId', '==', account.id);
    const [months, money, trades] = await Promise.all([
      reader.list(duringRange(ownMonths, { from: scope.range.from })),
      readStream(reader, moneyStream(reader, subject), place?.after, size),
      readStream(reader, closedTrades(reader, subject), place?.after, size),
    ]);
    const rolled = rollForward(account, months, scope.range);
    const opening = { balanceMinor: rolled.openingBalance, creditMinor: rolled.openingCredit };

    const { entries, after } = takePage<MoneyTransaction | Position, HistoryKey>(
      [...money, ...trades],
      size,
    );
    const { rows, carriedForward } = statementRows(
      entries,
      place?.funds ?? opening,
      inZoneOf(reader),
    );
    return {
      table: {
        columns: STATEMENT_COLUMNS,
        rows,
        rowCount: rolled.moneyCount + rolled.tradeCount,
        totals: statementTotals(rolled, account.currency),
      },
      next: after && { after, funds: carriedForward },
    };
  },
);
