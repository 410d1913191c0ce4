import { router } from 'expo-router';
import { minorText } from '@/domain/money';
import type { Entry } from '@/domain/records/journal';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { EntryRow } from '../ui/EntryRow';

const dealLabel = ({ side, volume, symbol, price }: NonNullable<Entry['trade']>) =>
  t('log.deal', {
    side: t(`terms.side.${side}`),
    volume: numberLabel(volume),
    symbol,
    price: numberLabel(price),
  });

export function LogRow({ entry }: { entry: Entry }) {
  const { timeLabel } = useTimeLabels();
  const { type, trade, amountMinor, currency, refId } = entry;
  return (
    <EntryRow
      {...ENTRY_LOOKS[type]}
      title={t(`terms.entry.${type}`)}
      lines={[
        dotted(entry.accountNumber, timeLabel(entry.occurredAt)),
        trade ? dealLabel(trade) : '',
        entry.dealerEmail ?? t('terms.tradingSystem'),
      ]}
      figure={{
        value: amountMinor === null ? null : minorText(amountMinor, currency),
        blank: t('common.dash'),
        signed: true,
      }}
      note={currency}
      onPress={() => router.push(trade ? `/trades/${refId}` : `/transactions/${refId}`)}
    />
  );
}
