import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/common/AdminOnly';
import { DealerView } from '@/components/team/DealerView';

export default function DealerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdminOnly>
      <DealerView id={id} />
    </AdminOnly>
  );
}
