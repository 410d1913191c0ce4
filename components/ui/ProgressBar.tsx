import { View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: Props) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <Column>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border.faint,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.tone.accent },
}));
