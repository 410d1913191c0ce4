import { chunk, unique } from '@/domain/lists';
import {
  marketIdOf,
  SYMBOL_TABLE,
  type MarketHead,
  type MarketKey,
  type Price,
} from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { shiftDay } from '@/domain/time';
import type { Commit } from '../database/Commit';
import { readMarketIds, readUnpriced } from './read';
import { pricePages, symbolTables } from './tables';

/** Most sources have one page. One with thousands of symbols rewrites only the pages that ticked. */
const PRICES_PER_PAGE = 300;

const withRows = <Row extends { symbol: string }>(table: ReadonlyMap<string, Row>, rows: Row[]) =>
  new Map([...table, ...rows.map((row) => [row.symbol, row] as const)]);

/** Holding a source's head keeps all its tables still, so those are read with no lock. */
export async function holdHead(
  commit: Commit,
  { source, accountType }: MarketKey,
): Promise<MarketHead> {
  const id = marketIdOf({ source, accountType });
  const stored = await commit.get('marketHeads', id);
  if (stored) return stored;
  commit.put('meta', 'markets', { marketIds: unique([...(await readMarketIds(commit)), id]) });
  return { source, accountType, since: commit.now, symbols: null, prices: null, dropped: [] };
}

/** Adds definitions to a source's table, and gives what its head must then say. */
export async function writeSymbols(
  commit: Commit,
  head: MarketHead,
  specs: SymbolSpec[],
): Promise<MarketHead['symbols']> {
  const { symbols } = await readUnpriced(commit.unlocked, head);
  const before = SYMBOL_TABLE.pack(symbols.values());
  const after = withRows(symbols, specs);
  if (SYMBOL_TABLE.pack(after.values()).packed === before.packed) return head.symbols;

  const day = commit.today;
  if (head.symbols && head.symbols.day < day)
    commit.put('pastSymbols', marketIdOf(head, shiftDay(day, -1)), before);
  return { version: symbolTables.write(commit, head, after), day };
}

/** Writes the pages that these prices are on, and gives the versions of all pages. */
export function writePrices(
  commit: Commit,
  head: MarketHead,
  stored: ReadonlyMap<string, Price>,
  moved: Price[],
): string[] {
  return chunk([...withRows(stored, moved)], PRICES_PER_PAGE).map((rows, page) => {
    const version = head.prices?.versions[page];
    return version && rows.every(([symbol, price]) => stored.get(symbol) === price)
      ? version
      : pricePages.write(commit, head, new Map(rows), page);
  });
}
