import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Count } from './Count';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `large` for a tab's header; `bare` has no frame. */
  look?: 'regular' | 'large' | 'bare';
  tone?: Tone;
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, look = 'regular', tone, count = 0, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      style={[styles.regular, look !== 'bare' && styles.frame, look === 'large' && styles.large]}
      {...rest}
    >
      <Icon name={icon} tone={tone} />
      <Count count={count} />
    </Touchable>
  );
}

const useStyles = paletteStyles((palette) => ({
  regular: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 48, height: 48, borderRadius: RADIUS.control },
  frame: { backgroundColor: palette.panel, borderColor: palette.border.normal, borderWidth: 1 },
}));
