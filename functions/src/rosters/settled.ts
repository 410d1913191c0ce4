import { termsOf } from '@/domain/ledger/periods';
import { unique } from '@/domain/lists';
import { addMinor } from '@/domain/money';
import { settledBlockOf } from '@/domain/records/rosters';
import { shareIdOf, type RunningTotals } from '@/domain/records/totals';
import type { Scope, Subledger } from '@/domain/scope/scope';
import { monthOf, type DayRange } from '@/domain/time';
import type { Reader } from '../database/Reader';
import { readShares } from '../totals/read';
import { readPageNumbers } from './read';

async function readTerms(reader: Reader, share: RunningTotals, range: DayRange) {
  if (share.source === null) return [];
  const months = Object.keys(share.months).sort();
  const to = months.at(-1) === monthOf(reader.today) ? reader.today : `${months.at(-1)}-31`;
  const blocks = unique((await readPageNumbers(reader, [share])).map(settledBlockOf));
  const terms = termsOf(range, { from: `${months[0]}-01`, to }).map(async ({ period, sign }) => {
    const ids = blocks.map((block) => shareIdOf(share, period, block));
    return (await reader.getAll('settledRosters', ids)).map(({ lines }) => ({ lines, sign }));
  });
  return (await Promise.all(terms)).flat();
}

/** By number, what each account settled in the scope's groups and days, even if it has since left. */
export async function readSettled(reader: Reader, scope: Scope) {
  const settled = new Map<number, { subledger: Subledger; minor: number }>();
  const reads = scope.subledgers.map(async (subledger) => {
    const shares = await readShares(reader, subledger);
    const terms = await Promise.all(shares.map((share) => readTerms(reader, share, scope.range)));
    for (const { lines, sign } of terms.flat()) {
      for (const [name, line] of Object.entries(lines)) {
        // An account only moves within its office and currency, so any of its groups converts alike.
        const minor = addMinor(settled.get(Number(name))?.minor ?? 0, sign * line);
        settled.set(Number(name), { subledger, minor });
      }
    }
  });
  await Promise.all(reads);
  return settled;
}
