import { useSyncExternalStore } from 'react';
import { isStale, type Instant } from '@/domain/time';
import { useIsInView } from '../device/useConnection';

function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

const never = () => () => {};

/**
 * Runs on a timer, since a dead feed sends nothing, and redraws only when the answer changes.
 * `clockOffsetMs` is the server clock's.
 */
export function useIsStale(lastHeard: Instant, clockOffsetMs: number): boolean {
  return useSyncExternalStore(useIsInView() ? everySecond : never, () =>
    isStale(lastHeard, Date.now() + clockOffsetMs),
  );
}
