import { accumulateFlows, type Flows } from '../ledger/flows';
import { ascending, groupBy } from '../lists';
import { addMinor, fromMinor } from '../money';
import type { MonthOfDays } from '../records/totals';
import { conversionOf, type Subledger, type Scope } from '../scope/scope';
import type { Day, DayRange } from '../time';
import type { Market } from '../valuation/Market';
import { exactly } from '../valuation/valued';
import { printKnown, sumConverted } from './figures';

export const DAY_FIGURES = ['netDeposits', 'settledPl'] as const;

export interface DayFigures extends Record<(typeof DAY_FIGURES)[number], string | null> {
  day: Day;
}

function flowsByDay(months: readonly MonthOfDays[], { from, to }: DayRange) {
  const sums: Record<Day, Partial<Flows>> = {};
  for (const { days } of months) {
    for (const [day, flows] of Object.entries(days)) {
      if (day >= from && day <= to) accumulateFlows((sums[day] ??= {}), flows);
    }
  }
  return Object.entries(sums);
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
    const booked = (minor: number) => exactly(fromMinor(minor, subledger.group.currency));
    const months = some.flatMap((each) => each.months);
    return flowsByDay(months, range).map(
      ([day, { deposit = 0, withdrawal = 0, settledPl = 0 }]) => ({
        day,
        subledger,
        figures: {
          netDeposits: booked(addMinor(deposit, withdrawal)),
          settledPl: booked(settledPl),
        },
      }),
    );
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
