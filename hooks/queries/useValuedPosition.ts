import type { Position } from '@/domain/records/history';
import { unpackTable, type Price } from '@/domain/records/prices';
import { mustExist } from '@/domain/refusal';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { instantOf } from '@/domain/time';
import { floatingPlOf } from '@/domain/valuation/floating';
import { legOf } from '@/domain/valuation/legs';
import { Market } from '@/domain/valuation/Market';
import { valuePosition } from '@/domain/valuation/position';
import { cacheKey } from '@/lib/storage/cacheKey';
import { useRefreshMs } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { useCachedRead } from './useCachedRead';
import { useServerClock } from '../time/useServerClock';

/** An open position at the latest prices, valued again at the refresh interval. */
export function useValuedPosition(position: Position | null) {
  const { database } = useServices();
  const everyMs = useRefreshMs();
  const clock = useServerClock();

  async function read<Row>(id: 'symbols' | 'prices') {
    const [table] = await database.fetch({ from: 'market', where: { id } });
    return unpackTable<Row>(table);
  }

  async function fetchPage() {
    const open = mustExist(position);
    const [symbols, prices] = await Promise.all([
      read<SymbolSpec>('symbols'),
      read<Price>('prices'),
    ]);
    const nowMs = Date.now() + (clock?.offsetMs ?? 0);
    const market = new Market(symbols, prices, nowMs);
    const { missing, stale } = floatingPlOf([legOf(open)], open.currency, market);
    return { ...valuePosition(open, market), missing, stale, valuedAt: instantOf(nowMs) };
  }

  const { data, ...reading } = useCachedRead(
    { key: cacheKey.positionValue(position?.id ?? '', position?.volume ?? ''), fetchPage },
    { enabled: position !== null && clock !== undefined, everyMs },
  );
  const valued = data?.[0];
  return { ...reading, data: valued, basis: valued && { ...valued, asOf: valued.valuedAt } };
}
