import { z } from 'zod';
import { byId, comment, flag } from '../schemas/fields';
import { idempotencyKey, postingSchema } from '../schemas/posting';
import { call } from './define';

export interface PostingResult {
  outcome: 'posted' | 'awaiting-approval' | 'declined';
  /** The transaction once it is posted, and until then the request for approval. */
  id: string;
  /** Null where there is no account to speak of, as for a change of limit. */
  balance: string | null;
  credit: string | null;
}

export type Resolution = PostingResult | { outcome: 'not-posted' };

const confirmed = byId.extend({ comment, acknowledgeRisk: flag });

export const postingCalls = {
  postMoneyTransaction: call('post', postingSchema).returns<PostingResult>(),
  resolvePosting: call('post', z.object({ idempotencyKey })).returns<Resolution>(),
  reverseTransaction: call('reverse', confirmed).returns<PostingResult>(),
  decideApproval: call(
    'approve',
    confirmed.extend({ approve: z.boolean() }),
  ).returns<PostingResult>(),
  withdrawApproval: call('post', byId).returns<{ id: string }>(),
};
