import { unpackTable } from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import type { Reading } from '../queries/reading';
import { useLiveRecord } from './useLive';

export function useSymbols(): Reading<SymbolSpec[]> {
  const { data: table, ...reading } = useLiveRecord('market', 'symbols');
  return {
    ...reading,
    data: table === undefined ? undefined : unpackTable<SymbolSpec>(table),
    basis: { accountType: 'all' },
  };
}
