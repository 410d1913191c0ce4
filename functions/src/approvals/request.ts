import { minorText } from '@/domain/money';
import type { Approval, ApprovalRequest } from '@/domain/records/approvals';
import type { AuditAction } from '@/domain/records/controls';
import type { Dealer } from '@/domain/records/people';
import { audit } from '../audit';
import { newId } from '../database/ids';
import { uniqueKey } from '../database/uniqueKeys';
import type { Commit } from '../database/Commit';

function factsOf(request: ApprovalRequest): Record<string, string | null> {
  if (request.kind === 'limit') return { approvalAbove: request.to, currency: request.currency };
  const { order, currency } = request;
  return { transactionType: order.type, amount: minorText(order.amountMinor, currency), currency };
}

export function auditApproval(
  commit: Commit,
  dealer: Dealer,
  approval: Approval,
  action: AuditAction,
): void {
  const { request, state, decision } = approval;
  audit(commit, dealer, {
    subject: 'approval',
    subjectId: approval.id,
    label: request.kind === 'money' ? String(request.accountNumber) : request.officeCode,
    officeId: approval.officeId,
    action,
    before: {
      state: decision ? 'pending' : null,
      ...(request.kind === 'limit' && { approvalAbove: request.from }),
    },
    after: { state, ...factsOf(request) },
    comment: decision?.comment,
  });
}

/** Asking again for what is still pending gives the first request's id. */
export async function requestApproval(
  commit: Commit,
  maker: Dealer,
  subject: Pick<Approval, 'officeId' | 'accountId' | 'request'>,
): Promise<string> {
  const { request } = subject;
  const key =
    request.kind === 'money'
      ? uniqueKey.request(request.order.transactionId)
      : uniqueKey.request(subject.officeId, request.from, request.to);
  const claim = await commit.get('uniqueKeys', key);
  const earlier = claim && (await commit.get('approvals', claim.ownerId));
  if (earlier?.state === 'pending') return earlier.id;

  // A posting keeps one id from request to booking. A reversal can be asked for again, so cannot.
  const isPosting = request.kind === 'money' && request.order.reversesId === null;
  const approval: Approval = {
    id: isPosting ? request.order.transactionId : newId(),
    ...subject,
    state: 'pending',
    makerId: maker.id,
    makerEmail: maker.email,
    createdAt: commit.now,
    decision: null,
  };
  commit.put('approvals', approval.id, approval);
  commit.put('uniqueKeys', key, { ownerId: approval.id });
  auditApproval(commit, maker, approval, 'request');
  return approval.id;
}
