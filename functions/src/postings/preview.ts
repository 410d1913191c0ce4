import { requireOffice } from '@/domain/access';
import type { ParsedInput } from '@/domain/calls';
import { enteredTerms } from '@/domain/ledger/transfer';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { mustWait } from '../approvals/money';
import type { Handler } from '../calls/context';
import { newId } from '../database/ids';
import { Reader } from '../database/Reader';
import { assessNewOrder, assessOrder } from './assess';
import { readReversal } from './reverse';
import { transferOrder } from './transfer';

async function orderOf(
  reader: Reader,
  dealer: Dealer,
  { id, currency }: Account,
  entry: ParsedInput<'previewOrder'>['entry'],
): Promise<MoneyOrder> {
  if ('toAccountId' in entry)
    return transferOrder(reader, dealer, enteredTerms(entry, currency), entry.toAccountId);
  if ('type' in entry) return { ...enteredTerms(entry, currency), transactionId: newId() };
  const { account, order } = await readReversal(reader, dealer, entry.reversesId, '');
  if (account.id !== id) throw new Refusal('not-found');
  return order;
}

/** What would become of an order, by the checks that would decide it. It takes no lock. */
export const previewOrder: Handler<'previewOrder'> = async (context, input) => {
  const { dealer } = context;
  const reader = new Reader(context);
  const account = await reader.require('accounts', input.accountId);
  requireOffice(dealer, account.officeId);
  const order = await orderOf(reader, dealer, account, input.entry);

  const assessment = input.forApproval
    ? { ...(await assessOrder(reader, account, order)), earlier: undefined }
    : await assessNewOrder(reader, account, order);
  const { risks, earlier, receiving } = assessment;
  return {
    risks,
    earlier: earlier ?? null,
    waits:
      !input.forApproval && (await mustWait(reader, dealer, account, order, assessment)) !== null,
    received: receiving && { change: receiving.order.change, rate: receiving.order.rate ?? null },
  };
};
