import { amountText } from '@/domain/money';
import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { readMarket } from '../store/market';
import { readPage } from '../store/snapshot';
import { withAccountFigures } from './accountRows';
import { readValuedBooks } from './books';
import { rankingPlaceSchema, rankPage } from './ranking/page';
import { readScope } from './scope';

export const getBreakdown: Handler<'getBreakdown'> = (context, request) =>
  readPage(context, request.cursor, rankingPlaceSchema, async (reader, { place, cursorAt }) => {
    const { figure } = request;
    const [scope, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader),
    ]);
    const { currency } = scope;
    const [{ books }, { ranks, next }] = await Promise.all([
      readValuedBooks(reader, scope),
      rankPage({ reader, scope, market, figure }, place),
    ]);

    const rows = ranks.map(({ accountId, value, partial }) => ({
      accountId,
      value: value && (figure === 'openPositions' ? value.toNumber() : amountText(value, currency)),
      partial,
    }));
    return {
      currency,
      asOf: reader.now,
      totals: totalsOf(books, currency, market),
      rows: await withAccountFigures(reader, scope, market, rows),
      ...(next && { next: cursorAt(next) }),
    };
  });
