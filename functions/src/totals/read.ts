import { daysWithin, sumFlows, sumOfFlow } from '@/domain/ledger/flows';
import { unique } from '@/domain/lists';
import { sumMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { unpackLegs } from '@/domain/records/legs';
import { accountMonthIdIn, shareIdOf } from '@/domain/records/totals';
import { rollForward } from '@/domain/reports/figures';
import type { SubledgerHistory } from '@/domain/reports/officeSummary';
import { sharesOf, type Scope, type Subledger } from '@/domain/scope/scope';
import { valueSubledger, type SubledgerTotals } from '@/domain/status/totals';
import { earlierDay, monthOf, monthsOf, shiftDay, type Day, type DayRange } from '@/domain/time';
import { sumLegs } from '@/domain/valuation/legs';
import type { Reader } from '../database/Reader';
import { readMarketOn } from '../market/marketOn';
import { readLegsOn } from './legs';

/** An account's day totals in each group that has held it, for the months that a range touches. */
export function readAccountMonths(
  reader: Reader,
  { id: accountId, createdAt, stays, subledgerIds }: Account,
  { from, to = reader.today }: { from: Day; to?: Day },
) {
  const opened = reader.server.dayOf(createdAt);
  const first = earlierDay(opened, stays[0]?.day ?? opened);
  const months = monthsOf({ from: from > first ? from : first, to: earlierDay(to, reader.today) });
  return reader.getAll(
    'accountMonths',
    months.flatMap((month) => subledgerIds.map((id) => accountMonthIdIn(id, accountId, month))),
  );
}

export const readShares = (reader: Reader, subledger: Subledger) =>
  reader.getAll(
    'runningTotals',
    sharesOf(subledger).map((share) => shareIdOf(share)),
  );

/** What each month changed, once for each share that it changed. */
async function readMonthChanges(reader: Reader, subledger: Subledger) {
  return (await readShares(reader, subledger)).flatMap((share) =>
    Object.entries(share.months).map(([month, change]) => ({ ...change, share, month })),
  );
}

export async function readSubledgerTotals(
  reader: Reader,
  subledger: Subledger,
): Promise<SubledgerTotals> {
  const shares = await readShares(reader, subledger);
  return {
    subledger,
    balanceMinor: sumMinor(shares.map(({ balanceMinor }) => balanceMinor)),
    creditMinor: sumMinor(shares.map(({ creditMinor }) => creditMinor)),
    accounts: shares.reduce((count, { accounts = 0 }) => count + accounts, 0),
    legs: sumLegs(shares.flatMap(({ legs = '' }) => unpackLegs(legs))),
  };
}

/** The day totals of the months that a range touches, and what stood at the end of the last. */
export async function readSubledgerMonths(reader: Reader, subledger: Subledger, range: DayRange) {
  const changes = await readMonthChanges(reader, subledger);
  const untilEnd = changes.filter(({ month }) => month <= monthOf(range.to));
  const ids = untilEnd
    .filter(({ month }) => month >= monthOf(range.from))
    .map(({ share, month }) => shareIdOf(share, month));
  return {
    months: await reader.getAll('subledgerMonths', ids),
    fundsAfter: {
      balanceMinor: sumMinor(untilEnd.map(({ balanceMinor }) => balanceMinor)),
      creditMinor: sumMinor(untilEnd.map(({ creditMinor }) => creditMinor)),
    },
    accountsAfter: sumMinor(untilEnd.map(({ accounts }) => accounts)),
  };
}

async function readLegsAtEnd(reader: Reader, subledger: Subledger, day: Day) {
  if (day >= reader.today) return (await readSubledgerTotals(reader, subledger)).legs;
  const shares = await readShares(reader, subledger);
  return sumLegs((await Promise.all(shares.map((one) => readLegsOn(reader, one, day)))).flat());
}

export async function readSubledgerHistory(
  reader: Reader,
  subledger: Subledger,
  range: DayRange,
): Promise<SubledgerHistory> {
  const [{ months, fundsAfter, accountsAfter }, legs] = await Promise.all([
    readSubledgerMonths(reader, subledger, range),
    readLegsAtEnd(reader, subledger, range.to),
  ]);
  const rolled = rollForward(fundsAfter, months, range);
  const later = sumFlows(months, { from: shiftDay(range.to, 1) });
  return {
    subledger,
    months,
    rolled,
    legs,
    balanceMinor: rolled.closingBalance,
    creditMinor: rolled.closingCredit,
    accounts: Number(accountsAfter - later.accounts),
  };
}

/** Only sources settle trades, and only the range's first and last month need their days. */
async function readSettledPl(reader: Reader, subledger: Subledger, range: DayRange) {
  const [first, last] = [monthOf(range.from), monthOf(range.to)];
  const ids = sharesOf(subledger)
    .filter(({ source }) => source !== null)
    .flatMap((share) => unique([first, last]).map((month) => shareIdOf(share, month)));
  const [ends, changes] = await Promise.all([
    reader.getAll('subledgerMonths', ids),
    readMonthChanges(reader, subledger),
  ]);
  const between = changes.filter(({ month }) => month > first && month < last);
  return (
    sumOfFlow(daysWithin(ends, range), 'settledPl') +
    sumMinor(between.map(({ settledPl }) => settledPl))
  );
}

/** Values a scope from its running totals: a few documents a group, and no account or position. */
export async function readValuedSubledgers(reader: Reader, scope: Scope) {
  const reading = readMarketOn(reader, scope, reader.today);
  const valued = scope.subledgers.map(async (subledger) =>
    valueSubledger(
      ...(await Promise.all([
        readSubledgerTotals(reader, subledger),
        readSettledPl(reader, subledger, scope.range),
        reading,
      ])),
    ),
  );
  const [subledgers, market, periodMarket] = await Promise.all([
    Promise.all(valued),
    reading,
    readMarketOn(reader, scope, scope.range.to),
  ]);
  return { subledgers, market, periodMarket };
}
