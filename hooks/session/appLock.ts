import { z } from 'zod';
import { t } from '@/i18n';
import { readStored, STORAGE_KEYS, writeStored } from '@/lib/storage/stored';
import { useConnectionStore } from '@/stores/connection';
import { useLockStore } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';
import { useServices, type Services } from './useServices';

export const LOCK_AFTER_MINUTES = 3;

const settingSchema = z.object({ isEnabled: z.boolean() });

/** A kept session opens locked, since nobody knows how long the app was closed. */
export async function restoreLock({ phone, device }: Services): Promise<void> {
  const stored = await device.storage.getItem(STORAGE_KEYS.lock).catch(() => null);
  const isEnabled = readStored(stored, settingSchema)?.isEnabled ?? true;
  const isAvailable = await phone.canLock();
  useLockStore.setState({ isAvailable, isEnabled, isLocked: isAvailable && isEnabled });
}

export function watchAbsence({ phone }: Services): () => void {
  let leftAtMs = Date.now();
  return useConnectionStore.subscribe(({ inForeground }, before) => {
    if (inForeground === before.inForeground) return;
    if (!inForeground) {
      leftAtMs = Date.now();
      return;
    }
    const awayMs = Date.now() - leftAtMs;
    // A clock that was set back must not keep the app open.
    const wasLong = awayMs < 0 || awayMs >= LOCK_AFTER_MINUTES * 60_000;
    const { isAvailable, isEnabled } = useLockStore.getState();
    if (wasLong && isAvailable && isEnabled && useSessionStore.getState().phase !== 'signed-out')
      useLockStore.setState({ isLocked: true });
    // The passcode may have been set or removed meanwhile.
    void phone.canLock().then((canLock) =>
      useLockStore.setState(({ isLocked }) => ({
        isAvailable: canLock,
        isLocked: isLocked && canLock,
      })),
    );
  });
}

export function useAppLock() {
  const { phone, device } = useServices();
  return {
    ...useLockStore(),
    async unlock() {
      if (await phone.unlock(t('session.lock.prompt'))) useLockStore.setState({ isLocked: false });
    },
    async setEnabled(isEnabled: boolean) {
      await device.storage.setItem(STORAGE_KEYS.lock, writeStored({ isEnabled }));
      useLockStore.setState({ isEnabled });
    },
  };
}
