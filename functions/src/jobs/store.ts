import { millisecondsInDay } from 'date-fns/constants';
import { chunk } from '@/domain/lists';
import type { Job } from '@/domain/records/jobs';
import { Refusal } from '@/domain/refusal';
import { instantOf } from '@/domain/time';
import type { CallContext } from '../calls/context';
import { Commit } from '../database/Commit';
import { newId } from '../database/ids';
import type { Reader } from '../database/Reader';

/** A row is under 4 KB, a document holds 1 MiB, and a commit 10. */
const ROWS_PER_PART = 200;
const PARTS_PER_COMMIT = 8;
const UNCONFIRMED_FOR_MS = millisecondsInDay;

const partIdOf = ({ partsId }: Job, index: number) =>
  `${partsId}_${Math.floor(index / ROWS_PER_PART)}`;

/** The rows hold clients' details, so they go once they will not be needed. */
export function removeRows(commit: Commit, job: Job): void {
  for (let index = 0; index < job.total; index += ROWS_PER_PART)
    commit.remove('jobParts', partIdOf(job, index));
}

/** Some of the rows whose turn has not come, in order. Parts never change, so they need no lock. */
export async function nextRows<Row>(reader: Reader, job: Job): Promise<Row[]> {
  const { json } = await reader.require('jobParts', partIdOf(job, job.done));
  return (JSON.parse(json) as Row[]).slice(job.done % ROWS_PER_PART);
}

async function forgetExpired(commit: Commit): Promise<void> {
  const expired = commit.collection('jobs').where('expiresAt', '<', commit.now).limit(5);
  const ids = (await commit.unlocked.list(expired)).map(({ id }) => id);
  for (const job of await commit.getAll('jobs', ids)) {
    if (job.expiresAt === null || job.expiresAt >= commit.now) continue;
    removeRows(commit, job);
    commit.remove('jobs', job.id);
  }
}

/**
 * Stores a job for `runImport` to confirm and run. It replaces the caller's own of that id, unless
 * that has been confirmed. Books nothing.
 */
export async function prepareJob(
  context: CallContext,
  facts: Pick<Job, 'id' | 'kind' | 'officeId' | 'name' | 'source' | 'totals' | 'inputDigest'>,
  rows: { row: number }[],
): Promise<void> {
  const job: Job = {
    ...facts,
    makerId: context.dealer.id,
    makerEmail: context.dealer.email,
    state: 'checked',
    approvalId: null,
    total: rows.length,
    done: 0,
    held: 0,
    refused: 0,
    left: [],
    partsId: newId(),
    createdAt: instantOf(context.nowMs()),
    expiresAt: instantOf(context.nowMs() + UNCONFIRMED_FOR_MS),
  };
  // The job comes first, so that no part is left with nothing to remove it.
  const isStored = await Commit.run(context, async (commit) => {
    await forgetExpired(commit);
    const earlier = await commit.get('jobs', job.id);
    if (earlier && earlier.makerId !== job.makerId) throw new Refusal('not-allowed');
    if (earlier && earlier.state !== 'checked') {
      if (earlier.inputDigest !== job.inputDigest) throw new Refusal('key-reused');
      return false;
    }
    if (earlier) removeRows(commit, earlier);
    commit.put('jobs', job.id, job);
    return true;
  });
  if (!isStored) return;

  for (const parts of chunk([...chunk(rows, ROWS_PER_PART).entries()], PARTS_PER_COMMIT)) {
    await Commit.run(context, async (commit) => {
      for (const [index, some] of parts)
        commit.put('jobParts', partIdOf(job, index * ROWS_PER_PART), {
          json: JSON.stringify(some),
        });
    });
  }
}
