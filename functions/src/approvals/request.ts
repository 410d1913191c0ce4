import { auditedJob } from '@/domain/ledger/jobTotals';
import { minorText } from '@/domain/money';
import type { Approval, ApprovalRequest } from '@/domain/records/approvals';
import type { AuditAction } from '@/domain/records/controls';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { audit, type Actor, type AuditedFields } from '../audit';
import type { Commit } from '../database/Commit';
import { newId } from '../database/ids';
import { uniqueKey } from '../database/uniqueKeys';

const ACTIONS: Record<Approval['state'], AuditAction> = {
  pending: 'request',
  approved: 'approve',
  declined: 'decline',
  withdrawn: 'withdraw',
  lapsed: 'lapse',
};

interface AuditedRequest {
  label: string;
  before?: AuditedFields;
  after: AuditedFields;
}

function auditedOf(request: ApprovalRequest): AuditedRequest {
  switch (request.kind) {
    case 'money': {
      const { order, currency } = request;
      const amount = minorText(order.amountMinor, currency);
      const after = { transactionType: order.type, amount, currency };
      return { label: String(request.accountNumber), after };
    }
    case 'save': {
      const valuesAt = (side: 'before' | 'after') =>
        Object.fromEntries(request.changes.map((change) => [change.field, change[side]]));
      return { label: request.label, before: valuesAt('before'), after: valuesAt('after') };
    }
    case 'import':
      return { label: request.name, after: auditedJob(request) };
  }
}

function store(commit: Commit, actor: Actor, approval: Approval): void {
  const { id, officeId, state, decision } = approval;
  const { label, before, after } = auditedOf(approval.request);
  commit.put('approvals', id, approval);
  audit(commit, actor, {
    subject: 'approval',
    subjectId: id,
    label,
    officeId,
    action: ACTIONS[state],
    before: { state: decision ? 'pending' : null, ...before },
    after: { state, ...after },
    comment: decision?.comment,
  });
}

type Asked = Pick<Approval, 'officeId' | 'accountId' | 'request' | 'cause'> & { id?: string };

/** Asking again with the same `identity`, while the first request waits, gives that one's id. */
export async function requestApproval(
  commit: Commit,
  maker: Dealer,
  identity: unknown[],
  { id = newId(), ...asked }: Asked,
): Promise<string> {
  const key = uniqueKey.request(...identity);
  const claim = await commit.get('uniqueKeys', key);
  const earlier = claim && (await commit.get('approvals', claim.ownerId));
  if (earlier?.state === 'pending') return earlier.id;

  commit.put('uniqueKeys', key, { ownerId: id });
  store(commit, maker, {
    id,
    ...asked,
    state: 'pending',
    makerId: maker.id,
    makerEmail: maker.email,
    createdAt: commit.now,
    decision: null,
    isUnread: false,
  });
  return id;
}

export function closeRequest(
  commit: Commit,
  actor: Actor,
  approval: Approval,
  state: Exclude<Approval['state'], 'pending'>,
  comment = '',
): void {
  if (approval.state === 'lapsed') throw new Refusal('changed-by-someone-else');
  if (approval.state !== 'pending') throw new Refusal('already-decided');
  store(commit, actor, {
    ...approval,
    state,
    decision: { byEmail: actor?.email ?? null, at: commit.now, comment },
    isUnread: actor?.id !== approval.makerId,
  });
  const { request } = approval;
  if (request.kind === 'import')
    commit.patch(
      'jobs',
      request.jobId,
      state === 'approved' ? { state: 'running' } : { state: 'declined', expiresAt: commit.now },
    );
}

/** A request is for a record as it was. One that this misses is refused at its approval. */
export async function lapseRequests(commit: Commit, actor: Actor, recordId: string) {
  const waiting = commit
    .collection('approvals')
    .where('request.recordId', '==', recordId)
    .where('state', '==', 'pending');
  const ids = (await commit.unlocked.list(waiting)).map(({ id }) => id);
  for (const approval of await commit.getAll('approvals', ids))
    if (approval.state === 'pending') closeRequest(commit, actor, approval, 'lapsed');
}
