import { useLocalSearchParams } from 'expo-router';
import { HistoryView } from '@/components/audit/AuditView';

export default function HistoryRoute() {
  return <HistoryView subjectId={useLocalSearchParams<{ id: string }>().id} />;
}
