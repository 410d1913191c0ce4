import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';

const SHAPES = { rows: [72, 72, 72, 72, 72], hero: [170, 76, 76, 72, 72], row: [72] };
export type ShimmerShape = keyof typeof SHAPES;

/** Blocks shaped like what is on its way. */
export function Shimmer({ shape = 'rows' }: { shape?: ShimmerShape }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: MOTION.shimmerMs }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, pulse]}
    >
      {SHAPES[shape].map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  blocks: { gap: SPACE.sm },
  block: { borderRadius: RADIUS.row, backgroundColor: palette.border.faint },
}));
