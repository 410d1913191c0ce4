import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/common/AdminOnly';
import { DealerFormView } from '@/components/team/DealerFormView';

export default function EditDealerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdminOnly>
      <DealerFormView id={id} />
    </AdminOnly>
  );
}
