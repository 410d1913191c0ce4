import { useLocalSearchParams } from 'expo-router';
import { CommandView } from '@/components/commands/CommandView';

export default function CommandRoute() {
  return <CommandView id={useLocalSearchParams<{ id: string }>().id} />;
}
