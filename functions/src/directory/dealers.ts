import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import type { Server } from '../server';
import { newId } from '../database/ids';
import { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';
import { Commit } from '../database/Commit';
import { saveRecord, writeRecord, type RecordKind } from './save';
import { requireFreeEmail, syncSignIn } from './signIns';

const DEALERS: RecordKind<'dealers'> = {
  collection: 'dealers',
  subject: 'dealer',
  officeOf: () => null,
  labelOf: ({ email }) => email,
  async auditedOf({ email, role, officeIds, active }, commit) {
    const offices = (await commit.getAll('offices', officeIds)).map(({ code }) => code).sort();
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

export const hasTwoAdmins = async (commit: Commit): Promise<boolean> =>
  (await someAdmins(commit)).length > 1;

export const saveDealer: Handler<'saveDealer'> = async (context, input) => {
  await requireFreeEmail(context, input);
  const saved = await saveRecord(context, DEALERS, input, {
    async decide(commit, before) {
      await Promise.all(input.officeIds.map((id) => commit.require('offices', id)));
      if (before && administers(before) && !administers(input) && !(await hasTwoAdmins(commit)))
        throw new Refusal('last-admin');
      const suspends = !input.active && before?.active !== false;
      const sessionsEndedAtSec = suspends
        ? Math.floor(commit.nowMs / 1000)
        : (before?.sessionsEndedAtSec ?? NEVER_ENDED);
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
  await Commit.run(server, async (commit) => {
    const admins = await someAdmins(commit);
    if (admins.some((admin) => admin.id !== id)) throw new Refusal('not-allowed');
    if (admins.length > 0) return;
    await writeRecord(commit, null, DEALERS, id, {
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
