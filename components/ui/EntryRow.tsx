import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { tintOf, type Tone } from '@/constants/palette';
import { useIsLargeText } from '@/hooks/appearance/useIsLargeText';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Badges, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface EntryRowProps {
  /** For a list that dealers scan: two lines, and little room around them. */
  dense?: boolean;
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Whose it is, beside the title. */
  owner?: string;
  /** Small lines under the title. */
  lines?: string[];
  badges?: BadgeProps[];
  figure?: FigureProps;
  /** Under the figure: its currency, or what it is. */
  note?: string;
  onPress?: () => unknown;
  /** Across the foot. */
  children?: ReactNode;
}

/** A row that ends in an amount: a transaction, a position, an account's share of a total. */
export function EntryRow({
  dense = false,
  icon,
  tone = 'accent',
  title,
  owner,
  lines = [],
  badges = [],
  figure,
  note,
  onPress,
  children,
}: EntryRowProps) {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const variant = dense ? 'denseRow' : 'row';
  return (
    <Card shape="row" onPress={onPress} style={dense && styles.denseCard}>
      <Row gap={dense ? 'sm' : 'row'} style={dense ? styles.denseMain : styles.main}>
        {icon && (
          <View style={[styles.iconTile, dense && styles.denseTile, tintOf(palette.tone[tone])]}>
            <Icon name={icon} tone={tone} size={dense ? 16 : 20} />
          </View>
        )}
        <Row grow wrap>
          <Column gap="none" style={styles.words}>
            <Row gap="xs" align="baseline" wrap={isLargeText}>
              <Text variant={variant} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {owner !== undefined && (
                <Text
                  variant="caption"
                  numberOfLines={1}
                  style={isLargeText ? styles.title : styles.owner}
                >
                  {owner}
                </Text>
              )}
            </Row>
            {lines.filter(Boolean).map((line, index) => (
              <Text key={index} variant="small" tone="muted" numberOfLines={2} style={styles.line}>
                {line}
              </Text>
            ))}
          </Column>
          <Column gap="none" align="flex-end" style={styles.amount}>
            {figure && <Figure variant={variant} {...figure} />}
            {Boolean(note) && (
              <Text variant="small" tone="muted" align="right" style={styles.line}>
                {note}
              </Text>
            )}
          </Column>
        </Row>
      </Row>
      <Badges badges={badges} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { minHeight: 46 },
  iconTile: {
    width: 42,
    height: 42,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  denseCard: {
    borderRadius: RADIUS.tile,
    paddingHorizontal: 10,
    paddingVertical: 6,
    gap: SPACE.xs,
  },
  denseMain: { minHeight: 36 },
  denseTile: { width: 30, height: 30, borderRadius: 10 },
  title: { flexShrink: 1 },
  owner: { flex: 1, minWidth: 48, marginLeft: 2 },
  // Past this width a long amount drops below the words, and neither is cut.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  line: { marginTop: 2, maxWidth: '100%' },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
