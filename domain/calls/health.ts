import { z } from 'zod';
import { byId, comment, optional, requiredComment, sourceName } from '../schemas/fields';
import { call } from './define';

export interface RetryProgress {
  applied: number;
  stillHeld: number;
  /** Pass it as `afterSeq` to go on; absent once every held event has been tried. */
  next?: number;
}

export const healthCalls = {
  resendPosting: call('reconcile', byId).returns<{ id: string }>(),
  markPostingEntered: call('reconcile', byId.extend({ comment })).returns<{ id: string }>(),
  retryHeldEvents: call(
    'reconcile',
    z.object({ source: sourceName, afterSeq: optional(z.int().min(0)) }),
  ).returns<RetryProgress>(),
  dismissHeldEvent: call('reconcile', byId.extend({ comment: requiredComment })).returns<{
    id: string;
  }>(),
};
