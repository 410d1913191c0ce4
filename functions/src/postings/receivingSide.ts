import { reversalTerms } from '@/domain/ledger/orders';
import { canTransferBetween, exchange, transferSide } from '@/domain/ledger/transfer';
import { negateMinor } from '@/domain/money';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { MoneyTerms } from '@/domain/records/history';
import { fieldRefusal, mustExist, Refusal } from '@/domain/refusal';
import type { Reader } from '../database/Reader';
import { readAccountState } from './accountState';

async function termsOf(
  reader: Reader,
  from: Account,
  to: Account,
  { reversesId, amountMinor, comment }: MoneyOrder,
): Promise<MoneyTerms> {
  if (reversesId) {
    // Each side gets back what it had, whatever the rate is now.
    const { counterpart } = await reader.require('moneyTransactions', reversesId);
    const paid = await reader.require('moneyTransactions', mustExist(counterpart).transactionId);
    return reversalTerms(paid, comment);
  }
  const paidMinor = negateMinor(amountMinor);
  if (from.currency === to.currency) return transferSide(paidMinor, comment);
  const { market } = await readAccountState(reader, from);
  const { receivedMinor, rate } = exchange(
    paidMinor,
    from.currency,
    to.currency,
    market,
    reader.nowMs,
  );
  return { ...transferSide(receivedMinor, comment), rate };
}

/** The other half of a transfer, or of its reversal, as it would be booked now. */
export async function readReceivingSide(reader: Reader, from: Account, paying: MoneyOrder) {
  if (!paying.counterpart) return null;
  const account = await reader.require('accounts', paying.counterpart.accountId);
  if (!canTransferBetween(from, account)) throw fieldRefusal('toAccountId', 'other-owner');
  if (account.status === 'disabled') throw new Refusal('account-disabled');
  const order: MoneyOrder = {
    ...(await termsOf(reader, from, account, paying)),
    transactionId: paying.counterpart.transactionId,
    counterpart: {
      accountId: from.id,
      accountNumber: from.number,
      transactionId: paying.transactionId,
    },
  };
  return { account, order };
}
