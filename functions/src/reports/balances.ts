import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { decimal } from '@/domain/decimal';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk, uniqueBy } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import {
  BALANCES_COLUMNS,
  balanceTotals,
  heldAt,
  subledgerIdAt,
  valueBalance,
} from '@/domain/reports/balances';
import { ratesUsedIn } from '@/domain/reports/rates';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import type { Scope } from '@/domain/scope/scope';
import { countAccounts, type Held } from '@/domain/status/totals';
import { shiftDay } from '@/domain/time';
import { sumValued } from '@/domain/valuation/valued';
import { ACCOUNT_FIELDS } from '../database/accountFields';
import type { Reader } from '../database/Reader';
import { subledgerIdsOf } from '../scope/readScope';
import { readAccountMonths, readSubledgerHistory } from '../totals/read';
import { defineReport } from './define';
import { readRangeMarkets } from './markets';

/** The last row's account number, and the count and negative equity of the rows so far. */
const placeSchema = z.object({
  after: z.int(),
  rows: z.int(),
  shortfall: z.string().regex(/^-?\d+(\.\d+)?$/),
  missing: z.array(z.string()),
});
const START = { after: 0, rows: 0, shortfall: '0', missing: [] };

/** The next accounts that have ever been in the scope, deleted ones too. */
async function readCandidates(reader: Reader, scope: Scope, after: number, most: number) {
  const reads = (['accounts', 'deletedAccounts'] as const).flatMap((name) =>
    chunk(subledgerIdsOf(scope), QUERY_COMBINATIONS).map(async (ids) => {
      const query = reader
        .collection(name)
        .where('subledgerIds', 'array-contains-any', ids)
        .orderBy('number')
        .startAfter(after)
        .limit(most)
        .select(...ACCOUNT_FIELDS) as Query<Account>;
      const isDeleted = name === 'deletedAccounts';
      return (await reader.list(query)).map((account) => ({ ...account, isDeleted }));
    }),
  );
  return uniqueBy((await Promise.all(reads)).flat(), ({ id }) => id)
    .sort((a, b) => a.number - b.number)
    .slice(0, most);
}

/** The next accounts that were in the scope at the end of its last day, with what they held then. */
async function readMembers(reader: Reader, scope: Scope, after: number, count: number) {
  const { to: day } = scope.range;
  const since = { from: shiftDay(day, 1) };
  const subledgers = new Map(scope.subledgers.map((subledger) => [subledger.id, subledger]));
  const members: { account: Account; held: Held }[] = [];
  for (let last: number | undefined = after; last !== undefined && members.length < count;) {
    const most = Math.max(count - members.length, REPORT_LIMITS.page);
    const candidates = await readCandidates(reader, scope, last, most);
    const withMonths = candidates.map(async (account) => ({
      account,
      months: await readAccountMonths(reader, account, since),
    }));
    for (const { account, months } of await Promise.all(withMonths)) {
      const subledger = subledgers.get(subledgerIdAt(account, months, day) ?? '');
      if (subledger)
        members.push({ account, held: { subledger, ...heldAt(account, months, day) } });
    }
    last = candidates[most - 1]?.number;
  }
  return members.slice(0, count);
}

export const runBalances = defineReport(
  'balances',
  placeSchema,
  async (reader, subject, { place = START, size }) => {
    const { scope } = subject;
    const [markets, subledgers] = await Promise.all([
      readRangeMarkets(reader, subject),
      Promise.all(scope.subledgers.map((one) => readSubledgerHistory(reader, one, scope.range))),
    ]);
    const rowCount = countAccounts(subledgers);
    const count = Math.min(size, rowCount - place.rows);
    const valued = (await readMembers(reader, scope, place.after, count)).map(({ account, held }) =>
      valueBalance(account, held, scope.currency, markets),
    );

    const rows = valued.map(({ row }) => row);
    const negative = sumValued([
      { known: decimal(place.shortfall), missing: place.missing, stale: [] },
      ...valued.map(({ shortfall }) => shortfall),
    ]);
    const done = place.rows + rows.length;
    const last = done < rowCount ? rows.at(-1) : undefined;
    const totals = balanceTotals(subledgers, last ? undefined : negative, scope.currency, markets);
    return {
      table: { columns: BALANCES_COLUMNS, rows, rowCount, totals },
      used: ratesUsedIn(markets.prices, markets.rates),
      next: last && {
        after: last.number,
        rows: done,
        shortfall: negative.known.toFixed(),
        // One name marks the sum as partial, and keeps the cursor short.
        missing: negative.missing.slice(0, 1),
      },
    };
  },
);
