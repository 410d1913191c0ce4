import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { DealerView } from '@/components/team/DealerView';

export default function DealerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="manage-team">
      <DealerView id={id} />
    </Permitted>
  );
}
