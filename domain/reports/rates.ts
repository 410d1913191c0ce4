import { z } from 'zod';
import { ascending, unique } from '../lists';
import type { Market } from '../valuation/Market';
import { quotient } from '../valuation/quotient';

export const RATE_CHOICES = ['closing', 'latest'] as const;
export type RateChoice = (typeof RATE_CHOICES)[number];

/** The markets of a range. That of a day which has not ended is the latest. */
export interface RangeMarkets {
  /** Values the positions that were open at its end. */
  prices: Market;
  /** Converts its flows and its closing figures. */
  rates: Market;
}

/** `rate` is one unit of `from` in `to`, at the close of `day` or, with none, the latest. */
const usedRate = z.object({
  from: z.string(),
  to: z.string(),
  rate: z.string(),
  day: z.string().nullable(),
});
type UsedRate = z.infer<typeof usedRate>;

/** A schema, because a cursor may carry it. */
export const ratesUsedSchema = z.object({
  ratesUsed: z.array(usedRate),
  /** The symbols that had no price yet, and whose first later close stood in. */
  laterCloses: z.array(z.string()),
});
export type RatesUsed = z.infer<typeof ratesUsedSchema>;

const RATE_DIGITS = 12;

export function joinRatesUsed(...parts: RatesUsed[]): RatesUsed {
  const rates = parts.flatMap(({ ratesUsed }) => ratesUsed);
  const keyOf = ({ day, from, to, rate }: UsedRate) => [day ?? 'latest', from, to, rate].join(' ');
  return {
    ratesUsed: [...new Map(rates.map((rate) => [keyOf(rate), rate]))]
      .sort(([a], [b]) => ascending(a, b))
      .map(([, rate]) => rate),
    laterCloses: unique(parts.flatMap(({ laterCloses }) => laterCloses)).sort(),
  };
}

/** What these markets have been asked for so far. */
export function ratesUsedIn(...markets: Market[]): RatesUsed {
  const ratesUsed = markets
    .flatMap(({ used }) => used.rates)
    .map(({ rate: { times, per }, ...pair }) => ({
      ...pair,
      rate: quotient(times, per).prec(RATE_DIGITS).toFixed(),
    }));
  return joinRatesUsed({ ratesUsed, laterCloses: markets.flatMap(({ used }) => used.laterCloses) });
}
