import { z } from 'zod';
import { decimal } from '../decimal';
import type { Dropped } from '../records/prices';
import * as field from './fields';

const { optional, plainDecimal } = field;

// The wrong shape refuses a whole batch. A bad value spoils only its own symbol or tick.

const figure = z.union([z.number(), z.string()]);

export const symbolSchema = z.object({
  symbol: z.string(),
  baseCurrency: z.string().nullish(),
  quoteCurrency: z.string(),
  digits: z.number(),
  contractSize: figure,
  margin: z.string(),
  maxLeverage: figure.nullish(),
  marginRate: figure.nullish(),
  marginPerLot: figure.nullish(),
});

export const tickSchema = z.object({
  symbol: z.string(),
  bid: z.string(),
  ask: z.string(),
  time: z.string(),
});

const PENCE_AND_CENTS = new Map(Object.entries({ GBp: 'GBX', ZAc: 'ZAC' }));

/** Wider than an account's currencies, since symbols are also quoted in pence and in coins. */
const assetCode = z
  .string()
  .overwrite((code) => PENCE_AND_CENTS.get(code) ?? code)
  .regex(/^[A-Z0-9]{2,12}$/);

const positive = figure
  .transform((sent) => (typeof sent === 'number' ? decimal(sent).toFixed() : sent))
  .pipe(plainDecimal.refine((text) => decimal(text).gt(0), field.problem('invalid')));

/** Positions store it as a number, which must keep every digit. */
const contractSize = positive
  .refine((text) => decimal(text).lte(1e12) && decimal(text).eq(Number(text)))
  .transform(Number);

const soundSymbol = z
  .object({
    symbol: field.symbolName,
    baseCurrency: optional(assetCode),
    quoteCurrency: assetCode,
    digits: z.int().min(0).max(12),
    contractSize,
    margin: z.enum(['forex', 'cfd']),
    maxLeverage: optional(positive.transform(Number)),
    marginRate: positive.nullish(),
    marginPerLot: positive.nullish(),
  })
  .refine((spec) => spec.margin === 'cfd' || spec.baseCurrency !== null, {
    path: ['baseCurrency'],
  });
export type SymbolSpec = z.output<typeof soundSymbol>;

const soundTick = z.object({
  symbol: z.string(),
  bid: plainDecimal,
  ask: plainDecimal,
  time: field.instant,
});
export type Tick = z.output<typeof soundTick>;

function sifterOf<Item>(schema: z.ZodType<Item>) {
  return (items: readonly { symbol: string }[]) => {
    const sound: Item[] = [];
    const dropped: Dropped[] = [];
    for (const item of items) {
      const parsed = schema.safeParse(item);
      if (parsed.success) sound.push(parsed.data);
      else {
        const name = String(parsed.error.issues[0]?.path[0]);
        dropped.push({ symbol: item.symbol, problem: 'invalid-value', field: name });
      }
    }
    return { sound, dropped };
  };
}

export const siftSymbols = sifterOf(soundSymbol);
export const siftTicks = sifterOf(soundTick);
