import { useWatch } from 'react-hook-form';
import { isPresent, unique } from '@/domain/lists';
import { fullName, type Client } from '@/domain/records/directory';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveList, useLiveRecord } from '@/hooks/live/useLive';
import { useBlockClient } from '@/hooks/mutations/useBlockClient';
import { t } from '@/i18n';
import { blockClientSchema } from '@/lib/forms/blocks';
import { accountsOfClient } from '@/lib/lists/directory';
import { goBack } from '../common/Screen';
import { accountNumbersLabel } from '../directory/rows';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { RecordRow } from '../ui/RecordRow';
import { BlockFields } from './BlockFields';
import { WillNotStop } from './WillNotStop';

function BlockForm({ client }: { client: Client }) {
  const form = useDeskForm({ schema: blockClientSchema, initial: { blocks: [], blockReason: '' } });
  const blocks = useWatch({ control: form.control, name: 'blocks' });
  const accounts = useLiveList(accountsOfClient(client)).data ?? [];
  const block = useBlockClient();
  const announce = useAnnounce();

  const submit = () =>
    form.submit(async (asked) => {
      announce('success', t('serverLink.blocks.allBlocked', { count: await block(client, asked) }));
      form.leave(goBack);
    });
  return (
    <FormScreen
      title={t('serverLink.blocks.all')}
      form={form}
      submit={{
        kind: 'danger',
        label: t('serverLink.blocks.confirm', { count: client.accounts.length }),
        onPress: submit,
      }}
    >
      <RecordRow title={fullName(client)} subtitle={accountNumbersLabel(client)} />
      <BlockFields control={form.control} />
      {blocks.includes('trading') &&
        unique(accounts.map(({ source }) => source).filter(isPresent)).map((source) => (
          <WillNotStop key={source} source={source} />
        ))}
    </FormScreen>
  );
}

export function BlockClientView({ id }: { id: string }) {
  return (
    <FormLoader title={t('serverLink.blocks.all')} reading={useLiveRecord('clients', id)}>
      {(client) => <BlockForm client={client} />}
    </FormLoader>
  );
}
