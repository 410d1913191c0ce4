import { useEffect } from 'react';
import { Refusal } from '@/domain/refusal';
import { backoffMs } from '@/lib/async/backoff';
import { isRefused } from '@/lib/labels/failures';
import { dropDraft, useDraftStore } from '@/stores/draft';
import {
  amendSentPosting,
  hasGoneThrough,
  UNREAD_LOG,
  useSentPostingsStore,
  type Settlement,
} from '@/stores/sentPostings';
import { queryClient } from '../queries/queryClient';
import { useDealer } from '../session/useDealer';
import { useCanWrite } from '../device/useConnection';
import { useServices, type Services } from '../session/useServices';
import { openSentLog, strikeSent } from './sentLog';

/** Null is no answer yet. `not-allowed` is none: it is about this question, not about the posting. */
const askOutcome = ({ call }: Services, idempotencyKey: string): Promise<Settlement | null> =>
  call('resolvePosting', { idempotencyKey }).catch((error: unknown) =>
    error instanceof Refusal && !isRefused(error, 'not-allowed')
      ? { outcome: 'refused', refusal: error.details }
      : null,
  );

function keepAsking(services: Services, key: string): () => void {
  let isStopped = false;
  async function ask(failures: number) {
    if (isStopped) return;
    const settlement = await askOutcome(services, key);
    if (!settlement) {
      setTimeout(() => void ask(failures + 1), backoffMs(failures));
      return;
    }
    amendSentPosting(key, { settlement });
    void queryClient.invalidateQueries();
  }
  void ask(0);
  return () => {
    isStopped = true;
  };
}

/** This dealer's postings whose outcome they have not been told. Null until the phone was read. */
export function useSentPostings() {
  const { id } = useDealer();
  return useSentPostingsStore(({ ownerId, postings }) => (ownerId === id ? postings : null));
}

/** The way to read them again, while the phone has failed to. */
export function useSentLogRetry() {
  const services = useServices();
  const { id } = useDealer();
  const hasFailed = useSentPostingsStore(({ isUnreadable }) => isUnreadable);
  return hasFailed ? () => openSentLog(services, id) : null;
}

/** Settles every posting that got no answer, by its key. It never sends one again. */
export function useUnknownOutcomes() {
  const services = useServices();
  const dealerId = useDealer().id;
  const canAsk = useCanWrite();
  const postings = useSentPostings();
  const unsettledKey = postings?.find(
    ({ isInFlight, settlement }) => !isInFlight && !settlement,
  )?.idempotencyKey;

  useEffect(() => {
    void openSentLog(services, dealerId);
    return () => useSentPostingsStore.setState(UNREAD_LOG);
  }, [services, dealerId]);

  useEffect(
    () => (canAsk && unsettledKey ? keepAsking(services, unsettledKey) : undefined),
    [services, canAsk, unsettledKey],
  );

  function acknowledge(key: string) {
    const told = postings?.find(({ idempotencyKey }) => idempotencyKey === key);
    // After a new sign-in its form may still be loading, and would open ready to post it again.
    const isItsDraft =
      useDraftStore.getState().draft?.pathname === `/accounts/${told?.accountId}/post`;
    if (isItsDraft && hasGoneThrough(told)) dropDraft();
    void strikeSent(services, dealerId, key);
  }

  return { settled: postings?.find(({ settlement }) => settlement), acknowledge };
}
