import { requireOffice, requirePermission, type Permission } from '@/domain/access';
import { auditedJob } from '@/domain/ledger/jobTotals';
import type { Job, JobKind } from '@/domain/records/jobs';
import { mustExist, Refusal } from '@/domain/refusal';
import { hasLimit, joinsGuardedSource } from '../approvals/limits';
import { requestApproval } from '../approvals/request';
import { audit } from '../audit';
import type { CallContext, Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import { applyDue, readDue } from '../feed/arrivals';
import { postBankRow } from '../imports/bankRows';
import { openAccounts } from './openAccounts';
import { oneAtATime, submitRow, type RowPoster } from './postRows';
import { nextRows, removeRows } from './store';
import type { Turn, TurnResult } from './turn';

interface Way {
  permission: Permission;
  take: (turn: Turn, rows: never[]) => Promise<TurnResult>;
  /** Set where its rows are postings. They are their maker's, so nobody else runs them. */
  post?: RowPoster<never>;
}

const ofPostings = (permission: Permission, post: RowPoster<never>): Way => ({
  permission,
  take: oneAtATime(post),
  post,
});

export const JOB_KINDS: Record<JobKind, Way> = {
  accounts: { permission: 'manage-offices', take: openAccounts },
  postings: ofPostings('post', postBankRow),
  'write-offs': ofPostings('reconcile', submitRow),
};

/** A call takes turns for this long, and then reports. */
const CALL_MS = 2000;
const MOST_LISTED = 200;

async function turnOf({ dealer }: CallContext, commit: Commit, id: string): Promise<Turn> {
  const job = await commit.require('jobs', id);
  const { permission, post } = JOB_KINDS[job.kind];
  requirePermission(dealer, permission);
  requireOffice(dealer, job.officeId);
  if (job.makerId !== dealer.id && (post || job.state === 'checked'))
    throw new Refusal('not-allowed');
  return { commit, job, dealer };
}

/** Postings wait one by one, but new accounts all together. */
async function holdAccounts({ commit, job, dealer }: Turn): Promise<string | null> {
  const { id: jobId, officeId, source, name, total, totals } = job;
  const cause = (await hasLimit(commit, officeId))
    ? 'opening-balances'
    : source && (await joinsGuardedSource(commit, officeId, source)) && 'shared-source';
  if (!cause) return null;
  const request = { kind: 'import', jobId, source, name, total, totals } as const;
  return requestApproval(commit, dealer, [jobId], { officeId, accountId: null, cause, request });
}

async function confirm(turn: Turn): Promise<Job> {
  const { commit, job, dealer } = turn;
  const approvalId = job.kind === 'accounts' ? await holdAccounts(turn) : null;
  audit(commit, dealer, {
    subject: 'job',
    subjectId: job.id,
    label: job.name,
    officeId: job.officeId,
    action: 'create',
    after: auditedJob(job),
  });
  const state = approvalId ? 'awaiting-approval' : 'running';
  return { ...job, state, approvalId, expiresAt: null };
}

async function takeRows(turn: Turn, parts: Reader): Promise<Job> {
  const { commit, job } = turn;
  const { taken, held, left } = await JOB_KINDS[job.kind].take(turn, await nextRows(parts, job));
  const done = job.done + taken;
  if (done === job.total) removeRows(commit, job);
  return {
    ...job,
    state: done === job.total ? 'done' : 'running',
    done,
    held: job.held + held,
    refused: job.refused + left.length,
    left: [...job.left, ...left].slice(0, MOST_LISTED),
  };
}

/** Each commit books its rows and moves the job past them, so none is booked twice or missed. */
export const runImport: Handler<'runImport'> = async (context, { id }) => {
  const endMs = context.nowMs() + CALL_MS;
  const parts = new Reader(context);
  const step = async (commit: Commit): Promise<Job> => {
    const turn = await turnOf(context, commit, id);
    const { state, total } = turn.job;
    if (state === 'declined') throw new Refusal('already-decided');
    if (state === 'done' || state === 'awaiting-approval' || total === 0) return turn.job;
    const next = await (state === 'checked' ? confirm(turn) : takeRows(turn, parts));
    commit.put('jobs', id, next);
    return next;
  };

  let job = await Commit.run(context, step);
  while (job.state === 'running' && (job.done === 0 || context.nowMs() < endMs))
    job = await Commit.run(context, step);
  if (job.source) await applyDue(context, await readDue(context, job.source));

  const { done, total, held, refused, left, state, approvalId } = job;
  const waiting = state === 'awaiting-approval' && approvalId ? { approvalId } : {};
  return { done, total, held, refused, left, ...waiting };
};

export const postLeftRow: Handler<'postLeftRow'> = (context, { id, row, acknowledgeRisk }) =>
  Commit.run(context, async (commit) => {
    const turn = await turnOf(context, commit, id);
    const { kind, left, held, refused } = turn.job;
    const posting = left.find((one) => one.row === row)?.posting;
    if (!posting) throw new Refusal('already-decided');
    const result = await mustExist(JOB_KINDS[kind].post)(turn, posting as never, acknowledgeRisk);
    commit.patch('jobs', id, {
      left: left.filter((one) => one.row !== row),
      refused: refused - 1,
      held: held + (result.outcome === 'posted' ? 0 : 1),
    });
    return result;
  });
