import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { GroupFormView } from '@/components/directory/forms/GroupFormView';

export default function EditGroupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Permitted to="edit-records">
      <GroupFormView id={id} />
    </Permitted>
  );
}
