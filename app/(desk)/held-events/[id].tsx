import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { HeldEventView } from '@/components/health/HeldEventView';

export default function HeldEventRoute() {
  return (
    <Permitted to="reconcile">
      <HeldEventView id={useLocalSearchParams<{ id: string }>().id} />
    </Permitted>
  );
}
