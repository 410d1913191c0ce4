import { createHash } from 'node:crypto';
import {
  marketIdOf,
  PRICE_TABLE,
  SYMBOL_TABLE,
  type MarketKey,
  type TableFormat,
} from '@/domain/records/prices';
import type { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';

/** The symbol tables and pages of prices that a warm function has unpacked, by path. */
export type MarketCache = Map<string, { version?: string; rows: ReadonlyMap<string, unknown> }>;

function tablesIn<Row>(collection: 'market' | 'prices', format: TableFormat<Row>) {
  type Rows = ReadonlyMap<string, Row>;
  return {
    async read(reader: Reader, key: MarketKey, version: string, page?: number): Promise<Rows> {
      const id = marketIdOf(key, page);
      const known = reader.server.markets.get(`${collection}/${id}`);
      if (known?.version === version) return known.rows as Rows;
      const table = await reader.get(collection, id);
      const rows = format.unpack(table);
      reader.server.markets.set(`${collection}/${id}`, { version: table?.version, rows });
      return rows;
    },

    /** Gives the new version. That is a digest, so the cache stays true if the commit fails. */
    write(commit: Commit, { source, accountType }: MarketKey, rows: Rows, page?: number): string {
      const id = marketIdOf({ source, accountType }, page);
      const { packed } = format.pack(rows.values());
      const version = createHash('sha256').update(packed).digest('base64').slice(0, 16);
      commit.put(collection, id, { source, accountType, version, packed });
      commit.server.markets.set(`${collection}/${id}`, { version, rows });
      return version;
    },
  };
}

export const symbolTables = tablesIn('market', SYMBOL_TABLE);
export const pricePages = tablesIn('prices', PRICE_TABLE);
