import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { AccountFormView } from '@/components/directory/forms/AccountFormView';

export default function NewAccountRoute() {
  const { clientId, groupId } = useLocalSearchParams<{ clientId?: string; groupId?: string }>();
  return (
    <Permitted to="edit-records">
      <AccountFormView start={{ clientId, groupId }} />
    </Permitted>
  );
}
