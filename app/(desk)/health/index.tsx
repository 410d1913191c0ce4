import { Permitted } from '@/components/common/Permitted';
import { HealthView } from '@/components/health/HealthView';

export default function HealthRoute() {
  return (
    <Permitted to="reconcile">
      <HealthView />
    </Permitted>
  );
}
