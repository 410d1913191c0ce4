import { useLocalSearchParams } from 'expo-router';

/** A symbol's name as part of a link. The router decodes more than once, so `%` travels as `~1`. */
export const symbolSegment = (symbol: string): string =>
  encodeURIComponent(symbol.replace(/~/g, '~0').replace(/%/g, '~1'));

export const useSymbolParam = (): string =>
  useLocalSearchParams<{ symbol: string }>().symbol.replace(/~1/g, '%').replace(/~0/g, '~');
