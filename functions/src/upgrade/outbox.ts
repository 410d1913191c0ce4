import type { Delivery, Posting } from '@/domain/records/outbox';
import { Commit } from '../database/Commit';
import { reversalIdOf } from '../database/ids';
import type { Server } from '../server';
import { rewriteEach } from './rewriteEach';

/** Formats 1 and 2 did not store offers, so whatever could have been offered counts as offered. */
const envelopeOf = ({ id, accountId, type, state }: Delivery): Partial<Posting> => ({
  kind: 'posting',
  accountIds: [accountId],
  wasOffered: !(type === 'reversal' && (state === 'blocked' || state === 'cancelled')),
  waitsFor: [],
  followers: state === 'waiting' ? [reversalIdOf(id)] : [],
});

export async function upgradeOutbox(server: Server): Promise<void> {
  const rejected = new Map<string, number>();
  await rewriteEach(server, 'deliveries', (stored) => {
    const { accountId, state, kind } = stored;
    if (state === 'rejected') rejected.set(accountId, (rejected.get(accountId) ?? 0) + 1);
    return kind ? undefined : envelopeOf(stored);
  });
  for (const [id, rejectedPostings] of rejected) {
    await Commit.run(server, async (commit) => {
      if (await commit.get('accounts', id)) commit.patch('accounts', id, { rejectedPostings });
    });
  }
}
