import { z } from 'zod';
import type { Dealer } from '../records/people';
import { dealerId, noInput } from '../schemas/fields';
import type { Instant } from '../time';
import { call } from './define';

export type Colleague = Pick<Dealer, 'id' | 'name' | 'email' | 'formerEmails'>;

export const teamCalls = {
  /** The administrators, and those who share an office with the caller. */
  getStaff: call('read', noInput).returns<{ staff: Colleague[] }>(),
  getLastSignIn: call('manage-team', z.object({ id: dealerId })).returns<{ at: Instant | null }>(),
};
