import { unpackTable, type Price } from '@/domain/records/prices';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { Market } from '@/domain/valuation/Market';
import type { Reader } from '../database/Reader';

export const readSymbols = async (reader: Reader) =>
  unpackTable<SymbolSpec>(await reader.get('market', 'symbols'));

export const readPrices = async (reader: Reader) =>
  unpackTable<Price>(await reader.get('market', 'prices'));

export const bySymbol = <Row extends { symbol: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.symbol, row]));

export async function readMarket(reader: Reader): Promise<Market> {
  const [symbols, prices] = await Promise.all([readSymbols(reader), readPrices(reader)]);
  return new Market(symbols, prices, reader.nowMs);
}
