import type { Delivery, Posting } from '@/domain/records/outbox';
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

export const upgradeOutbox = (server: Server): Promise<void> =>
  rewriteEach(server, 'deliveries', (stored) => (stored.kind ? undefined : envelopeOf(stored)));
