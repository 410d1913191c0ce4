import { totalsOf } from '@/domain/status/totals';
import type { Handler } from '../calls/context';
import { readSnapshot } from '../paging/snapshot';
import { readValuedSubledgers } from '../totals/read';
import { countHeldEvents } from '../scope/heldEvents';
import { readScope } from '../scope/readScope';

export const getStatus: Handler<'getStatus'> = (context, request) =>
  readSnapshot(context, async (reader) => {
    const scope = await readScope(reader, context.dealer, request);
    const [{ subledgers, market }, heldEvents] = await Promise.all([
      readValuedSubledgers(reader, scope),
      countHeldEvents(reader, scope),
    ]);

    const offices = scope.offices.map(({ id, code, name, baseCurrency }) => {
      const ofOffice = subledgers.filter(({ subledger }) => subledger.office.id === id);
      return { officeId: id, code, name, ...totalsOf(ofOffice, baseCurrency, market) };
    });
    return {
      ...totalsOf(subledgers, scope.currency, market),
      ...scope.range,
      asOf: reader.now,
      offices,
      heldEvents,
    };
  });
