import type { MoneyTerms } from '@/domain/records/history';
import { t } from '@/i18n';

interface TransferSide extends Pick<MoneyTerms, 'change'> {
  counterpart?: { accountNumber: number };
}

/** Where one side of a transfer went, or came from. */
export const counterpartLabel = ({ counterpart, change }: TransferSide) =>
  counterpart &&
  t(change.balanceMinor < 0 ? 'posting.transfer.toAccount' : 'posting.transfer.fromAccount', {
    number: String(counterpart.accountNumber),
  });
