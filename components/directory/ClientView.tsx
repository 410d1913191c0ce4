import { fullName, type Client } from '@/domain/records/directory';
import { missingDetailsOf } from '@/domain/schemas/client';
import { foundClient } from '@/domain/search/found';
import { useVisit } from '@/hooks/find/useVisit';
import { useOffice } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useDialler } from '@/hooks/device/useDialler';
import { t } from '@/i18n';
import { phoneLabel } from '@/lib/labels/directory';
import { COUNTRY_CHOICES, labelOfChoice } from '@/lib/forms/choices';
import { HistoryLink } from '../audit/HistoryLink';
import { ClientMoney } from '../client/ClientMoney';
import { ClientNotes } from '../client/ClientNotes';
import { BlockAllButton } from '../blocks/BlockAllButton';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { RecordHead } from '../ui/RecordHead';
import { Column } from '../ui/Stack';
import { DeleteClient } from './deleting/DeleteClient';
import { LIST_ICONS } from './emptyStates';
import { officeFact } from './officeFact';

/** The offline copy has no ID numbers, so only the server can say that one is missing. */
function MissingDetails({ client, isConfirmed }: { client: Client; isConfirmed: boolean }) {
  const names = missingDetailsOf(client)
    .filter((name) => isConfirmed || name !== 'idNumber')
    .map((name) => t(`directory.clients.${name}`))
    .join(', ');
  return names === '' ? null : <Notice text={t('problems.missing', { names })} />;
}

export function ClientView({ id }: { id: string }) {
  const reading = useLiveRecord('clients', id);
  const office = useOffice(reading.data?.officeId);
  const dial = useDialler();
  useVisit(id, reading.data && foundClient(reading.data));
  return (
    <DetailScreen
      title={t('terms.client')}
      reading={reading}
      edit={{ label: t('directory.clients.edit'), href: `/clients/${id}/edit` }}
    >
      {(client) => (
        <>
          <RecordHead icon={LIST_ICONS.clients} title={fullName(client)} />
          <MissingDetails client={client} isConfirmed={reading.isConfirmed} />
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
                value:
                  client.idNumber || (!reading.isConfirmed && t('directory.clients.idNotKept')),
              },
              officeFact(office),
            ]}
          />
          <ClientMoney clientId={id} officeId={client.officeId} />
          <ClientNotes client={client} />
          <Column>
            <HistoryLink subjectId={id} />
            <BlockAllButton client={client} />
            <DeleteClient client={client} />
          </Column>
        </>
      )}
    </DetailScreen>
  );
}
