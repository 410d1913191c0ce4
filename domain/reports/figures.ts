import { decimal, sumDecimals } from '../decimal';
import { changeOfFlows, sumFlows } from '../ledger/flows';
import { keysOf, recordOf } from '../lists';
import { amountText } from '../money';
import type { Funds } from '../records/directory';
import type { MonthOfDays } from '../records/totals';
import { convertFromSubledger, type Subledger } from '../scope/scope';
import type { DayRange } from '../time';
import type { Market } from '../valuation/Market';
import { caveatsOf, isPartial, sumValued, type Valued } from '../valuation/valued';

/**
 * A range's opening, flows and closing, in minor units. The opening is the funds after the last of
 * the months, less all that has happened since, so it stays right when an event arrives late.
 */
export function rollForward(
  fundsAfter: Record<keyof Funds, number | bigint>,
  months: readonly MonthOfDays[],
  range: DayRange,
) {
  const since = changeOfFlows(sumFlows(months, { from: range.from }));
  const flows = sumFlows(months, range);
  const during = changeOfFlows(flows);
  const openingBalance = BigInt(fundsAfter.balanceMinor) - since.balanceMinor;
  const openingCredit = BigInt(fundsAfter.creditMinor) - since.creditMinor;
  return {
    ...flows,
    openingBalance,
    openingCredit,
    closingBalance: openingBalance + during.balanceMinor,
    closingCredit: openingCredit + during.creditMinor,
  };
}

export type RolledForward = ReturnType<typeof rollForward>;

export interface SubledgerFigures<Name extends string> {
  subledger: Subledger;
  figures: Record<Name, Valued>;
}

/** Converts subledger by subledger. Status and the reports share it, so they agree to the last digit. */
export const sumConverted = <Name extends string>(
  subledgers: readonly SubledgerFigures<NoInfer<Name>>[],
  names: readonly Name[],
  currency: string,
  market: Market,
) =>
  recordOf(names, (name) =>
    sumValued(
      subledgers.map(({ subledger, figures }) =>
        convertFromSubledger(figures[name], subledger, currency, market),
      ),
    ),
  );

export type PrintedTotals<Name extends string> = Record<Name, string> & {
  currency: string;
  /** The figures that leave out a part, for want of what `missing` names. */
  partial: Name[];
  missing: string[];
  stale: string[];
};

export function printTotals<Name extends string>(
  sums: Record<Name, Valued>,
  currency: string,
): PrintedTotals<Name> {
  const names: Name[] = keysOf(sums);
  return {
    currency,
    ...recordOf(names, (name) => amountText(sums[name].known, currency)),
    partial: names.filter((name) => isPartial(sums[name])),
    ...caveatsOf(Object.values(sums)),
  };
}

/** The known part of a figure, or "n/a" where none of it is known. */
export const printKnown = (figure: Valued, currency: string): string | null =>
  isPartial(figure) && figure.known.eq(0) ? null : amountText(figure.known, currency);

/** One line of a table of totals. */
export type PrintedLine<Name extends string> = Record<Name, string | null> & { partial: Name[] };

export function printLine<Name extends string>(
  sums: Record<Name, Valued>,
  currency: string,
): PrintedLine<Name> {
  const names: Name[] = keysOf(sums);
  return {
    ...recordOf(names, (name) => printKnown(sums[name], currency)),
    partial: names.filter((name) => isPartial(sums[name])),
  };
}

type Printed = string | number | null | undefined;

/** What printed figures lack to reach their printed total. Undefined where they add up. */
export function roundingOf(total: Printed, printed: readonly Printed[], currency: string) {
  const rest = decimal(total ?? 0).minus(sumDecimals(printed.map((part) => decimal(part ?? 0))));
  return total === null || rest.eq(0) ? undefined : amountText(rest, currency);
}
