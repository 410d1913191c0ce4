import type { PostingResult } from '@/domain/calls/postings';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import { decideOrder, needsApproval } from '@/domain/ledger/decide';
import { addFunds, fundsText } from '@/domain/ledger/funds';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { requestApproval } from '../approvals/request';
import { stampOf } from '../ledger/book';
import { bookMoney } from '../ledger/money';
import { queueDelivery } from '../outbox/queue';
import type { Commit } from '../database/Commit';
import { readAccountState } from './accountState';

/** State, funds and risk, as they stand now. Tells whether a second approver is needed. */
export async function checkOrder(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  acknowledgeRisk: boolean,
) {
  const [{ accountState, market }, office] = await Promise.all([
    readAccountState(commit, account, commit.unlocked),
    commit.require('offices', account.officeId),
  ]);
  const { risks } = decideOrder(accountState, order);
  if (risks.length > 0 && !acknowledgeRisk) {
    throw new Refusal('risk-not-acknowledged', { risks, missing: accountState.missing });
  }
  return { overLimit: needsApproval(order.amountMinor, account.currency, office, market) };
}

export async function bookOrder(
  commit: Commit,
  account: Account,
  order: MoneyOrder,
  maker: Pick<Dealer, 'id' | 'email'>,
  approverEmail: string | null = null,
): Promise<PostingResult> {
  const origin = {
    dealerId: maker.id,
    dealerEmail: maker.email,
    approverEmail,
    source: null,
  };
  const stamp = stampOf(await bookMoney(commit, account.id, order, origin));
  if (!order.bookOnly)
    await queueDelivery(commit, account, order, { ...stamp, dealerId: maker.id });
  else if (account.mismatch)
    commit.patch('accounts', account.id, {
      mismatch: narrowMismatch(account.mismatch, order.change),
    });

  const after = addFunds(account, order.change);
  return { outcome: 'posted', id: order.transactionId, ...fundsText(after, account.currency) };
}

/** Takes a dealer's posting or reversal as far as it may go. A refusal leaves nothing written. */
export async function submitOrder(
  commit: Commit,
  maker: Dealer,
  account: Account,
  order: MoneyOrder,
  acknowledgeRisk: boolean,
): Promise<PostingResult> {
  const { overLimit } = await checkOrder(commit, account, order, acknowledgeRisk);
  if (!overLimit) return bookOrder(commit, account, order, maker);

  const { number: accountNumber, clientId, clientName, currency, officeId } = account;
  const request = { kind: 'money', order, accountNumber, clientId, clientName, currency } as const;
  const id = await requestApproval(commit, maker, { officeId, accountId: account.id, request });
  return { outcome: 'awaiting-approval', id, ...fundsText(account, currency) };
}
