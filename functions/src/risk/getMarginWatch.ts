import type { WatchRow } from '@/domain/calls/risk';
import {
  countsOf,
  depositToEndCall,
  findAtRisk,
  worstFirst,
  type Assessment,
} from '@/domain/risk/watch';
import type { Holding, Scope } from '@/domain/scope/scope';
import { floatingPlOf } from '@/domain/valuation/floating';
import { usedMarginOf } from '@/domain/valuation/margin';
import type { Market } from '@/domain/valuation/Market';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readRosterLines } from '../rosters/read';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../scope/readScope';
import { readMarket } from '../market/read';
import { offsetSchema, pageOf } from '../paging/pageOf';
import type { Reader } from '../database/Reader';
import { readPage } from '../paging/snapshot';
import { readHoldings } from './holdings';

async function readRows(
  reader: Reader,
  scope: Scope,
  market: Market,
  listed: Assessment[],
): Promise<WatchRow[]> {
  const risks = listed.map(({ account, valuation, state }) => ({
    accountId: account.id,
    state,
    marginCallPct: valuation.marginCallPct,
    depositToEndCall: state === 'call' ? depositToEndCall(valuation) : null,
  }));
  const rows = (await withAccountFigures(reader, scope, market, risks)).map(async (row) => {
    const { phone } = await reader.require('clients', row.clientId);
    return { ...row, phone };
  });
  return Promise.all(rows);
}

/** Of the safe accounts too: on a dead feed, an empty list must not pass for good news. */
function staleIn(holdings: Holding[], market: Market): string[] {
  const figures = holdings.flatMap(({ subledger, legs }) => [
    floatingPlOf(legs, subledger.group.currency, market),
    usedMarginOf(legs, subledger.group, market),
  ]);
  return caveatsOf(figures).stale;
}

export const getMarginWatch: Handler<'getMarginWatch'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const { countsOnly } = request;
    const scope = await readScope(reader, context.dealer, request);
    const [market, lines, holdings] = await Promise.all([
      readMarket(reader),
      readRosterLines(reader, scope),
      countsOnly ? [] : readHoldings(reader, scope.subledgers),
    ]);
    const atRisk = findAtRisk(lines, market);
    const page = pageOf(countsOnly ? [] : worstFirst(atRisk), paging);
    return {
      ...page,
      rows: await readRows(reader, scope, market, page.rows),
      asOf: reader.now,
      counts: countsOf(atRisk),
      stale: staleIn(holdings, market),
    };
  });
