import type { ParsedInput } from '@/domain/calls';
import { unique } from '@/domain/lists';
import { dealerName, type Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { officesWithLimit } from '../approvals/limits';
import { holdBack } from '../approvals/saves';
import type { Handler } from '../calls/context';
import type { Server } from '../server';
import { newId } from '../database/ids';
import { Reader } from '../database/Reader';
import { uniqueKey } from '../database/uniqueKeys';
import { Commit } from '../database/Commit';
import { saveRecord, writeRecord, type Content, type RecordKind, type Save } from './save';
import { requireFreeEmail, syncSignIn } from './signIns';

export const DEALERS: RecordKind<'dealers'> = {
  collection: 'dealers',
  subject: 'dealer',
  officeOf: () => null,
  labelOf: dealerName,
  async auditedOf({ name, email, role, officeIds, active }, commit) {
    const offices = (await commit.getAll('offices', officeIds)).map(({ code }) => code).sort();
    return { name, email, role, offices, active };
  },
  claimsOf: ({ email }) => [
    { key: uniqueKey.dealerEmail(email), field: 'email', refusal: 'email-taken' },
  ],
};

type Entered = Pick<Dealer, 'name' | 'email' | 'role' | 'officeIds' | 'active'>;

const NEVER_ENDED = -1;
const MOST_FORMER_EMAILS = 20;

const administers = (dealer: Pick<Dealer, 'role' | 'active'>) =>
  dealer.role === 'admin' && dealer.active;

const someAdmins = (reader: Reader, most: number) =>
  reader.list(
    reader
      .collection('dealers')
      .where('role', '==', 'admin')
      .where('active', '==', true)
      .limit(most),
  );

export const hasTwoAdmins = async (commit: Commit): Promise<boolean> =>
  (await someAdmins(commit, 2)).length > 1;

/** A suspension ends every session, and so does a new address: the old one may be a stranger's. */
function contentOf(
  commit: Commit,
  before: Dealer | undefined,
  entered: Entered,
): Content<'dealers'> {
  const leftEmails = before && before.email !== entered.email ? [before.email] : [];
  const endsSessions = leftEmails.length > 0 || (!entered.active && before?.active === true);
  return {
    ...entered,
    formerEmails: unique([...leftEmails, ...(before?.formerEmails ?? [])]).slice(
      0,
      MOST_FORMER_EMAILS,
    ),
    sessionsEndedAtSec: endsSessions
      ? Math.floor(commit.nowMs / 1000)
      : (before?.sessionsEndedAtSec ?? NEVER_ENDED),
  };
}

/** The values to keep so that no further person, or address, can approve. */
function withoutNewApprover(before: Dealer | undefined, wanted: Entered): Partial<Entered> {
  const { role, active } = before ?? ({ role: 'viewer', active: false } as const);
  return {
    ...(wanted.role === 'admin' && { role, active: active && wanted.active }),
    ...(before?.role === 'admin' && { email: before.email }),
  };
}

export const dealerSave = (input: ParsedInput<'saveDealer'>): Save<'dealers'> => ({
  async decide(commit, before, isApproved) {
    await requireFreeEmail(commit.server, input);
    await Promise.all(input.officeIds.map((id) => commit.require('offices', id)));
    if (before && administers(before) && !administers(input) && !(await hasTwoAdmins(commit)))
      throw new Refusal('last-admin');

    const { name = before?.name ?? null } = input;
    const wanted = { ...input, name };
    const isGuarded = !isApproved && (await officesWithLimit(commit.unlocked)).length > 0;
    const meanwhile = isGuarded ? withoutNewApprover(before, wanted) : {};
    const { content, held } = holdBack(wanted, 'administrator', meanwhile);
    return { content: contentOf(commit, before, content), held };
  },
});

export const saveDealer: Handler<'saveDealer'> = async (context, input) => {
  const saved = await saveRecord(context, DEALERS, input, dealerSave(input));
  await syncSignIn(context, input.id);
  return saved;
};

/**
 * For the operator, where the app cannot do it: the first administrator, or the second while an
 * approval limit leaves the only one with no approver. A repeat finishes a broken run.
 */
export async function makeFirstAdmin(server: Server, email: string): Promise<string> {
  const claim = await new Reader(server).get('uniqueKeys', uniqueKey.dealerEmail(email));
  const id = claim?.ownerId ?? newId();
  await requireFreeEmail(server, { id, email });
  await Commit.run(server, async (commit) => {
    const others = (await someAdmins(commit, 3)).filter((admin) => admin.id !== id);
    const needed = (await officesWithLimit(commit.unlocked)).length > 0 ? 2 : 1;
    if (others.length >= needed) throw new Refusal('not-allowed');
    const before = await commit.get('dealers', id);
    const entered: Entered = {
      name: null,
      officeIds: [],
      ...before,
      email,
      role: 'admin',
      active: true,
    };
    await writeRecord(commit, null, DEALERS, id, contentOf(commit, before, entered));
  });
  await syncSignIn(server, id);
  return id;
}
