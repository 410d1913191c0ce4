import { router } from 'expo-router';
import { fundsText } from '@/domain/ledger/funds';
import { isPresent } from '@/domain/lists';
import { minorText } from '@/domain/money';
import type { Entry, Trade } from '@/domain/records/journal';
import { unpackLegs } from '@/domain/records/legs';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { entryLabel, positionLabel } from '@/lib/labels/entries';
import { commentedLines, dotted, numberLabel } from '@/lib/labels/format';
import { counterpartLabel } from '@/lib/labels/transfer';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { EntryRow } from '../ui/EntryRow';

const dealLabel = (trade: Trade, gap = ' ') =>
  positionLabel(trade) + gap + t('log.atPrice', { price: numberLabel(trade.price) });

function itemsLabel({ trade, currency }: Entry): string {
  const items = (['swap', 'commission'] as const).map((item) => {
    const minor = trade?.[`${item}Minor`];
    return minor ? `${t(`terms.charge.${item}`)} ${numberLabel(minorText(minor, currency))}` : '';
  });
  return dotted(trade?.reason && t(`terms.closeReason.${trade.reason}`), ...items);
}

function ticketLabel({ trade, charge }: Entry) {
  const ticket = trade?.ticket ?? charge?.ticket;
  return ticket && `#${ticket}`;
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
  const { trade, movesMoney, currency } = entry;
  const { figure, ...face } = faceOf(entry);
  const isDemo = entry.accountType === 'demo';
  const tone = isDemo || isReversed ? 'muted' : undefined;
  // With no amount, the deal takes its place.
  const deal = trade && (movesMoney ? positionLabel(trade) : dealLabel(trade, '\n'));
  return (
    <EntryRow
      dense
      {...face}
      owner={entry.clientName}
      lines={[
        dotted(
          entry.accountNumber,
          timeLabel(entry.occurredAt),
          ticketLabel(entry),
          trade?.reason === 'stop-out' && t('terms.closeReason.stop-out'),
        ),
      ]}
      figure={movesMoney ? { ...figure, unit: currency, tone } : undefined}
      note={dotted(
        isReversed && t('posting.reversed'),
        isDemo && t('terms.accountType.demo'),
        deal ?? staffName(entry.dealerEmail) ?? t('terms.tradingSystem'),
      )}
      onPress={() => router.navigate(addressOf(entry))}
    />
  );
}

/** An entry of one account, with the balance or credit that it left. `fate` says what undid it. */
export function ActivityRow({ entry, fate }: { entry: Entry; fate: string | undefined }) {
  const { timeLabel } = useTimeLabels();
  const { trade, change, currency } = entry;
  const face = faceOf(entry);
  const moved = change.creditMinor !== 0 && change.balanceMinor === 0 ? 'credit' : 'balance';
  const left = numberLabel(fundsText(entry.fundsAfter, currency)[moved]);
  return (
    <EntryRow
      dense
      {...face}
      lines={[
        dotted(timeLabel(entry.occurredAt), ticketLabel(entry), entry.receipt),
        ...commentedLines(
          [trade && dealLabel(trade), counterpartLabel(entry), entry.reference],
          entry.comment,
        ),
        itemsLabel(entry),
      ]}
      figure={{ ...face.figure, unit: currency, tone: fate ? 'muted' : undefined }}
      note={`${t(`terms.figure.${moved}`)} ${left}`}
      badges={fate ? [{ label: fate, tone: 'muted' }] : []}
      onPress={() => router.navigate(addressOf(entry))}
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
