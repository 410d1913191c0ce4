import type { Unfinished } from '@/domain/calls/signOff';
import type { Office } from '@/domain/records/directory';
import type { Handler } from '../calls/context';
import type { Reader } from '../database/Reader';
import { readSnapshot } from '../paging/snapshot';
import { countHeldEvents } from '../scope/heldEvents';

export async function countUnfinished(reader: Reader, office: Office): Promise<Unfinished> {
  const ofOffice = (name: 'deliveries' | 'accounts') =>
    reader.collection(name).where('officeId', '==', office.id);
  const [heldEvents, rejectedPostings, differences] = await Promise.all([
    countHeldEvents(reader, { offices: [office], accountType: 'all' }),
    reader.count(ofOffice('deliveries').where('state', '==', 'rejected')),
    // Ordering by a field leaves out the accounts that lack it.
    reader.count(ofOffice('accounts').orderBy('mismatch.comparedAt')),
  ]);
  return { heldEvents, rejectedPostings, differences };
}

export const getUnfinished: Handler<'getUnfinished'> = (context, { officeId }) =>
  readSnapshot(context, async (reader) =>
    countUnfinished(reader, await reader.require('offices', officeId)),
  );
