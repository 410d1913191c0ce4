import { expect, test, vi } from 'vitest';
import { openSentLog } from '@/hooks/postings/sentLog';
import { restoreLock } from '@/hooks/session/appLock';
import { restoreCopy } from '@/hooks/session/persistCopy';
import { openFromCopy } from '@/hooks/session/transitions';
import { useLockStore } from '@/stores/lock';
import { useSentPostingsStore } from '@/stores/sentPostings';
import { useSessionStore } from '@/stores/session';
import fixture from '../formats/phone-v1.json';
import { textStore } from '../support/phoneStorage';

test('what format 1 left on a phone opens whole', async () => {
  vi.setSystemTime(fixture.savedAt);
  const storage = textStore();
  for (const [key, value] of Object.entries(fixture.storage))
    await storage.setItem(key, JSON.stringify(value));
  const services = { device: { storage }, phone: { canLock: async () => true } };

  await Promise.all([
    restoreCopy(services),
    restoreLock(services),
    openSentLog(services, 'dealer-1'),
  ]);
  openFromCopy();

  expect(useSessionStore.getState()).toMatchObject({
    phase: 'signed-in',
    isConfirmed: false,
    dealer: { email: 'dealer@example.com' },
    preferences: { theme: 'light' },
  });
  expect(useSentPostingsStore.getState().postings).toEqual(
    fixture.storage['offdesk.sent.dealer-1'].postings,
  );
  expect(useLockStore.getState()).toMatchObject({ isEnabled: false, isLocked: false });
});
