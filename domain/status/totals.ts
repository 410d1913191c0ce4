import { fromMinor } from '../money';
import { printTotals, sumConverted, type PrintedTotals } from '../reports/figures';
import { floatingPlOf } from '../valuation/floating';
import { countPositions } from '../valuation/legs';
import type { Leg } from '../records/legs';
import type { Market } from '../valuation/Market';
import { exactly, sumValued, type Valued } from '../valuation/valued';
import type { Subledger } from '../scope/scope';

export const MONEY_FIGURES = ['balance', 'credit', 'floatingPl', 'settledPl', 'equity'] as const;
export type MoneyFigure = (typeof MONEY_FIGURES)[number];

export const FIGURES = [...MONEY_FIGURES, 'openPositions'] as const;
export type FigureName = (typeof FIGURES)[number];

/** A subledger's running totals, all its shares together. */
export interface SubledgerTotals {
  subledger: Subledger;
  balanceMinor: bigint;
  creditMinor: bigint;
  accounts: number;
  legs: Leg[];
}

/** A subledger's figures in its own currency. */
export interface ValuedSubledger extends SubledgerTotals {
  figures: Record<MoneyFigure, Valued>;
}

export interface Totals extends PrintedTotals<MoneyFigure> {
  openPositions: number;
  accounts: number;
}

export function valueSubledger(
  totals: SubledgerTotals,
  settledPlMinor: bigint,
  market: Market,
): ValuedSubledger {
  const { currency } = totals.subledger.group;
  const booked = (minor: bigint) => exactly(fromMinor(minor, currency));
  const balance = booked(totals.balanceMinor);
  const credit = booked(totals.creditMinor);
  const floatingPl = floatingPlOf(
    totals.legs,
    currency,
    market.seenBy(totals.subledger.accountType),
  );
  const equity = sumValued([balance, credit, floatingPl]);
  return {
    ...totals,
    figures: { balance, credit, floatingPl, equity, settledPl: booked(settledPlMinor) },
  };
}

export const countAccounts = (subledgers: readonly { accounts: number }[]): number =>
  subledgers.reduce((count, { accounts }) => count + accounts, 0);

export function totalsOf(
  subledgers: readonly ValuedSubledger[],
  currency: string,
  market: Market,
): Totals {
  return {
    ...printTotals(sumConverted(subledgers, MONEY_FIGURES, currency, market), currency),
    openPositions: countPositions(subledgers.flatMap(({ legs }) => legs)),
    accounts: countAccounts(subledgers),
  };
}
