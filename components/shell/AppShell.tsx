import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from '@/hooks/queries/queryClient';
import { runSession } from '@/hooks/session/runSession';
import { usePalette } from '@/hooks/appearance/usePalette';
import { ServicesContext, type Services } from '@/hooks/session/useServices';

/** What stands around the router, and so outlives a screen that crashes. */
export function AppShell({ services, children }: { services: Services; children: ReactNode }) {
  const { scheme } = usePalette();
  useEffect(() => runSession(services), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>{children}</KeyboardProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
