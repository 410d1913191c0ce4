import { z } from 'zod';
import { guardMinor } from '@/domain/money';
import type { Entry } from '@/domain/records/journal';
import { fieldRefusal, mustExist } from '@/domain/refusal';
import { heldAt } from '@/domain/reports/balances';
import { rollForward } from '@/domain/reports/figures';
import { ratesUsedIn } from '@/domain/reports/rates';
import { STATEMENT_COLUMNS, statementRows, statementTotals } from '@/domain/reports/statement';
import { statementPositions } from '@/domain/reports/statementPositions';
import { day, instant } from '@/domain/schemas/fields';
import { readMarketOn } from '../market/marketOn';
import { readAccountMonths } from '../totals/read';
import { defineReport } from './define';
import { readRejectedIds, withOriginals } from './receipts';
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
    const journal = reader.collection('logEvents').where('movesMoney', '==', true);
    const stream: Stream<Entry> = {
      queries: within(subject, onDays(journal, scope.range)),
      order: ['day', 'occurredAt', 'accountSeq'],
    };
    const [months, market, { found, after }] = await Promise.all([
      readAccountMonths(reader, account, { from: scope.range.from }),
      readMarketOn(reader, scope, scope.range.to),
      readRows(reader, stream, place?.after, size),
    ]);

    const rolled = rollForward(account, months, scope.range);
    const subledger = mustExist(scope.subledgers[0]);
    const held = { subledger, ...heldAt(account, months, scope.range.to) };
    const broughtForward = place?.funds ?? {
      balanceMinor: guardMinor(Number(rolled.openingBalance)),
      creditMinor: guardMinor(Number(rolled.openingCredit)),
    };
    const { rows, carriedForward } = statementRows(found, broughtForward, inZoneOf(reader));
    const money = found.filter(({ kind }) => kind === 'money');
    const [named, rejectedIds] = await Promise.all([
      withOriginals(reader, rows),
      readRejectedIds(
        reader,
        money.map((entry) => ({ ...entry, id: entry.refId })),
      ),
    ]);
    return {
      table: {
        columns: STATEMENT_COLUMNS,
        rows: named,
        rejectedIds,
        rowCount: Number(rolled.moneyCount + rolled.tradeCount + rolled.otherCount),
        totals: statementTotals(rolled, held, market),
        positions: statementPositions(held, market),
      },
      used: ratesUsedIn(market),
      next: after && { after, funds: carriedForward },
    };
  },
);
