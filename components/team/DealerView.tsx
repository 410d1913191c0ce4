import { router } from 'expo-router';
import { may } from '@/domain/access';
import { dealerName } from '@/domain/records/people';
import { useOffices } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCall } from '@/hooks/queries/useCall';
import { useDealer } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { WaitingSaves } from '../approvals/WaitingSaves';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { RecordHead } from '../ui/RecordHead';
import { DealerAccess } from './DealerAccess';
import { reachOf, roleBadge, statusBadges } from './dealerLooks';

export function DealerView({ id }: { id: string }) {
  const { instantLabel } = useTimeLabels();
  const me = useDealer();
  const offices = useOffices().data;
  const signIn = useCall('getLastSignIn', { id }).data;
  const lastSignIn = signIn && (signIn.at ? instantLabel(signIn.at) : t('directory.dealers.never'));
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
            title={dealerName(dealer)}
            badges={[roleBadge(dealer), ...statusBadges(dealer, me)]}
          />
          {!may(dealer, 'see-all-offices') && dealer.officeIds.length === 0 && (
            <Notice text={t('directory.dealers.noOfficeHint')} />
          )}
          <Facts
            facts={[
              { label: t('directory.dealers.email'), value: dealer.name && dealer.email },
              { label: t('directory.offices.title'), value: reachOf(dealer, offices).join(', ') },
              { label: t('directory.dealers.added'), value: instantLabel(dealer.createdAt) },
              { label: t('directory.dealers.lastSignIn'), value: lastSignIn ?? t('common.dash') },
              {
                label: t('directory.dealers.postings'),
                value: t('directory.dealers.seeAll'),
                onPress: () => router.navigate(`/dealers/${id}/postings`),
              },
              {
                label: t('directory.dealers.edits'),
                value: t('directory.dealers.seeAll'),
                onPress: () => router.navigate(`/audit?dealerId=${id}`),
              },
            ]}
          />
          <HistoryLink subjectId={id} />
          <WaitingSaves recordId={id} />
          <DealerAccess dealer={dealer} />
        </>
      )}
    </DetailScreen>
  );
}
