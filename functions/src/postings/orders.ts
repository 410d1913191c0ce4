import type { PostingResult } from '@/domain/calls/postings';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import type { Decision } from '@/domain/ledger/decide';
import { addFunds, fundsText } from '@/domain/ledger/funds';
import { minorText } from '@/domain/money';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { covers, Refusal, type Acknowledgement, type EarlierPosting } from '@/domain/refusal';
import { holdOrder } from '../approvals/money';
import { bookMoney, type Origin } from '../ledger/money';
import { queuePosting } from '../outbox/postings';
import type { Commit } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { assessNewOrder, assessOrder } from './assess';
import { markReferenceUsed } from './duplicates';
import { readReceivingSide } from './receivingSide';

function requireAcknowledged(
  { risks, after, earlier }: Decision & { earlier?: EarlierPosting },
  acknowledged: Acknowledgement,
): void {
  if (covers(acknowledged, risks)) return;
  throw new Refusal('risk-not-acknowledged', {
    risks,
    missing: after.missing,
    ...(earlier && { earlier }),
  });
}

/** Checks an order again, once it has waited for approval. */
export async function checkOrder(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  acknowledged: Acknowledgement,
): Promise<void> {
  requireAcknowledged(await assessOrder(commit, account, order), acknowledged);
}

/** What a result says of a transaction that is booked. */
export async function readReceipt(reader: Reader, id: string) {
  const { receipt, counterpart } = await reader.require('moneyTransactions', id);
  const other =
    counterpart && (await reader.require('moneyTransactions', counterpart.transactionId));
  return { receipt, ...(other && { received: minorText(other.amountMinor, other.currency) }) };
}

async function bookSide(commit: Commit, account: Account, order: MoneyOrder, origin: Origin) {
  const { refId } = await bookMoney(commit, account.id, order, origin);
  if (!order.bookOnly)
    await queuePosting(commit, account, await commit.require('moneyTransactions', refId));
  else if (account.mismatch)
    commit.patch('accounts', account.id, {
      mismatch: narrowMismatch(account.mismatch, order.change),
    });
}

export async function bookOrder(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  maker: Pick<Dealer, 'id' | 'email'>,
  approverEmail: string | null = null,
): Promise<PostingResult> {
  const origin = { dealerId: maker.id, dealerEmail: maker.email, approverEmail, source: null };
  const receiving = await readReceivingSide(commit, account, order);
  await bookSide(commit, account, order, origin);
  if (receiving) await bookSide(commit, receiving.account, receiving.order, origin);

  const { transactionId: id } = order;
  const after = fundsText(addFunds(account, order.change), account.currency);
  return { outcome: 'posted', id, ...after, ...(await readReceipt(commit, id)) };
}

/** Takes a dealer's order as far as it may go. A refusal leaves nothing written. */
export async function submitOrder(
  commit: Commit,
  maker: Dealer,
  account: Account,
  entered: MoneyOrder,
  acknowledged: Acknowledgement,
): Promise<PostingResult> {
  const assessment = await assessNewOrder(commit, account, entered, acknowledged);
  const { order } = assessment;
  requireAcknowledged(assessment, acknowledged);
  markReferenceUsed(commit, account, order);
  const id = await holdOrder(commit, maker, account, order, assessment);
  if (id === null) return bookOrder(commit, account, order, maker);
  return { outcome: 'awaiting-approval', id, ...fundsText(account, account.currency) };
}
