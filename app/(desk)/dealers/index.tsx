import { Permitted } from '@/components/common/Permitted';
import { TeamView } from '@/components/team/TeamView';

export default function TeamRoute() {
  return (
    <Permitted to="manage-team">
      <TeamView />
    </Permitted>
  );
}
