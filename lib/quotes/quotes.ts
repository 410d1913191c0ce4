import { decimal, roundTo } from '@/domain/decimal';
import { ascending } from '@/domain/lists';
import type { Quote } from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { compact, wordsOf } from '@/domain/search/normalise';

/** A quote's prices at its symbol's digits. A point is one in the last of them. */
export function pricesOf({ bid, ask, high, low, digits }: Quote) {
  const shown = (price: string) => roundTo(decimal(price), digits);
  return {
    bid: shown(bid),
    ask: shown(ask),
    high: shown(high),
    low: shown(low),
    spreadPoints: decimal(shown(ask)).minus(shown(bid)).times(`1e${digits}`).toFixed(),
  };
}

/** In the order of their letters, so that `#AAPL` and `eurgbpi` stand where a dealer looks. */
export const indexSymbols = (specs: readonly Pick<SymbolSpec, 'symbol'>[]) =>
  specs
    .map(({ symbol }) => ({ symbol, letters: compact(symbol) }))
    .sort((a, b) => ascending(a.letters, b.letters) || ascending(a.symbol, b.symbol));

/** Favourites first. `eur/usd` finds EURUSD; punctuation counts only when nothing else is typed. */
export function listSymbols(
  index: ReturnType<typeof indexSymbols>,
  search: string,
  favourites: readonly string[],
): string[] {
  const words = wordsOf(search);
  const starred = new Set(favourites);
  const found = index
    .filter(({ symbol, letters }) =>
      words.length > 0
        ? words.every((word) => letters.includes(word))
        : symbol.includes(search.trim()),
    )
    .map(({ symbol }) => symbol);
  return [
    ...found.filter((name) => starred.has(name)),
    ...found.filter((name) => !starred.has(name)),
  ];
}
