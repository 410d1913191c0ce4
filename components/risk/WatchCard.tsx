import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { WatchRow } from '@/domain/calls/risk';
import { usePalette } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { accountLine } from '@/lib/labels/directory';
import { dotted, moneyLabel } from '@/lib/labels/format';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WATCH_TONES } from './watchTones';

interface Props {
  row: WatchRow;
  /** At prices that have not come. */
  supposed?: boolean;
  /** It sits beside the part that opens, so a screen reader reaches each. */
  action?: ReactNode;
  onPress: () => unknown;
  /** A further line. */
  children?: ReactNode;
}

export function WatchCard({ row, supposed = false, action, onPress, children }: Props) {
  const { state, equity, currency } = row;
  const dashed = { borderStyle: 'dashed', borderColor: usePalette().tone.second } as const;
  const tone = WATCH_TONES[state];
  const isNegative = state === 'negative';
  const figure = isNegative
    ? { value: equity, unit: currency }
    : { value: state === 'unknown' ? null : row.pricedLevelPct, unit: '%' };
  return (
    <Card shape="row" style={[styles.card, supposed && dashed]}>
      {action}
      <Touchable onPress={onPress} style={styles.body}>
        <Column gap="none" style={styles.words}>
          <Text variant="row" numberOfLines={1}>
            {row.clientName}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(
              accountLine(row),
              !isNegative && t('risk.watch.equity', { amount: moneyLabel(equity, currency) }),
              row.heldEvents > 0 && t('risk.watch.held', { count: row.heldEvents }),
            )}
          </Text>
        </Column>
        <Column gap="none" align="flex-end" style={styles.level}>
          <Figure variant="row" tone={tone} {...figure} />
          <Text variant="small" tone={tone}>
            {t(`risk.${supposed ? 'whatIf.state' : 'watch.count'}.${state}`)}
          </Text>
        </Column>
        {children && <Column style={styles.foot}>{children}</Column>}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 6,
    paddingHorizontal: 6,
  },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  level: { marginLeft: 'auto', maxWidth: '100%' },
  foot: { width: '100%' },
});
