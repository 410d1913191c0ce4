import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { MOTION } from '@/constants/motion';
import { useHaptics } from '@/hooks/session/useServices';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be pressed: it springs, gives a light tap, and is a button unless told otherwise. */
export function Touchable({ onPress, style, disabled, role = 'button', ...rest }: Props) {
  const feel = useHaptics();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringPressable
      role={role}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(MOTION.pressScale, MOTION.spring))}
      onPressOut={() => scale.set(withSpring(1, MOTION.spring))}
      onPress={() => {
        feel?.('tap');
        onPress();
      }}
      style={[style, disabled && styles.disabled, pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
