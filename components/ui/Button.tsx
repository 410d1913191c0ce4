import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import type { Permission } from '@/domain/access';
import { useCanWrite } from '@/hooks/device/useConnection';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useLacks } from '@/hooks/session/useDealer';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'primary' | 'outline' | 'danger' | 'link';
  /** For an action inside a card or a row. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  /** It is not shown to someone who would be refused. */
  needs?: Permission;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  compact = kind === 'link',
  busy = false,
  disabled = false,
  writes = false,
  needs,
}: ButtonProps) {
  const palette = usePalette();
  const canWrite = useCanWrite();
  if (useLacks(needs)) return null;
  const { frame, colour } = {
    primary: {
      frame: { backgroundColor: palette.button.gradient[0] },
      colour: palette.button.label,
    },
    outline: {
      frame: { borderWidth: 1, borderColor: palette.border.strong },
      colour: palette.ink.plain,
    },
    danger: { frame: tintOf(palette.tone.down), colour: palette.ink.down },
    link: { frame: null, colour: palette.ink.accent },
  }[kind];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || (writes && !canWrite)}
      onPress={onPress}
      style={[styles.button, compact && styles.compact, frame]}
    >
      {kind === 'primary' && (
        <LinearGradient
          colors={palette.button.gradient}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        <Text variant={compact ? 'value' : 'action'} align="center" style={{ color: colour }}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.tile },
});
