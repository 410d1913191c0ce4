import { LIMITS } from '@/domain/limits';
import { sourceIdOf, type Source } from '@/domain/records/market';
import { Commit } from '../database/Commit';
import type { Server } from '../server';
import { queueCommand } from './commands';

// A group can have more accounts than a commit holds, so each batch queues a reply's worth.

/** Every server that takes commands is owed one for each account that has its group's leverage. */
export async function noteLeverageChange(commit: Commit, groupId: string, dealerId: string) {
  const takers = commit.collection('sources').where('takesCommands', '==', true);
  const ids = (await commit.unlocked.list(takers)).map(({ name }) => sourceIdOf(name));
  for (const { name, leverageChanges = [] } of await commit.getAll('sources', ids)) {
    const others = leverageChanges.filter((change) => change.groupId !== groupId);
    commit.patch('sources', sourceIdOf(name), {
      leverageChanges: [...others, { groupId, dealerId, afterId: '' }],
    });
  }
}

async function queuePage(commit: Commit, source: string): Promise<void> {
  const sourceId = sourceIdOf(source);
  const [change, ...later] = (await commit.require('sources', sourceId)).leverageChanges ?? [];
  if (!change) return;
  const { groupId, dealerId, afterId } = change;
  const members = commit
    .collection('accounts')
    .where('groupId', '==', groupId)
    .where('source', '==', source);
  const ids = await commit.unlocked.idsAfter(members, afterId, LIMITS.postingsPerReply);
  const followers = (await commit.getAll('accounts', ids)).filter(({ leverage }) => !leverage);
  const update = { type: 'update-account', dealerId, isPlacing: false } as const;
  await Promise.all(followers.map(({ id }) => queueCommand(commit, id, update)));

  const last = ids[LIMITS.postingsPerReply - 1];
  const leverageChanges = last ? [{ ...change, afterId: last }, ...later] : later;
  commit.patch('sources', sourceId, { leverageChanges });
}

export async function queueLeverageChanges(server: Server, { name, leverageChanges }: Source) {
  if (leverageChanges?.length) await Commit.run(server, (commit) => queuePage(commit, name));
}
