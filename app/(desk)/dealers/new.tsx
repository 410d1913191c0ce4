import { AdminOnly } from '@/components/common/AdminOnly';
import { DealerFormView } from '@/components/team/DealerFormView';

export default function NewDealerRoute() {
  return (
    <AdminOnly>
      <DealerFormView />
    </AdminOnly>
  );
}
