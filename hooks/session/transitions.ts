import { DEFAULT_PREFERENCES, type Dealer, type Preferences } from '@/domain/records/people';
import { dealerSchema } from '@/domain/schemas/directory';
import { cacheKey } from '@/lib/storage/cacheKey';
import type { Services } from '@/services';
import { useAwaitedStore } from '@/stores/awaited';
import { resetCache, useCacheStore } from '@/stores/cache';
import { dropDraft, useDraftStore } from '@/stores/draft';
import { useLockStore } from '@/stores/lock';
import { resetLogFilters } from '@/stores/logFilters';
import { NO_SESSION, useSessionStore, type SessionEnd } from '@/stores/session';
import { resetStatusFilters, setStatusFilters } from '@/stores/statusFilters';
import { queryClient } from '../queries/queryClient';

/** Forgets everything that was read, in memory and on the phone. */
export function forgetReads(ownerId: string | null): void {
  resetCache(ownerId);
  queryClient.clear();
  resetStatusFilters();
  resetLogFilters();
}

export function takePreferences(stored: Partial<Preferences> | null): void {
  const preferences = { ...DEFAULT_PREFERENCES, ...stored };
  if (preferences.defaultOfficeId !== useSessionStore.getState().preferences.defaultOfficeId) {
    setStatusFilters({ officeId: undefined, groupId: null });
  }
  useSessionStore.setState({ preferences });
}

/** Goes back to the preferences as the server last gave them. */
export const takeKeptPreferences = (uid: string): void =>
  takePreferences(
    useCacheStore.getState().entries[cacheKey.record('preferences', uid)]?.data ?? null,
  );

/** On a stalled connection Firebase can take a minute to say who is signed in, so this does not wait. */
export function openFromCopy(): void {
  const { ownerId, entries } = useCacheStore.getState();
  const dealer = ownerId && entries[cacheKey.record('dealers', ownerId)]?.data;
  if (!ownerId || !dealerSchema.safeParse(dealer).success) return resetCache(null);
  takeKeptPreferences(ownerId);
  useSessionStore.setState({ phase: 'signed-in', dealer: dealer as Dealer });
}

/** With no cause, the dealer signed out themselves, and their draft goes too. */
export function endSession(services: Services, endedBy: SessionEnd | null): void {
  useSessionStore.setState({ ...NO_SESSION, phase: 'signed-out', endedBy });
  useLockStore.setState({ isLocked: false });
  useAwaitedStore.setState({ awaited: [] });
  forgetReads(null);
  if (endedBy === null) dropDraft();
  void services.auth.signOut();
  services.phone.forgetShared();
}

export function takeUser(services: Services, uid: string | null): void {
  const { phase, dealer } = useSessionStore.getState();
  if (uid === null) {
    if (phase !== 'signed-out') endSession(services, dealer && 'expired');
    return;
  }
  if (uid === useCacheStore.getState().ownerId) return;
  if (useDraftStore.getState().draft?.ownerId !== uid) dropDraft();
  useSessionStore.setState({ ...NO_SESSION, phase: 'opening' });
  forgetReads(uid);
}

const rightsOf = ({ role, officeIds }: Dealer) => [role, ...officeIds].join();

export function takeDealer(services: Services, dealer: Dealer | null): void {
  const known = useSessionStore.getState().dealer;
  if (!dealer?.active) return endSession(services, known ? 'expired' : 'no-access');
  useSessionStore.setState({ phase: 'signed-in', dealer, isConfirmed: true });
  if (!known || rightsOf(known) === rightsOf(dealer)) return;
  void services.auth.refreshToken();
  forgetReads(dealer.id);
}

/** A damaged copy or draft may be what crashed the screen, and would crash it again. */
export function recoverFromCrash(): void {
  dropDraft();
  forgetReads(useCacheStore.getState().ownerId);
}
