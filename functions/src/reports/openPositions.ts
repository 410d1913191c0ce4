import { z } from 'zod';
import type { Position } from '@/domain/records/history';
import { subledgerIdOf } from '@/domain/records/totals';
import { mustExist } from '@/domain/refusal';
import { POSITION_COLUMNS, positionRow, positionTotals } from '@/domain/reports/openPositions';
import { ratesUsedIn } from '@/domain/reports/rates';
import { unpackLegs } from '@/domain/records/legs';
import { readSubledgerTotals } from '../totals/read';
import { readMarket } from '../market/read';
import { defineReport } from './define';
import { readRows, within, type Stream } from './rows';
import { inZoneOf } from './subject';

export const runOpenPositions = defineReport(
  'open-positions',
  z.tuple([z.int(), z.int()]),
  async (reader, subject, { place, size }) => {
    const { account, scope } = subject;
    const open: Stream<Position> = {
      queries: within(subject, reader.collection('positions').where('status', '==', 'open')),
      order: ['accountNumber', 'accountSeq'],
    };
    const [market, holdings, { found, after }] = await Promise.all([
      readMarket(reader, scope.accountType),
      Promise.all(
        scope.subledgers.map((subledger) =>
          account
            ? { subledger, legs: unpackLegs(account.legs) }
            : readSubledgerTotals(reader, subledger),
        ),
      ),
      readRows(reader, open, place, size),
    ]);

    const subledgers = new Map(scope.subledgers.map((subledger) => [subledger.id, subledger]));
    const rows = found.map((position) => {
      const subledger = mustExist(subledgers.get(subledgerIdOf(position)));
      return positionRow(position, subledger, scope.currency, market, inZoneOf(reader));
    });
    const totals = positionTotals(holdings, scope.currency, market);
    return {
      table: { columns: POSITION_COLUMNS, rows, rowCount: totals.openPositions, totals },
      used: ratesUsedIn(market),
      next: after,
    };
  },
);
