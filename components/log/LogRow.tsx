import { router } from 'expo-router';
import { minorText } from '@/domain/money';
import type { Entry } from '@/domain/records/journal';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { counterpartLabel } from '@/lib/labels/transfer';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { EntryRow } from '../ui/EntryRow';

const dealLabel = ({ side, volume, symbol, price }: NonNullable<Entry['trade']>) =>
  t('log.deal', {
    side: t(`terms.side.${side}`),
    volume: numberLabel(volume),
    symbol,
    price: numberLabel(price),
  });

const faceOf = ({ type, amountMinor, currency }: Entry) => ({
  ...ENTRY_LOOKS[type],
  title: t(`terms.entry.${type}`),
  figure: {
    value: amountMinor === null ? null : minorText(amountMinor, currency),
    blank: t('common.dash'),
    signed: true,
  },
  note: currency,
});

export function LogRow({ entry, isReversed }: { entry: Entry; isReversed: boolean }) {
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  const { trade, currency, refId } = entry;
  const face = faceOf(entry);
  const isDemo = entry.accountType === 'demo';
  return (
    <EntryRow
      {...face}
      lines={[
        dotted(entry.accountNumber, timeLabel(entry.occurredAt)),
        trade ? dealLabel(trade) : (counterpartLabel(entry) ?? ''),
        staffName(entry.dealerEmail) ?? t('terms.tradingSystem'),
      ]}
      figure={{ ...face.figure, tone: isDemo || isReversed ? 'muted' : undefined }}
      note={dotted(
        isReversed && t('posting.reversed'),
        isDemo && t('terms.accountType.demo'),
        currency,
      )}
      onPress={() => router.push(trade ? `/trades/${refId}` : `/transactions/${refId}`)}
    />
  );
}

/** An entry on its ticket's own screen, which has already named the account. */
export function TicketRow({ entry }: { entry: Entry }) {
  const { instantLabel } = useTimeLabels();
  const { trade, occurredAt, comment } = entry;
  return (
    <EntryRow
      {...faceOf(entry)}
      lines={[trade ? dealLabel(trade) : '', instantLabel(occurredAt), comment]}
    />
  );
}
