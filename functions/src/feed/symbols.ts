import { listDrops } from '@/domain/feed/dropped';
import { LIMITS } from '@/domain/limits';
import { marketIdOf, type Dropped, type MarketKey } from '@/domain/records/prices';
import type { Batch } from '@/domain/schemas/feed';
import { siftSymbols } from '@/domain/schemas/symbols';
import type { Commit } from '../database/Commit';
import { readUnpriced } from '../market/read';
import { holdHead, writeSymbols } from '../market/write';

/** Takes a batch's definitions, and gives those that it dropped. Null where they are too many. */
export async function applySymbols(
  commit: Commit,
  key: MarketKey,
  sent: Batch['symbols'],
): Promise<Dropped[] | null> {
  if (sent.length === 0) return [];
  const { sound, dropped } = siftSymbols(sent);
  const head = await holdHead(commit, key);
  const { symbols } = await readUnpriced(commit.unlocked, head);
  const names = new Set([...symbols.keys(), ...sound.map(({ symbol }) => symbol)]);
  if (names.size > LIMITS.symbols) return null;

  commit.put('marketHeads', marketIdOf(key), {
    ...head,
    symbols: await writeSymbols(commit, head, sound),
    dropped: listDrops(head.dropped, 'definitions', sound, dropped),
  });
  return dropped;
}
