import type { Reader } from '../database/Reader';

export const hasLimit = async (reader: Reader, officeId: string): Promise<boolean> =>
  (await reader.require('offices', officeId)).approvalAbove !== null;

export const officesWithLimit = (reader: Reader) =>
  reader.list(reader.collection('offices').where('approvalAbove', '>', ''));

/**
 * Would this be the office's first account on a source that an office with a limit uses? Through
 * it, postings would reach that server past the limit.
 */
export async function joinsGuardedSource(reader: Reader, officeId: string, source: string) {
  const onSource = reader.collection('accounts').where('source', '==', source).limit(1);
  const usesSource = async (id: string) =>
    (await reader.list(onSource.where('officeId', '==', id).select())).length > 0;

  const guarded = (await officesWithLimit(reader)).filter(({ id }) => id !== officeId);
  if (guarded.length === 0 || (await usesSource(officeId))) return false;
  return (await Promise.all(guarded.map(({ id }) => usesSource(id)))).includes(true);
}
