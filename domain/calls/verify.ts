import { z } from 'zod';
import type { Flows } from '../ledger/flows';
import type { AccountType } from '../records/directory';
import type { Side } from '../records/history';
import { cursor } from '../schemas/fields';
import type { Day, Instant } from '../time';
import { call, type Page } from './define';

/** `…LeftBehind` is what an account has in a group that it left. */
export type RunningFigure =
  'balance' | 'credit' | 'balanceLeftBehind' | 'creditLeftBehind' | 'openPositions' | 'accounts';
export type LegFigure = 'positions' | 'lots' | 'units' | 'cost';
export type VerifiedFigure = RunningFigure | LegFigure | keyof Flows;

export type VerifiedSubject =
  /** `number` is null where neither the account nor any trace of its number is left. */
  | { kind: 'account'; id: string; number: number | null }
  | { kind: 'group'; id: string; name: string; officeCode: string; accountType: AccountType };

/** A stored figure that history does not bear out. */
export interface Difference {
  subject: VerifiedSubject;
  figure: VerifiedFigure;
  /** Set for a day total. */
  day: Day | null;
  /** Set for a sum of open positions. */
  leg: { symbol: string; side: Side } | null;
  /** Set where the account is right, and the copy that rankings and the margin watch read is not. */
  onRoster?: true;
  /** Null where the figure is no amount of money. */
  currency: string | null;
  stored: string;
  recomputed: string;
}

/** One page of a check. The books are right if no page, up to the one without `next`, has rows. */
export interface Verification extends Page<Difference> {
  /** The one instant at which every page reads the books. */
  asOf: Instant;
  done: number;
  total: number;
  /** This page's further differences, all of subjects that `rows` names. */
  unlisted: number;
}

export const verifyCalls = {
  verifyBooks: call('reconcile', z.object({ cursor })).returns<Verification>(),
};
