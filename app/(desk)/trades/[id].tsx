import { useLocalSearchParams } from 'expo-router';
import { TradeView } from '@/components/log/TradeView';

export default function TradeRoute() {
  return <TradeView id={useLocalSearchParams<{ id: string }>().id} />;
}
