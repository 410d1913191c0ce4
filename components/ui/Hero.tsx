import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { withAlpha, type Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  /** With little room around it, where more must be in view. */
  dense?: boolean;
  label: string;
  figure: FigureProps;
  tone?: Tone;
  /** A status pill. */
  badge?: ReactNode;
  caption?: string;
  /** Its one action is this, for the whole card, or else a button among its children. */
  onPress?: () => unknown;
  children?: ReactNode;
}

export function Hero({
  dense = false,
  label,
  figure,
  tone = 'accent',
  badge,
  caption,
  onPress,
  children,
}: Props) {
  const palette = usePalette();
  const colour = palette.tone[tone];
  const glow = {
    borderColor: withAlpha(colour, 0.35),
    boxShadow: `0 6px 28px ${withAlpha(colour, 0.14)}`,
  };
  return (
    <Card onPress={onPress} style={[dense ? styles.dense : styles.hero, glow]}>
      {Platform.OS === 'ios' && palette.scheme === 'dark' && (
        <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />
      )}
      <LinearGradient
        colors={[withAlpha(colour, 0.12), withAlpha(palette.tone.second, 0.05)]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.highlight, { backgroundColor: palette.highlight }]} />
      <Column gap={dense ? 'none' : 'xs'} testID={label}>
        <Row justify="space-between" wrap>
          <Row gap="xs" wrap>
            <Text variant="capitals" tone={tone}>
              {label}
            </Text>
            {onPress && <Icon name="chevron-right" size={14} tone={tone} />}
          </Row>
          {badge}
        </Row>
        <Figure variant="amount" align="left" fit {...figure} />
        {caption !== undefined && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 20 },
  dense: { paddingVertical: SPACE.row },
  highlight: { position: 'absolute', top: 0, left: SPACE.lg, right: SPACE.lg, height: 1 },
});
