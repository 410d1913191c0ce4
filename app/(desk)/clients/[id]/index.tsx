import { useLocalSearchParams } from 'expo-router';
import { ClientView } from '@/components/directory/ClientView';

export default function ClientRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientView id={id} />;
}
