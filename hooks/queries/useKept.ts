import type { Found } from '@/domain/search/found';
import type { DirectoryList } from '@/lib/lists/directory';
import { cacheKey } from '@/lib/storage/cacheKey';
import { remember, useCacheStore } from '@/stores/cache';
import { useCacheEntry } from './reading';

interface Kept {
  recentRecords: Found[];
  directoryList: DirectoryList;
}

/** Where the dealer has been. It is part of the offline copy, so it outlasts a restart but no sign-out. */
export function useKept<Name extends keyof Kept>(name: Name) {
  const key = cacheKey.kept(name);
  const generation = useCacheStore((cache) => cache.generation);
  const keep = (value: Kept[Name]) => remember(key, value, generation);
  return [useCacheEntry<Kept[Name]>(key)?.data, keep] as const;
}
