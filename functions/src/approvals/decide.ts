import { may, requireOffice, seesOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { fundsText } from '@/domain/ledger/funds';
import type { Approval } from '@/domain/records/approvals';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { applyApprovedLimit } from '../directory/offices';
import { bookOrder, checkOrder } from '../postings/orders';
import { requireUnreversed } from '../postings/reverse';
import { Commit } from '../database/Commit';
import { auditApproval } from './request';

const END_STATES = { approve: 'approved', decline: 'declined', withdraw: 'withdrawn' } as const;

function close(
  commit: Commit,
  dealer: Dealer,
  approval: Approval,
  action: keyof typeof END_STATES,
  comment: string,
): void {
  if (approval.state !== 'pending') throw new Refusal('already-decided');
  const closed = {
    ...approval,
    state: END_STATES[action],
    decision: { byEmail: dealer.email, at: commit.now, comment },
  };
  commit.put('approvals', approval.id, closed);
  auditApproval(commit, dealer, closed, action);
}

/** A request from a lost phone must not outlive its dealer's suspension. */
async function requireMakersRights(
  commit: Commit,
  { makerId, officeId, request }: Approval,
): Promise<Dealer> {
  const maker = await commit.require('dealers', makerId);
  const needsAdmin =
    request.kind === 'limit' || request.order.bookOnly || request.order.type === 'reversal';
  if (!maker.active || !(needsAdmin ? may(maker, 'approve') : seesOffice(maker, officeId)))
    throw new Refusal('maker-lost-rights');
  return maker;
}

async function carryOut(
  commit: Commit,
  approver: Dealer,
  approval: Approval,
  acknowledgeRisk: boolean,
): Promise<PostingResult> {
  const { request } = approval;
  const maker = await requireMakersRights(commit, approval);
  if (request.kind === 'limit') {
    await applyApprovedLimit(commit, approver, approval.officeId, request);
    return { outcome: 'posted', id: approval.id, balance: null, credit: null };
  }

  const { order } = request;
  if (order.reversesId) await requireUnreversed(commit, order.reversesId);
  const account = await commit.require('accounts', mustExist(approval.accountId));
  // The approver was shown one client, and must not pay another.
  if (account.clientId !== request.clientId) throw new Refusal('changed-by-someone-else');
  await checkOrder(commit, account, order, acknowledgeRisk);
  return bookOrder(commit, account, order, maker, approver.email);
}

export const decideApproval: Handler<'decideApproval'> = (
  context,
  { id, approve, comment, acknowledgeRisk },
) =>
  Commit.run(context, async (commit) => {
    const { dealer } = context;
    const approval = await commit.require('approvals', id);
    const account = approval.accountId
      ? await commit.get('accounts', approval.accountId)
      : undefined;
    if (approval.makerId === dealer.id) throw new Refusal('own-request');

    close(commit, dealer, approval, approve ? 'approve' : 'decline', comment);
    if (approve) return carryOut(commit, dealer, approval, acknowledgeRisk);
    const funds = account ? fundsText(account, account.currency) : { balance: null, credit: null };
    return { outcome: 'declined', id, ...funds };
  });

export const withdrawApproval: Handler<'withdrawApproval'> = (context, { id }) =>
  Commit.run(context, async (commit) => {
    const approval = await commit.require('approvals', id);
    requireOffice(context.dealer, approval.officeId);
    if (approval.makerId !== context.dealer.id) throw new Refusal('not-allowed');
    close(commit, context.dealer, approval, 'withdraw', '');
    return { id };
  });
