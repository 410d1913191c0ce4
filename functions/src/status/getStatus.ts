import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { readSnapshot } from '../store/snapshot';
import { readValuedBooks } from './books';
import { countHeldEvents } from './heldEvents';
import { readScope } from './scope';

export const getStatus: Handler<'getStatus'> = (context, request) =>
  readSnapshot(context, async (reader) => {
    const scope = await readScope(reader, context.dealer, request);
    const [{ books, market }, heldEvents] = await Promise.all([
      readValuedBooks(reader, scope),
      countHeldEvents(reader, scope),
    ]);

    const offices = scope.offices.map(({ id, code, name, baseCurrency }) => {
      const ofOffice = books.filter(({ book }) => book.office.id === id);
      return { officeId: id, code, name, ...totalsOf(ofOffice, baseCurrency, market) };
    });
    return {
      ...totalsOf(books, scope.currency, market),
      ...scope.range,
      asOf: reader.now,
      offices,
      heldEvents,
    };
  });
