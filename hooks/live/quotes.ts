import { useEffect } from 'react';
import { quoteIdOf, type Quote } from '@/domain/records/prices';
import { cacheKey } from '@/lib/storage/cacheKey';
import type { OfflineCopy } from '@/lib/storage/offlineCopy';
import { keepListening, type Subscribe } from '@/services/keepListening';
import { remember, useCacheStore } from '@/stores/cache';
import { createTroubleReporter, useConnectionStore } from '@/stores/connection';
import { useIsInView } from '../device/useConnection';
import { useServices } from '../session/useServices';

const KEY = cacheKey.quotes();
const MOST_KEPT = 500;

/**
 * The quotes seen lately, last heard first. They share one cache entry, or a scroll through the
 * symbols would push everything else out of the offline copy.
 */
type Board = { symbol: string; quote: Quote | null }[];

const boardOf = (entries: OfflineCopy['entries']) => (entries[KEY]?.data ?? []) as Board;

function listenIntoBoard(symbol: string, subscribe: Subscribe<Quote | null>, generation: number) {
  const onData = (quote: Quote | null) => {
    const others = boardOf(useCacheStore.getState().entries).filter((row) => row.symbol !== symbol);
    remember(KEY, [{ symbol, quote }, ...others].slice(0, MOST_KEPT), generation);
  };
  return keepListening(subscribe, {
    onData,
    onDenied: () => onData(null),
    onTrouble: createTroubleReporter(),
  });
}

/** Keeps one symbol's quote current while the screen is in view. */
export function useQuoteListener(symbol: string): void {
  const { database } = useServices();
  const generation = useCacheStore((cache) => cache.generation);
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const isActive = useIsInView() && hasNetwork;
  useEffect(() => {
    if (!isActive) return;
    return listenIntoBoard(symbol, database.watchRecord('quotes', quoteIdOf(symbol)), generation);
  }, [database, symbol, isActive, generation]);
}

/** The last quote heard: null where the symbol has no price yet, undefined where none was heard. */
export const useQuote = (symbol: string) =>
  useCacheStore(({ entries }) => boardOf(entries).find((row) => row.symbol === symbol)?.quote);
