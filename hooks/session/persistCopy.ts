import { packCopy, unpackCopy } from '@/lib/storage/offlineCopy';
import { STORAGE_KEYS } from '@/lib/storage/stored';
import { isFormat1, upgradeCopy } from '@/lib/storage/upgradeCopy';
import type { Services } from '@/services';
import { resetCache, useCacheStore } from '@/stores/cache';
import { useConnectionStore } from '@/stores/connection';

const WRITE_EVERY_MS = 2000;

async function readCopy({ device: { storage, cipher } }: Services) {
  const stored = await storage.getItem(STORAGE_KEYS.copy).catch(() => null);
  if (stored === null) return null;
  return isFormat1(stored)
    ? upgradeCopy(unpackCopy(stored, Date.now()))
    : unpackCopy(await cipher.open(stored), Date.now());
}

/** `persistCopy` then replaces what was stored, so nothing plain or unreadable stays. */
export async function restoreCopy(services: Services): Promise<void> {
  const copy = await readCopy(services);
  resetCache(copy?.ownerId ?? null, copy?.entries);
}

/** Mirrors the cache to the phone: now and then as it fills, and at once when it is wiped or left. */
export function persistCopy({ device: { storage, cipher } }: Services): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTurn = 0;

  async function store() {
    const { ownerId, entries } = useCacheStore.getState();
    const turn = ++lastTurn;
    const isWiped = !ownerId || Object.keys(entries).length === 0;
    const sealed = isWiped ? null : await cipher.seal(packCopy({ ownerId, entries }));
    // A newer copy, or a wipe, came while this one was being sealed.
    if (turn !== lastTurn) return;
    const remove = () => storage.removeItem(STORAGE_KEYS.copy);
    // If it cannot be written, no copy is better than one that should have been replaced.
    await (sealed ? storage.setItem(STORAGE_KEYS.copy, sealed).catch(remove) : remove());
  }

  function write() {
    clearTimeout(timer);
    timer = undefined;
    store().catch(() => {});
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
