import { isTradingBlocked } from '@/domain/blocks';
import type { Account } from '@/domain/records/directory';
import { mayBeApplied } from '@/domain/records/outbox';
import { NO_LINK } from '@/domain/serverLink';
import type { Commit } from '../database/Commit';
import { cancelCommands, patchLink, queueCommand, readUnsentCommands } from './commands';

const leverageOf = async (commit: Commit, { leverage, groupId }: Account) =>
  leverage ?? (await commit.require('groups', groupId)).leverage;

/** It is now another account, as its server sees it. What was said of the former one is void. */
async function relink(commit: Commit, before: Account, isSameServer: boolean): Promise<boolean> {
  const unsent = await readUnsentCommands(commit, before);
  const kept = unsent.filter(
    (command) => isSameServer && command.type === 'create-account' && mayBeApplied(command),
  );
  await cancelCommands(
    commit,
    unsent.filter((command) => !kept.includes(command)),
  );
  if (before.serverLink)
    await patchLink(commit, before.id, { ...NO_LINK, commandIds: kept.map(({ id }) => id) });
  return unsent.some(({ type }) => type === 'update-account');
}

/** Queues what the trading server must hear of a dealer's save. */
export async function commandSave(
  commit: Commit,
  dealerId: string,
  before: Account | undefined,
  after: Account,
): Promise<void> {
  const isSameServer = before?.source === after.source && before.type === after.type;
  const isRelinked = !isSameServer || before.login !== after.login;
  const hadUpdates = before && isRelinked && (await relink(commit, before, isSameServer));
  if (!isSameServer && after.login === null)
    return queueCommand(commit, after.id, { type: 'create-account', dealerId, isPlacing: true });
  if (!before) return;

  const isPlacing = before.groupId !== after.groupId;
  const wasBlocked = !isRelinked && isTradingBlocked(before);
  const differs =
    isTradingBlocked(after) !== wasBlocked ||
    (await leverageOf(commit, before)) !== (await leverageOf(commit, after));
  if (isPlacing || differs || hadUpdates)
    await queueCommand(commit, after.id, { type: 'update-account', dealerId, isPlacing });
}

/** A deleted account is not made on the server, but a block that is on its way still gets there. */
export async function commandDeletion(commit: Commit, account: Account): Promise<void> {
  const unsent = await readUnsentCommands(commit, account);
  await cancelCommands(
    commit,
    unsent.filter(({ type, state }) => type === 'create-account' || state !== 'waiting'),
  );
}
