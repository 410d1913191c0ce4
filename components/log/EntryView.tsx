import { router } from 'expo-router';
import type { Entry } from '@/domain/records/journal';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { entryLabel } from '@/lib/labels/entries';
import { DetailScreen } from '../common/DetailScreen';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { changeFigure } from '../transaction/MoneyRow';
import { AmountCard } from '../ui/AmountCard';
import { Facts } from '../ui/Facts';
import { Corrections } from './Corrections';
import { TradeView } from './TradeView';

function Particulars({ entry }: { entry: Entry }) {
  const { instantLabel } = useTimeLabels();
  const { accountId, charge } = entry;
  const position = useLiveRecord('positions', entry.positionId).data;
  return (
    <>
      <AmountCard
        badge={{ label: entryLabel(entry, charge?.category), tone: ENTRY_LOOKS[entry.type].tone }}
        isDemo={entry.accountType === 'demo'}
        figure={changeFigure(entry.change, entry.currency)}
        caption={instantLabel(entry.occurredAt)}
      />
      <Facts
        facts={[
          {
            label: t('terms.account'),
            value: String(entry.accountNumber),
            onPress: () => router.navigate(`/accounts/${accountId}`),
          },
          { label: t('terms.client'), value: entry.clientName },
          {
            label: t('log.trade.ticket'),
            value: charge?.ticket,
            ...(position && { onPress: () => router.navigate(`/trades/${position.id}`) }),
          },
          { label: t('terms.tradingServer'), value: entry.source },
          { label: t('terms.comment'), value: entry.comment },
        ]}
      />
      <Corrections of={entry} />
    </>
  );
}

/** An entry that has no record of its own, such as a charge. */
export function EntryView({ id }: { id: string }) {
  const reading = useLiveRecord('logEvents', id);
  if (reading.data?.trade) return <TradeView id={reading.data.refId} />;
  return (
    <DetailScreen title={t(`terms.entry.${reading.data?.type ?? 'charge'}`)} reading={reading}>
      {(entry) => <Particulars entry={entry} />}
    </DetailScreen>
  );
}
