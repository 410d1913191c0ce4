import { recordOf } from '../lists';
import { amountText, fromMinor } from '../money';
import type { Funds } from '../records/directory';
import { floatingPlOf } from '../valuation/floating';
import { countPositions, type Leg } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { caveatsOf, exactly, isPartial, sumValued, type Valued } from '../valuation/valued';
import { convertFromBook, type Book } from './scope';

export const MONEY_FIGURES = ['balance', 'credit', 'floatingPl', 'settledPl', 'equity'] as const;
export type MoneyFigure = (typeof MONEY_FIGURES)[number];

export const FIGURES = [...MONEY_FIGURES, 'openPositions'] as const;
export type FigureName = (typeof FIGURES)[number];

/** A book's running totals, the dealers' share and the feed's together. */
export interface BookTotals extends Funds {
  book: Book;
  accounts: number;
  legs: Leg[];
}

/** A book's figures in its own currency. */
export interface ValuedBook extends BookTotals {
  figures: Record<MoneyFigure, Valued>;
}

export interface Totals extends Record<MoneyFigure, string> {
  currency: string;
  openPositions: number;
  accounts: number;
  /** The figures that leave out a part, for want of what `missing` names. */
  partial: MoneyFigure[];
  missing: string[];
  stale: string[];
}

export function valueBook(totals: BookTotals, settledPlMinor: number, market: Market): ValuedBook {
  const { currency } = totals.book.group;
  const booked = (minor: number) => exactly(fromMinor(minor, currency));
  const balance = booked(totals.balanceMinor);
  const credit = booked(totals.creditMinor);
  const floatingPl = floatingPlOf(totals.legs, currency, market);
  const equity = sumValued([balance, credit, floatingPl]);
  return {
    ...totals,
    figures: { balance, credit, floatingPl, equity, settledPl: booked(settledPlMinor) },
  };
}

export function totalsOf(books: readonly ValuedBook[], currency: string, market: Market): Totals {
  const sums = recordOf(MONEY_FIGURES, (name) =>
    sumValued(
      books.map(({ book, figures }) => convertFromBook(figures[name], book, currency, market)),
    ),
  );
  return {
    currency,
    ...recordOf(MONEY_FIGURES, (name) => amountText(sums[name].known, currency)),
    openPositions: countPositions(books.flatMap(({ legs }) => legs)),
    accounts: books.reduce((count, { accounts }) => count + accounts, 0),
    partial: MONEY_FIGURES.filter((name) => isPartial(sums[name])),
    ...caveatsOf(Object.values(sums)),
  };
}
