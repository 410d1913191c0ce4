import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useTileWidth } from '@/hooks/appearance/useIsLargeText';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface Tile {
  label: string;
  figure: FigureProps;
  /** The colour of its dot. */
  tone?: Tone;
  note?: string;
  onPress?: () => unknown;
}

/** Stat tiles, two to a line. */
export function Tiles({ tiles, dense = false }: { tiles: Tile[]; dense?: boolean }) {
  const palette = usePalette();
  const flexBasis = useTileWidth();
  return (
    <Row wrap align="stretch">
      {tiles.map(({ label, figure, tone = 'accent', note, onPress }) => (
        <Card
          key={label}
          shape="tile"
          onPress={onPress}
          style={[styles.tile, dense && styles.dense, { flexBasis }]}
          testID={label}
        >
          <Row>
            <View style={[styles.dot, { backgroundColor: palette.tone[tone] }]} />
            <Column grow>
              <Text variant="capitals" tone="muted">
                {label}
              </Text>
            </Column>
            {onPress && <Icon name="chevron-right" size={14} tone="muted" />}
          </Row>
          <Column gap="none">
            <Figure variant="action" align="left" fit {...figure} />
            {Boolean(note) && (
              <Text variant="small" tone="muted">
                {note}
              </Text>
            )}
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  dense: { paddingVertical: SPACE.sm, gap: 2 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
