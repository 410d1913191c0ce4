import type { Position } from '@/domain/records/history';
import { mustExist } from '@/domain/refusal';
import { cacheKey } from '@/lib/storage/cacheKey';
import { useRefreshMs } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { useCachedRead } from './useCachedRead';

/** An open position at the latest prices, valued again at the refresh interval. */
export function useValuedPosition(position: Position | null) {
  const { call } = useServices();
  const everyMs = useRefreshMs();

  async function fetchPage() {
    const { accountId: id, id: positionId } = mustExist(position);
    const { rows, missing, stale, asOf } = await call('valueAccount', { id, positionId });
    return { ...mustExist(rows[0]), missing, stale, valuedAt: asOf };
  }

  const { data, ...reading } = useCachedRead(
    { key: cacheKey.positionValue(position?.id ?? '', position?.volume ?? ''), fetchPage },
    { enabled: position !== null, everyMs },
  );
  const valued = data?.[0];
  return { ...reading, data: valued, basis: valued && { ...valued, asOf: valued.valuedAt } };
}
