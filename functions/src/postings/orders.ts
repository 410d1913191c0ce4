import type { PostingResult } from '@/domain/calls/postings';
import { narrowMismatch } from '@/domain/ledger/accountBooks';
import { decideOrder, needsApproval } from '@/domain/ledger/decide';
import { addFunds, fundsText } from '@/domain/ledger/funds';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { requestApproval } from '../approvals/request';
import { bookMoney } from '../ledger/money';
import { queueDelivery } from '../link/queue';
import type { Work } from '../store/Work';
import { readSituation } from './situation';

/** State, funds and risk, as they stand now. Tells whether a second approver is needed. */
export async function checkOrder(
  work: Work,
  account: Account,
  order: MoneyOrder,
  acknowledgeRisk: boolean,
) {
  const [{ situation, market }, office] = await Promise.all([
    readSituation(work, account, work.unlocked),
    work.require('offices', account.officeId),
  ]);
  const { risks } = decideOrder(situation, order);
  if (risks.length > 0 && !acknowledgeRisk) {
    throw new Refusal('risk-not-acknowledged', { risks, missing: situation.missing });
  }
  return { overLimit: needsApproval(order.amountMinor, account.currency, office, market) };
}

export async function bookOrder(
  work: Work,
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
    createdAt: work.now,
  };
  const stamp = await bookMoney(work, account, order, origin);
  if (!order.bookOnly) await queueDelivery(work, account, order, { ...stamp, dealerId: maker.id });
  else if (account.mismatch)
    work.patch('accounts', account.id, {
      mismatch: narrowMismatch(account.mismatch, order.change),
    });

  const after = addFunds(account, order.change);
  return { outcome: 'posted', id: order.transactionId, ...fundsText(after, account.currency) };
}

/** Takes a dealer's posting or reversal as far as it may go. A refusal leaves nothing written. */
export async function submitOrder(
  work: Work,
  maker: Dealer,
  account: Account,
  order: MoneyOrder,
  acknowledgeRisk: boolean,
): Promise<PostingResult> {
  const { overLimit } = await checkOrder(work, account, order, acknowledgeRisk);
  if (!overLimit) return bookOrder(work, account, order, maker);

  const { number: accountNumber, clientId, clientName, currency, officeId } = account;
  const request = { kind: 'money', order, accountNumber, clientId, clientName, currency } as const;
  const id = await requestApproval(work, maker, { officeId, accountId: account.id, request });
  return { outcome: 'awaiting-approval', id, ...fundsText(account, currency) };
}
