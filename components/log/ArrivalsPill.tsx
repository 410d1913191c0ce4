import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Chip } from '../ui/Chip';

interface Props {
  label: string;
  onPress: () => void;
}

/** Floats over a list that was scrolled down, and leads back to what has arrived. */
export function ArrivalsPill(props: Props) {
  return (
    <View style={useStyles().pill}>
      <Chip selected role="button" icon="arrow-up" {...props} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  pill: {
    position: 'absolute',
    top: SPACE.sm,
    alignSelf: 'center',
    borderRadius: RADIUS.chip,
    backgroundColor: palette.card,
    boxShadow: `0 4px 16px ${palette.page}`,
  },
}));
