import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Touchable } from './Touchable';

interface Props {
  shape?: 'card' | 'row' | 'tile';
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ shape = 'card', onPress, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.panel, styles[shape], style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    backgroundColor: palette.panel,
    borderColor: palette.border.faint,
    borderWidth: 1,
    overflow: 'hidden',
  },
  card: { borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.md },
  row: {
    borderRadius: RADIUS.row,
    paddingHorizontal: 14,
    paddingVertical: SPACE.row,
    gap: SPACE.sm,
  },
  tile: { borderRadius: RADIUS.tile, padding: SPACE.row, gap: SPACE.sm },
}));
