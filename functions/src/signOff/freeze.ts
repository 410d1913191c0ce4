import { createHash } from 'node:crypto';
import { CLOSE_TABLE, SYMBOL_TABLE, type PackedTable } from '@/domain/records/prices';
import type { FrozenSource } from '@/domain/records/signOffs';
import type { Day } from '@/domain/time';
import { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { readClosingSources } from '../market/pastDays';

/**
 * Copies the market of each day, which a late tick could otherwise still change. A table's id is its
 * digest, so days and offices share equal ones, and a copy that nothing points to does no harm.
 */
export async function freezeMarkets(reader: Reader, days: readonly Day[]) {
  const written = new Set<string>();
  async function freeze(table: PackedTable): Promise<string> {
    const id = createHash('sha256').update(table.packed).digest('hex').slice(0, 32);
    if (written.has(id)) return id;
    written.add(id);
    await Commit.run(reader.server, async (commit) => commit.put('frozenTables', id, table));
    return id;
  }

  const frozen: { lastDay: Day; sources: FrozenSource[] }[] = [];
  for (const lastDay of days) {
    const copies = (await readClosingSources(reader, lastDay)).map(async (market) => {
      const [symbolsId, pricesId] = await Promise.all([
        freeze(SYMBOL_TABLE.pack(market.symbols.values())),
        freeze(CLOSE_TABLE.pack(market.prices.values())),
      ]);
      return { source: market.source, accountType: market.accountType, symbolsId, pricesId };
    });
    frozen.push({ lastDay, sources: await Promise.all(copies) });
  }
  return frozen;
}
