import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SPACE, TAB_BAR } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import type { Tone } from '@/constants/palette';
import { keysOf, recordOf } from '@/domain/lists';
import type { Announcement } from '@/hooks/device/useAnnounce';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { useTabBarLift } from '../navigation/useBottomClearance';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const LOOKS: Record<Announcement, { icon: IconName; tone: Tone }> = {
  success: { icon: 'check-circle', tone: 'up' },
  waiting: { icon: 'clock', tone: 'warning' },
  neutral: { icon: 'info', tone: 'muted' },
  error: { icon: 'alert-circle', tone: 'down' },
};

function Message({
  kind,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown> & { kind: Announcement }) {
  const { icon, tone } = LOOKS[kind];
  return (
    <Row gap="row" testID="toast" aria-hidden={!isVisible} style={useStyles().toast}>
      <Icon name={icon} size={22} tone={tone} />
      <Column grow gap="none">
        <Text variant="row" tone={tone}>
          {text1}
        </Text>
        {Boolean(text2) && (
          <Text variant="caption" tone="muted">
            {text2}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const RENDERERS = recordOf(
  keysOf(LOOKS),
  (kind) =>
    function render(toast: ToastConfigParams<unknown>) {
      return <Message {...toast} kind={kind} />;
    },
);

/** At the foot, above the tab bar, where it hides no title and no screen's leading figure. */
export function Toasts() {
  return (
    <View style={useStyles().layer}>
      <Toast
        config={RENDERERS}
        position="bottom"
        bottomOffset={useTabBarLift() + TAB_BAR.height + SPACE.sm}
        visibilityTime={MOTION.toastMs}
      />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    // What lies beneath it must still take a tap.
    pointerEvents: 'none',
    width: '90%',
    padding: SPACE.row,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border.strong,
    backgroundColor: palette.card,
  },
}));
