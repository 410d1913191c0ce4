import type { Query } from 'firebase-admin/firestore';
import { LIMITS } from '@/domain/limits';
import type { Account } from '@/domain/records/directory';
import { Refusal } from '@/domain/refusal';
import type { Commit } from '../database/Commit';

/**
 * The ids of an account's rows that its edit must carry along. Whatever changes such a row also
 * takes the account, which this transaction holds, so the query needs no lock of its own.
 */
export async function rowsToRewrite(
  commit: Commit,
  account: Account,
  rows: Query<{ id: string }>,
): Promise<string[]> {
  const ofAccount = rows.where('accountId', '==', account.id).limit(LIMITS.rowsPerAccountEdit + 1);
  const found = await commit.unlocked.list(ofAccount);
  if (found.length > LIMITS.rowsPerAccountEdit) throw new Refusal('too-large');
  return found.map(({ id }) => id);
}
