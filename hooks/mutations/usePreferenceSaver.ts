import type { Preferences } from '@/domain/records/people';
import { writeFailureMessage } from '@/lib/labels/failures';
import { useDealer } from '../session/useDealer';
import { useAnnounce } from '../device/useAnnounce';
import { useServices } from '../session/useServices';

/** Saves part of the dealer's own preferences. `usePreferences` shows the change at once. */
export function usePreferenceSaver() {
  const { database } = useServices();
  const { id } = useDealer();
  const announce = useAnnounce();
  return (changes: Partial<Preferences>) =>
    void database
      .savePreferences(id, changes)
      .catch((error: unknown) => announce('error', writeFailureMessage(error)));
}
