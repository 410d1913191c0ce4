import type { PostingResult } from '@/domain/calls/postings';
import { decimal } from '@/domain/decimal';
import { amountText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { Refusal, type Risk } from '@/domain/refusal';
import { t } from '@/i18n';
import type { EnteredOrder } from '@/lib/forms/posting';
import { NotSent } from '@/lib/labels/failures';
import { useConnectionStore } from '@/stores/connection';
import { useLockStore } from '@/stores/lock';
import { amendSentPosting, useSentPostingsStore } from '@/stores/sentPostings';
import { useCommand } from '../mutations/useCommand';
import { useDealer } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { recordSent, strikeSent } from './sentLog';

/** Sends a posting or a transfer once, under a new key. It throws a refusal; anything less certain is `unknown`. */
export function useSendPosting({ id: accountId, number: accountNumber, currency }: Account) {
  const services = useServices();
  const dealerId = useDealer().id;
  const post = useCommand('postMoneyTransaction');
  const transfer = useCommand('transferMoney');

  return async (
    entry: EnteredOrder,
    acknowledgeRisk: Risk[],
  ): Promise<PostingResult | 'unknown'> => {
    const idempotencyKey = services.device.newId();
    const amount = amountText(decimal(entry.amount), currency);
    const type = 'type' in entry ? entry.type : ('transfer' as const);
    const terms = { accountNumber, type, amount, currency };
    const sent = { idempotencyKey, accountId, terms, isInFlight: true };
    await recordSent(services, dealerId, sent).catch(() =>
      Promise.reject(new NotSent(t('posting.unknown.unrecorded'))),
    );

    const keyed = { idempotencyKey, acknowledgeRisk };
    const request =
      'type' in entry
        ? post({ ...entry, ...keyed, accountId })
        : transfer({ ...entry, ...keyed, fromAccountId: accountId });
    const answer = await request.catch((error: unknown) =>
      error instanceof Refusal ? error : null,
    );
    // If the session ended meanwhile, nobody is here to be told, so it is settled at the next sign-in.
    const isAwaited = useSentPostingsStore.getState().postings.includes(sent);
    // Out of sight a toast would be missed, and the app may be closed before it is seen again.
    const isInSight =
      useConnectionStore.getState().inForeground && !useLockStore.getState().isLocked;
    if (!answer || !isAwaited || !isInSight) {
      amendSentPosting(idempotencyKey, { isInFlight: false });
      return 'unknown';
    }
    await strikeSent(services, dealerId, idempotencyKey);
    if (answer instanceof Refusal) throw answer;
    return answer;
  };
}
