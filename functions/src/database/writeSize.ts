import type { DocumentData } from 'firebase-admin/firestore';
import type { CollectionName } from '@/domain/records/collections';
import type { Searchable } from '@/domain/records/directory';

/** A write counts with its whole document and the index entries that it changes. */
const USUAL_BYTES: Partial<Record<CollectionName, number>> = {
  logEvents: 6200,
  moneyTransactions: 10_500,
  positions: 5000,
  accounts: 5000,
  rosters: 20_000,
  settledRosters: 10_000,
};

/** A search token is in two indexes, each time with a path, an office and a name to sort by. */
export function estimatedBytes(
  path: string,
  write: { data?: DocumentData; increments?: DocumentData },
): number {
  const { searchTokens = [], sortKey = '' }: Partial<Searchable> = write.data ?? {};
  const { legs, closed }: Record<string, unknown> = write.increments ?? write.data ?? {};
  return (
    (USUAL_BYTES[path.slice(0, path.indexOf('/')) as CollectionName] ?? 3000) +
    [legs, closed].reduce<number>(
      (sum, text) => sum + (typeof text === 'string' ? text.length : 0),
      0,
    ) +
    2 * searchTokens.length * (160 + Buffer.byteLength(sortKey))
  );
}
