import { unpackTable } from '@/domain/records/market';
import type { SymbolSpec } from '@/domain/schemas/feed';
import { isStale } from '@/domain/time';
import { useServerNow } from '../time/useServerClock';
import type { Reading } from '../queries/reading';
import { useIsOnline } from '../device/useConnection';
import { useLiveList, useLiveRecord } from './useLive';

export function useSymbols(): Reading<SymbolSpec[]> {
  const { data: table, ...reading } = useLiveRecord('market', 'symbols');
  return { ...reading, data: table === undefined ? undefined : unpackTable<SymbolSpec>(table) };
}

/** The trading servers whose heartbeat has stopped. Null where none has, or the phone cannot tell. */
export function useFeedOutage() {
  const { data: sources = [], isConfirmed } = useLiveList({ from: 'sources' });
  const nowMs = useServerNow(1000);
  const isOnline = useIsOnline();
  if (!isConfirmed || !isOnline || nowMs === undefined) return null;

  const silent = sources.filter(({ heartbeatAt }) => isStale(heartbeatAt, nowMs));
  if (silent.length === 0) return null;
  return {
    names: silent.map(({ name }) => name),
    isTotal: silent.length === sources.length,
    lastHeardMs: Math.max(...silent.map(({ heartbeatAt }) => Date.parse(heartbeatAt))),
    nowMs,
  };
}
