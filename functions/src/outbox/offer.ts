import { LIMITS } from '@/domain/limits';
import type { Command, Delivery, Posting } from '@/domain/records/outbox';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';
import type { Sender } from '../feed/lookup';
import type { Server } from '../server';
import { offeredCommand } from './commands';
import { offeredPosting } from './postings';

/**
 * The oldest items of one kind that wait for a source. A first offer is stored before it leaves,
 * under the lock that a reversal also takes, so an item is either cancelled or sent.
 */
async function offer<Item extends Delivery>(
  server: Server,
  sender: Sender,
  kind: Item['kind'],
): Promise<Item[]> {
  const reader = new Reader(server);
  const waiting = (await reader.list(
    reader
      .collection('deliveries')
      .where('source', '==', sender.source)
      .where('accountType', '==', sender.accountType)
      .where('kind', '==', kind)
      .where('state', '==', 'waiting')
      .orderBy('createdAt')
      .orderBy('accountSeq')
      .limit(LIMITS.postingsPerReply),
  )) as Item[];
  const newIds = waiting.filter(({ wasOffered }) => !wasOffered).map(({ id }) => id);
  if (newIds.length === 0) return waiting;

  return Commit.run(server, async (commit) => {
    const current = await commit.getAll('deliveries', newIds);
    const stillWaiting = current.filter(({ state }) => state === 'waiting').map(({ id }) => id);
    for (const id of stillWaiting) commit.patch('deliveries', id, { wasOffered: true });
    return waiting.filter(({ id, wasOffered }) => wasOffered || stillWaiting.includes(id));
  });
}

export const offerPostings = async (server: Server, sender: Sender) =>
  (await offer<Posting>(server, sender, 'posting')).map(offeredPosting);

export const offerCommands = async (server: Server, sender: Sender) =>
  (await offer<Command>(server, sender, 'command')).map(offeredCommand);
