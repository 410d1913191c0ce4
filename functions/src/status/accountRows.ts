import type { AccountRow } from '@/domain/calls/status';
import { sumFlows } from '@/domain/ledger/flows';
import { minorText } from '@/domain/money';
import { subledgerIdOf } from '@/domain/records/totals';
import type { Scope } from '@/domain/scope/scope';
import type { Market } from '@/domain/valuation/Market';
import { figuresOf, valuationOf } from '@/domain/valuation/account';
import type { Reader } from '../database/Reader';
import { readAccountMonths } from '../totals/read';
import { subledgerIdsOf } from '../scope/readScope';

/** Adds each account's own figures, in its own currency, to one page of rows. */
export function withAccountFigures<Row extends { accountId: string }>(
  reader: Reader,
  scope: Scope,
  market: Market,
  rows: Row[],
): Promise<(Row & AccountRow)[]> {
  const inScope = new Set(subledgerIdsOf(scope));

  const filled = rows.map(async (row) => {
    await reader.preloadAccount(row.accountId);
    const account = await reader.require('accounts', row.accountId);
    const { number, clientId, clientName, type, status, openPositions } = account;
    const [group, months] = await Promise.all([
      reader.require('groups', account.groupId),
      readAccountMonths(reader, account, scope.range),
    ]);
    const valuation = valuationOf(account, group, market);
    const own = months.filter((month) => inScope.has(subledgerIdOf(month)));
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
