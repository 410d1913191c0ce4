import { router } from 'expo-router';
import type { Command } from '@/domain/records/outbox';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { leverageLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { DELIVERY_TONES, deliveryLabel } from '@/lib/labels/outbox';
import { EntryRow } from '../ui/EntryRow';

const ICONS = {
  waiting: 'clock',
  blocked: 'clock',
  accepted: 'check',
  rejected: 'x',
  cancelled: 'minus',
} as const;

export function CommandRow({ command, isOwnPage }: { command: Command; isOwnPage?: boolean }) {
  const { id, type, state, terms, accountNumber, createdAt } = command;
  const { timeLabel } = useTimeLabels();
  const trading = t(
    `serverLink.command.${terms.tradingBlocked ? 'tradingBlocked' : 'tradingAllowed'}`,
  );
  return (
    <EntryRow
      icon={ICONS[state]}
      tone={DELIVERY_TONES[state]}
      title={t(`serverLink.command.${type}`)}
      lines={[
        isOwnPage ? '' : dotted(accountNumber, terms.name),
        dotted(terms.group, leverageLabel(terms), trading),
        dotted(timeLabel(createdAt), deliveryLabel(command)),
      ]}
      onPress={() => router.navigate(`/commands/${id}`)}
    />
  );
}
