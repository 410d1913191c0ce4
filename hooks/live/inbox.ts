import { may } from '@/domain/access';
import { isOverdue } from '@/domain/records/outbox';
import { MOST_COUNTED } from '@/lib/labels/format';
import type { Selection } from '@/lib/lists/selection';
import { useServerNow } from '../time/useServerClock';
import { useDealer } from '../session/useDealer';
import { useLiveList } from './useLive';

const limit = MOST_COUNTED + 1;

/** Starting after the empty name leaves out accounts that are on no server. */
export const queuedPostings = (dealerId?: string): Selection<'deliveries'> => ({
  from: 'deliveries',
  where: { state: 'waiting', dealerId },
  orderBy: [
    ['source', 'asc'],
    ['since', 'asc'],
  ],
  after: [''],
});

export const rejectedPostings = (dealerId?: string): Selection<'deliveries'> => ({
  from: 'deliveries',
  where: { state: 'rejected', dealerId },
  orderBy: [
    ['source', 'asc'],
    ['since', 'asc'],
  ],
});

/** What needs this dealer. An administrator is shown everyone's postings. */
export function useInbox() {
  const dealer = useDealer();
  const ownOnly = may(dealer, 'reconcile') ? undefined : dealer.id;
  const nowMs = useServerNow(10_000);
  const pending = useLiveList(
    { from: 'approvals', where: { state: 'pending' }, orderBy: [['createdAt', 'asc']], limit },
    { enabled: may(dealer, 'approve') },
  );
  const unread = useLiveList(
    { from: 'approvals', where: { makerId: dealer.id, isUnread: true }, limit },
    { enabled: may(dealer, 'post') },
  );
  const rejected = useLiveList({ ...rejectedPostings(ownOnly), limit });
  const queued = useLiveList({ ...queuedPostings(ownOnly), limit });

  const overdue = queued.data?.filter(
    (delivery) => nowMs !== undefined && isOverdue(delivery, nowMs),
  );
  return {
    toDecide: pending.data?.filter(({ makerId }) => makerId !== dealer.id) ?? [],
    unread: unread.data ?? [],
    troubled: [...(rejected.data ?? []), ...(overdue ?? [])],
  };
}

export function useInboxCount(): number {
  const { toDecide, unread, troubled } = useInbox();
  return toDecide.length + unread.length + troubled.length;
}
