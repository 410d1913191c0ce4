import type { Day, Instant } from '../time';
import type { Funds } from './directory';

/** One side of an account's move between books. Without it, totals could not be recomputed. */
export interface AccountMove {
  accountId: string;
  bookId: string;
  change: Funds;
  createdAt: Instant;
  day: Day;
}
