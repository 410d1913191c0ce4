import { AuditView } from '@/components/audit/AuditView';
import { Permitted } from '@/components/common/Permitted';

export default function AuditRoute() {
  return (
    <Permitted to="manage-team">
      <AuditView />
    </Permitted>
  );
}
