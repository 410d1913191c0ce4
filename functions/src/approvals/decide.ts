import { isAdmin, requireOffice, seesOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { fundsText } from '@/domain/ledger/funds';
import type { Approval } from '@/domain/records/controls';
import type { Dealer } from '@/domain/records/people';
import { mustExist, Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { applyApprovedLimit } from '../directory/offices';
import { bookOrder, checkOrder } from '../postings/orders';
import { requireUnreversed } from '../postings/reverse';
import { Work } from '../store/Work';
import { auditApproval } from './request';

const END_STATES = { approve: 'approved', decline: 'declined', withdraw: 'withdrawn' } as const;

function close(
  work: Work,
  dealer: Dealer,
  approval: Approval,
  action: keyof typeof END_STATES,
  comment: string,
): void {
  if (approval.state !== 'pending') throw new Refusal('already-decided');
  const closed = {
    ...approval,
    state: END_STATES[action],
    decision: { byEmail: dealer.email, at: work.now, comment },
  };
  work.put('approvals', approval.id, closed);
  auditApproval(work, dealer, closed, action);
}

/** A request from a lost phone must not outlive its dealer's suspension. */
async function requireMakersRights(
  work: Work,
  { makerId, officeId, request }: Approval,
): Promise<Dealer> {
  const maker = await work.require('dealers', makerId);
  const needsAdmin =
    request.kind === 'limit' || request.order.bookOnly || request.order.type === 'reversal';
  if (!maker.active || !(needsAdmin ? isAdmin(maker) : seesOffice(maker, officeId)))
    throw new Refusal('maker-lost-rights');
  return maker;
}

async function carryOut(
  work: Work,
  approver: Dealer,
  approval: Approval,
  acknowledgeRisk: boolean,
): Promise<PostingResult> {
  const { request } = approval;
  const maker = await requireMakersRights(work, approval);
  if (request.kind === 'limit') {
    await applyApprovedLimit(work, approver, approval.officeId, request);
    return { outcome: 'posted', id: approval.id, balance: null, credit: null };
  }

  const { order } = request;
  if (order.reversesId) await requireUnreversed(work, order.reversesId);
  const account = await work.require('accounts', mustExist(approval.accountId));
  // The approver was shown one client, and must not pay another.
  if (account.clientId !== request.clientId) throw new Refusal('changed-by-someone-else');
  await checkOrder(work, account, order, acknowledgeRisk);
  return bookOrder(work, account, order, maker, approver.email);
}

export const decideApproval: Handler<'decideApproval'> = (
  context,
  { id, approve, comment, acknowledgeRisk },
) =>
  Work.run(context, async (work) => {
    const { dealer } = context;
    const approval = await work.require('approvals', id);
    const account = approval.accountId ? await work.get('accounts', approval.accountId) : undefined;
    if (approval.makerId === dealer.id) throw new Refusal('own-request');

    close(work, dealer, approval, approve ? 'approve' : 'decline', comment);
    if (approve) return carryOut(work, dealer, approval, acknowledgeRisk);
    const funds = account ? fundsText(account, account.currency) : { balance: null, credit: null };
    return { outcome: 'declined', id, ...funds };
  });

export const withdrawApproval: Handler<'withdrawApproval'> = (context, { id }) =>
  Work.run(context, async (work) => {
    const approval = await work.require('approvals', id);
    requireOffice(context.dealer, approval.officeId);
    if (approval.makerId !== context.dealer.id) throw new Refusal('not-allowed');
    close(work, context.dealer, approval, 'withdraw', '');
    return { id };
  });
