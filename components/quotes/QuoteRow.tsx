import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { Quote } from '@/domain/records/prices';
import { useQuote } from '@/hooks/live/quotes';
import { useIsOnline } from '@/hooks/device/useConnection';
import { useIsStale } from '@/hooks/time/useIsStale';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { symbolSegment } from '@/hooks/quotes/useSymbolParam';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { pricesOf } from '@/lib/quotes/quotes';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FavouriteStar } from './FavouriteStar';
import { PRICE_WIDTH, PriceCell } from './PriceCell';

interface Props {
  symbol: string;
  clockOffsetMs: number;
  /** It closes the card that the headings open. */
  isLast: boolean;
}

function Priced({ quote, clockOffsetMs }: { quote: Quote; clockOffsetMs: number }) {
  const { timeLabel } = useTimeLabels();
  const styles = useStyles();
  const { symbol, changePct, updatedAt } = quote;
  const { bid, ask, spreadPoints } = pricesOf(quote);
  const isStale = useIsStale(updatedAt, clockOffsetMs);
  return (
    <>
      <Row wrap gap="none">
        <Text variant="row" style={styles.name}>
          {symbol}
        </Text>
        <Row wrap gap="none" justify="flex-end" style={styles.end}>
          <PriceCell symbol={symbol} price={bid} isStale={isStale} />
          <PriceCell symbol={symbol} price={ask} isStale={isStale} />
        </Row>
      </Row>
      <Row wrap gap="xs" style={styles.facts}>
        <Figure variant="small" value={changePct} unit="%" signed />
        {isStale && <Badge tone="warning" label={t('quotes.stale')} />}
        <Text variant="small" tone="muted" align="right" style={[styles.end, styles.digits]}>
          {dotted(t('quotes.spread', { points: numberLabel(spreadPoints) }), timeLabel(updatedAt))}
        </Text>
      </Row>
    </>
  );
}

function Unpriced({ symbol, isKnown }: { symbol: string; isKnown: boolean }) {
  const waiting = useIsOnline() ? 'common.loading' : 'common.connection.noCopy';
  return (
    <>
      <Text variant="row">{symbol}</Text>
      <Text variant="small" tone="muted">
        {t(isKnown ? 'quotes.noPrice' : waiting)}
      </Text>
    </>
  );
}

/** Takes its own quote from the cache, so that a tick redraws this row and not the list. */
export function QuoteRow({ symbol, clockOffsetMs, isLast }: Props) {
  const styles = useStyles();
  const quote = useQuote(symbol);
  return (
    <Row gap="none" testID={`quote:${symbol}`} style={[styles.row, isLast && styles.last]}>
      <FavouriteStar symbol={symbol} />
      <Touchable
        onPress={() => router.navigate(`/symbols/${symbolSegment(symbol)}`)}
        style={styles.body}
      >
        {quote ? (
          <Priced quote={quote} clockOffsetMs={clockOffsetMs} />
        ) : (
          <Unpriced symbol={symbol} isKnown={quote === null} />
        )}
      </Touchable>
    </Row>
  );
}

export function QuoteHeadings() {
  const styles = useStyles();
  return (
    <Row gap="none" style={[styles.row, styles.headings]}>
      <Text variant="capitals" tone="muted" style={styles.name}>
        {t('quotes.symbol')}
      </Text>
      {(['bid', 'ask'] as const).map((side) => (
        <Text key={side} variant="capitals" tone="muted" align="right" style={styles.priceHeading}>
          {t(`quotes.${side}`)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: {
    paddingRight: SPACE.sm,
    backgroundColor: palette.panel,
    borderColor: palette.border.faint,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  headings: {
    paddingLeft: TOUCH_TARGET,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.row,
    borderTopRightRadius: RADIUS.row,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.row,
    borderBottomRightRadius: RADIUS.row,
  },
  priceHeading: { width: PRICE_WIDTH, paddingRight: SPACE.xs },
  // A row is as high with a badge as without, or with no price, so that the list never shifts.
  body: { flex: 1, minHeight: 52, justifyContent: 'center', paddingVertical: SPACE.xs },
  facts: { minHeight: 22, paddingRight: SPACE.xs },
  name: { flexGrow: 1, maxWidth: '100%' },
  end: { marginLeft: 'auto', maxWidth: '100%' },
  digits: { fontVariant: ['tabular-nums'] },
}));
