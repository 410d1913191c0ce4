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
import { figuresOf, isInCall } from '@/domain/valuation/account';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readRosterLines } from '../rosters/read';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../scope/readScope';
import { readMarket } from '../market/read';
import { offsetSchema, pageOf } from '../paging/pageOf';
import type { Reader } from '../database/Reader';
import { readPage } from '../paging/snapshot';
import { countHeldEvents, readAccountsWithHeldEvents } from '../scope/heldEvents';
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
    pricedLevelPct: figuresOf(valuation).marginLevelPct,
    depositToEndCall: isInCall(state) ? depositToEndCall(valuation) : null,
  }));
  const rows = (await withAccountFigures(reader, scope, market, risks)).map(async (row) => {
    const { phone } = await reader.require('clients', row.clientId);
    const { heldEvents } = await reader.require('accounts', row.accountId);
    return { ...row, phone, heldEvents };
  });
  return Promise.all(rows);
}

/** Of the safe accounts too: on a dead feed, an empty list must not pass for good news. */
function caveatsIn(holdings: Holding[], market: Market) {
  const figures = holdings.flatMap(({ subledger, legs }) => [
    floatingPlOf(legs, subledger.group.currency, market.seenBy(subledger.accountType)),
    usedMarginOf(legs, subledger.group, market.seenBy(subledger.accountType)),
  ]);
  return caveatsOf(figures);
}

export const getMarginWatch: Handler<'getMarginWatch'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const { countsOnly } = request;
    const scope = await readScope(reader, context.dealer, request);
    const [market, lines, holdings, heldEvents] = await Promise.all([
      readMarket(reader, scope.accountType),
      readRosterLines(reader, scope),
      countsOnly ? [] : readHoldings(reader, scope.subledgers),
      countHeldEvents(reader, scope),
    ]);
    const withHeldEvents = new Set(heldEvents > 0 ? await readAccountsWithHeldEvents(reader) : []);
    const atRisk = findAtRisk(lines, market, withHeldEvents);
    const page = pageOf(countsOnly ? [] : worstFirst(atRisk), paging);
    return {
      ...page,
      rows: await readRows(reader, scope, market, page.rows),
      asOf: reader.now,
      heldEvents,
      counts: countsOf(atRisk),
      ...caveatsIn(holdings, market),
    };
  });
