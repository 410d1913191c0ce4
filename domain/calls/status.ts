import { z } from 'zod';
import type { AccountState } from '../ledger/decide';
import type { Account } from '../records/directory';
import { byId, cursor, flag, id, noInput, optional } from '../schemas/fields';
import { scopeSchema } from '../schemas/scope';
import { FIGURES, type Totals } from '../status/totals';
import type { Day, DayRange, Instant, UtcOffset } from '../time';
import type { ValuedPosition } from '../valuation/position';
import type { AccountFigures, MarginState } from '../valuation/account';
import { call, type Page } from './define';

/** What every result that values a scope says of itself. */
export interface ScopeFigures {
  asOf: Instant;
  /** Trading events that are not booked, and may belong in these figures. */
  heldEvents: number;
}

export interface OfficeTotals extends Totals {
  officeId: string;
  code: string;
  name: string;
}

export interface Status extends Totals, DayRange, ScopeFigures {
  /** Each in its own base currency. */
  offices: OfficeTotals[];
  /** Today's deposits less withdrawals, whatever the period. Null where a part has no rate. */
  netDeposits: string | null;
}

export interface AccountRow
  extends
    AccountFigures,
    Pick<Account, 'number' | 'clientId' | 'clientName' | 'type' | 'status' | 'openPositions'> {
  accountId: string;
  settledPl: string;
  missing: string[];
}

export interface BreakdownRow extends AccountRow {
  /** The chosen figure in the scope's currency; a count for `openPositions`. */
  value: string | number | null;
  /** `value` holds only the parts that are known. */
  partial: boolean;
}

export interface Breakdown extends Page<BreakdownRow>, ScopeFigures {
  currency: string;
  /** What the rows of all pages add up to, at the same instant. */
  totals: Totals;
}

export interface ServerTime {
  now: Instant;
  today: Day;
  timeZone: string;
  /** Oldest first. A phone's JavaScript engine has no zone data of its own. */
  utcOffsets: UtcOffset[];
}

export const statusCalls = {
  getServerTime: call('read', noInput).returns<ServerTime>(),
  getStatus: call('read', scopeSchema).returns<Status>(),
  getBreakdown: call(
    'read',
    scopeSchema.extend({ figure: z.enum(FIGURES), smallestFirst: flag, cursor }),
  ).returns<Breakdown>(),
  /** An account's valuation, with a page of its open positions, or just one, at the same prices. */
  valueAccount: call('read', byId.extend({ positionId: optional(id), cursor })).returns<
    Page<ValuedPosition> &
      Pick<Account, 'legs'> & {
        situation: AccountState;
        marginState: MarginState;
        asOf: Instant;
        missing: string[];
        stale: string[];
      }
  >(),
};
