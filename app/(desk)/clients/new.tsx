import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { ClientFormView } from '@/components/directory/forms/ClientFormView';

export default function NewClientRoute() {
  const { officeId } = useLocalSearchParams<{ officeId?: string }>();
  return (
    <Permitted to="edit-records">
      <ClientFormView officeId={officeId} />
    </Permitted>
  );
}
