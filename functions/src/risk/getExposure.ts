import { ascending } from '@/domain/lists';
import { bySize, exposureFigures, exposuresOf, exposureTotals } from '@/domain/risk/netExposure';
import type { Handler } from '../calls/context';
import { readScope } from '../scope/readScope';
import { readMarket } from '../market/read';
import { offsetSchema, pageOf } from '../paging/pageOf';
import { readPage } from '../paging/snapshot';
import { countHeldEvents } from '../scope/heldEvents';
import { readHoldings } from './holdings';

/** From the running totals: one document a subledger, and no account or position. */
export const getExposure: Handler<'getExposure'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const [scope, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader, request.accountType ?? 'live'),
    ]);
    const { subledgers, currency } = scope;
    const [holdings, heldEvents] = await Promise.all([
      readHoldings(reader, subledgers, request.symbol),
      countHeldEvents(reader, scope),
    ]);
    const exposures = exposuresOf(holdings, currency, market).sort(
      (a, b) => bySize(a, b) || ascending(a.symbol, b.symbol),
    );

    const page = pageOf(exposures, paging);
    return {
      ...page,
      rows: page.rows.map((exposure) => exposureFigures(exposure, currency)),
      asOf: reader.now,
      heldEvents,
      currency,
      totals: exposureTotals(exposures, currency),
    };
  });
