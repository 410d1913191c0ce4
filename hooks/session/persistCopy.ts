import { packCopy, unpackCopy } from '@/lib/storage/offlineCopy';
import { STORAGE_KEYS } from '@/lib/storage/stored';
import type { Services } from '@/services';
import { resetCache, useCacheStore } from '@/stores/cache';
import { useConnectionStore } from '@/stores/connection';

const WRITE_EVERY_MS = 2000;

export async function restoreCopy({ device }: Services): Promise<void> {
  const copy = unpackCopy(
    await device.storage.getItem(STORAGE_KEYS.copy).catch(() => null),
    Date.now(),
  );
  resetCache(copy?.ownerId ?? null, copy?.entries);
}

/** Mirrors the cache to the phone: now and then as it fills, and at once when it is wiped or left. */
export function persistCopy({ device: { storage } }: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function write() {
    clearTimeout(timer);
    timer = undefined;
    const { ownerId, entries } = useCacheStore.getState();
    const remove = () => storage.removeItem(STORAGE_KEYS.copy);
    // If it cannot be written, no copy is better than one that should have been replaced.
    const written = ownerId
      ? storage.setItem(STORAGE_KEYS.copy, packCopy({ ownerId, entries })).catch(remove)
      : remove();
    written.catch(() => {});
  }

  const unsubscribe = useCacheStore.subscribe((cache, before) => {
    const { inForeground, hasNetwork } = useConnectionStore.getState();
    if (cache.generation !== before.generation || !inForeground || !hasNetwork) write();
    else timer ??= setTimeout(write, WRITE_EVERY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
