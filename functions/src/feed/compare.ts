import { decimal } from '@/domain/decimal';
import { marginDifference, positionDifferences } from '@/domain/feed/differences';
import { mismatchWith } from '@/domain/ledger/mismatch';
import { toMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { FeedEventOf } from '@/domain/schemas/events';
import { valuationOf } from '@/domain/valuation/account';
import type { Commit } from '../database/Commit';
import { readMarket } from '../market/read';
import type { Applier } from './applier';

const marketOf = (commit: Commit) => commit.once('market', () => readMarket(commit.unlocked));

/** What a comparison needs beside the account, where the event asks for it. */
export const readOurSide = (commit: Commit, event: FeedEventOf<'balance'>, account: Account) =>
  Promise.all([
    event.positions && commit.matching('positions', { accountId: account.id, status: 'open' }),
    event.margin !== null &&
      Promise.all([commit.require('groups', account.groupId), marketOf(commit)]),
  ]);

/** A part that the event leaves out keeps what its last comparison found. */
export const compare: Applier<'balance'> = async (commit, { source }, event, account) => {
  const [open, terms] = await readOurSide(commit, event, account);
  let { positions, margin } = account.mismatch ?? {};
  if (event.positions && open) {
    const ours = open.filter((position) => position.source === source);
    positions = positionDifferences(event.positions, ours);
  }
  const usedMargin = terms && valuationOf(account, ...terms).usedMargin;
  if (event.margin && usedMargin)
    margin = marginDifference(event.margin, decimal(usedMargin), account.currency);

  const mismatch = mismatchWith(account, {
    balanceMinor: toMinor(event.balance, account.currency),
    creditMinor: toMinor(event.credit, account.currency),
    source,
    comparedAt: event.time,
    ...(positions && { positions }),
    ...(margin && { margin }),
  });
  if (mismatch ?? account.mismatch) commit.patch('accounts', account.id, { mismatch });
};
