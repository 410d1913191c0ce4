import { z } from 'zod';
import { decimal, type Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { unique } from '../lists';
import { Refusal } from '../refusal';
import { plainDecimal, problem, symbolName } from '../schemas/fields';
import type { Market } from '../valuation/Market';

export const shockPct = plainDecimal.refine(
  (pct) => decimal(pct).gt(-100) && decimal(pct).lte(LIMITS.shockPct),
  problem('price-move'),
);

export const shocksSchema = z
  .array(z.object({ symbol: symbolName, pct: shockPct }))
  .max(LIMITS.shocks, problem('too-long'))
  .refine(
    (shocks) => unique(shocks.map(({ symbol }) => symbol)).length === shocks.length,
    problem('taken'),
  );

/** A supposed move of a symbol's bid and ask, on every trading server. */
export type Shock = z.output<typeof shocksSchema>[number];

/** A misspelt symbol is refused, since it would pass for a move that harms nobody. */
export function shocked(market: Market, shocks: readonly Shock[]): Market {
  const missing = shocks.map(({ symbol }) => symbol).filter((symbol) => !market.quotes(symbol));
  if (missing.length > 0)
    throw new Refusal('invalid-input', { fields: { shocks: 'no-price' }, missing });
  const by = (pct: string) => (price: Decimal) => price.times(decimal(pct).plus(100)).times('0.01');
  return market.supposing(new Map(shocks.map(({ symbol, pct }) => [symbol, by(pct)])));
}
