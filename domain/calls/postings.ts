import { z } from 'zod';
import type { Funds } from '../records/directory';
import { acknowledgementSchema, type EarlierPosting, type Risk } from '../refusal';
import { byId, comment, flag, id } from '../schemas/fields';
import {
  idempotencyKey,
  postingEntrySchema,
  postingSchema,
  transferEntrySchema,
  transferSchema,
} from '../schemas/posting';
import { call } from './define';

export interface PostingResult {
  outcome: 'posted' | 'awaiting-approval' | 'declined';
  /** The transaction once it is posted, and until then the request for approval. */
  id: string;
  /** Null where there is no account to speak of, as for a change of limit. */
  balance: string | null;
  credit: string | null;
  /** Once it is posted. */
  receipt?: string;
  /** What a posted transfer brought to the other account, in that account's currency. */
  received?: string;
}

export interface OrderPreview {
  risks: Risk[];
  /** The cause of `possible-duplicate`. */
  earlier: EarlierPosting | null;
  /** It would wait for approval. */
  waits: boolean;
  /** The other side of a transfer. It has no rate within one currency. */
  received: { change: Funds; rate: string | null } | null;
}

const previewSchema = z.object({
  accountId: id,
  entry: z.union([postingEntrySchema, transferEntrySchema, z.object({ reversesId: id })]),
  /** It has been requested, and so is no duplicate of itself. */
  forApproval: flag,
});

export type Resolution = PostingResult | { outcome: 'not-posted' };

const confirmed = byId.extend({ comment, acknowledgeRisk: acknowledgementSchema });

export const postingCalls = {
  postMoneyTransaction: call('post', postingSchema).returns<PostingResult>(),
  transferMoney: call('post', transferSchema).returns<PostingResult>(),
  previewOrder: call('post', previewSchema).returns<OrderPreview>(),
  resolvePosting: call('post', z.object({ idempotencyKey })).returns<Resolution>(),
  reverseTransaction: call('reverse', confirmed).returns<PostingResult>(),
  decideApproval: call(
    'approve',
    confirmed.extend({ approve: z.boolean() }),
  ).returns<PostingResult>(),
  withdrawApproval: call('post', byId).returns<{ id: string }>(),
  markDecisionsRead: call('post', z.object({ ids: z.array(byId.shape.id).max(100) })).returns<{
    ids: string[];
  }>(),
};
