import type { TransactionType } from '@/domain/records/history';
import { useSentLogRetry, useSentPostings } from '@/hooks/postings/useUnknownOutcomes';
import { t } from '@/i18n';
import { moneyLabel } from '@/lib/labels/format';
import type { SentTerms } from '@/stores/sentPostings';
import { Notice } from '../ui/Notice';

export const sentLabel = (
  terms: (Omit<SentTerms, 'type'> & { type: TransactionType }) | null,
): string =>
  terms
    ? t('posting.unknown.what', {
        type: t(`terms.entry.${terms.type}`),
        amount: moneyLabel(terms.amount, terms.currency),
        number: String(terms.accountNumber),
      })
    : t('posting.unknown.unreadable');

/** The postings that got no answer: all of them, or one account's. */
export function UnknownNotices({ accountId }: { accountId?: string }) {
  const postings = useSentPostings();
  const retry = useSentLogRetry();
  if (retry) return <Notice tone="down" text={t('posting.unknown.unopened')} onPress={retry} />;
  return postings
    ?.filter(
      (posting) =>
        !posting.isInFlight &&
        !posting.settlement &&
        posting.accountId === (accountId ?? posting.accountId),
    )
    .map((posting) => (
      <Notice
        key={posting.idempotencyKey}
        icon="help-circle"
        text={t('posting.unknown.notice', { what: sentLabel(posting.terms) })}
      />
    ));
}
