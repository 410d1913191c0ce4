import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { tintOf, type Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Small lines under the title. */
  lines?: string[];
  figure?: FigureProps;
  /** Under the figure: its currency, or what it is. */
  note?: string;
  onPress?: () => unknown;
  /** Badges or buttons, across the foot. */
  children?: ReactNode;
}

/** A row that ends in an amount: a transaction, a position, an account's share of a total. */
export function EntryRow({
  icon,
  tone = 'accent',
  title,
  lines = [],
  figure,
  note,
  onPress,
  children,
}: Props) {
  const palette = usePalette();
  return (
    <Card shape="row" onPress={onPress}>
      <Row gap="row" style={styles.main}>
        {icon && (
          <View style={[styles.iconTile, tintOf(palette.tone[tone])]}>
            <Icon name={icon} tone={tone} />
          </View>
        )}
        <Row grow wrap>
          <Column gap="none" style={styles.words}>
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            {lines.filter(Boolean).map((line, index) => (
              <Text key={index} variant="small" tone="muted" numberOfLines={2} style={styles.line}>
                {line}
              </Text>
            ))}
          </Column>
          <Column gap="none" align="flex-end" style={styles.amount}>
            {figure && <Figure variant="row" {...figure} />}
            {Boolean(note) && (
              <Text variant="small" tone="muted" align="right" style={styles.line}>
                {note}
              </Text>
            )}
          </Column>
        </Row>
      </Row>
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
  // Past this width a long amount drops below the words, and neither is cut.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  line: { marginTop: 2 },
  amount: { marginLeft: 'auto', maxWidth: '100%' },
});
