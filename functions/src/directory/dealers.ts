import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import type { Server } from '../server';
import { newId } from '../store/ids';
import { Reader } from '../store/Reader';
import { uniqueKey } from '../store/uniqueKeys';
import { Work } from '../store/Work';
import { saveRecord, writeRecord, type RecordKind } from './save';
import { requireFreeEmail, syncSignIn } from './signIns';

const DEALERS: RecordKind<'dealers'> = {
  collection: 'dealers',
  subject: 'dealer',
  officeOf: () => null,
  labelOf: ({ email }) => email,
  async auditedOf({ email, role, officeIds, active }, work) {
    const offices = (await work.getAll('offices', officeIds)).map(({ code }) => code).sort();
    return { email, role, offices, active };
  },
  claimsOf: ({ email }) => [
    { key: uniqueKey.dealerEmail(email), field: 'email', refusal: 'email-taken' },
  ],
};

const NEVER_ENDED = -1;

const administers = (dealer: Pick<Dealer, 'role' | 'active'>) =>
  dealer.role === 'admin' && dealer.active;

const someAdmins = (reader: Reader) =>
  reader.list(
    reader.collection('dealers').where('role', '==', 'admin').where('active', '==', true).limit(2),
  );

export const hasTwoAdmins = async (work: Work): Promise<boolean> =>
  (await someAdmins(work)).length > 1;

export const saveDealer: Handler<'saveDealer'> = async (context, input) => {
  await requireFreeEmail(context, input);
  const saved = await saveRecord(context, DEALERS, input, {
    async decide(work, before) {
      await Promise.all(input.officeIds.map((id) => work.require('offices', id)));
      if (before && administers(before) && !administers(input) && !(await hasTwoAdmins(work)))
        throw new Refusal('last-admin');
      const sessionsEndedAtSec = input.active
        ? (before?.sessionsEndedAtSec ?? NEVER_ENDED)
        : Math.floor(work.nowMs / 1000);
      return { content: { ...input, sessionsEndedAtSec } };
    },
  });
  await syncSignIn(context, input.id);
  return saved;
};

/** For the operator. Refuses once someone else administers; a repeat finishes a broken run. */
export async function makeFirstAdmin(server: Server, email: string): Promise<string> {
  const claim = await new Reader(server).get('uniqueKeys', uniqueKey.dealerEmail(email));
  const id = claim?.ownerId ?? newId();
  await requireFreeEmail(server, { id, email });
  await Work.run(server, async (work) => {
    const admins = await someAdmins(work);
    if (admins.some((admin) => admin.id !== id)) throw new Refusal('not-allowed');
    if (admins.length > 0) return;
    await writeRecord(work, null, DEALERS, id, {
      email,
      role: 'admin',
      officeIds: [],
      active: true,
      sessionsEndedAtSec: NEVER_ENDED,
    });
  });
  await syncSignIn(server, id);
  return id;
}
