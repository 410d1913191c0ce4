import { StyleSheet } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { TOUCH_TARGET } from '@/constants/layout';
import { useFavourite } from '@/hooks/mutations/useFavourite';
import { useCanWrite } from '@/hooks/device/useConnection';
import { usePalette } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { Touchable } from '../ui/Touchable';

// The icon set has no filled star, and colour alone must not tell a favourite.
const STAR = '12,2 15,8.5 22,9.3 16.8,14.1 18.2,21 12,17.5 5.8,21 7.2,14.1 2,9.3 9,8.5';

export function FavouriteStar({ symbol }: { symbol: string }) {
  const { isFavourite, toggle } = useFavourite(symbol);
  const canWrite = useCanWrite();
  const colour = usePalette().tone[isFavourite ? 'accent' : 'muted'];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      aria-label={t('quotes.favourite', { symbol })}
      disabled={!canWrite}
      onPress={toggle}
      style={styles.target}
    >
      <Svg width={18} height={18} viewBox="0 0 24 24">
        <Polygon
          points={STAR}
          fill={isFavourite ? colour : 'none'}
          stroke={colour}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
