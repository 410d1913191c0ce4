import { z } from 'zod';
import { byId, comment, flag, optional, requiredComment, sourceName } from '../schemas/fields';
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
  roundHeldEvent: call('reconcile', byId).returns<{ id: string; isApplied: boolean }>(),
  dismissHeldEvent: call(
    'reconcile',
    byId.extend({ comment: requiredComment, keepOpen: flag }),
  ).returns<{ id: string }>(),
  retireSource: call('reconcile', z.object({ source: sourceName })).returns<{ source: string }>(),
};
