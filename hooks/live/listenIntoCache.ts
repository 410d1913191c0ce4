import { keepListening, type Subscribe } from '@/services/keepListening';
import { remember, useCacheStore } from '@/stores/cache';
import { createStallReporter } from '@/stores/connection';

/** Keeps a cache entry current, and gives the connection banner this listener's word. */
export function listenIntoCache<Data>(
  key: string,
  subscribe: Subscribe<Data>,
  whenDenied: Data,
  onData: (data: Data) => void,
): () => void {
  const { generation } = useCacheStore.getState();
  const reportStall = createStallReporter();
  let current: { data: Data } | null = null;

  const take = (data: Data) => {
    current = { data };
    remember(key, data, generation);
    onData(data);
  };
  // Data that never changed was still true until now, so the copy's age starts here.
  const stampAge = () => {
    if (current) remember(key, current.data, generation);
    current = null;
  };

  const stop = keepListening(subscribe, {
    onData: take,
    onDenied: () => take(whenDenied),
    onStalled(isStalled) {
      if (isStalled) stampAge();
      reportStall(isStalled);
    },
  });
  return () => {
    stop();
    stampAge();
  };
}
