import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { nextOf, offsetSchema, sliceOf } from '../paging/pageOf';
import { readPage } from '../paging/snapshot';
import { countHeldEvents } from '../scope/heldEvents';
import { withAccountFigures } from './accountRows';
import { readValuedSubledgers } from '../totals/read';
import { rankAccounts } from './rankAccounts';
import { readScope } from '../scope/readScope';

export const getBreakdown: Handler<'getBreakdown'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const scope = await readScope(reader, context.dealer, request);
    const { currency } = scope;
    const [{ subledgers, market, periodMarket }, { rows, length }, heldEvents] = await Promise.all([
      readValuedSubledgers(reader, scope),
      rankAccounts(reader, scope, request.figure, sliceOf(paging), request.smallestFirst ? -1 : 1),
      countHeldEvents(reader, scope),
    ]);
    return {
      currency,
      asOf: reader.now,
      heldEvents,
      totals: totalsOf(subledgers, currency, market, periodMarket),
      rows: await withAccountFigures(reader, scope, market, rows),
      ...nextOf(length, paging),
    };
  });
