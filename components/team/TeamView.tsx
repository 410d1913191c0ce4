import { router } from 'expo-router';
import { useState } from 'react';
import { dealerName, type Dealer } from '@/domain/records/people';
import { useOffices } from '@/hooks/live/places';
import { useLiveList } from '@/hooks/live/useLive';
import { useDealer } from '@/hooks/session/useDealer';
import { useCanWrite } from '@/hooks/device/useConnection';
import { t } from '@/i18n';
import { namesLabel } from '@/lib/labels/format';
import { matching } from '@/lib/lists/matching';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { NO_MATCHES } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { RecordRow } from '../ui/RecordRow';
import { SearchField } from '../ui/SearchField';
import { reachOf, statusBadges } from './dealerLooks';

const byName = (team: Dealer[]) =>
  [...team].sort((a, b) => dealerName(a).localeCompare(dealerName(b)));

export function TeamView() {
  const me = useDealer();
  const canWrite = useCanWrite();
  const offices = useOffices().data;
  const team = useLiveList({ from: 'dealers', orderBy: [['email', 'asc']] });
  const [search, setSearch] = useState('');
  const namesOf = (dealer: Dealer) => [
    dealerName(dealer),
    dealer.email,
    ...reachOf(dealer, offices),
  ];

  return (
    <PushedScreen
      title={t('directory.dealers.title')}
      actions={
        <IconButton
          icon="user-plus"
          tone="accent"
          label={t('directory.dealers.new')}
          disabled={!canWrite}
          onPress={() => router.navigate('/dealers/new')}
        />
      }
      toolbar={
        <SearchField label={t('directory.dealers.search')} value={search} onChange={setSearch} />
      }
    >
      <ListBody
        reading={{ ...team, data: team.data && matching(byName(team.data), search, namesOf) }}
        keyOf={({ id }) => id}
        empty={NO_MATCHES}
        renderRow={(dealer) => (
          <RecordRow
            title={dealerName(dealer)}
            badges={statusBadges(dealer, me)}
            subtitle={t(`terms.role.${dealer.role}`)}
            facts={[{ icon: 'briefcase', text: namesLabel(reachOf(dealer, offices)) }]}
            onPress={() => router.navigate(`/dealers/${dealer.id}`)}
          />
        )}
      />
    </PushedScreen>
  );
}
