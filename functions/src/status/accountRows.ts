import type { AccountRow } from '@/domain/calls/status';
import { sumFlows } from '@/domain/ledger/flows';
import { unique } from '@/domain/lists';
import { minorText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { accountMonthIdOf, subledgerIdOf } from '@/domain/records/totals';
import type { Scope } from '@/domain/scope/scope';
import { monthOf, type DayRange } from '@/domain/time';
import type { Market } from '@/domain/valuation/Market';
import { figuresOf, valuationOf } from '@/domain/valuation/account';
import type { Reader } from '../database/Reader';
import { readAccountMonths } from '../totals/read';
import { subledgerIdsOf } from '../scope/readScope';

/** One month's are asked for by id, in each group that an account has been in. */
function readMonths(reader: Reader, accounts: Account[], range: DayRange) {
  const month = monthOf(range.from);
  if (month !== monthOf(range.to)) {
    const ids = accounts.map(({ id }) => id);
    return readAccountMonths(reader, ids, range);
  }
  const ids = accounts.flatMap(({ id: accountId, officeId, stays }) =>
    stays.map((stay) => accountMonthIdOf({ ...stay, accountId, officeId }, month)),
  );
  return reader.getAll('accountMonths', unique(ids));
}

/** Adds each account's own figures, in its own currency, to one page of rows. */
export async function withAccountFigures<Row extends { accountId: string }>(
  reader: Reader,
  scope: Scope,
  market: Market,
  rows: Row[],
): Promise<(Row & AccountRow)[]> {
  const ids = rows.map(({ accountId }) => accountId);
  await Promise.all(ids.map((id) => reader.preloadAccount(id)));
  const months = await readMonths(reader, await reader.getAll('accounts', ids), scope.range);
  const inScope = new Set(subledgerIdsOf(scope));

  const filled = rows.map(async (row) => {
    const account = await reader.require('accounts', row.accountId);
    const { number, clientId, clientName, type, status, openPositions } = account;
    const valuation = valuationOf(account, await reader.require('groups', account.groupId), market);
    const own = months.filter(
      (month) => month.accountId === account.id && inScope.has(subledgerIdOf(month)),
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
