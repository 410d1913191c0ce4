import { decimal, QUOTIENT_DECIMALS, type Decimal } from '../decimal';

const digitsOf = ({ c }: Decimal, zeros: number) =>
  BigInt(c.join('') + '0'.repeat(Math.max(zeros, 0)));

/** Equals `above.div(below)`, which works digit by digit and took half of a valuation's time. */
export function quotient(above: Decimal, below: Decimal): Decimal {
  // One decimal more than is kept is enough to round half away from zero.
  const shift = QUOTIENT_DECIMALS + 1 + (above.e - above.c.length) - (below.e - below.c.length);
  const digits = digitsOf(above, shift) / digitsOf(below, -shift);
  return decimal(`${above.s === below.s ? '' : '-'}${digits}e-${QUOTIENT_DECIMALS + 1}`).round(
    QUOTIENT_DECIMALS,
  );
}
