import { z } from 'zod';
import { oneAtATime } from '@/lib/async/oneAtATime';
import { readStored, STORAGE_KEYS, writeStored } from '@/lib/storage/stored';
import type { Services } from '@/services';
import { sentTermsSchema, useSentPostingsStore, type SentPosting } from '@/stores/sentPostings';

// The ids say nothing of a client, and are all that settling needs, so they do not depend on a key.
const ids = z.object({ idempotencyKey: z.string(), accountId: z.string() });
const logSchema = z.object({
  postings: z.array(ids.extend({ sealedTerms: z.string().nullable() })),
});
const format1Schema = z.object({ postings: z.array(ids.extend(sentTermsSchema.shape)) });

const fromFormat1 = (stored: string | null): SentPosting[] | undefined =>
  readStored(stored, format1Schema)?.postings.map(({ idempotencyKey, accountId, ...terms }) => ({
    idempotencyKey,
    accountId,
    terms,
  }));

async function readLog(
  { device: { storage, cipher } }: Services,
  key: string,
): Promise<SentPosting[]> {
  const stored = await storage.getItem(key);
  const log = readStored(stored, logSchema);
  if (!log) return fromFormat1(stored) ?? [];
  return Promise.all(
    log.postings.map(async ({ sealedTerms, ...posting }) => ({
      ...posting,
      terms: readStored(sealedTerms && (await cipher.open(sealedTerms)), sentTermsSchema),
    })),
  );
}

async function writeLog(
  { device: { storage, cipher } }: Services,
  key: string,
  sent: SentPosting[],
): Promise<void> {
  if (sent.length === 0) return storage.removeItem(key);
  const postings = await Promise.all(
    sent.map(async ({ idempotencyKey, accountId, terms }) => ({
      idempotencyKey,
      accountId,
      sealedTerms: terms && (await cipher.seal(writeStored(terms))),
    })),
  );
  await storage.setItem(key, writeStored({ postings }));
}

const inTurn = oneAtATime();

/**
 * Changes one dealer's list on the phone, and then in memory if they are still the one signed in.
 * The list outlives sign-out, since an unknown outcome must be settled whenever they come back.
 */
function changeLog(
  services: Services,
  dealerId: string,
  change: (postings: SentPosting[]) => SentPosting[],
): Promise<void> {
  const key = STORAGE_KEYS.sentPostings(dealerId);
  const apply = async () => {
    await writeLog(services, key, change(await readLog(services, key)));
    useSentPostingsStore.setState((state) =>
      state.ownerId === dealerId ? { postings: change(state.postings) } : state,
    );
  };
  return inTurn(apply);
}

/** A list that cannot be read is not taken as empty: it may hold a posting that went through. */
export async function openSentLog(services: Services, ownerId: string): Promise<void> {
  const postings = await readLog(services, STORAGE_KEYS.sentPostings(ownerId)).catch(() => null);
  useSentPostingsStore.setState({
    isUnreadable: !postings,
    ...(postings && { ownerId, postings }),
  });
}

/** Seals the lists of format 1, also those of dealers who may never sign in here again. */
export const upgradeSentLogs = (services: Services): Promise<void> =>
  inTurn(async () => {
    const { storage } = services.device;
    for (const key of await storage.getAllKeys()) {
      const isLog = key.startsWith(STORAGE_KEYS.sentPostings(''));
      const plain = isLog && fromFormat1(await storage.getItem(key));
      if (plain) await writeLog(services, key, plain);
    }
  });

export const recordSent = (services: Services, dealerId: string, posting: SentPosting) =>
  changeLog(services, dealerId, (postings) => [...postings, posting]);

/** If the phone cannot be written, the posting is only settled and told once more at the next start. */
export function strikeSent(services: Services, dealerId: string, key: string): Promise<void> {
  const without = (postings: SentPosting[]) =>
    postings.filter(({ idempotencyKey }) => idempotencyKey !== key);
  useSentPostingsStore.setState(({ postings }) => ({ postings: without(postings) }));
  return changeLog(services, dealerId, without).catch(() => {});
}
