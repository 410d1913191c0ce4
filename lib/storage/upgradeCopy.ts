import { cacheKey } from './cacheKey';
import type { OfflineCopy } from './offlineCopy';

/** Format 1 kept the copy as plain JSON. */
export const isFormat1 = (stored: string): boolean => stored.startsWith('{');

/** Keeps what opens the app offline. All else is in the shapes of an older server, and is read again. */
export function upgradeCopy(copy: OfflineCopy | null): OfflineCopy | null {
  if (!copy) return null;
  const dealerKey = cacheKey.record('dealers', copy.ownerId);
  const preferencesKey = cacheKey.record('preferences', copy.ownerId);
  const { [dealerKey]: dealer, [preferencesKey]: preferences } = copy.entries;
  if (!dealer?.data) return null;
  return {
    ownerId: copy.ownerId,
    entries: {
      [dealerKey]: { ...dealer, data: { name: null, formerEmails: [], ...dealer.data } },
      ...(preferences && { [preferencesKey]: preferences }),
    },
  };
}
