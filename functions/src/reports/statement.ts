import { z } from 'zod';
import { guardMinor } from '@/domain/money';
import type { Entry } from '@/domain/records/journal';
import { fieldRefusal } from '@/domain/refusal';
import { rollForward } from '@/domain/reports/figures';
import { STATEMENT_COLUMNS, statementRows, statementTotals } from '@/domain/reports/statement';
import { day, instant } from '@/domain/schemas/fields';
import { duringRange } from '../totals/read';
import { defineReport } from './define';
import { onDays, readRows, within, type Stream } from './rows';
import { inZoneOf } from './subject';

const placeSchema = z.object({
  after: z.tuple([day, instant, z.int()]),
  funds: z.object({ balanceMinor: z.int(), creditMinor: z.int() }),
});

export const runStatement = defineReport(
  'account-statement',
  placeSchema,
  async (reader, subject, { place, size }) => {
    const { account, scope } = subject;
    if (!account) throw fieldRefusal('accountId', 'required');
    const ownMonths = reader.collection('accountMonths').where('accountId', '==', account.id);
    const journal = reader.collection('logEvents').where('movesMoney', '==', true);
    const stream: Stream<Entry> = {
      queries: within(subject, onDays(journal, scope.range)),
      order: ['day', 'occurredAt', 'accountSeq'],
    };
    const [months, { found, after }] = await Promise.all([
      reader.list(duringRange(ownMonths, { from: scope.range.from })),
      readRows(reader, stream, place?.after, size),
    ]);

    const rolled = rollForward(account, months, scope.range);
    const broughtForward = place?.funds ?? {
      balanceMinor: guardMinor(Number(rolled.openingBalance)),
      creditMinor: guardMinor(Number(rolled.openingCredit)),
    };
    const { rows, carriedForward } = statementRows(found, broughtForward, inZoneOf(reader));
    return {
      table: {
        columns: STATEMENT_COLUMNS,
        rows,
        rowCount: Number(rolled.moneyCount + rolled.tradeCount + rolled.otherCount),
        totals: statementTotals(rolled, account.currency),
      },
      next: after && { after, funds: carriedForward },
    };
  },
);
