import type { AccountRow } from '@/domain/calls/status';
import { sumFlows } from '@/domain/ledger/flows';
import { minorText } from '@/domain/money';
import type { Scope } from '@/domain/status/scope';
import type { Market } from '@/domain/valuation/Market';
import { figuresOf, standingOf } from '@/domain/valuation/standing';
import type { Reader } from '../store/Reader';
import { duringRange } from './books';
import { bookIdsOf } from './scope';

/** Adds each account's own figures, in its own currency, to one page of rows. */
export async function withAccountFigures<Row extends { accountId: string }>(
  reader: Reader,
  scope: Scope,
  market: Market,
  rows: Row[],
): Promise<(Row & AccountRow)[]> {
  const ids = rows.map(({ accountId }) => accountId);
  const [months] = await Promise.all([
    reader.listIn(duringRange(reader.collection('accountMonths'), scope.range), 'accountId', ids),
    reader.getAll('accounts', ids),
  ]);
  const bookIds = new Set(bookIdsOf(scope));

  const filled = rows.map(async (row) => {
    const account = await reader.require('accounts', row.accountId);
    const { number, clientId, clientName, type, status, openPositions } = account;
    const standing = standingOf(account, await reader.require('groups', account.groupId), market);
    const own = months.filter(
      ({ accountId, bookId }) => accountId === account.id && bookIds.has(bookId),
    );
    return {
      ...row,
      number,
      clientId,
      clientName,
      type,
      status,
      openPositions,
      ...figuresOf(standing),
      settledPl: minorText(sumFlows(own, scope.range).settledPl, account.currency),
      missing: standing.missing,
    };
  });
  return Promise.all(filled);
}
