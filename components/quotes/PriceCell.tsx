import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { withAlpha } from '@/constants/palette';
import { decimal } from '@/domain/decimal';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';

export const PRICE_WIDTH = 88;

interface Props {
  symbol: string;
  price: string;
  isStale: boolean;
  large?: boolean;
}

/** Which way the price last went. A recycled cell gets another symbol's price, which is no move. */
function useLastMove(symbol: string, price: string) {
  const [last, setLast] = useState<{ symbol: string; price: string; move?: 'up' | 'down' }>({
    symbol,
    price,
  });
  if (last.symbol !== symbol) setLast({ symbol, price });
  else if (last.price !== price)
    setLast({ symbol, price, move: decimal(price).gt(last.price) ? 'up' : 'down' });
  return last.move;
}

/** Flashes green or red at a tick, and keeps an arrow for which way it went. */
export function PriceCell({ symbol, price, isStale, large = false }: Props) {
  const styles = useStyles();
  const move = useLastMove(symbol, price);
  const glow = useSharedValue(0);
  const flash = useAnimatedStyle(() => ({ opacity: glow.get() }));
  useEffect(() => {
    if (!move) return;
    glow.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: MOTION.flashMs })),
    );
  }, [move, price, glow]);

  return (
    <View style={styles.cell}>
      {move && (
        <>
          <Animated.View testID={`flash:${move}`} style={[styles.flash, styles[move], flash]} />
          <Icon name={`arrow-${move}`} size={12} tone={isStale ? 'muted' : move} />
        </>
      )}
      <Figure
        value={price}
        variant={large ? 'title' : 'value'}
        tone={isStale ? 'muted' : 'plain'}
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  cell: {
    minWidth: PRICE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
  },
  flash: { position: 'absolute', inset: 0, marginHorizontal: 1, borderRadius: RADIUS.xs },
  up: { backgroundColor: withAlpha(palette.tone.up, 0.35) },
  down: { backgroundColor: withAlpha(palette.tone.down, 0.35) },
}));
