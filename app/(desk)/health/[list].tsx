import { useLocalSearchParams } from 'expo-router';
import { Permitted } from '@/components/common/Permitted';
import { HealthListView } from '@/components/health/HealthListView';
import { NotFoundView } from '@/components/shell/DeadEnds';
import { keysOf } from '@/domain/lists';
import { HEALTH_LISTS } from '@/hooks/queries/health';

export default function HealthListRoute() {
  const { list } = useLocalSearchParams<{ list: string }>();
  const name = keysOf(HEALTH_LISTS).find((known) => known === list);
  return (
    <Permitted to="reconcile">{name ? <HealthListView name={name} /> : <NotFoundView />}</Permitted>
  );
}
