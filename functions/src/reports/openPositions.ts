import { z } from 'zod';
import type { Position } from '@/domain/records/history';
import { mustExist } from '@/domain/refusal';
import { POSITION_COLUMNS, positionRow, positionTotals } from '@/domain/reports/openPositions';
import { unpackLegs } from '@/domain/valuation/legs';
import { readSubledgerTotals } from '../totals/read';
import { readMarket } from '../market/read';
import { defineReport } from './define';
import { readStream, takePage, within, type Stream } from './rows';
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
    const [market, holdings, found] = await Promise.all([
      readMarket(reader),
      Promise.all(
        scope.subledgers.map((subledger) =>
          account
            ? { subledger, legs: unpackLegs(account.legs) }
            : readSubledgerTotals(reader, subledger),
        ),
      ),
      readStream(reader, open, place, size),
    ]);

    const { entries, after } = takePage(found, size);
    const subledgers = new Map(scope.subledgers.map((subledger) => [subledger.id, subledger]));
    const rows = entries.map((position) => {
      const subledger = mustExist(subledgers.get(position.bookId));
      return positionRow(position, subledger, scope.currency, market, inZoneOf(reader));
    });
    const totals = positionTotals(holdings, scope.currency, market);
    return {
      table: { columns: POSITION_COLUMNS, rows, rowCount: totals.openPositions, totals },
      next: after,
    };
  },
);
