import { create } from 'zustand';
import { hasExpired, newestFirst, type OfflineCopy } from '@/lib/storage/offlineCopy';

const MAX_ENTRIES = 300;

interface CacheState {
  ownerId: string | null;
  entries: OfflineCopy['entries'];
  /** Rises at each wipe, so that an answer asked for before it cannot land after it. */
  generation: number;
}

/** The last that the server said of everything shown. It is copied to the phone's storage. */
export const useCacheStore = create<CacheState>(() => ({
  ownerId: null,
  entries: {},
  generation: 0,
}));

export function remember(
  key: string,
  data: unknown,
  generation: number,
  savedAtMs = Date.now(),
): void {
  useCacheStore.setState((state) => {
    if (state.generation !== generation) return state;
    const entries = { ...state.entries, [key]: { data, savedAtMs } };
    return {
      entries:
        key in state.entries
          ? entries
          : Object.fromEntries(newestFirst(entries).slice(0, MAX_ENTRIES)),
    };
  });
}

export function forget(key: string): void {
  useCacheStore.setState(({ entries: { [key]: _forgotten, ...entries } }) => ({ entries }));
}

export function resetCache(ownerId: string | null, entries: CacheState['entries'] = {}): void {
  useCacheStore.setState(({ generation }) => ({ ownerId, entries, generation: generation + 1 }));
}

/** True after a week with no word from the server. */
export function isCacheAbandoned(nowMs: number): boolean {
  const entries = Object.values(useCacheStore.getState().entries);
  return entries.length > 0 && entries.every((entry) => hasExpired(entry, nowMs));
}
