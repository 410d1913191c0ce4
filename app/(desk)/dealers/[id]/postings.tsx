import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { DealerPostingsView } from '@/components/team/DealerPostingsView';

export default function DealerPostingsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="manage-team">
      <DealerPostingsView id={id} />
    </Permitted>
  );
}
