import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { DealerFormView } from '@/components/team/DealerFormView';

export default function EditDealerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="manage-team">
      <DealerFormView id={id} />
    </Permitted>
  );
}
