import type { Instant } from '../time';

/** The outcomes of a call that the app offers and words. Any other text is shown as it stands. */
export const CALL_OUTCOMES = ['no-answer', 'will-fund', 'will-reduce', 'answered'] as const;

/** What staff wrote down about a client. Notes are only added to. */
export interface Note {
  id: string;
  /** The client's. */
  officeId: string;
  clientId: string;
  accountId: string | null;
  accountNumber: number | null;
  /** Empty only beside an outcome. */
  text: string;
  /** Set where the note records a call. */
  outcome: string | null;
  /** By when the client promised to act. */
  promisedBy: Instant | null;
  dealerId: string;
  dealerEmail: string;
  createdAt: Instant;
}
