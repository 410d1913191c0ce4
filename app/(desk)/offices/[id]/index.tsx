import { useLocalSearchParams } from 'expo-router';
import { OfficeView } from '@/components/directory/OfficeView';

export default function OfficeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfficeView id={id} />;
}
