import type { WatchRow } from '@/domain/calls/risk';
import {
  countsOf,
  depositToEndCall,
  findAtRisk,
  worstFirst,
  type Assessment,
} from '@/domain/risk/watch';
import type { Holding, Scope } from '@/domain/status/scope';
import { floatingPlOf } from '@/domain/valuation/floating';
import { usedMarginOf } from '@/domain/valuation/margin';
import type { Market } from '@/domain/valuation/Market';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readListings } from '../rosters/read';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../status/scope';
import { readMarket } from '../store/market';
import { offsetSchema, pageOf } from '../store/pageOf';
import type { Reader } from '../store/Reader';
import { readPage } from '../store/snapshot';
import { readHoldings } from './holdings';

async function readRows(
  reader: Reader,
  scope: Scope,
  market: Market,
  listed: Assessment[],
): Promise<WatchRow[]> {
  const risks = listed.map(({ account, standing, state }) => ({
    accountId: account.id,
    state,
    marginCallPct: standing.marginCallPct,
    depositToEndCall: state === 'call' ? depositToEndCall(standing) : null,
  }));
  const rows = (await withAccountFigures(reader, scope, market, risks)).map(async (row) => {
    const { phone } = await reader.require('clients', row.clientId);
    return { ...row, phone };
  });
  return Promise.all(rows);
}

/** Of the safe accounts too: on a dead feed, an empty list must not pass for good news. */
function staleIn(holdings: Holding[], market: Market): string[] {
  const figures = holdings.flatMap(({ book, legs }) => [
    floatingPlOf(legs, book.group.currency, market),
    usedMarginOf(legs, book.group, market),
  ]);
  return caveatsOf(figures).stale;
}

export const getMarginWatch: Handler<'getMarginWatch'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const { countsOnly } = request;
    const scope = await readScope(reader, context.dealer, request);
    const [market, listings, holdings] = await Promise.all([
      readMarket(reader),
      readListings(reader, scope),
      countsOnly ? [] : readHoldings(reader, scope.books),
    ]);
    const atRisk = findAtRisk(listings, market);
    const page = pageOf(countsOnly ? [] : worstFirst(atRisk), paging);
    return {
      ...page,
      rows: await readRows(reader, scope, market, page.rows),
      asOf: reader.now,
      counts: countsOf(atRisk),
      stale: staleIn(holdings, market),
    };
  });
