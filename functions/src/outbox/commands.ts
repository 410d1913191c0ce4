import { isTradingBlocked } from '@/domain/blocks';
import { fullName, type Account, type ServerLink } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { isCommand, type Command, type CommandTerms } from '@/domain/records/outbox';
import type { OfferedCommand } from '@/domain/schemas/feed';
import { isSameServerGroup } from '@/domain/serverGroups';
import { linkOf } from '@/domain/serverLink';
import type { Commit } from '../database/Commit';
import { newId } from '../database/ids';
import { enqueue, moveDelivery } from './queue';

// What is particular to the commands in the outbox. Each holds all of its account's terms.

export async function patchLink(commit: Commit, accountId: string, changes: Partial<ServerLink>) {
  const account = await commit.require('accounts', accountId);
  commit.patch('accounts', accountId, { serverLink: { ...linkOf(account), ...changes } });
}

/** Oldest first. */
export const readUnsentCommands = async (commit: Commit, account: Account): Promise<Command[]> =>
  (await commit.getAll('deliveries', linkOf(account).commandIds)).filter(isCommand);

/** All else for an account waits until the server has made it. */
export const readUnsentCreations = async (commit: Commit, account: Account) =>
  (await readUnsentCommands(commit, account)).filter(({ type }) => type === 'create-account');

async function termsOf(
  commit: Commit,
  account: Account,
  isPlacing: boolean,
): Promise<CommandTerms> {
  const [group, client] = await Promise.all([
    commit.require('groups', account.groupId),
    commit.require('clients', account.clientId),
  ]);
  const links = group.serverGroups?.filter(({ source }) => source === account.source) ?? [];
  const name = linkOf(account).group ?? '';
  const own = links.find((link) => isSameServerGroup(link, { ...link, name }));
  // Where several server groups are this one, a guess would move the account between them.
  const likely = isPlacing || links.length === 1 ? links[0] : undefined;
  return {
    group: own ? name : (likely?.name ?? null),
    leverage: account.leverage ?? group.leverage,
    tradingBlocked: isTradingBlocked(account),
    name: fullName(client),
    email: client.email,
  };
}

/** `isPlacing`: the account is new to its group. A source that has never asked is queued none. */
export async function queueCommand(
  commit: Commit,
  accountId: string,
  { type, dealerId, isPlacing }: Pick<Command, 'type' | 'dealerId' | 'isPlacing'>,
): Promise<void> {
  const account = await commit.require('accounts', accountId);
  const { source, number: accountNumber, lastSeq: accountSeq, type: accountType } = account;
  if (!source || !(await commit.unlocked.get('sources', sourceIdOf(source)))?.takesCommands) return;

  const { currency, officeId, groupId } = account;
  const stamp = { accountId, accountNumber, accountSeq, accountType, currency, officeId, groupId };
  const [id, terms] = [newId(), await termsOf(commit, account, isPlacing)];
  enqueue(
    commit,
    account,
    { kind: 'command', id, type, terms, isPlacing, dealerId, ...stamp, accountIds: [] },
    await readUnsentCreations(commit, account),
  );
  const commandIds = [...linkOf(account).commandIds, id];
  await patchLink(commit, accountId, { commandIds, group: terms.group });
}

/** Newest first, so that none is set free on the way. */
export async function cancelCommands(commit: Commit, commands: Command[]): Promise<void> {
  for (const { id, source, login } of [...commands].reverse())
    await moveDelivery(commit, id, 'cancelled', { source, login, rejection: null });
}

/** A command that is sent again says what its account is by now. */
export async function refreshCommand(commit: Commit, { id, accountId, isPlacing }: Command) {
  const account = await commit.get('accounts', accountId);
  if (account) commit.patch('deliveries', id, { terms: await termsOf(commit, account, isPlacing) });
}

/** It takes the place of the earlier ones. With no `ackSeq`, only a person says that it is done. */
export async function countAsApplied(commit: Commit, command: Command, ackSeq: number | null) {
  const account = await commit.get('accounts', command.accountId);
  const unsent = account ? await readUnsentCommands(commit, account) : [];
  const place = unsent.findIndex(({ id }) => id === command.id);
  if (!account || place < 0) return;

  await cancelCommands(commit, unsent.slice(0, place));
  const source = () => commit.unlocked.require('sources', sourceIdOf(command.source ?? ''));
  const isVouched = ackSeq !== null || linkOf(account).tradingStopped;
  await patchLink(commit, account.id, {
    commandIds: unsent.slice(place + 1).map(({ id }) => id),
    tradingStopped: command.terms.tradingBlocked && isVouched,
    heardSeq: ackSeq ?? (await source()).nextSeq - 1,
  });
}

export function offeredCommand({ id, type, accountNumber, login, terms }: Command): OfferedCommand {
  const { group, email, ...always } = terms;
  return {
    id,
    kind: type,
    account: accountNumber,
    ...always,
    ...(login !== null && { login }),
    ...(group !== null && { group }),
    ...(email !== '' && { email }),
  };
}
