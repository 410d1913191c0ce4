import { z } from 'zod';
import { decimal } from '../decimal';
import { LIMITS } from '../limits';
import { HEDGING_RULES, type Account } from '../records/directory';
import type { JobTotal } from '../records/jobs';
import type { MarginPrices } from '../risk/marginPrices';
import type { ExposureFigures, ExposureTotals } from '../risk/netExposure';
import { shocksSchema } from '../risk/shocks';
import { WATCH_STATES, type WatchCounts, type WatchState } from '../risk/watch';
import { groupSchema } from '../schemas/directory';
import {
  byId,
  cursor,
  flag,
  id,
  optional,
  plainDecimal,
  problem,
  symbolName,
} from '../schemas/fields';
import { scopeSchema } from '../schemas/scope';
import { call, type Page } from './define';
import type { AccountRow, ScopeFigures } from './status';

export interface WatchRow extends AccountRow {
  officeId: string;
  state: WatchState;
  marginCallPct: string;
  /** The margin level of those positions that can be valued. */
  pricedLevelPct: string | null;
  heldEvents: number;
  phone: string;
  /** At these prices, in the account's currency. Null unless it is in margin call. */
  depositToEndCall: string | null;
}

export interface MarginWatch extends Page<WatchRow>, ScopeFigures {
  /** Of the whole scope, as are the figures below. */
  counts: WatchCounts;
  currency: string;
  /** How many accounts have an equity below 0, with positions or without, and what they lack. */
  belowZero: number;
  uncovered: string;
  /** The part of `uncovered` that is in `negative` accounts. */
  owed: string;
  /** With `shocks`: the clients' floating P/L, and how far that is from what it is now. */
  floatingPl?: string;
  floatingPlChange?: string;
  /** Old quotes that any account in the scope is valued from, listed or not. */
  stale: string[];
  missing: string[];
}

export interface ExposurePage extends Page<ExposureFigures>, ScopeFigures {
  currency: string;
  /** Of all pages. */
  totals: ExposureTotals;
}

export interface HolderRow
  extends ExposureFigures, Pick<Account, 'number' | 'clientName' | 'type' | 'status'> {
  accountId: string;
}

export interface HoldersPage extends Page<HolderRow>, ScopeFigures {
  currency: string;
  holders: number;
  /** What all pages add up to; null where nobody holds the symbol. */
  exposure: ExposureFigures | null;
  missing: string[];
  stale: string[];
}

const debtSchema = z.object({
  accountId: id,
  amount: plainDecimal.refine((amount) => decimal(amount).gt(0), problem('negative')),
});

export const riskCalls = {
  /** `countsOnly` spares the reads for `rows`, the P/L, and the positions' `stale` and `missing`. */
  getMarginWatch: call(
    'read',
    scopeSchema.extend({
      countsOnly: flag,
      state: optional(z.enum(WATCH_STATES)),
      shocks: optional(shocksSchema),
      cursor,
    }),
  ).returns<MarginWatch>(),
  getMarginPrices: call('read', byId).returns<{ prices: MarginPrices | null }>(),
  prepareWriteOffs: call(
    'reconcile',
    byId.extend({
      officeId: id,
      debts: z
        .array(debtSchema)
        .min(1, problem('required'))
        .max(LIMITS.writeOffs, problem('too-long')),
    }),
  ).returns<{ id: string; totals: JobTotal[] }>(),
  /** How many of a group's accounts other terms would take into margin call, and out of it. */
  previewGroupTerms: call(
    'edit-records',
    groupSchema
      .pick({ leverage: true, marginCallPct: true })
      .extend({ groupId: id, hedging: z.enum(HEDGING_RULES) }),
  ).returns<{ entering: number; leaving: number; unvalued: number; waits: boolean }>(),
  getExposure: call(
    'read',
    scopeSchema.extend({ symbol: optional(symbolName), cursor }),
  ).returns<ExposurePage>(),
  getSymbolHolders: call(
    'read',
    scopeSchema.extend({ symbol: symbolName, cursor }),
  ).returns<HoldersPage>(),
};
