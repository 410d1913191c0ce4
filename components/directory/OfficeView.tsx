import { router } from 'expo-router';
import { useDirectoryList } from '@/hooks/directory/useDirectoryList';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { WaitingSaves } from '../approvals/WaitingSaves';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { RelatedRows } from '../common/RelatedRows';
import { signOffFact } from '../signOff/signOffFact';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { RecordHead } from '../ui/RecordHead';
import { LIST_ICONS, permissionToCreate } from './emptyStates';
import { ClientRow, GroupRow } from './rows';

function Members({ officeId }: { officeId: string }) {
  const add = (list: 'groups' | 'clients') => ({
    label: t(`directory.${list}.add`),
    needs: permissionToCreate(list),
    onPress: () => router.navigate(`/${list}/new?officeId=${officeId}`),
  });
  return (
    <>
      <RelatedRows
        title={t('directory.groups.title')}
        none={t('directory.groups.none')}
        reading={useDirectoryList('groups', { officeId })}
        add={add('groups')}
      >
        {(group) => <GroupRow record={group} />}
      </RelatedRows>
      <RelatedRows
        title={t('directory.clients.title')}
        none={t('directory.clients.none')}
        reading={useDirectoryList('clients', { officeId })}
        add={add('clients')}
      >
        {(client) => <ClientRow record={client} />}
      </RelatedRows>
    </>
  );
}

export function OfficeView({ id }: { id: string }) {
  const maySignOff = useMay('sign-off');
  return (
    <DetailScreen
      title={t('terms.office')}
      reading={useLiveRecord('offices', id)}
      edit={{
        label: t('directory.offices.edit'),
        href: `/offices/${id}/edit`,
        needs: 'manage-offices',
      }}
    >
      {(office) => (
        <>
          <RecordHead
            icon={LIST_ICONS.offices}
            title={office.name}
            badges={[{ label: office.code }]}
          />
          <Facts
            facts={[
              { label: t('directory.offices.baseCurrency'), value: office.baseCurrency },
              {
                label: t('directory.offices.approvalAbove'),
                value: (
                  <Figure
                    value={office.approvalAbove}
                    unit={office.baseCurrency}
                    blank={t('directory.offices.noLimit')}
                  />
                ),
              },
              signOffFact(office, maySignOff),
            ]}
          />
          <HistoryLink subjectId={id} />
          <WaitingSaves recordId={id} />
          <Members officeId={id} />
        </>
      )}
    </DetailScreen>
  );
}
