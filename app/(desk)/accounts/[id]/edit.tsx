import { useLocalSearchParams } from 'expo-router';
import { AccountFormView } from '@/components/directory/forms/AccountFormView';

export default function EditAccountRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AccountFormView id={id} />;
}
