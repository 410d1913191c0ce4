import { timeLabelsOf, type BrokerageClock, type TimeLabels } from '@/lib/labels/times';
import { cacheKey } from '@/lib/storage/cacheKey';
import { useCacheEntry } from '../queries/reading';

const KEY = cacheKey.clock();

/** The only way to word an instant. It asks the server nothing: the desk keeps the clock current. */
export function useTimeLabels(): TimeLabels {
  return timeLabelsOf(useCacheEntry<BrokerageClock>(KEY)?.data);
}
