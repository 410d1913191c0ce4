import { negateFunds, NO_FUNDS } from '@/domain/ledger/funds';
import type { Account } from '@/domain/records/directory';
import { bookKeyOf } from '@/domain/records/totals';
import { negateLeg, unpackLegs } from '@/domain/valuation/legs';
import { putOnRoster, takeOffRoster } from '../rosters/write';
import type { Work } from '../store/Work';
import { bookMove } from './moves';
import { rowsToRewrite } from './rowsToRewrite';
import { addToDeskTotals, addToFeedTotals } from './totals';

async function shift(work: Work, account: Account, direction: 1 | -1): Promise<void> {
  const funds = direction > 0 ? account : negateFunds(account);
  const legs = unpackLegs(account.legs);

  if (direction > 0) putOnRoster(work, account);
  else takeOffRoster(work, account);
  addToDeskTotals(work, account.bookId, NO_FUNDS, direction);
  bookMove(work, account, funds);
  if (legs.length > 0)
    await addToFeedTotals(
      work,
      account.bookId,
      NO_FUNDS,
      direction > 0 ? legs : legs.map(negateLeg),
    );
}

/** An account joins, leaves or changes its book, with its money and its open positions. */
export async function changeBook(
  work: Work,
  before: Account | undefined,
  after: Account | undefined,
): Promise<void> {
  if (before?.bookId === after?.bookId) return;
  if (before) await shift(work, before, -1);
  if (!after) return;

  await shift(work, after, 1);
  if (after.openPositions === 0) return;
  const open = work.collection('positions').where('status', '==', 'open');
  for (const id of await rowsToRewrite(work, after, open))
    work.patch('positions', id, bookKeyOf(after));
}
