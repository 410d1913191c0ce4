import { randomBytes } from 'node:crypto';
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

    /** Gives the new version. If the commit fails, nothing ever asks for that one. */
    write(commit: Commit, { source, accountType }: MarketKey, rows: Rows, page?: number): string {
      const id = marketIdOf({ source, accountType }, page);
      const version = randomBytes(9).toString('base64');
      commit.put(collection, id, { source, accountType, version, ...format.pack(rows.values()) });
      commit.server.markets.set(`${collection}/${id}`, { version, rows });
      return version;
    },
  };
}

export const symbolTables = tablesIn('market', SYMBOL_TABLE);
export const pricePages = tablesIn('prices', PRICE_TABLE);
