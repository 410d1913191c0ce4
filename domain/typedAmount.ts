import symbolOf from 'currency-symbol-map';
import { decimalsOf, isCurrency } from './currency';
import type { FieldProblem } from './refusal';
import { plainTextOf, readTypedNumber } from './typedNumber';

export type TypedAmount =
  | { value: string }
  | {
      problem: FieldProblem;
      /** The other currency, as it was typed. */
      foreign?: string;
      /** What an ambiguous amount is, if its mark groups thousands. */
      thousands?: string;
    };

// A sign, a currency's mark before or after, and the number. `Rs.` and `kr.` end in a stop.
const PARTS = /^([+-]?) ?(\p{L}*\p{Sc}|\p{L}+\.?|) ?(.*?) ?(\p{L}*\p{Sc}|\p{L}{2,}\.?|)$/u;
const THOUSANDS = /^[+-]? ?[1-9]\d{0,2}[.,]\d{3}$/;

/** Its code, its symbol, or the two together as in `US$`. */
export function isMarkOf(currency: string, mark: string): boolean {
  const symbol = symbolOf(currency)?.replace(/\.$/, '').toUpperCase() ?? currency;
  const spellings = [0, 1, 2, 3].map((letters) => currency.slice(0, letters) + symbol);
  return [currency, ...spellings].includes(mark.replace(/\.$/, '').toUpperCase());
}

/** Reads an amount of one currency as people type or paste it, into a plain decimal. */
export function readTypedAmount(typed: string, currency: string): TypedAmount {
  const [, sign = '', before, number = typed, after] = PARTS.exec(plainTextOf(typed)) ?? [];
  const foreign = [before, after].find((mark) => mark && !isMarkOf(currency, mark));
  if (foreign) {
    const isMoney = isCurrency(foreign.toUpperCase()) || /\p{Sc}/u.test(foreign);
    return isMoney ? { problem: 'foreign-currency', foreign } : { problem: 'not-a-number' };
  }

  const text = sign + number;
  if (THOUSANDS.test(text)) {
    const thousands = text.replace(/[^-\d]/g, '');
    return decimalsOf(currency) === 0
      ? { value: thousands }
      : { problem: 'ambiguous-number', thousands };
  }
  // `25,0000` is more likely a slip for 250,000 than a way to write 25.
  return /[.,]\d{4,}$/.test(text) ? { problem: 'too-many-decimals' } : readTypedNumber(text);
}
