import { useLocalSearchParams } from 'expo-router';
import { ClientFormView } from '@/components/directory/forms/ClientFormView';

export default function NewClientRoute() {
  const { officeId } = useLocalSearchParams<{ officeId?: string }>();
  return <ClientFormView officeId={officeId} />;
}
