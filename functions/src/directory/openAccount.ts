import type { Account, Client, Funds, Opening } from '@/domain/records/directory';
import { Refusal } from '@/domain/refusal';
import type { Actor } from '../audit';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { uniqueKey } from '../database/uniqueKeys';
import { book } from '../ledger/book';
import { ACCOUNTS } from './accountKind';
import { newAccount } from './accounts';
import { CLIENTS } from './clients';
import { nextAccountNumber } from './numbering';
import { writeRecord } from './save';

/** An account that a file or a trading server brings in. */
export interface IncomingAccount extends Pick<
  Account,
  'id' | 'groupId' | 'type' | 'source' | 'login' | 'leverage' | 'blocks' | 'blockReason'
> {
  /** As `clientSchema` gives it. Unused where the office has a client with that e-mail. */
  client: Pick<Client, 'firstName' | 'lastName' | 'email' | 'phone' | 'country' | 'idNumber'>;
  opening: (Opening & { funds: Funds }) | null;
}

async function findClient(commit: Commit, { id, groupId, client: { email } }: IncomingAccount) {
  const { officeId } = await commit.require('groups', groupId);
  const key = email ? await commit.get('uniqueKeys', uniqueKey.clientEmail(officeId, email)) : null;
  const clientId = key?.ownerId ?? derivedId('client-of', id);
  return { officeId, clientId, isNew: !(await commit.get('clients', clientId)) };
}

/** Once an account, and before any other money or trade. It is never sent to a trading server. */
export async function bookOpening(
  commit: Commit,
  accountId: string,
  { funds: change, ...opening }: NonNullable<IncomingAccount['opening']>,
): Promise<void> {
  const account = await commit.require('accounts', accountId);
  if (account.hasHistory) throw new Refusal('account-not-empty');
  const source = opening.seq === null ? null : account.source;
  const entry = { accountId, change, source, occurredAt: opening.asAt };
  await book(commit, { ...entry, kind: 'opening', type: 'opening' });
  commit.patch('accounts', accountId, { opening });
}

/** Makes an account by the forms' own path, with its client and opening balance. Checks no rights. */
export function openAccount(
  commit: Commit,
  actor: Actor,
  incoming: IncomingAccount,
): Promise<Account> {
  const { client, opening, ...terms } = incoming;
  return commit.wholly(async () => {
    const { officeId, clientId, isNew } = await findClient(commit, incoming);
    if (isNew) {
      // It gets its search tokens with its first account.
      const content = { ...client, officeId, accounts: [], sortKey: '', searchTokens: [] };
      await writeRecord(commit, actor, CLIENTS, clientId, content);
    }
    const content = await newAccount(commit, { ...terms, clientId });
    await writeRecord(commit, actor, ACCOUNTS, terms.id, content);
    if (opening) await bookOpening(commit, terms.id, opening);
    return commit.require('accounts', terms.id);
  });
}

/** Loads what opening these will ask for in a few round trips, in place of as many for each. */
export async function prefetchIncoming(commit: Commit, accounts: IncomingAccount[]): Promise<void> {
  const loadKey = (key: string) =>
    Promise.all([commit.get('uniqueKeys', key), commit.get('awaited', key)]);
  const loads = accounts.flatMap((incoming, index) => {
    const { id, source, login } = incoming;
    return [
      findClient(commit, incoming),
      commit.getWholeAccount(id),
      source && login && commit.get('uniqueKeys', uniqueKey.login(source, login)),
      source && login && loadKey(uniqueKey.loginInAnySpelling(source, login)),
      nextAccountNumber(commit).then((next) => loadKey(uniqueKey.accountNumber(next + index))),
    ];
  });
  await Promise.all(loads);
}
