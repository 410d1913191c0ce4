import { ascending } from '@/domain/lists';
import { UNSOURCED, type MarketHead, type MarketKey, type Price } from '@/domain/records/prices';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { definitionsFor, Market, type SourceMarket } from '@/domain/valuation/Market';
import type { Reader } from '../database/Reader';
import { pricePages, symbolTables } from './tables';

export type SymbolTable = Pick<ReadonlyMap<string, SymbolSpec>, 'get'>;

const hasSource = ({ source }: MarketHead) => Number(source !== UNSOURCED.source);

export const readMarketIds = async (reader: Reader): Promise<string[]> =>
  (await reader.get('meta', 'markets'))?.marketIds ?? [];

/** What has no source comes first, and then the source that began last. */
export async function readHeads(reader: Reader, choice: AccountTypeChoice): Promise<MarketHead[]> {
  return (await reader.getAll('marketHeads', await readMarketIds(reader)))
    .filter(({ accountType }) => choice !== 'live' || accountType === 'live')
    .sort((a, b) => hasSource(a) - hasSource(b) || ascending(b.since, a.since));
}

export async function readUnpriced(reader: Reader, head: MarketHead): Promise<SourceMarket<Price>> {
  const { source, accountType } = head;
  const symbols = head.symbols && (await symbolTables.read(reader, head, head.symbols.version));
  return { source, accountType, symbols: symbols ?? new Map(), prices: new Map() };
}

export async function readSource(reader: Reader, head: MarketHead): Promise<SourceMarket<Price>> {
  const versions = head.prices?.versions ?? [];
  const [unpriced, pages] = await Promise.all([
    readUnpriced(reader, head),
    Promise.all(versions.map((version, page) => pricePages.read(reader, head, version, page))),
  ]);
  return { ...unpriced, prices: new Map(pages.flatMap((page) => [...page])) };
}

/** The definitions that serve one source. It reads no price. */
export async function readSymbols(reader: Reader, key: MarketKey): Promise<SymbolTable> {
  const heads = await readHeads(reader, key.accountType);
  const sources = await Promise.all(heads.map((head) => readUnpriced(reader, head)));
  return { get: definitionsFor(key, sources) };
}

/** Use a reader that takes no locks. For live accounts alone, it reads no demo source's tables. */
export async function readMarket(
  reader: Reader,
  choice: AccountTypeChoice = 'all',
): Promise<Market> {
  const heads = await readHeads(reader, choice);
  const sources = await Promise.all(heads.map((head) => readSource(reader, head)));
  return new Market(sources, { nowMs: reader.nowMs });
}
