import { LIMITS } from '@/domain/limits';
import type { Account, AccountRef } from '@/domain/records/directory';
import { fieldRefusal } from '@/domain/refusal';
import { searchableClient } from '@/domain/search/tokens';
import { changeBook } from '../ledger/membership';
import { readdressDeliveries } from '../link/queue';
import { uniqueKey, type Claim } from '../store/uniqueKeys';
import type { Work } from '../store/Work';
import type { RecordKind } from './save';

/** A client lists its accounts, so that their numbers and logins find it. */
async function relist(work: Work, { id, clientId }: Account, entry: AccountRef[]): Promise<void> {
  const client = await work.require('clients', clientId);
  const accounts = [...client.accounts.filter((other) => other.id !== id), ...entry].sort(
    (a, b) => a.number - b.number,
  );
  if (accounts.length > LIMITS.accountsPerClient)
    throw fieldRefusal('clientId', 'too-many-accounts');
  work.patch('clients', clientId, { accounts, ...searchableClient(client, accounts) });
}

export const ACCOUNTS: RecordKind<'accounts'> = {
  collection: 'accounts',
  subject: 'account',
  officeOf: ({ officeId }) => officeId,
  labelOf: ({ number }) => String(number),

  async auditedOf({ clientName: client, groupId, type, status, source, login }, work) {
    const { name: group } = await work.require('groups', groupId);
    return { client, group, type, status, source, login };
  },

  claimsOf({ number, source, login }) {
    const claims: Claim[] = [
      { key: uniqueKey.accountNumber(number), field: 'number', refusal: 'changed-by-someone-else' },
    ];
    if (source && login)
      claims.push({ key: uniqueKey.login(source, login), field: 'login', refusal: 'login-taken' });
    return claims;
  },

  async propagate(work, before, after) {
    await changeBook(work, before, after);
    if (before) await relist(work, before, []);
    if (!after) return;

    await relist(work, after, [{ id: after.id, number: after.number, login: after.login }]);
    const group = await work.require('groups', after.groupId);
    if (!group.hasHadAccounts) work.patch('groups', group.id, { hasHadAccounts: true });
    if (before && (before.source !== after.source || before.login !== after.login))
      await readdressDeliveries(work, after);
  },
};
