import { Permitted } from '@/components/common/Permitted';
import { DealerFormView } from '@/components/team/DealerFormView';

export default function NewDealerRoute() {
  return (
    <Permitted to="manage-team">
      <DealerFormView />
    </Permitted>
  );
}
