import type { Job, LeftRow } from '@/domain/records/jobs';
import type { Dealer } from '@/domain/records/people';
import { Refusal, type RefusalDetails } from '@/domain/refusal';
import type { Commit } from '../database/Commit';

export interface Turn {
  commit: Commit;
  job: Job;
  dealer: Dealer;
}

/** What one commit made of the first `taken` rows that it was offered. */
export interface TurnResult {
  taken: number;
  held: number;
  left: LeftRow[];
}

/** A refusal leaves one row. Any other failure stops the job, which can then go on from there. */
export function refusalIn(error: unknown): RefusalDetails {
  if (!(error instanceof Refusal)) throw error;
  // Firestore takes no `undefined`.
  return JSON.parse(JSON.stringify(error.details)) as RefusalDetails;
}
