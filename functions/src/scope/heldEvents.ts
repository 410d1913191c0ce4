import { UNKNOWN_OFFICE } from '@/domain/records/market';
import type { Scope } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';

/** Trading events that are not booked, and may belong in a scope's figures. */
export async function countHeldEvents(
  reader: Reader,
  { offices, accountType }: Pick<Scope, 'offices' | 'accountType'>,
): Promise<number> {
  const counts = (await reader.get('counters', 'heldEvents')) ?? {};
  const officeIds = offices.length > 0 ? [UNKNOWN_OFFICE, ...offices.map(({ id }) => id)] : [];
  const held = reader.collection('heldEvents').where('state', '==', 'held');
  // The counter spares these queries while nothing is held, but does not tell demo from live.
  const ofOffices = officeIds.map((id) =>
    counts[id] && accountType !== 'all'
      ? reader.count(
          held
            .where('accountType', '==', accountType)
            .where('officeId', '==', id === UNKNOWN_OFFICE ? null : id),
        )
      : (counts[id] ?? 0),
  );
  return (await Promise.all(ofOffices)).reduce((sum, count) => sum + count, 0);
}

export async function readAccountsWithHeldEvents(reader: Reader): Promise<string[]> {
  const accounts = reader.collection('accounts').where('heldEvents', '>', 0).select('id');
  return (await reader.list(accounts)).map(({ id }) => id as string);
}
