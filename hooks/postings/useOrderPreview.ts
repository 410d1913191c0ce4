import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { CallInput } from '@/domain/calls';
import type { OrderPreview } from '@/domain/calls/postings';
import { minorText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import { POSTING_TYPES, type MoneyTerms } from '@/domain/records/history';
import { Refusal } from '@/domain/refusal';
import { useServices } from '../session/useServices';

const PREVIEW_EVERY_MS = 10_000;

interface Subject {
  account: Account;
  terms: MoneyTerms;
  /** The other account of a transfer. */
  to: Pick<Account, 'id'> & Partial<Account>;
  forApproval: boolean;
}

function entryOf({ account, terms, to }: Subject): CallInput<'previewOrder'>['entry'] {
  const { amountMinor, reversesId } = terms;
  if (reversesId) return { reversesId };
  const type = POSTING_TYPES.find((one) => one === terms.type);
  if (!type)
    return { toAccountId: to.id, amount: minorText(Math.abs(amountMinor), account.currency) };
  return { ...terms, type, amount: minorText(amountMinor, account.currency) };
}

/** What the server would make of an order. It is never kept, and undefined until it has answered. */
export function useOrderPreview(
  subject: Subject,
  enabled: boolean,
): OrderPreview | Refusal | undefined {
  const { call } = useServices();
  const { account, to, forApproval } = subject;
  const input = { accountId: account.id, entry: entryOf(subject), forApproval };
  return useQuery({
    queryKey: ['preview', input, account, to.updatedAt],
    queryFn: () =>
      call('previewOrder', input).catch((error: unknown) =>
        error instanceof Refusal ? error : Promise.reject(error),
      ),
    enabled,
    gcTime: 0,
    placeholderData: keepPreviousData,
    refetchInterval: PREVIEW_EVERY_MS,
  }).data;
}
