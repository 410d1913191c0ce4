import type { InfiniteData } from '@tanstack/react-query';
import type { Account } from '@/domain/records/directory';
import type { PagedList } from '@/lib/lists/directory';
import { searchHeldRecords } from '@/lib/lists/heldRecords';
import type { CacheEntry } from '@/lib/storage/offlineCopy';
import { useCacheStore } from '@/stores/cache';
import { useIsOnline } from '../device/useConnection';
import { queryClient } from '../queries/queryClient';
import { useDirectoryList } from './useDirectoryList';

/** The cache keeps only a list's first page. The others are here until the app is closed. */
const pagesInMemory = () =>
  queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey: [key], state }) =>
      ((state.data as InfiniteData<unknown> | undefined)?.pages ?? []).map(
        (data): [string, CacheEntry] => [String(key), { data, savedAtMs: state.dataUpdatedAt }],
      ),
    );

/** All that the phone holds, while it is wanted. */
export function useHeldReads(isWanted: boolean) {
  const entries = useCacheStore((cache) => (isWanted ? cache.entries : null));
  return entries && [...pagesInMemory(), ...Object.entries(entries)];
}

/** Lists and searches the whole book or, while offline, all of it that is on the phone. */
export function useDirectorySearch<Name extends PagedList>(list: Name, search: string) {
  const isOnline = useIsOnline();
  const reading = useDirectoryList(list, undefined, search);
  const isAnswered = isOnline || (reading.data !== undefined && !reading.hasMore);
  const reads = useHeldReads(!isAnswered);
  if (!reads) return { ...reading, isPartial: false };

  const found = searchHeldRecords(list, reads, search);
  if (found.length === 0 && search === '') return { ...reading, isPartial: false };
  const data = found.map((entry) => entry.data);
  return {
    ...reading,
    data,
    basis: reading.basis && { accounts: data as Account[] },
    error: null,
    hasMore: false,
    copyFromMs: found.length > 0 ? Math.min(...found.map(({ savedAtMs }) => savedAtMs)) : null,
    isPartial: true,
  };
}
