import { timeLabelsOf, type BrokerageClock, type TimeLabels } from '@/lib/labels/times';
import { cacheKey } from '@/lib/storage/cacheKey';
import { useCacheEntry } from '../queries/reading';

const KEY = cacheKey.clock();

/** The clock as it was last read. It asks the server nothing: the desk keeps it current. */
export const useKnownClock = () => useCacheEntry<BrokerageClock>(KEY)?.data;

/** The only way to word an instant. */
export function useTimeLabels(): TimeLabels {
  return timeLabelsOf(useKnownClock());
}
