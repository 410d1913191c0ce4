import type { CallInput, CallName } from '@/domain/calls';
import { runCall } from '@/functions/src/calls/runCall';
import { makeFirstAdmin } from '@/functions/src/directory/dealers';
import type { Server } from '@/functions/src/server';
import { derivedId } from '@/functions/src/database/ids';
import { Reader } from '@/functions/src/database/Reader';
import logins from '../logins.json';
import { serverAt } from '../stack/server';
import { OFFICES } from './offices';

/** Calls as one member of staff, at a moment of the sample's history. */
const actingAs =
  (server: Server, uid: string) =>
  <Name extends CallName>(atMs: number, name: Name, input: CallInput<Name>) =>
    runCall(serverAt(server, atMs), name, { uid, signedInAtSec: Math.floor(atMs / 1000) }, input);

/** All that an empty stack holds. */
export async function seedAdmin(server: Server): Promise<string> {
  const uid = await makeFirstAdmin(server, logins.admin.email);
  await server.auth.updateUser(uid, { password: logins.admin.password });
  return uid;
}

/** The offices and their groups, and the people of logins.json. */
export async function foundBrokerage(server: Server, atMs: number) {
  const read: Reader['require'] = (name, id) => new Reader(server).require(name, id);
  const founder = await read('dealers', await seedAdmin(serverAt(server, atMs)));
  const admin = actingAs(server, founder.id);
  await admin(atMs, 'saveDealer', { ...founder, name: 'Helen Carver' });
  for (const { record, groups } of OFFICES) {
    await admin(atMs, 'saveOffice', record);
    for (const group of groups) await admin(atMs, 'saveGroup', group);
  }

  async function hire(
    { email, password }: typeof logins.admin,
    details: Pick<CallInput<'saveDealer'>, 'name' | 'role' | 'officeIds'>,
  ) {
    const id = derivedId('sample', email);
    await admin(atMs, 'saveDealer', { id, email, active: true, ...details });
    await server.auth.updateUser(id, { password });
    return actingAs(server, id);
  }
  const officeIds = OFFICES.slice(0, 2).map(({ record }) => record.id);
  const dealer = await hire(logins.dealer, { name: 'Priya Raman', role: 'dealer', officeIds });
  const secondAdmin = await hire(logins.secondAdmin, {
    name: 'Tomas Lindqvist',
    role: 'admin',
    officeIds: [],
  });
  await hire(logins.viewer, {
    name: 'Daniel Osei',
    role: 'viewer',
    officeIds: OFFICES.map(({ record }) => record.id),
  });

  return {
    admin,
    read,
    deskOf: (officeId: string) => (officeIds.includes(officeId) ? dealer : secondAdmin),
  };
}

export type Staff = Awaited<ReturnType<typeof foundBrokerage>>;
