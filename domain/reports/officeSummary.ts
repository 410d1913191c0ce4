import { groupBy, recordOf } from '../lists';
import { fromMinor } from '../money';
import type { Funds } from '../records/directory';
import { BALANCE_FLOWS, CREDIT_FLOWS, type MonthOfDays } from '../records/totals';
import type { Scope } from '../scope/scope';
import { countAccounts, valueSubledger, type SubledgerTotals } from '../status/totals';
import type { DayRange } from '../time';
import type { Market } from '../valuation/Market';
import { exactly, isPartial, sumValued, type Valued } from '../valuation/valued';
import { figuresByDay, type DayFigures } from './days';
import {
  printKnown,
  printTotals,
  rollForward,
  roundingOf,
  sumConverted,
  type PrintedTotals,
} from './figures';

/** These add up to the closing balance. */
export const BALANCE_STEPS = ['openingBalance', ...BALANCE_FLOWS] as const;
/** These add up to the closing credit. */
export const CREDIT_STEPS = ['openingCredit', ...CREDIT_FLOWS] as const;

const BOOKED = [...BALANCE_STEPS, 'closingBalance', ...CREDIT_STEPS, 'closingCredit'] as const;
/** Floating P/L and equity are as of now, whatever the range. */
export const SUMMARY_FIGURES = [...BOOKED, 'floatingPl', 'equity'] as const;
type Figure = (typeof SUMMARY_FIGURES)[number];

/** Present where converted steps, as printed, miss their printed closing figure. */
interface Roundings {
  balanceRounding?: string;
  creditRounding?: string;
}

export interface SummaryFigures extends Record<Figure, string | null>, Roundings {
  currency: string;
  accounts: number;
  partial: Figure[];
}

interface OfficeFigures extends SummaryFigures {
  officeId: string;
  office: string;
}

export interface SummaryRow extends OfficeFigures {
  groupId: string;
  group: string;
}

export interface SummaryTotals extends PrintedTotals<Figure>, Roundings {
  accounts: number;
  /** Each in its own base currency. */
  byOffice: OfficeFigures[];
  byDay: DayFigures[];
}

export const SUMMARY_COLUMNS = [
  'office',
  'group',
  'currency',
  'accounts',
  ...BALANCE_STEPS,
  'balanceRounding',
  'closingBalance',
  ...CREDIT_STEPS,
  'creditRounding',
  'closingCredit',
  'floatingPl',
  'equity',
] as const;

interface SubledgerHistory extends SubledgerTotals {
  /** Those that the range touches. */
  months: MonthOfDays[];
  fundsAfter: Record<keyof Funds, bigint>;
}

function summariseSubledger(history: SubledgerHistory, range: DayRange, market: Market) {
  const { subledger, accounts, months } = history;
  const rolled = rollForward(history.fundsAfter, months, range);
  const { floatingPl, equity } = valueSubledger(history, rolled.settledPl, market).figures;
  const booked = recordOf(BOOKED, (name) =>
    exactly(fromMinor(rolled[name], subledger.group.currency)),
  );
  return { subledger, accounts, figures: { ...booked, floatingPl, equity } };
}

function withRoundings<Line extends SummaryFigures>(line: Line): Line {
  const gap = (steps: readonly Figure[], closing: Figure) =>
    roundingOf(
      line[closing],
      steps.map((name) => line[name]),
      line.currency,
    );
  const balanceRounding = gap(BALANCE_STEPS, 'closingBalance');
  const creditRounding = gap(CREDIT_STEPS, 'closingCredit');
  return {
    ...line,
    ...(balanceRounding && { balanceRounding }),
    ...(creditRounding && { creditRounding }),
  };
}

const printLine = (sums: Record<Figure, Valued>, currency: string, accounts: number) =>
  withRoundings<SummaryFigures>({
    currency,
    accounts,
    ...recordOf(SUMMARY_FIGURES, (name) => printKnown(sums[name], currency)),
    partial: SUMMARY_FIGURES.filter((name) => isPartial(sums[name])),
  });

export function officeSummary(
  scope: Scope,
  histories: readonly SubledgerHistory[],
  market: Market,
) {
  const subledgers = histories.map((history) => summariseSubledger(history, scope.range, market));

  const rows = [...groupBy(subledgers, ({ subledger }) => subledger.group.id).values()].map(
    (own): SummaryRow => {
      const { office, group } = own[0].subledger;
      const sums = recordOf(SUMMARY_FIGURES, (name) =>
        sumValued(own.map(({ figures }) => figures[name])),
      );
      return {
        officeId: office.id,
        office: office.code,
        groupId: group.id,
        group: group.name,
        ...printLine(sums, group.currency, countAccounts(own)),
      };
    },
  );

  const byOffice = scope.offices.map(({ id, code, baseCurrency }) => {
    const own = subledgers.filter(({ subledger }) => subledger.office.id === id);
    const sums = sumConverted(own, SUMMARY_FIGURES, baseCurrency, market);
    return { officeId: id, office: code, ...printLine(sums, baseCurrency, countAccounts(own)) };
  });

  const totals = withRoundings<SummaryTotals>({
    ...printTotals(
      sumConverted(subledgers, SUMMARY_FIGURES, scope.currency, market),
      scope.currency,
    ),
    accounts: countAccounts(subledgers),
    byOffice,
    byDay: figuresByDay(scope, histories, market),
  });
  return { rows, totals };
}
