import { z } from 'zod';
import { day, id } from '../schemas/fields';
import type { Day } from '../time';
import { call } from './define';

/** What is still open in an office. Whatever comes of it counts on the first open day. */
export type Unfinished = Record<'heldEvents' | 'rejectedPostings' | 'differences', number>;

export const signOffCalls = {
  getUnfinished: call('reconcile', z.object({ officeId: id })).returns<Unfinished>(),
  signOff: call('sign-off', z.object({ officeId: id, through: day })).returns<{ through: Day }>(),
};
