import { AuditView } from '@/components/audit/AuditView';
import { AdminOnly } from '@/components/common/AdminOnly';

export default function AuditRoute() {
  return (
    <AdminOnly>
      <AuditView />
    </AdminOnly>
  );
}
