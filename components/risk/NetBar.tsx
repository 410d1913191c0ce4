import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { decimal } from '@/domain/decimal';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { LEAN_TONES } from './lean';

interface Props {
  value: string;
  /** The value that fills its half of the track. */
  largest: string;
}

/** Grows from the middle: right for long, left for short. The row says the same in words. */
export function NetBar({ value, largest }: Props) {
  const styles = useStyles();
  const net = decimal(value);
  const scale = decimal(largest).abs();
  const share = scale.gt(net.abs()) ? net.abs().div(scale).toNumber() : 1;
  return (
    <View aria-hidden style={styles.track}>
      {!net.eq(0) && (
        <View
          style={[styles.bar, net.gt(0) ? styles.long : styles.short, { width: `${share * 50}%` }]}
        />
      )}
      <View style={styles.axis} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: palette.border.faint },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 3 },
  long: {
    left: '50%',
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: palette.tone[LEAN_TONES.long],
  },
  short: {
    right: '50%',
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: palette.tone[LEAN_TONES.short],
  },
  axis: {
    position: 'absolute',
    left: '50%',
    top: -2,
    bottom: -2,
    width: 1,
    backgroundColor: palette.border.strong,
  },
}));
