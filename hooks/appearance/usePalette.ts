import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/palette';
import { useSessionStore } from '@/stores/session';

export function usePalette(): Palette {
  const choice = useSessionStore((session) => session.preferences.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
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
