import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useSessionStore } from '@/stores/session';
import { OpeningView } from '../session/OpeningView';
import { Page } from '../ui/Page';

/** Sign-in or the desk, by the session. */
export function RootStack() {
  const palette = usePalette();
  const phase = useSessionStore((session) => session.phase);
  // Routing waits for the kept session, or the link that opened the app would be lost to Sign-in.
  const [hasDecided, setDecided] = useState(false);
  if (!hasDecided && (phase === 'signed-in' || phase === 'signed-out')) setDecided(true);
  if (!hasDecided) return phase === 'opening' ? <OpeningView /> : <Page />;

  const base = palette.scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: palette.page } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={phase === 'signed-in'}>
          <Stack.Screen name="(desk)" />
        </Stack.Protected>
        <Stack.Protected guard={phase !== 'signed-in'}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
