import { GrpcStatus } from 'firebase-admin/firestore';
import { unique } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { ANY_SOURCE, type Awaited } from '@/domain/records/market';
import type { CallContext } from '../calls/context';
import { Commit } from '../database/Commit';
import { failedWith } from '../database/failedWith';
import { Reader } from '../database/Reader';
import type { SymbolTable } from '../market/read';
import type { Server } from '../server';
import { retryAwaiting } from './retry';

/** What is left after either goes on with the source's next batch. */
const MOST_COMMITS = 20;
const MOST_MS = 10_000;

export function readDue(server: Server, source: string): Promise<Awaited[]> {
  const reader = new Reader(server);
  const due = reader.collection('awaited').where('isDue', '==', true);
  return reader.list(due.where('source', 'in', unique([source, ANY_SOURCE])));
}

/** Says whether more events are due for the same reason. */
const retrySome = (server: Server, id: string) =>
  Commit.run(server, async (commit) => {
    const isDue = async () => (await commit.get('awaited', id))?.isDue;
    if (await isDue()) await retryAwaiting(commit, id);
    return isDue();
  }).catch(async (error: unknown) => {
    // Too large to commit. They stay held for an administrator, and the feed goes on.
    if (!failedWith(error, GrpcStatus.INVALID_ARGUMENT)) throw error;
    await new Reader(server).collection('awaited').doc(id).update({ isDue: false });
    return false;
  });

/** Books, in order, the held events whose login, group or symbol has come. */
export async function applyDue(server: Server, due: Awaited[], symbols?: SymbolTable) {
  const endMs = server.nowMs() + MOST_MS;
  let commits = 0;
  for (const { id, symbol } of due) {
    let hasMore = symbol === null || symbols?.get(symbol) !== undefined;
    while (hasMore && commits++ < MOST_COMMITS && server.nowMs() < endMs)
      hasMore = (await retrySome(server, id)) ?? false;
  }
}

/** The events of an account that a dealer has saved need not wait for its source's next batch. */
export const thenApplyAnnounced =
  <Input extends Pick<Account, 'source'>, Result>(
    save: (context: CallContext, input: Input) => Promise<Result>,
  ) =>
  async (context: CallContext, input: Input): Promise<Result> => {
    const saved = await save(context, input);
    await applyDue(context, await readDue(context, input.source ?? ANY_SOURCE));
    return saved;
  };
