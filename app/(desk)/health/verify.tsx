import { Permitted } from '@/components/common/Permitted';
import { VerifyView } from '@/components/health/VerifyView';

export default function VerifyRoute() {
  return (
    <Permitted to="reconcile">
      <VerifyView />
    </Permitted>
  );
}
