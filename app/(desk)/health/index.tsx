import { AdminOnly } from '@/components/common/AdminOnly';
import { HealthView } from '@/components/health/HealthView';

export default function HealthRoute() {
  return (
    <AdminOnly>
      <HealthView />
    </AdminOnly>
  );
}
