import { fullName, type Client } from '@/domain/records/directory';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { inDirectoryOrder } from '@/lib/lists/directory';
import { goBack } from '../../common/Screen';
import { accountNumbersLabel } from '../rows';
import { DeleteButton } from './DeleteButton';
import { RefusedSheet } from './RefusedSheet';

function HasAccounts({ client, onClose }: { client: Client; onClose: () => void }) {
  const { id: clientId, officeId } = client;
  const accounts = useLiveList(inDirectoryOrder('accounts', { officeId, clientId })).data ?? [];
  return (
    <RefusedSheet
      title={t('directory.clients.refused')}
      reason={t('directory.clients.refusedBody', {
        name: fullName(client),
        count: client.accounts.length,
        numbers: accountNumbersLabel(client),
      })}
      accounts={accounts}
      onClose={onClose}
    />
  );
}

export function DeleteClient({ client }: { client: Client }) {
  return (
    <DeleteButton
      from="clients"
      id={client.id}
      name={fullName(client)}
      looksDeletable={client.accounts.length === 0}
      onDeleted={goBack}
    >
      {(close) => <HasAccounts client={client} onClose={close} />}
    </DeleteButton>
  );
}
