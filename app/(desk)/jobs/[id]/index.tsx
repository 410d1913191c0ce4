import { useLocalSearchParams } from 'expo-router';
import { JobView } from '@/components/jobs/JobView';

export default function JobRoute() {
  return <JobView id={useLocalSearchParams<{ id: string }>().id} />;
}
