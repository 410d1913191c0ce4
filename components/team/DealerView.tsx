import { may } from '@/domain/access';
import { useOffices } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useDealer } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { RecordHead } from '../ui/RecordHead';
import { DealerAccess } from './DealerAccess';
import { reachOf, roleBadge, statusBadges } from './dealerLooks';

export function DealerView({ id }: { id: string }) {
  const { instantLabel } = useTimeLabels();
  const viewer = useDealer();
  const offices = useOffices().data;
  return (
    <DetailScreen
      title={t('terms.dealer')}
      reading={useLiveRecord('dealers', id)}
      edit={{ label: t('directory.dealers.edit'), href: `/dealers/${id}/edit` }}
    >
      {(dealer) => (
        <>
          <RecordHead
            icon="user"
            title={dealer.email}
            badges={[roleBadge(dealer), ...statusBadges(dealer, viewer)]}
          />
          {!may(dealer, 'see-all-offices') && dealer.officeIds.length === 0 && (
            <Notice text={t('directory.dealers.noOfficeHint')} />
          )}
          <Facts
            facts={[
              { label: t('directory.offices.title'), value: reachOf(dealer, offices).join(', ') },
              { label: t('directory.dealers.added'), value: instantLabel(dealer.createdAt) },
            ]}
          />
          <HistoryLink subjectId={id} />
          <DealerAccess dealer={dealer} />
        </>
      )}
    </DetailScreen>
  );
}
