import { useIsFocused } from 'expo-router';
import { isOnline, useConnectionStore } from '@/stores/connection';
import { useLockStore } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';

export const useIsOnline = (): boolean => useConnectionStore(isOnline);

/** Nothing is ever queued, so whatever writes is disabled unless this holds. */
export function useCanWrite(): boolean {
  const isConfirmed = useSessionStore((session) => session.isConfirmed);
  return useIsOnline() && isConfirmed;
}

/** A screen reads only while someone can see it. */
export function useIsInView(): boolean {
  const inForeground = useConnectionStore((connection) => connection.inForeground);
  const isLocked = useLockStore((lock) => lock.isLocked);
  return useIsFocused() && inForeground && !isLocked;
}
