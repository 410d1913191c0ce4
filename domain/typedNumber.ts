import { decimal } from './decimal';
import type { FieldProblem } from './refusal';

export type TypedNumber = { value: string } | { problem: FieldProblem };

const MAX_CHARACTERS = 40;

// Each has the whole part and the fraction as its groups. Lakhs (1,23,456.50) group by two.
const NOTATIONS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
];

/**
 * `1,234` is over a thousand to some people, and a little over one to others. `1000,000` may be a
 * million with a separator left out, and its last zero would slip past a limit on decimals.
 */
const AMBIGUOUS = /^[1-9](?:\d{0,2}[.,]\d{3}|\d*[.,]\d\d0)$/;

/** Arabic and Persian keypads type their own digits; both blocks start at a multiple of 16. */
export const toLatinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** With Latin digits and signs, and plain spaces. The likes of ² must not become digits. */
export const plainTextOf = (typed: string): string =>
  toLatinDigits(typed.replace(/\p{No}/gu, '?').normalize('NFKC'))
    .replace(/[\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\u066b/g, '.')
    .trim()
    .replace(/['\u2019\u066c]/g, ' ');

/** Reads a number as people type it, into a plain decimal. */
export function readTypedNumber(typed: string): TypedNumber {
  const text = plainTextOf(typed);
  if (text === '') return { problem: 'required' };
  if (text.length > MAX_CHARACTERS) return { problem: 'too-long' };

  const digits = text.replace(/^[+-] ?/, '');
  if (AMBIGUOUS.test(digits)) return { problem: 'ambiguous-number' };
  const match = NOTATIONS.map((notation) => notation.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits)) return { problem: 'not-a-number' };

  const [, whole = '', fraction = ''] = match;
  const magnitude = decimal(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  return { value: (text.startsWith('-') ? magnitude.neg() : magnitude).toFixed() };
}
