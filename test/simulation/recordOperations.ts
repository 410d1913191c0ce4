import { randomUUID } from 'node:crypto';
import { decideAll, post } from './moneyOperations';

async function edit(branch, collection, save, { id }, changesOf) {
  const stored = await branch.brokerage.read(collection, id);
  const { dealer, admins } = branch.setting;
  const { result } = await branch.insist(dealer, save, { ...stored, ...changesOf(stored) });
  if (result?.approvalId)
    await branch.insist(admins[1], 'decideApproval', { id: result.approvalId, approve: true });
}

const editAccount = (branch, account, changesOf) =>
  edit(branch, 'accounts', 'saveAccount', account, changesOf);

export async function createAccount(branch, link) {
  const { dealer, client, groups, type } = branch.setting;
  const input = {
    id: randomUUID(),
    clientId: client.id,
    groupId: branch.dice.pick(groups).id,
    type,
  };
  const { result } = await branch.insist(dealer, 'createAccount', { ...input, ...link });
  return { ...result, ...link };
}

export const moveAccount = (branch, account = branch.dice.pick(branch.accounts)) =>
  editAccount(branch, account, ({ groupId }) => ({
    groupId: branch.dice.pick(branch.setting.groups.filter(({ id }) => id !== groupId)).id,
  }));

/** The postings that an account gathered while it was on no server now go out. */
export async function attachAccounts(branch) {
  const { source } = branch.setting;
  for (const account of branch.accounts.filter((one) => !one.source)) {
    // A request that waits locks the account's server.
    await decideAll(branch);
    await editAccount(branch, account, () => ({ source }));
    account.source = source;
  }
}

async function openAccount(branch) {
  await attachAccounts(branch);
  branch.accounts.push(await createAccount(branch, {}));
}

async function openAndDeleteAccount(branch) {
  const account = await createAccount(branch, { source: branch.setting.source });
  for (const type of ['deposit', 'withdrawal']) {
    await post(branch, { account, type, size: 500 });
    await decideAll(branch);
  }
  // It is refused until the trading server has taken both.
  for (let round = 0; round < 3; round++) {
    await branch.insist(branch.setting.dealer, 'deleteAccount', { id: account.id });
    await branch.sync({}, null);
  }
}

/** A disabled account takes no posting, and its trades still settle. */
async function disableForAWhile(branch) {
  const account = branch.dice.pick(branch.accounts);
  await editAccount(branch, account, () => ({ status: 'disabled' }));
  await post(branch, { account });
  await branch.sync();
  await editAccount(branch, account, () => ({ status: 'active' }));
}

function editTerms(branch) {
  const { dice, setting } = branch;
  return dice.oneIn(2)
    ? edit(branch, 'clients', 'saveClient', setting.client, () => ({
        lastName: `Byron ${dice.below(99)}`,
      }))
    : edit(branch, 'groups', 'saveGroup', dice.pick(setting.groups), () => ({
        leverage: dice.between(30, 500),
      }));
}

export const RECORD_OPERATIONS = [
  [2, moveAccount],
  [1, editTerms],
  [1, openAndDeleteAccount],
  [1, (branch) => branch.dice.pick([openAccount, disableForAWhile])(branch)],
];
