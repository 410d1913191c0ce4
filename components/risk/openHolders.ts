import { router } from 'expo-router';
import { symbolSegment } from '@/hooks/quotes/useSymbolParam';

export const openHolders = (symbol: string) => router.push(`/exposure/${symbolSegment(symbol)}`);
