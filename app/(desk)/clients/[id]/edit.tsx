import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { ClientFormView } from '@/components/directory/forms/ClientFormView';

export default function EditClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <ClientFormView id={id} />
    </Permitted>
  );
}
