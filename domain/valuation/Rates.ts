import { isNationalCurrency, unitsPerWhole, wholeCurrencyOf } from '../currency';
import { decimal, ONE, type Decimal } from '../decimal';
import type { LastTick } from '../records/prices';
import type { SymbolSpec } from '../schemas/symbols';
import { mergeAges, type QuoteAge } from './valued';

export const PIVOT_CURRENCY = 'USD';

/** A fraction, because the rounded reciprocal of an inverse quote is not exact. */
export interface Rate {
  times: Decimal;
  per: Decimal;
  age: QuoteAge;
}

/** A price of one currency in another. */
export interface PairQuote {
  base: string;
  quote: string;
  tick: LastTick;
}

/** A share or an index may name two currencies too, but its price is no rate between them. */
export function pairQuoteOf(spec: SymbolSpec | undefined, tick: LastTick): PairQuote | null {
  if (!spec?.baseCurrency || Number(tick.bid) <= 0) return null;
  const { baseCurrency: base, quoteCurrency: quote } = spec;
  const isRate =
    spec.margin === 'forex' ||
    !isNationalCurrency(base) ||
    [base, quote].every((code) => spec.symbol.toUpperCase().includes(code));
  return isRate ? { base, quote, tick } : null;
}

/** Pence and cents count as the currency that they are a part of. */
export const pairOf = (base: string, quote: string): string =>
  `${wholeCurrencyOf(base)}/${wholeCurrencyOf(quote)}`;

/** The conversions that some quotes allow, given one for each pair. */
export class Rates {
  private readonly pairs: Map<string, PairQuote>;
  private readonly vias: Set<string>;

  constructor(
    quotes: readonly PairQuote[],
    private readonly ageOf: (tick: LastTick) => QuoteAge,
  ) {
    this.pairs = new Map(quotes.map((one) => [pairOf(one.base, one.quote), one]));
    const currencies = quotes.flatMap(({ base, quote }) => [base, quote]).map(wholeCurrencyOf);
    this.vias = new Set([PIVOT_CURRENCY, ...currencies.sort()]);
  }

  /** The direct pair, else the inverse, else through USD, else through one other currency. */
  between(from: string, to: string): Rate | null {
    const wholes = [wholeCurrencyOf(from), wholeCurrencyOf(to)] as const;
    const rate = this.quoted(...wholes) ?? this.crossed(...wholes);
    return (
      rate && {
        times: rate.times.times(unitsPerWhole(to)),
        per: rate.per.times(unitsPerWhole(from)),
        age: rate.age,
      }
    );
  }

  private quoted(from: string, to: string): Rate | null {
    if (from === to) return { times: ONE, per: ONE, age: { stale: [] } };
    const direct = this.pairs.get(pairOf(from, to));
    const found = direct ?? this.pairs.get(pairOf(to, from));
    if (!found) return null;
    const { base, quote, tick } = found;
    const mid = decimal(tick.bid).plus(tick.ask).times('0.5').times(unitsPerWhole(base));
    const units = decimal(unitsPerWhole(quote));
    return { times: direct ? mid : units, per: direct ? units : mid, age: this.ageOf(tick) };
  }

  private crossed(from: string, to: string): Rate | null {
    for (const via of this.vias) {
      const first = this.quoted(from, via);
      const second = first && this.quoted(via, to);
      if (first && second) {
        return {
          times: first.times.times(second.times),
          per: first.per.times(second.per),
          age: mergeAges(first.age, second.age),
        };
      }
    }
    return null;
  }
}
