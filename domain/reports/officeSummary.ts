import { ZERO } from '../decimal';
import { groupBy, recordOf } from '../lists';
import { fromMinor } from '../money';
import { BALANCE_FLOWS, CREDIT_FLOWS, type MonthOfDays } from '../records/totals';
import type { Scope } from '../scope/scope';
import { countAccounts, valueHeld, type SubledgerTotals } from '../status/totals';
import type { Market } from '../valuation/Market';
import { exactly, subtractValued, sumValued, type Valued } from '../valuation/valued';
import { figuresByDay, type DayFigures } from './days';
import {
  printLine,
  printTotals,
  roundingOf,
  sumConverted,
  type PrintedLine,
  type PrintedTotals,
  type RolledForward,
  type SubledgerFigures,
} from './figures';
import type { RangeMarkets } from './rates';

/** These add up to the closing balance. */
export const BALANCE_STEPS = ['openingBalance', ...BALANCE_FLOWS, 'currencyEffect'] as const;
/** These add up to the closing credit. */
export const CREDIT_STEPS = ['openingCredit', ...CREDIT_FLOWS, 'creditCurrencyEffect'] as const;

const OPENINGS = ['openingBalance', 'openingCredit'] as const;
const BOOKED = [
  ...OPENINGS,
  ...BALANCE_FLOWS,
  ...CREDIT_FLOWS,
  'closingBalance',
  'closingCredit',
] as const;
export const SUMMARY_FIGURES = [
  ...BALANCE_STEPS,
  'closingBalance',
  ...CREDIT_STEPS,
  'closingCredit',
  'floatingPl',
  'equity',
] as const;
type Figure = (typeof SUMMARY_FIGURES)[number];

/** Present where converted steps, as printed, miss their printed closing figure. */
interface Roundings {
  balanceRounding?: string;
  creditRounding?: string;
}

export interface SummaryFigures extends PrintedLine<Figure>, Roundings {
  currency: string;
  accounts: number;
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

/** A subledger at the end of a range, and how it got there. */
export interface SubledgerHistory extends SubledgerTotals {
  /** Those that the range touches. */
  months: MonthOfDays[];
  rolled: RolledForward;
}

interface SummaryMarkets extends RangeMarkets {
  openingRates: Market;
}

function summariseSubledger(history: SubledgerHistory, market: Market) {
  const { subledger, accounts, rolled } = history;
  const { floatingPl, equity } = valueHeld(history, market);
  const booked = recordOf(BOOKED, (name) =>
    exactly(fromMinor(rolled[name], subledger.group.currency)),
  );
  const effects = { currencyEffect: exactly(ZERO), creditCurrencyEffect: exactly(ZERO) };
  return { subledger, accounts, figures: { ...booked, ...effects, floatingPl, equity } };
}

/** A range opens as the day before it closed. The currency effect is what the rates then did to that. */
function convert(
  subledgers: readonly SubledgerFigures<Figure>[],
  currency: string,
  { rates, openingRates }: SummaryMarkets,
): Record<Figure, Valued> {
  const sums = sumConverted(subledgers, SUMMARY_FIGURES, currency, rates);
  const openings = sumConverted(subledgers, OPENINGS, currency, openingRates);
  const effectOn = (name: (typeof OPENINGS)[number]) => subtractValued(sums[name], openings[name]);
  return {
    ...sums,
    ...openings,
    currencyEffect: effectOn('openingBalance'),
    creditCurrencyEffect: effectOn('openingCredit'),
  };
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

const lineOf = (sums: Record<Figure, Valued>, currency: string, accounts: number) =>
  withRoundings<SummaryFigures>({ currency, accounts, ...printLine(sums, currency) });

export function officeSummary(
  scope: Scope,
  histories: readonly SubledgerHistory[],
  markets: SummaryMarkets,
) {
  const subledgers = histories.map((history) => summariseSubledger(history, markets.prices));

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
        ...lineOf(sums, group.currency, countAccounts(own)),
      };
    },
  );

  const byOffice = scope.offices.map(({ id, code, baseCurrency }) => {
    const own = subledgers.filter(({ subledger }) => subledger.office.id === id);
    const sums = convert(own, baseCurrency, markets);
    return { officeId: id, office: code, ...lineOf(sums, baseCurrency, countAccounts(own)) };
  });

  const totals = withRoundings<SummaryTotals>({
    ...printTotals(convert(subledgers, scope.currency, markets), scope.currency),
    accounts: countAccounts(subledgers),
    byOffice,
    byDay: figuresByDay(scope, histories, markets.rates),
  });
  return { rows, totals };
}
