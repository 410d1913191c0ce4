import { keepListening, type Listener, type Subscribe } from '@/services/keepListening';
import { remember, useCacheStore } from '@/stores/cache';
import { createTroubleReporter, isOnline, useConnectionStore } from '@/stores/connection';

/** Keeps a cache entry current, and gives the connection banner this listener's word. */
export function listenIntoCache<Data>(
  key: string,
  subscribe: Subscribe<Data>,
  whenDenied: Data,
  onData: (data: Data) => void,
  onError?: Listener<Data>['onError'],
): () => void {
  const { generation } = useCacheStore.getState();
  const reportTrouble = createTroubleReporter();
  let current: { data: Data; atMs: number } | null = null;

  const take = (data: Data) => {
    current = { data, atMs: Date.now() };
    remember(key, data, generation);
    onData(data);
  };
  // Data that never changed was true for as long as the connection was known to be alive.
  const stampAge = () => {
    const connection = useConnectionStore.getState();
    const aliveAtMs = isOnline(connection) ? Date.now() : connection.heardAtMs;
    if (current) remember(key, current.data, generation, Math.max(current.atMs, aliveAtMs));
  };

  const unsubscribe = useConnectionStore.subscribe((now, before) => {
    if (isOnline(before) && !isOnline(now)) stampAge();
  });
  const stop = keepListening(subscribe, {
    onData: take,
    onDenied: () => take(whenDenied),
    onError,
    onTrouble(trouble) {
      reportTrouble(trouble);
      if (!trouble) return;
      stampAge();
      current = null;
    },
  });
  return () => {
    stampAge();
    unsubscribe();
    stop();
  };
}
