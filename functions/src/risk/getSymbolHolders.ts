import { mustExist } from '@/domain/refusal';
import { exposureFigures, exposuresOf, netOf } from '@/domain/risk/netExposure';
import { unpackLegs, type Leg } from '@/domain/records/legs';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readRosterLines } from '../rosters/read';
import { readScope } from '../scope/readScope';
import { readMarket } from '../market/read';
import { offsetSchema, pageOf } from '../paging/pageOf';
import { readPage } from '../paging/snapshot';
import { countHeldEvents } from '../scope/heldEvents';
import { readHoldings } from './holdings';

export const getSymbolHolders: Handler<'getSymbolHolders'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const scope = await readScope(reader, context.dealer, request);
    const { currency } = scope;
    const [market, lines, holdings, heldEvents] = await Promise.all([
      readMarket(reader, scope.accountType),
      readRosterLines(reader, scope),
      readHoldings(reader, scope.subledgers, request.symbol),
      countHeldEvents(reader, scope),
    ]);
    const isOfSymbol = ({ symbol }: Leg) => symbol === request.symbol;

    const ranked = lines
      .filter(({ legs }) => legs.some(isOfSymbol))
      .map((holder) => ({ holder, size: netOf(holder.legs.filter(isOfSymbol), 'units').abs() }))
      .sort((a, b) => b.size.cmp(a.size) || a.holder.number - b.holder.number);
    const page = pageOf(ranked, paging);
    const rows = page.rows.map(async ({ holder: { id: accountId, subledger } }) => {
      const { number, clientName, type, status, legs } = await reader.require(
        'accounts',
        accountId,
      );
      const own = { subledger, legs: unpackLegs(legs).filter(isOfSymbol) };
      const [exposure] = exposuresOf([own], currency, market);
      const figures = exposureFigures(mustExist(exposure), currency);
      return { accountId, number, clientName, type, status, ...figures };
    });

    const [whole] = exposuresOf(holdings, currency, market);
    return {
      ...page,
      rows: await Promise.all(rows),
      asOf: reader.now,
      heldEvents,
      currency,
      holders: ranked.length,
      exposure: whole ? exposureFigures(whole, currency) : null,
      ...caveatsOf(whole ? [whole.netValue, whole.floatingPl] : []),
    };
  });
