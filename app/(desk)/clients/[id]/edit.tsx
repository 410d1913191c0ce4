import { useLocalSearchParams } from 'expo-router';
import { ClientFormView } from '@/components/directory/forms/ClientFormView';

export default function EditClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientFormView id={id} />;
}
