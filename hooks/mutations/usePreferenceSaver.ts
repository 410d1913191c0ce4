import type { Preferences } from '@/domain/records/people';
import { writeFailureMessage } from '@/lib/labels/failures';
import { useSessionStore } from '@/stores/session';
import { takeKeptPreferences, takePreferences } from '../session/transitions';
import { useDealer } from '../session/useDealer';
import { useAnnounce } from '../device/useAnnounce';
import { useServices } from '../session/useServices';

/** Saves part of the dealer's own preferences. `usePreferences` shows the change at once. */
export function usePreferenceSaver() {
  const { database } = useServices();
  const { id } = useDealer();
  const announce = useAnnounce();
  return (changes: Partial<Preferences>, write?: (uid: string) => Promise<void>) => {
    // A listener that is still reconnecting reports nothing, not even this phone's own writes.
    takePreferences({ ...useSessionStore.getState().preferences, ...changes });
    (write ?? database.savePreferences)(id, changes).catch((error: unknown) => {
      takeKeptPreferences(id);
      announce('error', writeFailureMessage(error));
    });
  };
}
