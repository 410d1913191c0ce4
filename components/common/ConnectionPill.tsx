import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { tintOf } from '@/constants/palette';
import { DENSE_FONT_SCALE } from '@/constants/typeScale';
import { useIsOnline } from '@/hooks/device/useConnection';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connection';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEIGHT = 28;

function usePillState() {
  const isOnline = useIsOnline();
  const hasNetwork = useConnectionStore((connection) => connection.hasNetwork);
  const isFailing = useConnectionStore((connection) => connection.failing > 0);
  const [wasDown, setWasDown] = useState(false);
  if (!isOnline && !wasDown) setWasDown(true);

  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => setWasDown(false), MOTION.recoveredMs);
    return () => clearTimeout(timer);
  }, [isOnline]);

  if (isOnline && isFailing) return 'failing';
  if (isOnline) return wasDown ? 'recovered' : null;
  return hasNetwork ? 'reconnecting' : 'offline';
}

/** The connection banner. Screens move down for it, so that it hides no title. */
export function ConnectionPill({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const state = usePillState();
  const tone = state === 'recovered' ? 'up' : 'down';
  return (
    <SafeAreaInsetsContext value={state ? { ...insets, top: insets.top + HEIGHT } : insets}>
      {children}
      {state && (
        <View
          role="status"
          aria-live="polite"
          style={[styles.place, { top: insets.top + SPACE.xs }]}
        >
          <Row style={[styles.pill, styles[tone]]}>
            <Icon name={tone === 'up' ? 'wifi' : 'wifi-off'} size={14} tone={tone} />
            <Text variant="chip" tone={tone} maxFontSizeMultiplier={DENSE_FONT_SCALE}>
              {t(`common.connection.${state}`)}
            </Text>
          </Row>
        </View>
      )}
    </SafeAreaInsetsContext>
  );
}

const useStyles = paletteStyles((palette) => ({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
  pill: { height: HEIGHT, paddingHorizontal: SPACE.md, borderRadius: RADIUS.pill },
  up: tintOf(palette.tone.up),
  down: tintOf(palette.tone.down),
}));
