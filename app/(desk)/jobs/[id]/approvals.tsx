import { useLocalSearchParams } from 'expo-router';
import { BatchApprovalView } from '@/components/jobs/BatchApprovalView';

export default function BatchApprovalRoute() {
  return <BatchApprovalView id={useLocalSearchParams<{ id: string }>().id} />;
}
