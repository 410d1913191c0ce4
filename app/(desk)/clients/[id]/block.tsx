import { useLocalSearchParams } from 'expo-router';
import { BlockClientView } from '@/components/blocks/BlockClientView';
import { Permitted } from '@/components/common/Permitted';

export default function BlockClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <BlockClientView id={id} />
    </Permitted>
  );
}
