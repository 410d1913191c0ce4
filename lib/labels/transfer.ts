import type { MoneyTerms } from '@/domain/records/history';
import { t } from '@/i18n';

/** Where one side of a transfer went, or came from. */
export const counterpartLabel = ({
  counterpart,
  change,
}: Pick<MoneyTerms, 'counterpart' | 'change'>) =>
  counterpart &&
  t(change.balanceMinor < 0 ? 'posting.transfer.toAccount' : 'posting.transfer.fromAccount', {
    number: String(counterpart.accountNumber),
  });
