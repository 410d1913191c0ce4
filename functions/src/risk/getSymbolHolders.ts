import type { Query } from 'firebase-admin/firestore';
import type { Account } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import { exposureFigures, exposuresOf, netOf } from '@/domain/risk/netExposure';
import { unpackLegs } from '@/domain/valuation/legs';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { listInScope, readScope } from '../status/scope';
import { readMarket } from '../store/market';
import { readPage } from '../store/snapshot';
import { offsetSchema, pageOf } from './pageOf';

const HOLDER_FIELDS = ['id', 'bookId', 'legs', 'number', 'clientName', 'type', 'status'] as const;
type Holder = Pick<Account, (typeof HOLDER_FIELDS)[number]>;

/** No index ranks by one symbol's size, so this reads its holders, and no position. */
export const getSymbolHolders: Handler<'getSymbolHolders'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const [scope, market] = await Promise.all([
      readScope(reader, context.dealer, request),
      readMarket(reader),
    ]);
    const { currency } = scope;
    const books = new Map(scope.books.map((book) => [book.id, book]));
    const holders = reader
      .collection('accounts')
      .where('heldSymbols', 'array-contains', request.symbol)
      .select(...HOLDER_FIELDS) as Query<Holder>;

    const holdings = (await listInScope(reader, scope, holders, 'type')).map(
      ({ id, bookId, legs, ...account }) => ({
        account: { accountId: id, ...account },
        book: mustExist(books.get(bookId)),
        legs: unpackLegs(legs).filter(({ symbol }) => symbol === request.symbol),
      }),
    );
    const ranked = holdings
      .map((holding) => ({ ...holding, size: netOf(holding.legs, 'units').abs() }))
      .sort((a, b) => b.size.cmp(a.size) || a.account.number - b.account.number);
    const [whole] = exposuresOf(holdings, currency, market);

    const page = pageOf(ranked, paging);
    return {
      ...page,
      rows: page.rows.map((holding) => {
        const [exposure] = exposuresOf([holding], currency, market);
        return { ...holding.account, ...exposureFigures(mustExist(exposure), currency, market) };
      }),
      asOf: reader.now,
      currency,
      holders: ranked.length,
      exposure: whole ? exposureFigures(whole, currency, market) : null,
      ...caveatsOf(whole ? [whole.netValue, whole.floatingPl] : []),
    };
  });
