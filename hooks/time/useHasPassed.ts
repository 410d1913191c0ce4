import { useSyncExternalStore } from 'react';
import { useIsInView } from '../device/useConnection';

function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

const never = () => () => {};

/** Runs on a timer, since what has died sends nothing, and redraws only when the answer changes. */
export function useHasPassed(hasPassed: (nowMs: number) => boolean): boolean {
  return useSyncExternalStore(useIsInView() ? everySecond : never, () => hasPassed(Date.now()));
}
