import { requireOffice } from '@/domain/access';
import { decimal } from '@/domain/decimal';
import { enteredTerms } from '@/domain/ledger/transfer';
import type { MoneyOrder } from '@/domain/records/controls';
import type { MoneyTerms } from '@/domain/records/history';
import type { Dealer } from '@/domain/records/people';
import type { Handler } from '../calls/context';
import { newId } from '../database/ids';
import type { Reader } from '../database/Reader';
import { submitOnce } from './keys';

/** A transfer is an order on the paying account that names the receiving one. */
export async function transferOrder(
  reader: Reader,
  dealer: Dealer,
  paying: MoneyTerms,
  accountId: string,
): Promise<MoneyOrder> {
  const { officeId, number: accountNumber } = await reader.require('accounts', accountId);
  requireOffice(dealer, officeId);
  const counterpart = { accountId, accountNumber, transactionId: newId() };
  return { ...paying, transactionId: newId(), counterpart };
}

export const transferMoney: Handler<'transferMoney'> = (context, input) => {
  const { fromAccountId: accountId, toAccountId, amount, comment } = input;
  return submitOnce(
    context,
    { ...input, accountId },
    {
      identity: [accountId, 'transfer', decimal(amount).toFixed(), comment, toAccountId],
      termsIn: (currency) => enteredTerms(input, currency),
      orderOf: (terms, commit) => transferOrder(commit, context.dealer, terms, toAccountId),
    },
  );
};
