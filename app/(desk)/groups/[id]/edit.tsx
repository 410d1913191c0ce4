import { useLocalSearchParams } from 'expo-router';
import { GroupFormView } from '@/components/directory/forms/GroupFormView';

export default function EditGroupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupFormView id={id} />;
}
