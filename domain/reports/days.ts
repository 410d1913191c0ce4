import { daysWithin, netDepositsOf, sumOfFlow } from '../ledger/flows';
import { ascending, groupBy, keysOf } from '../lists';
import { fromMinor } from '../money';
import type { MonthOfDays } from '../records/totals';
import { conversionOf, type Subledger, type Scope } from '../scope/scope';
import type { Day } from '../time';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import { printKnown, sumConverted } from './figures';

export const DAY_FIGURES = ['netDeposits', 'settledPl'] as const;

export interface DayFigures extends Record<(typeof DAY_FIGURES)[number], string | null> {
  day: Day;
}

/** The days of the range on which anything was booked, in order and in the scope's currency. */
export function figuresByDay(
  { range, currency }: Scope,
  subledgers: readonly { subledger: Subledger; months: MonthOfDays[] }[],
  market: Market,
): DayFigures[] {
  // Subledgers that convert alike are added first, or a year would take a division per subledger and day.
  const alike = groupBy(subledgers, ({ subledger }) => conversionOf(subledger));
  const parts = [...alike.values()].flatMap((some) => {
    const { subledger } = some[0];
    const booked = (minor: bigint) => exactly(fromMinor(minor, subledger.group.currency));
    const months = some.flatMap((each) => each.months);
    return [...groupBy(daysWithin(months, range), ({ day }) => day)]
      .filter(([, ofDay]) =>
        ofDay.some(({ flows }) => keysOf(flows).some((name) => name !== 'accounts')),
      )
      .map(([day, ofDay]) => ({
        day,
        subledger,
        figures: {
          netDeposits: booked(netDepositsOf(ofDay)),
          settledPl: booked(sumOfFlow(ofDay, 'settledPl')),
        },
      }));
  });

  return [...groupBy(parts, ({ day }) => day)]
    .sort(([a], [b]) => ascending(a, b))
    .map(([day, ofDay]) => {
      const { netDeposits, settledPl } = sumConverted(ofDay, DAY_FIGURES, currency, market);
      return {
        day,
        netDeposits: printKnown(netDeposits, currency),
        settledPl: printKnown(settledPl, currency),
      };
    });
}
