import { z } from 'zod';
import { HEDGING_RULES, type Account } from '../records/directory';
import type { ExposureFigures, ExposureTotals } from '../risk/netExposure';
import type { WatchCounts, WatchState } from '../risk/watch';
import { groupSchema } from '../schemas/directory';
import { cursor, flag, id, optional, symbolName } from '../schemas/fields';
import { scopeSchema } from '../schemas/scope';
import { call, type Page } from './define';
import type { AccountRow, ScopeFigures } from './status';

export interface WatchRow extends AccountRow {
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
  /** Of all pages. */
  counts: WatchCounts;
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

export const riskCalls = {
  /** `countsOnly` leaves `rows`, `stale` and `missing` empty, and spares their reads. */
  getMarginWatch: call(
    'read',
    scopeSchema.extend({ countsOnly: flag, cursor }),
  ).returns<MarginWatch>(),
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
