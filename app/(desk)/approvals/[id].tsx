import { useLocalSearchParams } from 'expo-router';
import { ApprovalView } from '@/components/approvals/ApprovalView';

export default function ApprovalRoute() {
  return <ApprovalView id={useLocalSearchParams<{ id: string }>().id} />;
}
