import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { WatchRow } from '@/domain/calls/risk';
import { t } from '@/i18n';
import { accountLine } from '@/lib/labels/directory';
import { dotted, namesLabel } from '@/lib/labels/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Line } from './Line';
import { WatchActions } from './WatchActions';
import { WATCH_TONES } from './watchTones';

/** The actions sit beside the part that opens the account, so a screen reader reaches each. */
export function WatchCard({ row }: { row: WatchRow }) {
  const tone = WATCH_TONES[row.state];
  return (
    <Card shape="row">
      <Touchable onPress={() => router.push(`/accounts/${row.accountId}`)} style={styles.body}>
        <Row align="flex-start">
          <Column grow gap="xs">
            <Text variant="row" numberOfLines={2}>
              {row.clientName}
            </Text>
            <Text variant="small" tone="muted">
              {dotted(accountLine(row), t('risk.watch.callAt', { level: row.marginCallPct }))}
            </Text>
          </Column>
          <Column gap="xs" align="flex-end" style={styles.level}>
            <Figure
              variant="action"
              value={row.state === 'unknown' ? null : row.pricedLevelPct}
              unit="%"
              tone={tone}
            />
            <Badge tone={tone} label={t(`risk.watch.count.${row.state}`)} />
          </Column>
        </Row>
        <Column gap="xs">
          {(['equity', 'usedMargin'] as const).map((name) => (
            <Line key={name} label={t(`terms.figure.${name}`)}>
              <Figure variant="chip" value={row[name]} unit={row.currency} />
            </Line>
          ))}
          {row.depositToEndCall !== null && (
            <Line label={t('risk.watch.toEndCall')}>
              <Figure
                variant="chip"
                tone="accent"
                value={row.depositToEndCall}
                unit={row.currency}
              />
            </Line>
          )}
          {row.missing.length > 0 && (
            <Text variant="small" tone={tone}>
              {t('trust.missing', { names: namesLabel(row.missing) })}
              {row.state !== 'unknown' && ` ${t('risk.watch.byPricedPart')}`}
            </Text>
          )}
          {row.heldEvents > 0 && (
            <Text variant="small" tone={tone}>
              {t('status.held', { count: row.heldEvents })}
            </Text>
          )}
        </Column>
      </Touchable>
      <WatchActions row={row} />
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.sm }, level: { maxWidth: '60%' } });
