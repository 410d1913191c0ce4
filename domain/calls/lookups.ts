import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Account } from '../records/directory';
import { byId, problem } from '../schemas/fields';
import type { Found } from '../search/found';
import type { Instant } from '../time';
import type { MarginState } from '../valuation/account';
import { call } from './define';

/** What a list of accounts says of each. */
export type AccountFacts = Pick<
  Account,
  | 'id'
  | 'number'
  | 'currency'
  | 'type'
  | 'status'
  | 'blocks'
  | 'source'
  | 'login'
  | 'hasPositions'
  | 'heldEvents'
>;

export interface ClientAccount extends AccountFacts {
  equity: string | null;
  marginState: MarginState;
  isDeleted: boolean;
}

/** All that a client has paid in and out in one currency, less what was reversed or corrected. */
export interface Lifetime {
  currency: string;
  deposits: string;
  withdrawals: string;
  net: string;
}

export const lookupCalls = {
  search: call(
    'read',
    z.object({ text: z.string(problem('required')).max(LIMITS.searchLength, problem('too-long')) }),
  ).returns<{ rows: Found[]; hasMore: boolean }>(),
  valueClient: call('read', byId).returns<{
    accounts: ClientAccount[];
    /** Of their live accounts, deleted ones included. */
    lifetime: Lifetime[];
    asOf: Instant;
    missing: string[];
    stale: string[];
  }>(),
};
