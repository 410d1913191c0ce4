import { groupBy } from '@/domain/lists';
import { SYMBOL_TABLE, UNSOURCED, type MarketTable } from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import type { Reading } from '../queries/reading';
import { useLiveList } from './useLive';

const rankOf = ({ source, accountType }: MarketTable) =>
  source === UNSOURCED.source ? 2 : Number(accountType === 'demo');

/** Each symbol once, as a live source defines it if any does. */
function symbolsIn(tables: MarketTable[]): SymbolSpec[] {
  const specs = [...tables]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .flatMap((table) => [...SYMBOL_TABLE.unpack(table).values()]);
  return [...groupBy(specs, ({ symbol }) => symbol).values()].map(([first]) => first);
}

export function useSymbols(): Reading<SymbolSpec[]> {
  const { data: tables, ...reading } = useLiveList({ from: 'market' });
  return { ...reading, data: tables && symbolsIn(tables), basis: { isMarket: true } };
}
