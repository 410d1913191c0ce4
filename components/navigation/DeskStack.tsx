import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useResumeDraft } from '@/hooks/forms/useDraft';
import { DealerContext } from '@/hooks/session/useDealer';
import { useServerClock } from '@/hooks/time/useServerClock';
import { useSessionStore } from '@/stores/session';
import { Toasts } from '../common/Toasts';
import { AnswerToasts } from '../posting/AnswerToasts';
import { UnknownOutcomes } from '../posting/UnknownOutcomes';
import { LockGate } from '../session/LockGate';
import { StaffProvider } from '../team/StaffProvider';

/** Every screen of a signed-in dealer. Details and forms are pushed over the tabs. */
export function DeskStack() {
  const dealer = useSessionStore((session) => session.dealer);
  useResumeDraft();
  useServerClock();
  if (!dealer) return null;
  return (
    <DealerContext value={dealer}>
      <StaffProvider>
        <LockGate>
          <BottomSheetModalProvider>
            <Stack screenOptions={{ headerShown: false }} />
            <UnknownOutcomes />
          </BottomSheetModalProvider>
          <AnswerToasts />
          <Toasts />
        </LockGate>
      </StaffProvider>
    </DealerContext>
  );
}
