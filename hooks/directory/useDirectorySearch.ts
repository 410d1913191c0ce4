import type { Collections } from '@/domain/records/collections';
import { searchQueryOf } from '@/domain/search/query';
import { searchable, searchableClient } from '@/domain/search/tokens';
import { inDirectoryOrder, type PagedList } from '@/lib/lists/directory';
import { usePagedList } from '../queries/usePagedList';
import { useIsOnline } from '../device/useConnection';
import { useDirectoryList } from './useDirectoryList';

/** The offline copy holds no search tokens, since they spell out ID numbers. */
function tokensOf(record: Collections[PagedList]) {
  if ('firstName' in record) return searchableClient(record, record.accounts);
  if ('name' in record) return searchable(record.name);
  return searchable(record.clientName, [String(record.number), record.login ?? '']);
}

/** Searches the whole book or, while offline, the rows of it that are on the phone. */
export function useDirectorySearch<Name extends PagedList>(list: Name, search: string) {
  const isOnline = useIsOnline();
  const reading = useDirectoryList(list, undefined, search);
  const query = isOnline || reading.data ? null : searchQueryOf(search);
  const copy = usePagedList(inDirectoryOrder(list), { enabled: query !== null });
  const found = copy.data?.filter((record) => query?.matches(tokensOf(record)));

  // To find nothing in a part of the book is no answer.
  return found?.length
    ? { ...copy, data: found, isPartial: copy.hasMore }
    : { ...reading, isPartial: false };
}
