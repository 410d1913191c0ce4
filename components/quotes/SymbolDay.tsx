import { quoteIdOf, type Quote } from '@/domain/records/prices';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useServerClock } from '@/hooks/time/useServerClock';
import { useIsOnline } from '@/hooks/device/useConnection';
import { useIsStale } from '@/hooks/time/useIsStale';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dayLabel, dotted, numberLabel } from '@/lib/labels/format';
import { pricesOf } from '@/lib/quotes/quotes';
import { closesOf } from '@/lib/quotes/sparkline';
import { Unloaded } from '../common/Loaded';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Tiles } from '../ui/Tiles';
import { PriceCell } from './PriceCell';
import { Sparkline } from './Sparkline';

interface Props {
  quote: Quote;
}

function Latest({ quote }: Props) {
  const { timeLabel } = useTimeLabels();
  const { symbol, changePct, updatedAt } = quote;
  const prices = pricesOf(quote);
  const isStale = useIsStale(updatedAt, useServerClock()?.offsetMs ?? 0);
  const isOnline = useIsOnline();
  return (
    <Card testID="latest">
      <Row wrap justify="space-between">
        <Figure value={changePct} unit="%" signed />
        {isStale && <Badge tone="warning" label={t('quotes.stale')} />}
        {!isStale && isOnline && <Badge tone="up" label={t('quotes.live')} />}
      </Row>
      <Row wrap justify="space-around">
        {(['bid', 'ask'] as const).map((side) => (
          <Column key={side} gap="xs" align="center">
            <Text variant="capitals" tone="accent">
              {t(`quotes.${side}`)}
            </Text>
            <PriceCell large symbol={symbol} price={prices[side]} isStale={isStale} />
          </Column>
        ))}
      </Row>
      <Text variant="caption" tone="muted" align="center">
        {dotted(
          t('quotes.spread', { points: numberLabel(prices.spreadPoints) }),
          timeLabel(updatedAt),
        )}
      </Text>
    </Card>
  );
}

function History({ quote }: Props) {
  const reading = useLiveRecord('quoteCloses', quoteIdOf(quote.symbol));
  if (reading.data === undefined) return <Unloaded reading={reading} shape="row" />;
  const closes = closesOf(quote, reading.data);
  return closes.length > 1 ? (
    <Sparkline key={quote.day} closes={closes} />
  ) : (
    <EmptyState
      icon="activity"
      title={t('quotes.closes.none')}
      body={t('quotes.closes.noneHint')}
    />
  );
}

/** A symbol's latest price, and the day of that price. */
export function SymbolDay({ quote }: Props) {
  const { high, low } = pricesOf(quote);
  return (
    <>
      <Latest quote={quote} />
      <Section title={dayLabel(quote.day)}>
        <Card>
          <History quote={quote} />
        </Card>
        <Tiles
          tiles={[
            { label: t('quotes.high'), figure: { value: high }, tone: 'up' },
            { label: t('quotes.low'), figure: { value: low }, tone: 'down' },
          ]}
        />
      </Section>
    </>
  );
}
