import type { CacheEntry } from '@/lib/storage/offlineCopy';
import type { Basis } from '@/lib/trust/doubts';
import { useCacheStore } from '@/stores/cache';

/** What every read and every listener gives a screen. */
export interface Reading<Data> {
  /** Undefined until there is something to show. */
  data: Data | undefined;
  error: Error | null;
  /** Set while `data` is a kept copy that may be out of date: when the server last confirmed it. */
  copyFromMs: number | null;
  /** Given where `data` holds figures. The trust line is drawn from it. */
  basis?: Basis;
  /** Absent on a listener, which keeps itself current. */
  refresh?: () => Promise<unknown>;
}

export interface ListReading<Row> extends Reading<Row[]> {
  hasMore?: boolean;
  loadMore?: () => void;
}

/** A copy this young is not marked in the moment that it takes to confirm it. */
export const UNMARKED_COPY_MS = 60_000;

/** Figures that should renew themselves are old after missing this many refreshes. */
export const MISSED_REFRESHES = 2;

export const useCacheEntry = <Data>(key: string) =>
  useCacheStore((cache) => cache.entries[key]) as CacheEntry<Data> | undefined;

export const readingOf = <Data>(data: Data): Reading<Data> => ({
  data,
  error: null,
  copyFromMs: null,
});
