import type { Account } from '../records/directory';
import type { ExposureFigures, ExposureTotals } from '../risk/netExposure';
import type { WatchCounts, WatchState } from '../risk/watch';
import { cursor, flag, optional, symbolName } from '../schemas/fields';
import { scopeSchema } from '../schemas/scope';
import type { Instant } from '../time';
import { call, type Page } from './define';
import type { AccountRow } from './status';

export interface WatchRow extends AccountRow {
  state: WatchState;
  marginCallPct: string;
  phone: string;
  /** At these prices, in the account's currency. Null unless it is in margin call. */
  depositToEndCall: string | null;
}

export interface MarginWatch extends Page<WatchRow> {
  asOf: Instant;
  /** Of all pages. */
  counts: WatchCounts;
  /** Old quotes that any account in the scope is valued from, listed or not. */
  stale: string[];
}

export interface ExposurePage extends Page<ExposureFigures> {
  asOf: Instant;
  currency: string;
  /** Of all pages. */
  totals: ExposureTotals;
}

export interface HolderRow
  extends ExposureFigures, Pick<Account, 'number' | 'clientName' | 'type' | 'status'> {
  accountId: string;
}

export interface HoldersPage extends Page<HolderRow> {
  asOf: Instant;
  currency: string;
  holders: number;
  /** What all pages add up to; null where nobody holds the symbol. */
  exposure: ExposureFigures | null;
  missing: string[];
  stale: string[];
}

export const riskCalls = {
  /** `countsOnly` leaves `rows` and `stale` empty, and spares their reads. */
  getMarginWatch: call(
    'read',
    scopeSchema.extend({ countsOnly: flag, cursor }),
  ).returns<MarginWatch>(),
  getExposure: call(
    'read',
    scopeSchema.extend({ symbol: optional(symbolName), cursor }),
  ).returns<ExposurePage>(),
  getSymbolHolders: call(
    'read',
    scopeSchema.extend({ symbol: symbolName, cursor }),
  ).returns<HoldersPage>(),
};
