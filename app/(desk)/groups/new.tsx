import { useLocalSearchParams } from 'expo-router';
import { AdminOnly } from '@/components/common/AdminOnly';
import { GroupFormView } from '@/components/directory/forms/GroupFormView';

export default function NewGroupRoute() {
  const { officeId } = useLocalSearchParams<{ officeId?: string }>();
  return (
    <AdminOnly>
      <GroupFormView officeId={officeId} />
    </AdminOnly>
  );
}
