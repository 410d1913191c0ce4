import { cacheKey } from '@/lib/storage/cacheKey';
import { useNow } from './useNow';
import { useServices } from '../session/useServices';
import { useCachedRead } from '../queries/useCachedRead';

const RECHECK_MS = 5 * 60_000;
const SLOW_ANSWER_MS = 5000;

/** The brokerage's day and zone, and how far the phone's clock is off. Undefined until known. */
export function useServerClock() {
  const { call } = useServices();
  const measure = async () => {
    const { now, ...calendar } = await call('getServerTime', {});
    return { ...calendar, offsetMs: Date.parse(now) - Date.now() };
  };
  // An answer that was held up, as by the app's sleep, would make old prices look fresh.
  const fetchPage = async () => {
    const askedAtMs = Date.now();
    const clock = await measure();
    return Date.now() - askedAtMs > SLOW_ANSWER_MS ? measure() : clock;
  };
  return useCachedRead({ key: cacheKey.clock(), fetchPage }, { everyMs: RECHECK_MS }).data?.[0];
}

/** The server's time, ticking. Undefined until known: the phone's own clock may be wrong. */
export function useServerNow(everyMs: number): number | undefined {
  const clock = useServerClock();
  const nowMs = useNow(everyMs);
  return clock && nowMs + clock.offsetMs;
}
