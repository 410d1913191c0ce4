import { sumConverted } from '@/domain/reports/figures';
import { totalsOf } from '@/domain/status/totals';
import { printWhole } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readSnapshot } from '../paging/snapshot';
import { readValuedSubledgers } from '../totals/read';
import { countHeldEvents } from '../scope/heldEvents';
import { readScope } from '../scope/readScope';
import { readNetDeposits } from './netDeposits';

export const getStatus: Handler<'getStatus'> = (context, request) =>
  readSnapshot(context, async (reader) => {
    const scope = await readScope(reader, context.dealer, request);
    const [{ subledgers, market, periodMarket }, heldEvents, deposits] = await Promise.all([
      readValuedSubledgers(reader, scope),
      countHeldEvents(reader, scope),
      Promise.all(scope.subledgers.map((subledger) => readNetDeposits(reader, subledger))),
    ]);
    const { netDeposits } = sumConverted(deposits, ['netDeposits'], scope.currency, market);

    const offices = scope.offices.map(({ id, code, name, baseCurrency }) => {
      const ofOffice = subledgers.filter(({ subledger }) => subledger.office.id === id);
      return {
        officeId: id,
        code,
        name,
        ...totalsOf(ofOffice, baseCurrency, market, periodMarket),
      };
    });
    return {
      ...totalsOf(subledgers, scope.currency, market, periodMarket),
      ...scope.range,
      asOf: reader.now,
      offices,
      netDeposits: printWhole(netDeposits, scope.currency),
      heldEvents,
    };
  });
