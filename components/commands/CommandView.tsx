import { router } from 'expo-router';
import { isCommand, type Command } from '@/domain/records/outbox';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { leverageLabel } from '@/lib/labels/directory';
import { DetailScreen } from '../common/DetailScreen';
import { DeliveryPanel } from '../transaction/DeliveryPanel';
import { Facts } from '../ui/Facts';
import { RecordHead } from '../ui/RecordHead';

function CommandFacts({ command }: { command: Command }) {
  const { accountId, accountNumber, login, terms, createdAt } = command;
  const { instantLabel } = useTimeLabels();
  return (
    <Facts
      facts={[
        {
          label: t('terms.account'),
          value: String(accountNumber),
          onPress: () => router.navigate(`/accounts/${accountId}`),
        },
        { label: t('terms.client'), value: terms.name },
        { label: t('terms.login'), value: login },
        { label: t('serverLink.serverGroup'), value: terms.group },
        { label: t('directory.groups.leverage'), value: leverageLabel(terms) },
        {
          label: t('serverLink.command.trading'),
          value: t(`serverLink.command.${terms.tradingBlocked ? 'isBlocked' : 'isAllowed'}`),
        },
        { label: t('serverLink.command.queued'), value: instantLabel(createdAt) },
      ]}
    />
  );
}

export function CommandView({ id }: { id: string }) {
  const { data, ...reading } = useLiveRecord('deliveries', id);
  return (
    <DetailScreen
      title={t('serverLink.command.title')}
      reading={{ ...reading, data: data && (isCommand(data) ? data : null) }}
    >
      {(command) => (
        <>
          <RecordHead icon="server" title={t(`serverLink.command.${command.type}`)} />
          <CommandFacts command={command} />
          <DeliveryPanel delivery={command} />
        </>
      )}
    </DetailScreen>
  );
}
