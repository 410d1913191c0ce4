import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { nextOf, offsetSchema, sliceOf } from '../store/pageOf';
import { readPage } from '../store/snapshot';
import { withAccountFigures } from './accountRows';
import { readValuedBooks } from './books';
import { rankAccounts } from './rankAccounts';
import { readScope } from './scope';

export const getBreakdown: Handler<'getBreakdown'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const scope = await readScope(reader, context.dealer, request);
    const { currency } = scope;
    const [{ books, market }, { rows, length }] = await Promise.all([
      readValuedBooks(reader, scope),
      rankAccounts(reader, scope, request.figure, sliceOf(paging)),
    ]);
    return {
      currency,
      asOf: reader.now,
      totals: totalsOf(books, currency, market),
      rows: await withAccountFigures(reader, scope, market, rows),
      ...nextOf(length, paging),
    };
  });
