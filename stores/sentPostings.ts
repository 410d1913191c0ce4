import { z } from 'zod';
import { create } from 'zustand';
import type { Resolution } from '@/domain/calls/postings';
import type { RefusalDetails } from '@/domain/refusal';
import { ENTERED_TYPES } from '@/lib/forms/posting';

/** Written to the phone before a posting is sent, and kept until its dealer has been told the outcome. */
export const sentPostingSchema = z.object({
  idempotencyKey: z.string(),
  accountId: z.string(),
  accountNumber: z.number(),
  type: z.enum(ENTERED_TYPES),
  amount: z.string(),
  currency: z.string(),
});

export type Settlement = Resolution | { outcome: 'refused'; refusal: RefusalDetails };

export const hasGoneThrough = (posting: SentPosting | undefined): boolean =>
  ['posted', 'awaiting-approval'].includes(posting?.settlement?.outcome ?? '');

export interface SentPosting extends z.infer<typeof sentPostingSchema> {
  /** Its own request is still waiting for an answer. */
  isInFlight?: boolean;
  settlement?: Settlement;
}

interface SentPostingsState {
  /** Null until a dealer's list has been read from the phone. */
  ownerId: string | null;
  postings: SentPosting[];
}

export const useSentPostingsStore = create<SentPostingsState>(() => ({
  ownerId: null,
  postings: [],
}));

export function amendSentPosting(key: string, changes: Partial<SentPosting>): void {
  useSentPostingsStore.setState(({ postings }) => ({
    postings: postings.map((posting) =>
      posting.idempotencyKey === key ? { ...posting, ...changes } : posting,
    ),
  }));
}
