import { router } from 'expo-router';
import { symbolSegment } from '@/hooks/quotes/useSymbolParam';

export const openHolders = (symbol: string) =>
  router.navigate(`/exposure/${symbolSegment(symbol)}`);
