import { z } from 'zod';
import { create } from 'zustand';
import type { Resolution } from '@/domain/calls/postings';
import type { RefusalDetails } from '@/domain/refusal';
import { ENTERED_TYPES } from '@/lib/forms/posting';

export const sentTermsSchema = z.object({
  accountNumber: z.number(),
  type: z.enum(ENTERED_TYPES),
  amount: z.string(),
  currency: z.string(),
});

export type SentTerms = z.infer<typeof sentTermsSchema>;

export type Settlement = Resolution | { outcome: 'refused'; refusal: RefusalDetails };

export const hasGoneThrough = (posting: SentPosting | undefined): boolean =>
  ['posted', 'awaiting-approval'].includes(posting?.settlement?.outcome ?? '');

/** Written to the phone before a posting is sent, and kept until its dealer has been told the outcome. */
export interface SentPosting {
  idempotencyKey: string;
  accountId: string;
  /** Null where the phone has lost the key that sealed them. */
  terms: SentTerms | null;
  /** Its own request is still waiting for an answer. */
  isInFlight?: boolean;
  settlement?: Settlement;
}

interface SentPostingsState {
  /** Null until a dealer's list has been read from the phone. */
  ownerId: string | null;
  postings: SentPosting[];
  /** The last try at reading it failed. */
  isUnreadable: boolean;
}

export const UNREAD_LOG: SentPostingsState = { ownerId: null, postings: [], isUnreadable: false };

export const useSentPostingsStore = create<SentPostingsState>(() => UNREAD_LOG);

export function amendSentPosting(key: string, changes: Partial<SentPosting>): void {
  useSentPostingsStore.setState(({ postings }) => ({
    postings: postings.map((posting) =>
      posting.idempotencyKey === key ? { ...posting, ...changes } : posting,
    ),
  }));
}
