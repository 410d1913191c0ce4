import type { WatchRow } from '@/domain/calls/risk';
import { unique } from '@/domain/lists';
import {
  countsOf,
  depositToEndCall,
  worstFirst,
  type Assessment,
  type WatchState,
} from '@/domain/risk/watch';
import type { Scope } from '@/domain/status/scope';
import type { Market } from '@/domain/valuation/Market';
import type { Handler } from '../calls/context';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../status/scope';
import { readMarket } from '../store/market';
import type { Reader } from '../store/Reader';
import { readPage } from '../store/snapshot';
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

export const getMarginWatch: Handler<'getMarginWatch'> = async (context, request) => {
  const { cursor, countsOnly } = request;
  const { watch, looks } = await readPage(context, cursor, offsetSchema, async (reader, paging) => {
    const [scope, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader),
    ]);
    const looks = await lookAtScope(reader, scope, market);
    const atRisk = worstFirst(looks.flatMap(({ assessments }) => assessments));
    const page = pageOf(countsOnly ? [] : atRisk, paging);
    const namesOf = (caveat: 'missing' | 'stale') =>
      unique(atRisk.flatMap(({ standing }) => standing[caveat])).sort();

    const watch = {
      ...page,
      rows: await readRows(reader, scope, market, page.rows),
      asOf: reader.now,
      counts: countsOf(atRisk),
      missing: namesOf('missing'),
      stale: namesOf('stale'),
    };
    return { watch, looks };
  });
  if (cursor === null) await keepUp(context, looks);
  return watch;
};
