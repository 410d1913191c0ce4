import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@/domain/limits';
import type { Collections } from '@/domain/records/collections';
import { fullName } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { Refusal } from '@/domain/refusal';
import { searchableAccount } from '@/domain/search/tokens';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import type { Server } from '../server';

// Some documents copy fields of their account or client, and can be too many for the commit that
// edits it. Whatever adds such a document takes its owner, so holding that locks them all.

type Copies = Collections['staleCopies'];
type Name = Copies['collection'];

/** Patches those that differ, until the commit is full. Says whether any is left. */
async function renew<Collection extends Name>(
  commit: Commit,
  collection: Collection,
  selections: Partial<Collections[Collection]>[],
  copyOf: (row: Collections[Collection]) => Partial<Collections[Collection]>,
  beside: Partial<Collections[Collection]> = {},
): Promise<boolean> {
  const limit = LIMITS.rowsPerAccountEdit + 1;
  const found = selections.map((where) => commit.matching(collection, where, { limit }));
  const rows = (await Promise.all(found)).flatMap((some) => some);
  if (rows.length >= limit) throw new Refusal('too-large');
  for (const row of rows) {
    const copy = copyOf(row);
    if (isDeepStrictEqual(row, { ...row, ...copy })) continue;
    if (commit.isFull) return true;
    commit.patch(collection, row.id, { ...copy, ...beside });
  }
  return false;
}

const RENEWALS: Record<Name, (commit: Commit, ownerId: string) => Promise<boolean>> = {
  async positions(commit, accountId) {
    const { groupId } = await commit.require('accounts', accountId);
    return renew(commit, 'positions', [{ accountId, status: 'open' }], () => ({ groupId }));
  },
  async deliveries(commit, accountId) {
    const { source, login } = await commit.require('accounts', accountId);
    const unsent = UNSENT_STATES.map((state) => ({ accountId, state }));
    return renew(commit, 'deliveries', unsent, () => ({ source, login }), { since: commit.now });
  },
  async accounts(commit, clientId) {
    const client = await commit.require('clients', clientId);
    return renew(commit, 'accounts', [{ clientId }], (account) => ({
      clientName: fullName(client),
      ...searchableAccount(client, account),
    }));
  },
  async notes(commit, clientId) {
    const { officeId } = await commit.require('clients', clientId);
    return renew(commit, 'notes', [{ clientId }], () => ({ officeId }));
  },
};

/** Renews as many as fit this commit, and notes the rest for `finishCopies`. */
export async function renewCopies(commit: Commit, collection: Name, ownerId: string) {
  if (await RENEWALS[collection](commit, ownerId))
    commit.put('staleCopies', `${collection}_${ownerId}`, { collection, ownerId });
}

/** Also finishes what an earlier, failed call left. */
export async function finishCopies(server: Server): Promise<void> {
  const reader = new Reader(server);
  const [stale] = await reader.list(reader.collection('staleCopies').limit(1));
  if (!stale) return;
  const { collection, ownerId } = stale;
  await Commit.run(server, async (commit) => {
    commit.remove('staleCopies', `${collection}_${ownerId}`);
    const owners = await Promise.all([
      commit.get('accounts', ownerId),
      commit.get('clients', ownerId),
    ]);
    if (owners.some(Boolean)) await renewCopies(commit, collection, ownerId);
  });
  await finishCopies(server);
}
