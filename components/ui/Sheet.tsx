import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { RADIUS, SPACE } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** False while it waits for an answer. */
  closable?: boolean;
  children: ReactNode;
}

function Scrim({ animatedIndex, onPress }: BottomSheetBackdropProps & { onPress: () => void }) {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[styles.scrim, fade]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

/** Takes every tap until a sheet can have been read, so the second of a double tap does nothing. */
function TapGuard() {
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setRead(true), MOTION.sheetReadMs);
    return () => clearTimeout(timer);
  }, []);
  return isRead ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/**
 * The library leaves an unmounted sheet on the screen if it had yet to slide in, or if a finger
 * stops it sliding out. Nothing could close it then, so its container takes it away.
 */
function createContainer() {
  const useIsGone = create(() => false);
  const Container = ({ children }: { children?: ReactNode }) =>
    useIsGone() ? null : (
      <>
        {children}
        <TapGuard />
      </>
    );
  return { Container, remove: () => useIsGone.setState(true) };
}

/**
 * Open for as long as it is mounted: `{isOpen && <Sheet … />}`. Each opening is a new modal, since
 * one that is dismissed while not showing never opens again. Android's keyboard would cover an
 * input, so put none in it.
 */
export function Sheet({ title, onClose, closable = true, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const [{ Container, remove }] = useState(createContainer);
  const removal = useRef<ReturnType<typeof setTimeout>>(undefined);
  // It slides out after it was unmounted, and must not then close the sheet that replaced it.
  const close = () => {
    if (closable && modal.current) onClose();
  };

  useEffect(() => {
    clearTimeout(removal.current);
    Keyboard.dismiss();
    modal.current?.present();
    return () => {
      removal.current = setTimeout(remove, 2 * MOTION.sheetMs);
    };
  }, [remove]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  });

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      onDismiss={close}
      enablePanDownToClose={closable}
      maxDynamicContentSize={height - insets.top - SPACE.lg}
      animationConfigs={{ duration: MOTION.sheetMs }}
      backdropComponent={(backdrop) => <Scrim {...backdrop} onPress={close} />}
      containerComponent={Container}
      backgroundComponent={Surface}
      handleComponent={Handle}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={close}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          <Text role="heading" aria-level={2} variant="action" style={styles.title}>
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Surface() {
  return <View style={useStyles().surface} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = paletteStyles((palette) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.scrim },
  surface: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border.faint,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACE.row,
    borderRadius: 2,
    backgroundColor: palette.border.strong,
  },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.row },
  title: {
    paddingBottom: SPACE.row,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border.normal,
  },
}));
