import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CONTROL_HEIGHT, GUTTER, SPACE } from '@/constants/layout';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useBottomClearance } from '../navigation/useBottomClearance';

/** What every scrolling body shares: gutters, room for the tab bar, and pull-to-refresh. */
export function useBodyScroll(onRefresh?: () => Promise<unknown>) {
  const palette = usePalette();
  const { run, isBusy } = useAttempt();
  const { accent } = palette.tone;
  return {
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingTop: SPACE.xs,
      paddingBottom: useBottomClearance(),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={() => void run(onRefresh)}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={palette.card}
      />
    ),
  };
}

interface Props {
  onRefresh?: () => Promise<unknown>;
  centred?: boolean;
  children: ReactNode;
}

/** Keeps the focused field, its error and the button after it clear of the keyboard. */
export function ScrollBody({ onRefresh, centred = false, children }: Props) {
  const scroll = useBodyScroll(onRefresh);
  const layout = {
    gap: SPACE.md,
    flexGrow: 1,
    justifyContent: centred ? 'center' : 'flex-start',
  } as const;
  return (
    <KeyboardAwareScrollView
      {...scroll}
      tabIndex={0}
      bottomOffset={CONTROL_HEIGHT + SPACE.xxl}
      contentContainerStyle={[scroll.contentContainerStyle, layout]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
