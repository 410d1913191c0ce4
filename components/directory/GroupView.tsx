import { serverGroupText } from '@/domain/serverGroups';
import { useOffice } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { leverageLabel } from '@/lib/labels/directory';
import { WaitingSaves } from '../approvals/WaitingSaves';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { RecordHead } from '../ui/RecordHead';
import { AccountsOf } from './AccountsOf';
import { LIST_ICONS } from './emptyStates';
import { officeFact } from './officeFact';

export function GroupView({ id }: { id: string }) {
  const reading = useLiveRecord('groups', id);
  const office = useOffice(reading.data?.officeId);
  return (
    <DetailScreen
      title={t('terms.group')}
      reading={reading}
      edit={{ label: t('directory.groups.edit'), href: `/groups/${id}/edit` }}
    >
      {(group) => (
        <>
          <RecordHead icon={LIST_ICONS.groups} title={group.name} />
          <Facts
            facts={[
              officeFact(office),
              { label: t('terms.currency'), value: group.currency },
              { label: t('directory.groups.leverage'), value: leverageLabel(group) },
              {
                label: t('directory.groups.marginCall'),
                value: <Figure value={group.marginCallPct} unit="%" />,
              },
              {
                label: t('directory.groups.stopOut'),
                value: group.stopOutPct && <Figure value={group.stopOutPct} unit="%" />,
              },
              {
                label: t('directory.groups.hedging'),
                value: t(`directory.groups.hedgingRule.${group.hedging}`),
              },
              {
                label: t('serverLink.groups.title'),
                value: group.serverGroups?.map(serverGroupText).join('\n'),
              },
            ]}
          />
          <HistoryLink subjectId={id} />
          <WaitingSaves recordId={id} />
          <AccountsOf officeId={group.officeId} owner={{ groupId: id }} />
        </>
      )}
    </DetailScreen>
  );
}
