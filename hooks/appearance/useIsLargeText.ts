import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

export const useIsLargeText = (): boolean => useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

/** Tiles stand two to a line, or one with large text. */
export const useTileWidth = () => (useIsLargeText() ? '100%' : '45%');
