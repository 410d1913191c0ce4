import type { Selection } from '@/lib/lists/selection';
import { queuedPostings, rejectedPostings } from '../live/inbox';

const held: Selection<'heldEvents'> = {
  from: 'heldEvents',
  where: { state: 'held' },
  orderBy: [
    ['source', 'asc'],
    ['seq', 'asc'],
  ],
};

// Ordering by a field leaves out the accounts that lack it.
const differences: Selection<'accounts'> = {
  from: 'accounts',
  orderBy: [['mismatch.comparedAt', 'desc']],
};

export const HEALTH_LISTS = {
  held,
  rejected: rejectedPostings(),
  waiting: queuedPostings(),
  differences,
};
export type HealthListName = keyof typeof HEALTH_LISTS;
