import { ConnectionPill } from '@/components/common/ConnectionPill';
import { RootStack } from '@/components/navigation/RootStack';

export { CrashView as ErrorBoundary } from '@/components/shell/DeadEnds';

export default function RootLayout() {
  return (
    <ConnectionPill>
      <RootStack />
    </ConnectionPill>
  );
}
