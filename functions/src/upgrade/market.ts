import { marketIdOf, UNSOURCED, type Price } from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { instantOf } from '@/domain/time';
import { Commit } from '../database/Commit';
import { holdHead, writePrices, writeSymbols } from '../market/write';
import type { Server } from '../server';

async function takeOldTable<Row>(commit: Commit, id: 'symbols' | 'prices'): Promise<Row[]> {
  const table = await commit.get('market', id);
  commit.remove('market', id);
  return JSON.parse(table?.packed ?? '[]') as Row[];
}

/** Formats 1 and 2 had one table of symbols and one of prices, and kept no note of who sent what. */
export const upgradeMarket = (server: Server): Promise<void> =>
  Commit.run(server, async (commit) => {
    const [head, specs, prices] = await Promise.all([
      holdHead(commit, UNSOURCED),
      takeOldTable<SymbolSpec>(commit, 'symbols'),
      takeOldTable<Price>(commit, 'prices'),
    ]);
    if (specs.length === 0) return;
    const day = prices
      .map((price) => price.day)
      .sort()
      .at(-1);
    commit.put('marketHeads', marketIdOf(head), {
      ...head,
      since: instantOf(0),
      symbols: await writeSymbols(commit, head, specs),
      prices: day ? { versions: writePrices(commit, head, new Map(), prices), day } : null,
    });
  });
