import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { LinkGroupView } from '@/components/health/LinkGroupView';

export default function LinkGroupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="manage-offices">
      <LinkGroupView id={id} />
    </Permitted>
  );
}
