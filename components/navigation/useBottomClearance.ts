import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TAB_BAR } from '@/constants/layout';

/** How far above the screen's edge the tab bar floats. */
export const useTabBarLift = (): number => Math.max(useSafeAreaInsets().bottom, SPACE.row);

/** The room that a page leaves at its foot, for the home bar and, in a tab, the tab bar. */
export function useBottomClearance(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarLift() + (isInTab ? TAB_BAR.height : 0) + SPACE.md;
}
