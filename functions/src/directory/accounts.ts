import { requireOffice } from '@/domain/access';
import type { ParsedInput } from '@/domain/calls';
import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import { NO_FUNDS } from '@/domain/ledger/funds';
import { holdsNothing, lockedAccountFields, requireUnchanged } from '@/domain/locks';
import { fullName } from '@/domain/records/directory';
import { fieldRefusal, mustExist, Refusal } from '@/domain/refusal';
import { searchableAccount } from '@/domain/search/tokens';
import type { CallContext, Handler } from '../calls/context';
import type { Commit } from '../database/Commit';
import { bookDeletion } from '../ledger/membership';
import { ACCOUNTS } from './accountKind';
import { takeAccountNumber, takeRosterPage } from './numbering';
import { deleteRecord, saveRecord, type Content } from './save';

type AccountInput = ParsedInput<'createAccount'>;

const readOwners = (commit: Commit, input: AccountInput) =>
  Promise.all([commit.require('clients', input.clientId), commit.require('groups', input.groupId)]);

const authoriseOwners = (context: CallContext, input: AccountInput) => async (commit: Commit) => {
  for (const { officeId } of await readOwners(commit, input))
    requireOffice(context.dealer, officeId);
};

async function placementOf(commit: Commit, input: AccountInput, number: number) {
  const [client, group] = await readOwners(commit, input);
  if (client.officeId !== group.officeId) throw fieldRefusal('groupId', 'other-office');
  return {
    ...input,
    number,
    clientName: fullName(client),
    officeId: group.officeId,
    currency: group.currency,
    ...searchableAccount(client, { ...input, number }),
  };
}

async function newAccount(commit: Commit, input: AccountInput): Promise<Content<'accounts'>> {
  const placement = await placementOf(commit, input, await takeAccountNumber(commit));
  return {
    ...BEFORE_ANY_ENTRY,
    ...placement,
    rosterPage: await takeRosterPage(commit, placement.officeId),
    status: 'active',
    heldEvents: 0,
    undelivered: NO_FUNDS,
    mismatch: null,
  };
}

export const createAccount: Handler<'createAccount'> = (context, input) =>
  saveRecord<'accounts', { number: number }>(context, ACCOUNTS, input, {
    authorise: authoriseOwners(context, input),
    async decide(commit) {
      const content = await newAccount(commit, input);
      return { content, number: content.number };
    },
  });

export const saveAccount: Handler<'saveAccount'> = (context, input) =>
  saveRecord(context, ACCOUNTS, input, {
    authorise: authoriseOwners(context, input),
    async decide(commit, found) {
      const before = mustExist(found);
      requireUnchanged(lockedAccountFields(before), before, input);
      const group = await commit.require('groups', input.groupId);
      if (group.officeId !== before.officeId || group.currency !== before.currency) {
        const groupId = group.officeId === before.officeId ? 'other-currency' : 'other-office';
        throw new Refusal('field-locked', { fields: { groupId } });
      }
      return {
        content: {
          ...before,
          ...(await placementOf(commit, input, before.number)),
          status: input.status,
        },
      };
    },
  });

export const deleteAccount: Handler<'deleteAccount'> = (context, { id }) =>
  deleteRecord(context, ACCOUNTS, id, async (account, commit) => {
    // Any trade takes the account, which is held here, so this query needs no lock.
    const anyPosition = commit.collection('positions').where('accountId', '==', id).limit(1);
    if (!holdsNothing(account) || (await commit.unlocked.list(anyPosition)).length > 0)
      throw new Refusal('account-not-empty');
    await bookDeletion(commit, id);
  });
