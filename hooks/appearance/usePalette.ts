import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '@/constants/palette';
import { useSessionStore } from '@/stores/session';

/** One answer for every part, or those that mount during a change would differ from the rest. */
const useSystemStore = create<{ isLight: boolean }>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ isLight: colorScheme === 'light' }));
  return { isLight: Appearance.getColorScheme() === 'light' };
});

export function usePalette(): Palette {
  const choice = useSessionStore((session) => session.preferences.theme);
  const system = useSystemStore(({ isLight }) => (isLight ? 'light' : 'dark'));
  return PALETTES[choice === 'system' ? system : choice];
}

/** A style sheet for each theme, built once, and the hook that picks between them. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = {
    dark: StyleSheet.create(build(PALETTES.dark)),
    light: StyleSheet.create(build(PALETTES.light)),
  };
  return function useStyles(): Styles {
    return sheets[usePalette().scheme];
  };
}
