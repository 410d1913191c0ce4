import { LIMITS } from '@/domain/limits';
import type { Account, AccountRef } from '@/domain/records/directory';
import { fieldRefusal } from '@/domain/refusal';
import { searchableClient } from '@/domain/search/tokens';
import { announceAccount } from '../feed/announce';
import { listSource } from '../ledger/book';
import { bookMembership } from '../ledger/membership';
import { commandDeletion, commandSave } from '../outbox/accountChanges';
import { uniqueKey, type Claim } from '../database/uniqueKeys';
import type { Commit } from '../database/Commit';
import { renewCopies } from './copies';
import type { RecordKind } from './save';

/** A client lists its accounts, so that their numbers and logins find it. */
async function relist(
  commit: Commit,
  { id, clientId }: Account,
  entry: AccountRef[],
): Promise<void> {
  const client = await commit.require('clients', clientId);
  const accounts = [...client.accounts.filter((other) => other.id !== id), ...entry].sort(
    (a, b) => a.number - b.number,
  );
  if (accounts.length > LIMITS.accountsPerClient)
    throw fieldRefusal('clientId', 'too-many-accounts');
  commit.patch('clients', clientId, { accounts, ...searchableClient(client, accounts) });
}

export const ACCOUNTS: RecordKind<'accounts'> = {
  collection: 'accounts',
  subject: 'account',
  officeOf: ({ officeId }) => officeId,
  labelOf: ({ number }) => String(number),

  async auditedOf(account, commit) {
    const {
      clientName: client,
      type,
      status,
      source,
      login,
      leverage,
      blockReason = null,
    } = account;
    const { name: group } = await commit.require('groups', account.groupId);
    const blocks = account.blocks?.length ? account.blocks : null;
    return { client, group, type, status, source, login, leverage, blocks, blockReason };
  },

  claimsOf({ number, source, login }) {
    const claims: Claim[] = [
      { key: uniqueKey.accountNumber(number), field: 'number', refusal: 'changed-by-someone-else' },
    ];
    if (!source || !login) return claims;
    for (const keyOf of [uniqueKey.login, uniqueKey.loginInAnySpelling])
      claims.push({ key: keyOf(source, login), field: 'login', refusal: 'login-taken' });
    return claims;
  },

  async propagate(commit, before, after, actor) {
    if (before) await relist(commit, before, []);
    if (!after) return before && commandDeletion(commit, before);
    await bookMembership(commit, before, after);
    if (after.hasPositions && before?.groupId !== after.groupId)
      await renewCopies(commit, 'positions', after.id);

    await relist(commit, after, [{ id: after.id, number: after.number, login: after.login }]);
    const group = await commit.require('groups', after.groupId);
    if (!group.hasHadAccounts) commit.patch('groups', group.id, { hasHadAccounts: true });
    const office = await commit.require('offices', after.officeId);
    listSource(commit, office, { accountType: after.type, source: after.source });
    if (before?.source !== after.source || before.login !== after.login) {
      if (before) await renewCopies(commit, 'deliveries', after.id);
      await announceAccount(commit, after);
    }
    if (actor?.id) await commandSave(commit, actor.id, before, after);
  },
};
