import { requireOffice, requirePermission } from '@/domain/access';
import { blocksAfter, liftsBlock } from '@/domain/blocks';
import type { ParsedInput } from '@/domain/calls';
import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import { NO_FUNDS } from '@/domain/ledger/funds';
import { holdsNothing, lockedAccountFields, requireUnchanged } from '@/domain/locks';
import { fullName, type Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import { fieldRefusal, mustExist, Refusal } from '@/domain/refusal';
import { searchableAccount } from '@/domain/search/tokens';
import { visibleText } from '@/domain/visibleText';
import { holdBackAccount } from '../approvals/accounts';
import { awaitsMoney } from '../approvals/money';
import type { Handler } from '../calls/context';
import type { Commit } from '../database/Commit';
import { bookDeletion } from '../ledger/membership';
import { ACCOUNTS } from './accountKind';
import { takeAccountNumber, takeRosterPage } from './numbering';
import { deleteRecord, saveRecord, type Content, type Save } from './save';
import { requireNothingUnfinished } from './unfinished';

type AccountInput = ParsedInput<'createAccount'>;

/** An absent leverage keeps its value. So does a login that is sent back as it is stored. */
function wantedOf(input: AccountInput, before?: Account) {
  const { leverage = before?.leverage ?? null, login } = input;
  const isNewLogin = login !== null && login !== before?.login;
  return { ...input, leverage, login: isNewLogin ? visibleText(login) || null : login };
}
type Wanted = ReturnType<typeof wantedOf>;

const readOwners = (commit: Commit, input: AccountInput) =>
  Promise.all([commit.require('clients', input.clientId), commit.require('groups', input.groupId)]);

const authoriseOwners = (input: AccountInput) => async (commit: Commit, dealer: Dealer) => {
  for (const { officeId } of await readOwners(commit, input)) requireOffice(dealer, officeId);
};

async function placementOf(commit: Commit, input: Wanted, number: number) {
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

export async function newAccount(commit: Commit, input: Wanted): Promise<Content<'accounts'>> {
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
    authorise: authoriseOwners(input),
    async decide(commit) {
      const wanted = wantedOf(input);
      const { content: allowed, held } = await holdBackAccount(commit, undefined, wanted);
      const content = await newAccount(commit, allowed);
      return { content, held, number: content.number };
    },
  });

export const accountSave = ({
  blocks,
  blockReason,
  ...input
}: ParsedInput<'saveAccount'>): Save<'accounts'> => ({
  async authorise(commit, dealer) {
    await authoriseOwners(input)(commit, dealer);
    const stored = await commit.get('accounts', input.id);
    // A form from before the block lifts nothing: it is refused as out of date.
    if (stored?.updatedAt === input.updatedAt && liftsBlock(stored, { blocks }))
      requirePermission(dealer, 'lift-blocks');
  },
  async decide(commit, found, isApproved) {
    const before = mustExist(found);
    requireUnchanged(lockedAccountFields(before, await awaitsMoney(commit, before)), before, input);
    const group = await commit.require('groups', input.groupId);
    if (group.officeId !== before.officeId || group.currency !== before.currency) {
      const groupId = group.officeId === before.officeId ? 'other-currency' : 'other-office';
      throw new Refusal('field-locked', { fields: { groupId } });
    }
    const wanted = wantedOf(input, before);
    const { content: allowed, held } = isApproved
      ? { content: wanted }
      : await holdBackAccount(commit, before, wanted);
    const placement = await placementOf(commit, allowed, before.number);
    const blocked = blocksAfter(before, { blocks, blockReason });
    return { content: { ...before, ...placement, ...blocked, status: input.status }, held };
  },
});

export const saveAccount: Handler<'saveAccount'> = (context, input) =>
  saveRecord(context, ACCOUNTS, input, accountSave(input));

export const deleteAccount: Handler<'deleteAccount'> = (context, { id }) =>
  deleteRecord(context, ACCOUNTS, id, async (account, commit) => {
    // Any trade takes the account, which is held here, so this query needs no lock.
    const anyPosition = commit.collection('positions').where('accountId', '==', id).limit(1);
    if (!holdsNothing(account) || (await commit.unlocked.list(anyPosition)).length > 0)
      throw new Refusal('account-not-empty');
    await requireNothingUnfinished(commit, account);
    await bookDeletion(commit, id);
  });
