import { ascending, isPresent } from '@/domain/lists';
import type { Collections } from '@/domain/records/collections';
import type { Searchable } from '@/domain/records/directory';
import { searchQueryOf } from '@/domain/search/query';
import { searchable, searchableAlone, searchableClient } from '@/domain/search/tokens';
import { subjectOfKey } from '../storage/cacheKey';
import type { CacheEntry } from '../storage/offlineCopy';
import type { PagedList } from './directory';

/** The offline copy holds no search tokens, since they spell out ID numbers. */
function tokensOf(record: Collections[PagedList]): Searchable {
  if (record.searchTokens.length > 0) return record;
  if ('firstName' in record) return searchableClient(record, record.accounts);
  if ('name' in record) return searchable(record.name);
  return searchableAlone(record);
}

/** Searches whatever was read of one kind of record, alone or in any list. Its newest copy counts. */
export function searchHeldRecords<Name extends PagedList>(
  list: Name,
  reads: [key: string, entry: CacheEntry][],
  search: string,
): CacheEntry<Collections[Name]>[] {
  type Row = Collections[Name];
  const held = new Map<string, CacheEntry<Row> | null>();
  const oldestFirst = [...reads].sort(([, a], [, b]) => a.savedAtMs - b.savedAtMs);
  for (const [key, { data, savedAtMs }] of oldestFirst) {
    const { from, id } = subjectOfKey(key);
    if (from !== list) continue;
    if (id !== undefined) held.set(id, data ? { data: data as Row, savedAtMs } : null);
    else {
      const rows = Array.isArray(data) ? (data as Row[]) : (data as { rows: Row[] }).rows;
      for (const row of rows) held.set(row.id, { data: row, savedAtMs });
    }
  }

  const query = searchQueryOf(search);
  return [...held.values()]
    .filter(isPresent)
    .filter(({ data }) => query?.matches(tokensOf(data)) ?? true)
    .sort((a, b) => ascending(a.data.sortKey, b.data.sortKey));
}
