import type { Flows } from '@/domain/ledger/flows';
import { addFunds, NO_FUNDS } from '@/domain/ledger/funds';
import type { Account, Funds } from '@/domain/records/directory';
import { accountMonthId, bookMonthId, type Writer } from '@/domain/records/totals';
import { monthOf, type Day } from '@/domain/time';
import { addToPacked, packLegs, type Leg } from '@/domain/valuation/legs';
import { addToSettledRoster } from '../rosters/write';
import type { Commit } from '../database/Commit';

export function addToDeskTotals(commit: Commit, bookId: string, change: Funds, accounts = 0): void {
  const { balanceMinor, creditMinor } = change;
  commit.amend('deskTotals', bookId, { bookId }, { balanceMinor, creditMinor, accounts });
}

export async function addToFeedTotals(
  commit: Commit,
  bookId: string,
  change: Funds,
  legs: Leg[],
): Promise<void> {
  const totals = await commit.get('feedTotals', bookId);
  commit.put('feedTotals', bookId, {
    bookId,
    ...addFunds(totals ?? NO_FUNDS, change),
    legs: addToPacked(totals?.legs ?? packLegs([]), legs),
  });
}

export function addToDayTotals(
  commit: Commit,
  account: Account,
  writer: Writer,
  day: Day,
  flows: Partial<Flows>,
): void {
  const key = { bookId: account.bookId, month: monthOf(day) };
  const ofBook = { ...key, writer };
  const ofAccount = {
    ...key,
    accountId: account.id,
    accountNumber: account.number,
    accountType: account.type,
  };
  const deltas = { days: { [day]: flows } };
  commit.amend('bookMonths', bookMonthId(ofBook), ofBook, deltas);
  commit.amend('accountMonths', accountMonthId(ofAccount), ofAccount, deltas);
  if (flows.settledPl) addToSettledRoster(commit, account, day, flows.settledPl);
}
