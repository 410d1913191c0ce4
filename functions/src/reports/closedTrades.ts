import { z } from 'zod';
import { unpackClosedSums } from '@/domain/ledger/closedSums';
import { sumFlows } from '@/domain/ledger/flows';
import type { Entry } from '@/domain/records/journal';
import type { MonthOfDays } from '@/domain/records/totals';
import {
  CLOSED_TRADE_COLUMNS,
  closedTradeRow,
  closedTradeTotals,
} from '@/domain/reports/closedTrades';
import { ratesUsedIn } from '@/domain/reports/rates';
import { day, instant } from '@/domain/schemas/fields';
import type { Subledger } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';
import { readClosedSums } from '../totals/closedSums';
import { readAccountMonths, readSubledgerMonths } from '../totals/read';
import { defineReport } from './define';
import { readRates } from './markets';
import { withOwners } from './owners';
import { onDays, readRows, within, type Stream } from './rows';
import { inZoneOf, type Subject } from './subject';

async function readTotals(reader: Reader, { scope, account }: Subject, subledger: Subledger) {
  const { range } = scope;
  if (account) {
    // An account only moves within its office and currency, so its earlier groups convert alike.
    const months = await readAccountMonths(reader, account, range);
    const sums = months
      .flatMap(({ closed = {} }) => Object.entries(closed))
      .filter(([on]) => on >= range.from && on <= range.to)
      .flatMap(([, packed]) => unpackClosedSums(packed));
    return { subledger, months, sums };
  }
  const { months } = await readSubledgerMonths(reader, subledger, range);
  const sums = await Promise.all(months.map((month) => readClosedSums(reader, month, range)));
  return { subledger, months, sums: sums.flat() };
}

export const runClosedTrades = defineReport(
  'closed-trades',
  z.tuple([day, instant, z.int(), z.int()]),
  async (reader, subject, { place, size }) => {
    const { scope } = subject;
    const closes = reader.collection('logEvents').where('kind', '==', 'position_close');
    const stream: Stream<Entry> = {
      queries: within(subject, onDays(closes, scope.range)),
      order: ['day', 'occurredAt', 'accountNumber', 'accountSeq'],
    };
    const [market, subledgers, { found, after }] = await Promise.all([
      readRates(reader, subject),
      Promise.all(scope.subledgers.map((subledger) => readTotals(reader, subject, subledger))),
      readRows(reader, stream, place, size),
    ]);
    const months = subledgers.flatMap<MonthOfDays>((subledger) => subledger.months);
    const table = {
      columns: CLOSED_TRADE_COLUMNS,
      rows: await withOwners(reader, found, (entry, owner) =>
        closedTradeRow(entry, owner, inZoneOf(reader)),
      ),
      rowCount: Number(sumFlows(months, scope.range).tradeCount),
      totals: closedTradeTotals(subledgers, scope.currency, market),
    };
    return { table, used: ratesUsedIn(market), next: after };
  },
);
