import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SPACE } from '@/constants/layout';
import { MOTION } from '@/constants/motion';

const RISE = 12;

/** Fades and slides a screen's sections in, once. Not for recycled rows. */
export function Reveal({ children }: { children: ReactNode }) {
  const progress = useSharedValue(0);
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE }],
  }));
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION.revealMs }));
  }, [progress]);
  return <Animated.View style={[styles.sections, entrance]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ sections: { gap: SPACE.md } });
