import { mustExist } from '@/domain/refusal';
import { exposureFigures, exposuresOf, netOf } from '@/domain/risk/netExposure';
import { unpackLegs, type LegSums } from '@/domain/valuation/legs';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readListings } from '../rosters/read';
import { readScope } from '../status/scope';
import { readMarket } from '../store/market';
import { offsetSchema, pageOf } from '../store/pageOf';
import { readPage } from '../store/snapshot';
import { readHoldings } from './holdings';

export const getSymbolHolders: Handler<'getSymbolHolders'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const scope = await readScope(reader, context.dealer, request);
    const { currency } = scope;
    const [market, listings, holdings] = await Promise.all([
      readMarket(reader),
      readListings(reader, scope),
      readHoldings(reader, scope.books, request.symbol),
    ]);
    const isOfSymbol = ({ symbol }: LegSums) => symbol === request.symbol;

    const ranked = listings
      .filter(({ legs }) => legs.some(isOfSymbol))
      .map((holder) => ({ holder, size: netOf(holder.legs.filter(isOfSymbol), 'units').abs() }))
      .sort((a, b) => b.size.cmp(a.size) || a.holder.number - b.holder.number);
    const page = pageOf(ranked, paging);
    const rows = page.rows.map(async ({ holder: { id: accountId, book } }) => {
      const { number, clientName, type, status, legs } = await reader.require(
        'accounts',
        accountId,
      );
      const own = { book, legs: unpackLegs(legs).filter(isOfSymbol) };
      const [exposure] = exposuresOf([own], currency, market);
      const figures = exposureFigures(mustExist(exposure), currency, market);
      return { accountId, number, clientName, type, status, ...figures };
    });

    const [whole] = exposuresOf(holdings, currency, market);
    return {
      ...page,
      rows: await Promise.all(rows),
      asOf: reader.now,
      currency,
      holders: ranked.length,
      exposure: whole ? exposureFigures(whole, currency, market) : null,
      ...caveatsOf(whole ? [whole.netValue, whole.floatingPl] : []),
    };
  });
