import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { GroupFormView } from '@/components/directory/forms/GroupFormView';

export default function NewGroupRoute() {
  const { officeId } = useLocalSearchParams<{ officeId?: string }>();
  return (
    <Permitted to="manage-offices">
      <GroupFormView officeId={officeId} />
    </Permitted>
  );
}
