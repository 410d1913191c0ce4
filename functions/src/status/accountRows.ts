import type { AccountRow } from '@/domain/calls/status';
import { sumFlows } from '@/domain/ledger/flows';
import { minorText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { accountMonthId } from '@/domain/records/totals';
import type { Scope } from '@/domain/scope/scope';
import { monthOf, type DayRange } from '@/domain/time';
import type { Market } from '@/domain/valuation/Market';
import { figuresOf, valuationOf } from '@/domain/valuation/account';
import type { Reader } from '../database/Reader';
import { duringRange } from '../totals/read';
import { subledgerIdsOf } from '../scope/readScope';

/** An account that was never edited has had one subledger, so its month is found with no query. */
async function readMonths(reader: Reader, accounts: Account[], range: DayRange) {
  const month = monthOf(range.from);
  const needsQuery = ({ createdAt, updatedAt }: Account) =>
    createdAt !== updatedAt || month !== monthOf(range.to);
  const monthIds = accounts
    .filter((account) => !needsQuery(account))
    .map(({ id: accountId, bookId }) => accountMonthId({ accountId, bookId, month }));
  const otherIds = accounts.filter(needsQuery).map(({ id }) => id);
  const found = await Promise.all([
    reader.getAll('accountMonths', monthIds),
    reader.listIn(duringRange(reader.collection('accountMonths'), range), 'accountId', otherIds),
  ]);
  return found.flat();
}

/** Adds each account's own figures, in its own currency, to one page of rows. */
export async function withAccountFigures<Row extends { accountId: string }>(
  reader: Reader,
  scope: Scope,
  market: Market,
  rows: Row[],
): Promise<(Row & AccountRow)[]> {
  const ids = rows.map(({ accountId }) => accountId);
  const months = await readMonths(reader, await reader.getAll('accounts', ids), scope.range);
  const bookIds = new Set(subledgerIdsOf(scope));

  const filled = rows.map(async (row) => {
    const account = await reader.require('accounts', row.accountId);
    const { number, clientId, clientName, type, status, openPositions } = account;
    const valuation = valuationOf(account, await reader.require('groups', account.groupId), market);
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
      ...figuresOf(valuation),
      settledPl: minorText(sumFlows(own, scope.range).settledPl, account.currency),
      missing: valuation.missing,
    };
  });
  return Promise.all(filled);
}
