import { useLocalSearchParams } from 'expo-router';
import { HoldersView } from '@/components/risk/HoldersView';

export default function HoldersRoute() {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  return <HoldersView symbol={symbol} />;
}
