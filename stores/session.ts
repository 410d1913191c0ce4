import { create } from 'zustand';
import { DEFAULT_PREFERENCES, type Dealer, type Preferences } from '@/domain/records/people';

export type SessionEnd = 'expired' | 'no-access';

interface SessionState {
  /** `opening`: someone is signed in, and their dealer document is not here yet. */
  phase: 'starting' | 'opening' | 'signed-in' | 'signed-out';
  dealer: Dealer | null;
  /** False while the dealer is known only from the offline copy. */
  isConfirmed: boolean;
  preferences: Preferences;
  endedBy: SessionEnd | null;
}

export const NO_SESSION = {
  dealer: null,
  isConfirmed: false,
  preferences: DEFAULT_PREFERENCES,
  endedBy: null,
};

export const useSessionStore = create<SessionState>(() => ({ ...NO_SESSION, phase: 'starting' }));
