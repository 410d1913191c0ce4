import { useLocalSearchParams } from 'expo-router';
import { GroupView } from '@/components/directory/GroupView';

export default function GroupRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GroupView id={id} />;
}
