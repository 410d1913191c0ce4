import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { CallFormView } from '@/components/risk/CallFormView';

export default function RecordCallRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <CallFormView accountId={id} />
    </Permitted>
  );
}
