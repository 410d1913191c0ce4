import { useLocalSearchParams } from 'expo-router';
import { AuditView } from '@/components/audit/AuditView';
import { Permitted } from '@/components/common/Permitted';

export default function AuditRoute() {
  const { dealerId } = useLocalSearchParams<{ dealerId?: string }>();
  return (
    <Permitted to="read-audit">
      <AuditView firstDealerId={dealerId} />
    </Permitted>
  );
}
