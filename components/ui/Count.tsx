import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { countLabel } from '@/lib/labels/format';
import { Text } from './Text';

/** A number on its parent's corner. The parent's label says it to a screen reader. */
export function Count({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.bubble}>
      <Text variant="tab" allowFontScaling={false} style={styles.number}>
        {countLabel(count)}
      </Text>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bubble: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.ink.warning,
  },
  number: { color: palette.page },
}));
