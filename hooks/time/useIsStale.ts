import { isStale, type Instant } from '@/domain/time';
import { useHasPassed } from './useHasPassed';

/** `clockOffsetMs` is the server clock's. */
export function useIsStale(lastHeard: Instant, clockOffsetMs: number): boolean {
  return useHasPassed((nowMs) => isStale(lastHeard, nowMs + clockOffsetMs));
}
