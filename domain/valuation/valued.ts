import { ZERO, type Decimal } from '../decimal';
import { unique } from '../lists';
import { amountText } from '../money';
import type { Instant } from '../time';

/** How old the quotes behind a figure are. */
export interface QuoteAge {
  /** Symbols whose quote was used though it is stale. */
  stale: readonly string[];
  oldestPriceAt?: Instant;
  /** For a past day: the symbols that had no price by then, and whose first later close was used. */
  later?: readonly string[];
}

/** A figure at full precision, with what it had to leave out and what it took from old quotes. */
export interface Valued extends QuoteAge {
  known: Decimal;
  /** Symbols with no price, and pairs with no rate, such as `CHF/USD`. */
  missing: readonly string[];
}

export const exactly = (known: Decimal): Valued => ({ known, missing: [], stale: [] });

export const unknown = (...missing: string[]): Valued => ({ known: ZERO, missing, stale: [] });

export const isPartial = (figure: Valued): boolean => figure.missing.length > 0;

export const mergeNames = (a: readonly string[], b: readonly string[]): readonly string[] =>
  b.every((name) => a.includes(name)) ? a : unique([...a, ...b]);

const earlier = (a?: Instant, b?: Instant) => (!a || (b && b < a) ? b : a);

export const mergeAges = (a: QuoteAge, b: QuoteAge): QuoteAge => ({
  stale: mergeNames(a.stale, b.stale),
  oldestPriceAt: earlier(a.oldestPriceAt, b.oldestPriceAt),
  later: a.later && b.later ? mergeNames(a.later, b.later) : (a.later ?? b.later),
});

export const addValued = (a: Valued, b: Valued): Valued => ({
  known: a.known.plus(b.known),
  missing: mergeNames(a.missing, b.missing),
  ...mergeAges(a, b),
});

export const subtractValued = (a: Valued, b: Valued): Valued =>
  addValued(a, { ...b, known: b.known.neg() });

export const sumValued = (parts: readonly Valued[]): Valued =>
  parts.reduce(addValued, exactly(ZERO));

/** "n/a" where any part of the figure is not known. */
export const printWhole = (figure: Valued, currency: string): string | null =>
  isPartial(figure) ? null : amountText(figure.known, currency);

/** The warnings that go with some figures. */
export const caveatsOf = (figures: readonly Valued[]) => ({
  missing: unique(figures.flatMap((figure) => figure.missing)).sort(),
  stale: unique(figures.flatMap((figure) => figure.stale)).sort(),
});
