import Big from 'big.js';

export type Decimal = Big;

export const QUOTIENT_DECIMALS = 30;
const TRUSTED_DECIMALS = 20;

// A constructor of our own, so that these settings reach no other user of big.js.
const Exact = Big();
Exact.DP = QUOTIENT_DECIMALS;
Exact.RM = Big.roundHalfUp;

export const decimal = (value: string | number | Decimal): Decimal => new Exact(value);

export const ZERO = decimal(0);
export const ONE = decimal(1);

/** Drops what division leaves in the last digits, so that three thirds equal one. */
export const withoutResidue = (value: Decimal): Decimal => value.round(TRUSTED_DECIMALS);

const MODES = { nearest: Big.roundHalfUp, towardZero: Big.roundDown, awayFromZero: Big.roundUp };
export type Rounding = keyof typeof MODES;

/** The one rounding that a figure gets: half away from zero, unless it is a bound. */
export function roundTo(value: Decimal, decimals: number, rounding: Rounding = 'nearest'): string {
  return withoutResidue(value).round(decimals, MODES[rounding]).toFixed(decimals);
}

export const fitsDecimals = (value: Decimal, decimals: number): boolean =>
  value.round(decimals).eq(value);

export const sumDecimals = (values: readonly (Decimal | string)[]): Decimal =>
  values.reduce<Decimal>((sum, value) => sum.plus(value), ZERO);
