import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/common/AdminOnly';
import { HeldEventView } from '@/components/health/HeldEvents';

export default function HeldEventRoute() {
  return (
    <AdminOnly>
      <HeldEventView id={useLocalSearchParams<{ id: string }>().id} />
    </AdminOnly>
  );
}
