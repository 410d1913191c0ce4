import { router } from 'expo-router';
import { isPresent } from '@/domain/lists';
import { minorText } from '@/domain/money';
import type { Entry } from '@/domain/records/journal';
import { unpackLegs } from '@/domain/records/legs';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { entryLabel } from '@/lib/labels/entries';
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

function itemsLabel({ trade, currency }: Entry): string {
  const items = (['swap', 'commission'] as const).map((item) => {
    const minor = trade?.[`${item}Minor`];
    return minor ? `${t(`terms.charge.${item}`)} ${numberLabel(minorText(minor, currency))}` : '';
  });
  return dotted(trade?.reason && t(`terms.closeReason.${trade.reason}`), ...items);
}

function subjectLabel(entry: Entry): string {
  const { trade, charge } = entry;
  if (trade) return dealLabel(trade);
  return charge?.ticket
    ? t('log.ticket', { ticket: charge.ticket })
    : (counterpartLabel(entry) ?? '');
}

function faceOf(entry: Entry) {
  const { kind, type, charge, currency } = entry;
  const minor = kind === 'accrual' ? unpackLegs(entry.legs)[0]?.accruedMinor : entry.amountMinor;
  return {
    ...ENTRY_LOOKS[type],
    title: entryLabel(entry, charge?.category),
    figure: {
      value: isPresent(minor) ? minorText(minor, currency) : null,
      blank: t('common.dash'),
      signed: true,
    },
    note: currency,
  };
}

function addressOf({ id, kind, trade, refId }: Entry) {
  if (trade) return `/trades/${refId}` as const;
  return kind === 'money' ? (`/transactions/${refId}` as const) : (`/entries/${id}` as const);
}

export function LogRow({ entry, isReversed }: { entry: Entry; isReversed: boolean }) {
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  const { currency } = entry;
  const face = faceOf(entry);
  const isDemo = entry.accountType === 'demo';
  return (
    <EntryRow
      {...face}
      lines={[
        dotted(entry.accountNumber, timeLabel(entry.occurredAt)),
        subjectLabel(entry),
        itemsLabel(entry),
        staffName(entry.dealerEmail) ?? t('terms.tradingSystem'),
      ]}
      figure={{ ...face.figure, tone: isDemo || isReversed ? 'muted' : undefined }}
      note={dotted(
        isReversed && t('posting.reversed'),
        isDemo && t('terms.accountType.demo'),
        currency,
      )}
      onPress={() => router.push(addressOf(entry))}
    />
  );
}

/** An entry on a screen that has already named the account. */
export function HistoryRow({ entry }: { entry: Entry }) {
  const { instantLabel } = useTimeLabels();
  const { trade, occurredAt, comment } = entry;
  return (
    <EntryRow
      {...faceOf(entry)}
      lines={[trade ? dealLabel(trade) : '', itemsLabel(entry), instantLabel(occurredAt), comment]}
    />
  );
}
