import { useLocalSearchParams } from 'expo-router';
import { PositionsView } from '@/components/account/Positions';

export default function PositionsRoute() {
  return <PositionsView accountId={useLocalSearchParams<{ id: string }>().id} />;
}
