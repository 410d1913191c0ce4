import type { TransactionType } from '@/domain/records/history';
import { useSentPostings } from '@/hooks/postings/useUnknownOutcomes';
import { t } from '@/i18n';
import { moneyLabel } from '@/lib/labels/format';
import type { SentPosting } from '@/stores/sentPostings';
import { Notice } from '../ui/Notice';

export const sentLabel = ({
  type,
  amount,
  currency,
  accountNumber,
}: Pick<SentPosting, 'amount' | 'currency' | 'accountNumber'> & {
  type: TransactionType;
}): string =>
  t('posting.unknown.what', {
    type: t(`terms.entry.${type}`),
    amount: moneyLabel(amount, currency),
    number: String(accountNumber),
  });

/** The postings that got no answer: all of them, or one account's. */
export function UnknownNotices({ accountId }: { accountId?: string }) {
  return useSentPostings()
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
        text={t('posting.unknown.notice', { what: sentLabel(posting) })}
      />
    ));
}
