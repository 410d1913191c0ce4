import { isEmpty } from '@/domain/ledger/funds';
import type { Account, Funds } from '@/domain/records/directory';
import { newId } from '../database/ids';
import type { Commit } from '../database/Commit';
import { addToDayTotals, addToDeskTotals } from './totals';

/** Money that enters the account's book with it or, if negative, leaves. */
export function bookMove(
  commit: Commit,
  account: Account,
  { balanceMinor, creditMinor }: Funds,
): void {
  const change = { balanceMinor, creditMinor };
  if (isEmpty(change)) return;
  const { id: accountId, bookId } = account;
  const day = commit.today;

  addToDeskTotals(commit, bookId, change);
  addToDayTotals(commit, account, 'desk', day, {
    movedBalance: balanceMinor,
    movedCredit: creditMinor,
  });
  commit.put('accountMoves', newId(), { accountId, bookId, change, createdAt: commit.now, day });
}
