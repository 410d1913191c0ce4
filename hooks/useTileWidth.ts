import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** Tiles stand two to a line, or one with large text. */
export const useTileWidth = () =>
  useWindowDimensions().fontScale < LARGE_FONT_SCALE ? '45%' : '100%';
