import { cacheKey } from '@/lib/cacheKey';
import { useNow } from '../useNow';
import { useServices } from '../useServices';
import { useCachedRead } from './useCachedRead';

const RECHECK_MS = 5 * 60_000;

/** The brokerage's day and zone, and how far the phone's clock is off. Undefined until known. */
export function useServerClock() {
  const { call } = useServices();
  const fetchPage = async () => {
    const { now, today, timeZone } = await call('getServerTime', {});
    return { today, timeZone, offsetMs: Date.parse(now) - Date.now() };
  };
  return useCachedRead({ key: cacheKey.clock(), fetchPage }, { everyMs: RECHECK_MS }).data?.[0];
}

/** The server's time, ticking. Undefined until known: the phone's own clock may be wrong. */
export function useServerNow(everyMs: number): number | undefined {
  const clock = useServerClock();
  const nowMs = useNow(everyMs);
  return clock && nowMs + clock.offsetMs;
}
