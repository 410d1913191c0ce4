import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';

/**
 * The ids of an account's rows that its edit must carry along. Whatever changes such a row also
 * takes the account, which this transaction holds, so the query needs no lock of its own.
 */
export async function rowsToRewrite<Row>(read: (limit: number) => Promise<Row[]>): Promise<Row[]> {
  const found = await read(LIMITS.rowsPerAccountEdit + 1);
  if (found.length > LIMITS.rowsPerAccountEdit) throw new Refusal('too-large');
  return found;
}
