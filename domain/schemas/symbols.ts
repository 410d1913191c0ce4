import { z } from 'zod';
import * as field from './fields';

const { optional, plainDecimal, symbolName } = field;

/** Wider than ISO 4217, since symbols are also quoted in USDT and the like. */
const assetCode = z.string().regex(/^[A-Z0-9]{2,12}$/);

export const symbolSchema = z
  .object({
    symbol: symbolName,
    baseCurrency: optional(assetCode),
    quoteCurrency: assetCode,
    digits: z.int().min(0).max(12),
    contractSize: z.int().min(1).max(1e12),
    margin: z.enum(['forex', 'cfd']),
    maxLeverage: optional(z.int().min(1)),
  })
  .refine((spec) => spec.margin === 'cfd' || spec.baseCurrency !== null, {
    path: ['baseCurrency'],
    error: 'a forex symbol needs one',
  });
export type SymbolSpec = z.output<typeof symbolSchema>;

export const tickSchema = z.object({
  symbol: z.string().max(256),
  bid: plainDecimal,
  ask: plainDecimal,
  time: field.instant,
});
export type Tick = z.output<typeof tickSchema>;
