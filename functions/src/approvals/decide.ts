import { may, seesOffice } from '@/domain/access';
import type { PostingResult } from '@/domain/calls/postings';
import { fundsText } from '@/domain/ledger/funds';
import type { Approval } from '@/domain/records/approvals';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { syncSignIn } from '../directory/signIns';
import type { Server } from '../server';
import { carryOut, permissionFor } from './carryOut';
import { closeRequest } from './request';

const seesRequest = (dealer: Dealer, { officeId }: Approval) =>
  officeId === null ? may(dealer, 'see-all-offices') : seesOffice(dealer, officeId);

/** A request from a lost phone must not outlive its dealer's suspension. */
async function requireMakersRights(commit: Commit, approval: Approval): Promise<Dealer> {
  const maker = await commit.require('dealers', approval.makerId);
  if (
    !maker.active ||
    !may(maker, permissionFor(approval.request)) ||
    !seesRequest(maker, approval)
  )
    throw new Refusal('maker-lost-rights');
  return maker;
}

async function declinedResult(commit: Commit, { id, accountId }: Approval): Promise<PostingResult> {
  const account = accountId && (await commit.get('accounts', accountId));
  const funds = account ? fundsText(account, account.currency) : { balance: null, credit: null };
  return { outcome: 'declined', id, ...funds };
}

/** Authentication is outside the transaction, so a repeated decision also finishes a broken one. */
async function syncApprovedDealer(server: Server, id: string): Promise<void> {
  const { state, request } = await new Reader(server).require('approvals', id);
  if (state === 'approved' && request.kind === 'save' && request.collection === 'dealers')
    await syncSignIn(server, request.recordId);
}

export const decideApproval: Handler<'decideApproval'> = (
  context,
  { id, approve, comment, acknowledgeRisk },
) =>
  Commit.run(context, async (commit) => {
    const approver = context.dealer;
    const approval = await commit.require('approvals', id);
    if (approval.makerId === approver.id) throw new Refusal('own-request');
    // The account is taken before the commit's time is, so that its entries' times rise.
    const declined = await declinedResult(commit, approval);

    closeRequest(commit, approver, approval, approve ? 'approved' : 'declined', comment);
    if (!approve) return declined;
    const maker = await requireMakersRights(commit, approval);
    return carryOut({ commit, approval, maker, approver, acknowledgeRisk });
  }).finally(() => syncApprovedDealer(context, id));

async function requireOwnRequest(commit: Commit, dealer: Dealer, id: string): Promise<Approval> {
  const approval = await commit.require('approvals', id);
  if (approval.makerId !== dealer.id || !seesRequest(dealer, approval))
    throw new Refusal('not-allowed');
  return approval;
}

export const withdrawApproval: Handler<'withdrawApproval'> = (context, { id }) =>
  Commit.run(context, async (commit) => {
    const { dealer } = context;
    closeRequest(commit, dealer, await requireOwnRequest(commit, dealer, id), 'withdrawn');
    return { id };
  });

export const markDecisionsRead: Handler<'markDecisionsRead'> = (context, { ids }) =>
  Commit.run(context, async (commit) => {
    await Promise.all(ids.map((id) => requireOwnRequest(commit, context.dealer, id)));
    for (const id of ids) commit.patch('approvals', id, { isUnread: false });
    return { ids };
  });
