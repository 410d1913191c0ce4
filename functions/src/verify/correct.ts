import type { VerifiedFigure } from '@/domain/calls/verify';
import { sumDecimals } from '@/domain/decimal';
import { afterMoney, afterTrade } from '@/domain/ledger/mismatch';
import type { Flows } from '@/domain/ledger/flows';
import { negateFunds, NO_FUNDS } from '@/domain/ledger/funds';
import { groupBy } from '@/domain/lists';
import { guardMinor } from '@/domain/money';
import type { Funds } from '@/domain/records/directory';
import type { Side } from '@/domain/records/history';
import {
  accountMonthId,
  accountTypeOf,
  bookMonthId,
  type MonthOfDays,
  type Writer,
} from '@/domain/records/totals';
import { monthOf } from '@/domain/time';
import { addLegs, packLegs, type Leg, type PackedLegs } from '@/domain/valuation/legs';
import { bookMove } from '../ledger/moves';
import { putOnRoster } from '../rosters/write';
import type { Commit } from '../database/Commit';
import { SECTIONS, storedLegs, storedNumber, type Discrepancy } from './figures';

// Bookings only add to totals, so a figure that was off by some amount at the instant of the check
// is off by the same now. A correction adds that amount, and keeps what was booked meanwhile.

const gapOf = (found: Discrepancy[], figure: VerifiedFigure) =>
  sumDecimals(
    found.filter(({ name }) => name === figure).map((one) => one.recomputed.minus(one.stored)),
  );

const corrected = (current: unknown, found: Discrepancy[], figure: VerifiedFigure) =>
  guardMinor(storedNumber(current).plus(gapOf(found, figure)).round().toNumber());

const correctedFunds = (current: Funds | undefined, found: Discrepancy[]): Funds => ({
  balanceMinor: corrected(current?.balanceMinor, found, 'balance'),
  creditMinor: corrected(current?.creditMinor, found, 'credit'),
});

const inSection = (found: Discrepancy[], section: number) =>
  found.filter(({ spot }) => spot[1] === section);

function correctedLegs(current: PackedLegs | undefined, found: Discrepancy[]): PackedLegs {
  const byLeg = groupBy(inSection(found, SECTIONS.legs), ({ spot, share }) => share + spot[2]);
  const gaps = [...byLeg.values()].map((ofLeg): Leg => ({
    symbol: ofLeg[0].spot[2],
    side: ofLeg[0].share as Side,
    positions: gapOf(ofLeg, 'positions').toNumber(),
    lots: gapOf(ofLeg, 'lots').toFixed(),
    units: gapOf(ofLeg, 'units').toFixed(),
    cost: gapOf(ofLeg, 'cost').toFixed(),
  }));
  return packLegs(addLegs([], [...storedLegs(current), ...gaps]));
}

function correctedDays(current: MonthOfDays | undefined, found: Discrepancy[]) {
  const days = { ...current?.days };
  for (const one of found) {
    const day = one.spot[2];
    const flow = one.name as keyof Flows;
    days[day] = { ...days[day], [flow]: corrected(days[day]?.[flow], [one], flow) };
  }
  return days;
}

const monthsOf = (found: Discrepancy[]) =>
  [...groupBy(inSection(found, SECTIONS.days), ({ spot, share }) => share + monthOf(spot[2]))].map(
    ([, ofMonth]) => ({ ofMonth, share: ofMonth[0].share, month: monthOf(ofMonth[0].spot[2]) }),
  );

const NO_TRADE: Leg = { symbol: '', side: 'buy', positions: 0, lots: '0', units: '0', cost: '0' };

export async function correctAccount(
  commit: Commit,
  { id: accountId, number }: { id: string; number: number | null },
  found: Discrepancy[],
): Promise<void> {
  const account = await commit.get('accounts', accountId);
  const months = monthsOf(found).map(async ({ ofMonth, share: bookId, month }) => {
    const key = { accountId, accountNumber: number ?? 0, bookId, month };
    const id = accountMonthId(key);
    const days = correctedDays(await commit.get('accountMonths', id), ofMonth);
    commit.put('accountMonths', id, { ...key, accountType: accountTypeOf(bookId), days });
  });
  await Promise.all(months);
  if (!account) return;

  const right = {
    ...account,
    ...correctedFunds(account, found),
    legs: correctedLegs(account.legs, found),
  };
  const books = { ...afterMoney(right, NO_FUNDS), ...afterTrade(right, NO_TRADE) };
  commit.patch('accounts', accountId, books);
  putOnRoster(commit, { ...account, ...books });
}

/** An account that moved while its balance was wrong took the wrong amount. The rest follows it. */
export async function bringAlong(commit: Commit, accountId: string, found: Discrepancy[]) {
  const account = await commit.get('accounts', accountId);
  if (!account) return;
  for (const [bookId, ofBook] of groupBy(found, ({ share }) => share)) {
    const stranded = {
      balanceMinor: corrected(0, ofBook, 'balanceLeftBehind'),
      creditMinor: corrected(0, ofBook, 'creditLeftBehind'),
    };
    bookMove(commit, { ...account, bookId }, negateFunds(stranded));
    bookMove(commit, account, stranded);
  }
}

export async function correctBook(
  commit: Commit,
  bookId: string,
  found: Discrepancy[],
): Promise<void> {
  const months = monthsOf(found).map(async ({ ofMonth, share, month }) => {
    const key = { bookId, month, writer: share as Writer };
    const id = bookMonthId(key);
    const days = correctedDays(await commit.get('bookMonths', id), ofMonth);
    commit.put('bookMonths', id, { ...key, days });
  });
  const [desk, feed] = await Promise.all([
    commit.get('deskTotals', bookId),
    commit.get('feedTotals', bookId),
    ...months,
  ]);

  const byWriter = groupBy(inSection(found, SECTIONS.running), ({ share }) => share);
  const ofDesk = byWriter.get('desk') ?? [];
  commit.put('deskTotals', bookId, {
    bookId,
    ...correctedFunds(desk, ofDesk),
    accounts: corrected(desk?.accounts, ofDesk, 'accounts'),
  });
  commit.put('feedTotals', bookId, {
    bookId,
    ...correctedFunds(feed, byWriter.get('feed') ?? []),
    legs: correctedLegs(feed?.legs, found),
  });
}
