import type { WatchRow } from '@/domain/calls/risk';
import {
  countsOf,
  depositToEndCall,
  worstFirst,
  type Assessment,
  type WatchState,
} from '@/domain/risk/watch';
import type { Scope } from '@/domain/status/scope';
import { floatingPlOf } from '@/domain/valuation/floating';
import { usedMarginOf } from '@/domain/valuation/margin';
import type { Market } from '@/domain/valuation/Market';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../status/scope';
import { readMarket } from '../store/market';
import type { Reader } from '../store/Reader';
import { readPage } from '../store/snapshot';
import { readHoldings } from './holdings';
import { lookAtScope } from './look';
import { offsetSchema, pageOf } from './pageOf';
import { keepUp } from './upkeep';

async function readRows(
  reader: Reader,
  scope: Scope,
  market: Market,
  listed: Assessment<WatchState>[],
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
async function readStale(reader: Reader, scope: Scope, market: Market): Promise<string[]> {
  const figures = (await readHoldings(reader, scope.books)).flatMap(({ book, legs }) => [
    floatingPlOf(legs, book.group.currency, market),
    usedMarginOf(legs, book.group, market),
  ]);
  return caveatsOf(figures).stale;
}

export const getMarginWatch: Handler<'getMarginWatch'> = async (context, request) => {
  const { cursor, countsOnly } = request;
  const { watch, looks } = await readPage(context, cursor, offsetSchema, async (reader, paging) => {
    const [scope, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader),
    ]);
    const [looks, stale] = await Promise.all([
      lookAtScope(reader, scope, market),
      countsOnly ? [] : readStale(reader, scope, market),
    ]);
    const atRisk = worstFirst(looks.flatMap(({ assessments }) => assessments));
    const page = pageOf(countsOnly ? [] : atRisk, paging);
    const rows = await readRows(reader, scope, market, page.rows);
    const watch = { ...page, rows, asOf: reader.now, counts: countsOf(atRisk), stale };
    return { watch, looks };
  });
  if (cursor === null) await keepUp(context, looks);
  return watch;
};
