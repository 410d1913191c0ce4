import { recordOf } from '../lists';
import { fromMinor } from '../money';
import { printTotals, sumConverted, type PrintedTotals } from '../reports/figures';
import { floatingPlOf } from '../valuation/floating';
import { countPositions } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { exactly, sumValued, type Valued } from '../valuation/valued';
import { marketOf, type Holding } from '../scope/scope';

export const MONEY_FIGURES = ['balance', 'credit', 'floatingPl', 'settledPl', 'equity'] as const;
export type MoneyFigure = (typeof MONEY_FIGURES)[number];

export const HELD_FIGURES = ['balance', 'credit', 'floatingPl', 'equity'] as const;

export const FIGURES = [...MONEY_FIGURES, 'openPositions'] as const;
export type FigureName = (typeof FIGURES)[number];

/** The money and open positions of a subledger, or of one account in it. */
export interface Held extends Holding {
  balanceMinor: bigint;
  creditMinor: bigint;
}

/** A subledger's totals, all its shares together. */
export interface SubledgerTotals extends Held {
  accounts: number;
}

/** A subledger's figures in its own currency. */
export interface ValuedSubledger extends SubledgerTotals {
  figures: Record<MoneyFigure, Valued>;
}

export interface Totals extends PrintedTotals<MoneyFigure> {
  openPositions: number;
  accounts: number;
}

export function valueHeld({ subledger, balanceMinor, creditMinor, legs }: Held, market: Market) {
  const { currency } = subledger.group;
  const balance = exactly(fromMinor(balanceMinor, currency));
  const credit = exactly(fromMinor(creditMinor, currency));
  const floatingPl = floatingPlOf(legs, currency, marketOf(subledger, market));
  return { balance, credit, floatingPl, equity: sumValued([balance, credit, floatingPl]) };
}

export function valueSubledger(
  totals: SubledgerTotals,
  settledPlMinor: bigint,
  market: Market,
): ValuedSubledger {
  const settledPl = exactly(fromMinor(settledPlMinor, totals.subledger.group.currency));
  return { ...totals, figures: { ...valueHeld(totals, market), settledPl } };
}

export const countAccounts = (subledgers: readonly { accounts: number }[]): number =>
  subledgers.reduce((count, { accounts }) => count + accounts, 0);

/** Only settled P/L follows the period, and so is converted as the period ended. */
export function totalsOf(
  subledgers: readonly ValuedSubledger[],
  currency: string,
  market: Market,
  periodMarket = market,
): Totals {
  const sums = {
    ...sumConverted(subledgers, HELD_FIGURES, currency, market),
    ...sumConverted(subledgers, ['settledPl'], currency, periodMarket),
  };
  return {
    ...printTotals(
      recordOf(MONEY_FIGURES, (name) => sums[name]),
      currency,
    ),
    openPositions: countPositions(subledgers.flatMap(({ legs }) => legs)),
    accounts: countAccounts(subledgers),
  };
}
