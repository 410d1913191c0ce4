import { useLocalSearchParams } from 'expo-router';
import { AccountFormView } from '@/components/directory/forms/AccountFormView';

export default function NewAccountRoute() {
  const { clientId, groupId } = useLocalSearchParams<{ clientId?: string; groupId?: string }>();
  return <AccountFormView start={{ clientId, groupId }} />;
}
