import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/hooks/session/useServices';
import { AppShell } from './AppShell';
import { UnconfiguredView } from './DeadEnds';

export function startApp(services: Services): void {
  registerRootComponent(() => (
    <AppShell services={services}>
      <ExpoRoot context={require.context('../../app')} />
    </AppShell>
  ));
}

export function startUnconfigured(missing: string[]): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <UnconfiguredView missing={missing} />
    </SafeAreaProvider>
  ));
}
