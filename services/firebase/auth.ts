import { FirebaseError } from 'firebase/app';
import {
  onIdTokenChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { STORAGE_KEYS } from '@/lib/storage/stored';
import type { TextStore } from './sessionVault';

export type AuthFailure =
  'wrong-credentials' | 'no-network' | 'too-many-attempts' | 'suspended' | 'unexpected';

const FAILURES: Record<string, AuthFailure> = {
  'auth/invalid-credential': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/invalid-email': 'wrong-credentials',
  'auth/network-request-failed': 'no-network',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/user-disabled': 'suspended',
};

export const authFailureOf = (error: unknown): AuthFailure =>
  (error instanceof FirebaseError && FAILURES[error.code]) || 'unexpected';

const failureOrNull = (request: Promise<unknown>) => request.then(() => null, authFailureOf);

export function createAuthService(auth: Auth, storage: TextStore) {
  // On a stalled connection Firebase holds a sign-out for up to a minute after launch. The note on
  // the phone has it finished at the next launch, and nobody is reported until it is.
  async function leave() {
    await failureOrNull(storage.setItem(STORAGE_KEYS.signingOut, 'yes'));
    await signOut(auth);
    await failureOrNull(storage.removeItem(STORAGE_KEYS.signingOut));
  }
  let leaving = failureOrNull(
    storage.getItem(STORAGE_KEYS.signingOut).then((note) => (note ? leave() : undefined)),
  );

  return {
    watchUser: (onUser: (uid: string | null) => void) =>
      onIdTokenChanged(auth, () => void leaving.then(() => onUser(auth.currentUser?.uid ?? null))),

    signIn: (email: string, password: string) =>
      failureOrNull(signInWithEmailAndPassword(auth, email, password)),

    signOut: () => (leaving = failureOrNull(leave())),

    /** Fetches the dealer's new claims. Offline it can wait for the hourly refresh. */
    refreshToken: () => failureOrNull(auth.currentUser?.getIdToken(true) ?? Promise.resolve()),

    /** Also the invitation. An unknown or suspended address looks like a success. */
    async sendPasswordLink(email: string) {
      const failure = await failureOrNull(sendPasswordResetEmail(auth, email));
      return failure === 'wrong-credentials' || failure === 'suspended' ? null : failure;
    },
  };
}
