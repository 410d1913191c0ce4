import { UNKNOWN_OFFICE } from '@/domain/records/market';
import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { readSnapshot } from '../store/snapshot';
import { readValuedBooks } from './books';
import { readScope } from './scope';

export const getStatus: Handler<'getStatus'> = (context, request) =>
  readSnapshot(context, async (reader) => {
    const [scope, held] = await Promise.all([
      readScope(reader, context.dealer, request),
      reader.get('counters', 'heldEvents'),
    ]);
    const { books, market } = await readValuedBooks(reader, scope);

    const offices = scope.offices.map(({ id, code, name, baseCurrency }) => {
      const ofOffice = books.filter(({ book }) => book.office.id === id);
      return { officeId: id, code, name, ...totalsOf(ofOffice, baseCurrency, market) };
    });
    const affected =
      offices.length > 0 ? [UNKNOWN_OFFICE, ...offices.map(({ officeId }) => officeId)] : [];
    return {
      ...totalsOf(books, scope.currency, market),
      ...scope.range,
      asOf: reader.now,
      offices,
      heldEvents: affected.reduce((count, officeId) => count + (held?.[officeId] ?? 0), 0),
    };
  });
