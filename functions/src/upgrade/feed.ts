import { chunk } from '@/domain/lists';
import { sourceIdOf, type HeldEvent, type Source } from '@/domain/records/market';
import { eventSchema } from '@/domain/schemas/events';
import type { Instant } from '@/domain/time';
import { Commit } from '../database/Commit';
import { reattribute, RETRIES_PER_COMMIT } from '../feed/held';
import type { Sender } from '../feed/lookup';
import type { Server } from '../server';
import { rewriteEach } from './rewriteEach';

/** Someone may have booked these by hand since. They count against their accounts, and no more. */
async function adoptHeldEvents(server: Server, held: HeldEvent[]): Promise<void> {
  held.sort((a, b) => a.seq - b.seq);
  for (const some of chunk(held, RETRIES_PER_COMMIT)) {
    await Commit.run(server, async (commit) => {
      for (const old of some) {
        const event = eventSchema.parse(old.event);
        await reattribute(commit, { ...old, event, awaits: null, byHandOnly: true });
      }
    });
  }
}

/** A server used to be retired by deleting its document, and its numbering with it. */
export async function upgradeFeed(server: Server): Promise<void> {
  const recalled = new Map<string, Source>();
  function recall({ source: name, accountType }: Sender, seq: number, time: Instant) {
    const { nextSeq = 0, heartbeatAt = '' } = recalled.get(name) ?? {};
    const last = time > heartbeatAt ? time : heartbeatAt;
    recalled.set(name, {
      name,
      accountType,
      nextSeq: Math.max(nextSeq, seq + 1),
      droppedTicks: 0,
      heartbeatAt: last,
      newestEventAt: last,
      retiredAt: last,
    });
  }

  const held: HeldEvent[] = [];
  await rewriteEach(server, 'heldEvents', (one) => {
    if (one.state === 'held' && !one.byHandOnly) held.push(one);
    return void recall(one, one.seq, one.event.time);
  });
  await rewriteEach(server, 'logEvents', ({ source, accountType, ordinal, createdAt }) => {
    if (source && createdAt) recall({ source, accountType }, ordinal, createdAt);
    return undefined;
  });
  await Commit.run(server, async (commit) => {
    for (const [name, source] of recalled) {
      const id = sourceIdOf(name);
      if (!(await commit.get('sources', id))) commit.put('sources', id, source);
    }
  });
  await adoptHeldEvents(server, held);
}
