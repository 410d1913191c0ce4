import { z } from 'zod';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { readStored, STORAGE_KEYS, writeStored } from '@/lib/storage/stored';
import type { Services } from '@/services';
import { sentPostingSchema, useSentPostingsStore, type SentPosting } from '@/stores/sentPostings';

const logSchema = z.object({ postings: z.array(sentPostingSchema) });

const inTurn = oneAtATime();

/**
 * Changes one dealer's list on the phone, and then in memory if they are still the one signed in.
 * The list outlives sign-out, since an unknown outcome must be settled whenever they come back.
 */
function changeLog(
  { device: { storage } }: Services,
  dealerId: string,
  change: (postings: SentPosting[]) => SentPosting[],
): Promise<void> {
  const key = STORAGE_KEYS.sentPostings(dealerId);
  const apply = async () => {
    const postings = change(readStored(await storage.getItem(key), logSchema)?.postings ?? []);
    await (postings.length > 0
      ? storage.setItem(key, writeStored(logSchema.parse({ postings })))
      : storage.removeItem(key));
    useSentPostingsStore.setState((state) =>
      state.ownerId === dealerId ? { postings: change(state.postings) } : state,
    );
  };
  return inTurn(apply);
}

export async function openSentLog({ device }: Services, ownerId: string): Promise<void> {
  const stored = readStored(
    await device.storage.getItem(STORAGE_KEYS.sentPostings(ownerId)),
    logSchema,
  );
  useSentPostingsStore.setState({ ownerId, postings: stored?.postings ?? [] });
}

export const recordSent = (services: Services, dealerId: string, posting: SentPosting) =>
  changeLog(services, dealerId, (postings) => [...postings, posting]);

/** If the phone cannot be written, the posting is only settled and told once more at the next start. */
export function strikeSent(services: Services, dealerId: string, key: string): Promise<void> {
  const without = (postings: SentPosting[]) =>
    postings.filter(({ idempotencyKey }) => idempotencyKey !== key);
  useSentPostingsStore.setState(({ postings }) => ({ postings: without(postings) }));
  return changeLog(services, dealerId, without).catch(() => {});
}
