import { useState } from 'react';
import { PAGE_SIZE } from '@/domain/limits';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Selection } from '@/lib/lists/selection';
import type { ListReading } from '../queries/reading';
import { useLiveList } from './useLive';

/** A live list of any length. It doubles on scrolling, so that no row is read more than twice on average. */
export function useGrowingList<Name extends CollectionName>(
  selection: Selection<Name>,
): ListReading<Collections[Name]> {
  const [{ limit, shown }, grow] = useState<{ limit: number; shown?: Collections[Name][] }>({
    limit: PAGE_SIZE,
  });
  const { data, ...reading } = useLiveList({ ...selection, limit });
  const isFull = data?.length === limit;
  return {
    ...reading,
    data: data ?? shown,
    hasMore: data ? isFull : shown !== undefined,
    loadMore: () => isFull && grow({ limit: 2 * limit, shown: data }),
  };
}
