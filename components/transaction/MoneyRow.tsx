import { router } from 'expo-router';
import { netMinor } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import { isCommand, type Delivery, type Posting } from '@/domain/records/outbox';
import type { Funds } from '@/domain/records/directory';
import type { MoneyTransaction } from '@/domain/records/history';
import { useClientName } from '@/hooks/directory/useClientName';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { deliveryLabel } from '@/lib/labels/outbox';
import { CommandRow } from '../commands/CommandRow';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { EntryRow } from '../ui/EntryRow';
import type { FigureProps } from '../ui/Figure';

export const changeFigure = (change: Funds, currency: string): FigureProps => ({
  value: minorText(netMinor(change), currency),
  unit: currency,
  signed: true,
});

interface Props {
  money: Pick<MoneyTransaction, 'id' | 'type' | 'change' | 'currency'>;
  lines: string[];
}

export function MoneyRow({ money: { id, type, change, currency }, lines }: Props) {
  const { unit, ...figure } = changeFigure(change, currency);
  return (
    <EntryRow
      {...ENTRY_LOOKS[type]}
      title={t(`terms.entry.${type}`)}
      lines={lines}
      figure={figure}
      note={unit}
      onPress={() => router.navigate(`/transactions/${id}`)}
    />
  );
}

function PostingRow({ delivery }: { delivery: Posting }) {
  const { timeLabel } = useTimeLabels();
  const clientName = useClientName(delivery.accountId);
  return (
    <MoneyRow
      money={delivery}
      lines={[
        clientName ?? '',
        dotted(delivery.accountNumber, timeLabel(delivery.createdAt)),
        deliveryLabel(delivery),
      ]}
    />
  );
}

export function DeliveryRow({ delivery }: { delivery: Delivery }) {
  return isCommand(delivery) ? (
    <CommandRow command={delivery} />
  ) : (
    <PostingRow delivery={delivery} />
  );
}
