import { negateFunds, NO_FUNDS } from '@/domain/ledger/funds';
import type { Account } from '@/domain/records/directory';
import { subledgerKeyOf } from '@/domain/records/totals';
import { negateLeg, unpackLegs } from '@/domain/valuation/legs';
import { putOnRoster, takeOffRoster } from '../rosters/write';
import type { Commit } from '../database/Commit';
import { bookMove } from './moves';
import { rowsToRewrite } from './rowsToRewrite';
import { addToDeskTotals, addToFeedTotals } from './totals';

async function shift(commit: Commit, account: Account, direction: 1 | -1): Promise<void> {
  const funds = direction > 0 ? account : negateFunds(account);
  const legs = unpackLegs(account.legs);

  if (direction > 0) putOnRoster(commit, account);
  else takeOffRoster(commit, account);
  addToDeskTotals(commit, account.bookId, NO_FUNDS, direction);
  bookMove(commit, account, funds);
  if (legs.length > 0)
    await addToFeedTotals(
      commit,
      account.bookId,
      NO_FUNDS,
      direction > 0 ? legs : legs.map(negateLeg),
    );
}

/** An account joins, leaves or changes its book, with its money and its open positions. */
export async function changeBook(
  commit: Commit,
  before: Account | undefined,
  after: Account | undefined,
): Promise<void> {
  if (before?.bookId === after?.bookId) return;
  if (before) await shift(commit, before, -1);
  if (!after) return;

  await shift(commit, after, 1);
  if (after.openPositions === 0) return;
  const open = commit.collection('positions').where('status', '==', 'open');
  for (const id of await rowsToRewrite(commit, after, open))
    commit.patch('positions', id, subledgerKeyOf(after));
}
