import { AdminOnly } from '@/components/common/AdminOnly';
import { TeamView } from '@/components/team/TeamView';

export default function TeamRoute() {
  return (
    <AdminOnly>
      <TeamView />
    </AdminOnly>
  );
}
