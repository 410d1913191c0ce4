import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { CollectionName, Collections } from '@/domain/records/collections';
import { cacheKey } from '@/lib/storage/cacheKey';
import { withinOffices, type Selection } from '@/lib/lists/selection';
import type { Subscribe } from '@/services/keepListening';
import { useCacheStore } from '@/stores/cache';
import { useConnectionStore } from '@/stores/connection';
import { UNMARKED_COPY_MS, useCacheEntry, type Reading } from '../queries/reading';
import { useDealer } from '../session/useDealer';
import { useIsInView, useIsOnline } from '../device/useConnection';
import { useNow } from '../time/useNow';
import { useServices } from '../session/useServices';
import { listenIntoCache } from './listenIntoCache';

export interface LiveReading<Data> extends Reading<Data> {
  /** The server has answered this very subscription, so `data` is not from the cache. */
  isConfirmed: boolean;
}

function useLive<Data>(
  key: string | null,
  subscribe: () => Subscribe<Data>,
  whenDenied: Data,
): LiveReading<Data> {
  const generation = useCacheStore((cache) => cache.generation);
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const isActive = useIsInView() && hasNetwork;
  const isOnline = useIsOnline();
  const nowMs = useNow(UNMARKED_COPY_MS);
  const entry = useCacheEntry<Data>(key ?? '');
  const [answer, setAnswer] = useState<{ key: string; error: Error | null } | null>(null);

  const listen = useLatestCallback((to: string) => {
    const confirmed = { key: to, error: null };
    const onError = (error: Error) => setAnswer({ key: to, error });
    return listenIntoCache(to, subscribe(), whenDenied, () => setAnswer(confirmed), onError);
  });
  useEffect(() => {
    if (!isActive || key === null) return;
    const stop = listen(key);
    return () => {
      stop();
      setAnswer(null);
    };
  }, [key, isActive, generation, listen]);

  const error = answer?.key === key ? answer.error : null;
  const isConfirmed = answer?.key === key && !error;
  const isCopy =
    entry &&
    (!isOnline || error !== null || (!isConfirmed && nowMs - entry.savedAtMs > UNMARKED_COPY_MS));
  return {
    data: entry?.data,
    error,
    copyFromMs: isCopy ? entry.savedAtMs : null,
    isConfirmed,
  };
}

/** One document, live while in view. Its data is null where it is gone or not this dealer's. */
export function useLiveRecord<Name extends CollectionName>(
  from: Name,
  id: string | null | undefined,
) {
  const { database } = useServices();
  // An id can come from a link, and a slash would make it another path.
  const safeId = id?.replace(/\//g, '%2F') ?? '';
  return useLive<Collections[Name] | null>(
    id ? cacheKey.record(from, safeId) : null,
    () => database.watchRecord(from, safeId),
    null,
  );
}

/** A query, live while in view, within the dealer's offices. */
export function useLiveList<Name extends CollectionName>(
  selection: Selection<Name>,
  { enabled = true } = {},
) {
  const { database } = useServices();
  const scoped = withinOffices(selection, useDealer());
  return useLive<Collections[Name][]>(
    enabled ? cacheKey.live(scoped) : null,
    () => database.watchList(scoped),
    [],
  );
}
