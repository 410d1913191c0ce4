import { useInfiniteQuery } from '@tanstack/react-query';
import { backoffMs } from '@/lib/async/backoff';
import { isRefused } from '@/lib/labels/failures';
import { mustExist, Refusal } from '@/domain/refusal';
import { forget, remember, useCacheStore } from '@/stores/cache';
import { useConnectionStore } from '@/stores/connection';
import { MISSED_REFRESHES, UNMARKED_COPY_MS, useCacheEntry, type ListReading } from './reading';
import { useIsInView, useIsOnline } from '../device/useConnection';
import { useHasPassed } from '../time/useHasPassed';

export interface ReadOptions {
  enabled?: boolean;
  /** Reads again this often while in view. */
  everyMs?: number;
  /** History never changes, so it is not read again on coming back into view. */
  isFinal?: boolean;
}

interface Source<Page, Cursor> {
  key: string;
  fetchPage: (cursor: Cursor | null) => Promise<Page>;
  nextOf?: (page: Page) => Cursor | undefined;
}

interface CachedReading<Page> extends Required<Omit<ListReading<Page>, 'basis'>> {
  /** The server has given these pages since the screen came into view, and no newer are awaited. */
  isConfirmed: boolean;
  /** The first page, once that is so. It fails as the read does. */
  confirm: () => Promise<Page>;
}

const STILL_UNANSWERED = new Error('The server has not answered yet.');

const isWithdrawn = (error: unknown) => isRefused(error, 'not-allowed', 'not-found');

/** The one cached read. Its data is the pages loaded so far; the first is kept for offline use. */
export function useCachedRead<Page, Cursor = never>(
  { key, fetchPage, nextOf }: Source<Page, Cursor>,
  { enabled = true, everyMs, isFinal = false }: ReadOptions = {},
): CachedReading<Page> {
  const generation = useCacheStore((cache) => cache.generation);
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const isActive = useIsInView() && enabled && hasNetwork;
  const isOnline = useIsOnline();
  const copy = useCacheEntry<Page>(key);

  const query = useInfiniteQuery({
    queryKey: [key, generation],
    enabled: isActive,
    staleTime: isFinal ? Infinity : 0,
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page) => nextOf?.(page),
    refetchInterval: ({ state }) =>
      everyMs ??
      (state.error && !(state.error instanceof Refusal)
        ? backoffMs(state.errorUpdateCount)
        : false),
    // Taking the signal drops a read whose screen has closed, or the next visit would get its answer.
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam as Cursor | null).then(
        (page) => {
          if (pageParam === null && !signal.aborted) remember(key, page, generation);
          return page;
        },
        (error: Error) => {
          if (isWithdrawn(error)) forget(key);
          return Promise.reject(error);
        },
      ),
  });

  // TanStack clears the error at each new try, which would flicker between failed and loading.
  const hasFailed = query.errorUpdatedAt > query.dataUpdatedAt;
  const error = query.error ?? (hasFailed ? STILL_UNANSWERED : null);
  const pages =
    !enabled || isWithdrawn(query.error) ? undefined : (query.data?.pages ?? (copy && [copy.data]));
  const confirmedAtMs = copy?.savedAtMs ?? query.dataUpdatedAt;
  const oldAtMs = confirmedAtMs + (everyMs ? MISSED_REFRESHES * everyMs : UNMARKED_COPY_MS);
  const isAwaited = pages !== undefined && query.isFetching && !query.isFetchingNextPage;
  const isCatchingUp = useHasPassed((nowMs) => isAwaited && nowMs > oldAtMs);
  const isCopy = !isOnline || isCatchingUp || (hasFailed && !query.isFetchNextPageError);
  const isConfirmed = query.data !== undefined && !isAwaited && !isCopy;
  const last = pages?.at(-1);
  return {
    data: pages,
    error,
    copyFromMs: pages && isCopy ? confirmedAtMs : null,
    refresh: async () => isActive && query.refetch(),
    isConfirmed,
    async confirm() {
      const { data } = isConfirmed
        ? query
        : await query.refetch({ cancelRefetch: false, throwOnError: true });
      return mustExist(data?.pages[0]);
    },
    hasMore: last !== undefined && nextOf?.(last) !== undefined,
    loadMore() {
      if (isActive && query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
