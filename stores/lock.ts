import { create } from 'zustand';

interface LockState {
  /** The phone has biometrics or a passcode. */
  isAvailable: boolean;
  isEnabled: boolean;
  isLocked: boolean;
}

export const useLockStore = create<LockState>(() => ({
  isAvailable: false,
  isEnabled: true,
  isLocked: false,
}));
