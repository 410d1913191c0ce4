import { useLocalSearchParams } from 'expo-router';
import { EntryView } from '@/components/log/EntryView';

export default function EntryRoute() {
  return <EntryView id={useLocalSearchParams<{ id: string }>().id} />;
}
