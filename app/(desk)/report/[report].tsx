import { useLocalSearchParams } from 'expo-router';
import { ReportView } from '@/components/reports/ReportView';
import { NotFoundView } from '@/components/shell/DeadEnds';
import { reportQuerySchema } from '@/domain/calls/reports';

export default function ReportRoute() {
  const { data: query } = reportQuerySchema.safeParse(useLocalSearchParams());
  if (!query || (query.report === 'account-statement' && !query.accountId)) return <NotFoundView />;
  return <ReportView asked={query} />;
}
