import { router } from 'expo-router';
import { minorText } from '@/domain/money';
import type { Position } from '@/domain/records/history';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useValuedPosition } from '@/hooks/queries/useValuedPosition';
import { symbolSegment } from '@/hooks/quotes/useSymbolParam';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { numberLabel } from '@/lib/labels/format';
import { DetailScreen } from '../common/DetailScreen';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { TrustLine } from '../trust/TrustLine';
import { AmountCard } from '../ui/AmountCard';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';

interface Props {
  position: Position;
}

function TradeFacts({ position, currentPrice }: Props & { currentPrice?: string | null }) {
  const { instantLabel } = useTimeLabels();
  const { symbol, accountId, closePrice, closedAt } = position;
  const account = useLiveRecord('accounts', accountId).data;
  return (
    <>
      <Section title={t('log.trade.title')}>
        <Facts
          facts={[
            {
              label: t('terms.account'),
              value: String(position.accountNumber),
              onPress: () => router.push(`/accounts/${accountId}`),
            },
            { label: t('terms.client'), value: account?.clientName },
            {
              label: t('quotes.symbol'),
              value: symbol,
              onPress: () => router.push(`/symbols/${symbolSegment(symbol)}`),
            },
            { label: t('log.trade.side'), value: t(`terms.side.${position.side}`) },
            { label: t('log.trade.volume'), value: <Figure value={position.volume} /> },
            { label: t('log.trade.openPrice'), value: <Figure value={position.openPrice} /> },
            {
              label: t('log.trade.currentPrice'),
              value: currentPrice !== undefined && <Figure value={currentPrice} />,
            },
            {
              label: t('log.trade.closePrice'),
              value: closePrice && <Figure value={closePrice} />,
            },
          ]}
        />
      </Section>
      <Section title={t('account.details')}>
        <Facts
          facts={[
            { label: t('log.trade.openedAt'), value: instantLabel(position.openedAt) },
            { label: t('log.trade.closedAt'), value: closedAt && instantLabel(closedAt) },
            { label: t('quotes.contract.size'), value: numberLabel(position.contractSize) },
            { label: t('terms.tradingServer'), value: position.source },
            { label: t('log.trade.ticket'), value: position.ticket },
          ]}
        />
      </Section>
    </>
  );
}

function OpenTrade({ position }: Props) {
  const reading = useValuedPosition(position);
  const valued = reading.data;
  return (
    <>
      <AmountCard
        badge={{ label: t('log.trade.status.open'), tone: ENTRY_LOOKS.position_open.tone }}
        figure={{
          value: valued?.floatingPl ?? null,
          blank: valued ? undefined : t('common.dash'),
          unit: position.currency,
          signed: true,
        }}
        caption={t('terms.figure.floatingPl')}
      />
      <TrustLine reading={reading} />
      <TradeFacts position={position} currentPrice={valued?.currentPrice} />
    </>
  );
}

function Trade({ position }: Props) {
  const { settledPlMinor, currency } = position;
  if (settledPlMinor === null) return <OpenTrade position={position} />;
  return (
    <>
      <AmountCard
        badge={{ label: t('log.trade.status.closed'), tone: ENTRY_LOOKS.position_close.tone }}
        figure={{ value: minorText(settledPlMinor, currency), unit: currency, signed: true }}
        caption={t('terms.figure.settledPl')}
      />
      <TradeFacts position={position} />
    </>
  );
}

export function TradeView({ id }: { id: string }) {
  return (
    <DetailScreen title={t('posting.detail.title')} reading={useLiveRecord('positions', id)}>
      {(position) => <Trade position={position} />}
    </DetailScreen>
  );
}
