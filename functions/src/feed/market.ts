import { isDeepStrictEqual } from 'node:util';
import { foldTicks, quoteOf } from '@/domain/feed/ticks';
import { LIMITS } from '@/domain/limits';
import { quoteIdOf } from '@/domain/records/prices';
import { mustExist } from '@/domain/refusal';
import type { SymbolSpec, Tick } from '@/domain/schemas/symbols';
import { bySymbol, readPrices, readSymbols } from '../market/read';
import type { Commit } from '../database/Commit';

export type SymbolTable = ReadonlyMap<string, SymbolSpec>;

const packTable = (rows: ReadonlyMap<string, unknown>) => ({
  packed: JSON.stringify([...rows.values()]),
});

/** The table as it now stands, or null where it would hold too many. */
export async function applySymbols(
  commit: Commit,
  specs: SymbolSpec[],
): Promise<SymbolTable | null> {
  const symbols = bySymbol(await readSymbols(specs.length > 0 ? commit : commit.unlocked));
  const changed = specs.filter((spec) => !isDeepStrictEqual(spec, symbols.get(spec.symbol)));
  for (const spec of changed) symbols.set(spec.symbol, spec);
  if (symbols.size > LIMITS.symbols) return null;
  if (changed.length > 0) commit.put('market', 'symbols', packTable(symbols));
  return symbols;
}

/** Writes each symbol's quote once, and counts the ticks that were dropped. */
export async function applyTicks(
  commit: Commit,
  ticks: Tick[],
  symbols: SymbolTable,
): Promise<number> {
  if (ticks.length === 0) return 0;
  const prices = bySymbol(await readPrices(commit));
  const isKnown = (symbol: string) => symbols.has(symbol);
  const { moves, dropped } = foldTicks(ticks, {
    prices,
    isKnown,
    now: commit.now,
    dayOf: commit.server.dayOf,
  });

  const writes = moves.map(async ({ price, closes, startsDay }) => {
    const id = quoteIdOf(price.symbol);
    prices.set(price.symbol, price);
    commit.put('quotes', id, quoteOf(price, mustExist(symbols.get(price.symbol)).digits));
    if (!startsDay && Object.keys(closes).length === 0) return;
    const earlier = startsDay ? undefined : await commit.get('quoteCloses', id);
    commit.put('quoteCloses', id, { day: price.day, closes: { ...earlier?.closes, ...closes } });
  });
  await Promise.all(writes);
  if (moves.length > 0) commit.put('market', 'prices', packTable(prices));
  return dropped;
}
