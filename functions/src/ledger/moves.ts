import { isEmpty } from '@/domain/ledger/funds';
import type { Account, Funds } from '@/domain/records/directory';
import { newId } from '../store/ids';
import type { Work } from '../store/Work';
import { addToDayTotals, addToDeskTotals } from './totals';

/** Money that enters the account's book with it or, if negative, leaves. */
export function bookMove(work: Work, account: Account, { balanceMinor, creditMinor }: Funds): void {
  const change = { balanceMinor, creditMinor };
  if (isEmpty(change)) return;
  const { id: accountId, bookId } = account;
  const day = work.today;

  addToDeskTotals(work, bookId, change);
  addToDayTotals(work, account, 'desk', day, {
    movedBalance: balanceMinor,
    movedCredit: creditMinor,
  });
  work.put('accountMoves', newId(), { accountId, bookId, change, createdAt: work.now, day });
}
