import { ascending } from '@/domain/lists';
import { bySize, exposureFigures, exposuresOf, exposureTotals } from '@/domain/risk/netExposure';
import type { Handler } from '../calls/context';
import { readScope } from '../status/scope';
import { readMarket } from '../store/market';
import { offsetSchema, pageOf } from '../store/pageOf';
import { readPage } from '../store/snapshot';
import { readHoldings } from './holdings';

/** From the running totals: one document a book, and no account or position. */
export const getExposure: Handler<'getExposure'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const [{ books, currency }, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader),
    ]);
    const holdings = await readHoldings(reader, books, request.symbol);
    const exposures = exposuresOf(holdings, currency, market).sort(
      (a, b) => bySize(a, b) || ascending(a.symbol, b.symbol),
    );

    const page = pageOf(exposures, paging);
    return {
      ...page,
      rows: page.rows.map((exposure) => exposureFigures(exposure, currency, market)),
      asOf: reader.now,
      currency,
      totals: exposureTotals(exposures, currency),
    };
  });
