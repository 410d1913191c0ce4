import { fullName } from '@/domain/records/directory';
import { useOffice } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useDialler } from '@/hooks/device/useDialler';
import { t } from '@/i18n';
import { phoneLabel } from '@/lib/labels/directory';
import { COUNTRY_CHOICES, labelOfChoice } from '@/lib/forms/choices';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { RecordHead } from '../ui/RecordHead';
import { Column } from '../ui/Stack';
import { AccountsOf } from './AccountsOf';
import { DeleteClient } from './deleting/DeleteClient';
import { LIST_ICONS } from './emptyStates';
import { officeFact } from './officeFact';

export function ClientView({ id }: { id: string }) {
  const reading = useLiveRecord('clients', id);
  const office = useOffice(reading.data?.officeId);
  const dial = useDialler();
  return (
    <DetailScreen
      title={t('terms.client')}
      reading={reading}
      edit={{ label: t('directory.clients.edit'), href: `/clients/${id}/edit` }}
    >
      {(client) => (
        <>
          <RecordHead icon={LIST_ICONS.clients} title={fullName(client)} />
          <Facts
            facts={[
              {
                label: t('directory.clients.phone'),
                value: phoneLabel(client.phone),
                onPress: () => dial(client.phone),
              },
              { label: t('directory.clients.email'), value: client.email },
              {
                label: t('directory.clients.country'),
                value: labelOfChoice(COUNTRY_CHOICES, client.country),
              },
              {
                label: t('directory.clients.idNumber'),
                value: client.idNumber || t('directory.clients.idNotKept'),
              },
              officeFact(office),
            ]}
          />
          <AccountsOf officeId={client.officeId} owner={{ clientId: id }} />
          <Column>
            <HistoryLink subjectId={id} />
            <DeleteClient client={client} />
          </Column>
        </>
      )}
    </DetailScreen>
  );
}
