import { AdminOnly } from '@/components/common/AdminOnly';
import { VerifyView } from '@/components/health/VerifyView';

export default function VerifyRoute() {
  return (
    <AdminOnly>
      <VerifyView />
    </AdminOnly>
  );
}
