import { z } from 'zod';
import type { AccountType } from '../records/directory';
import type { Side } from '../records/legs';
import { BALANCE_FLOWS, COUNTS, CREDIT_FLOWS } from '../records/totals';
import { cursor, flag } from '../schemas/fields';
import type { Day, Instant } from '../time';
import { call, type Page } from './define';

export const VERIFIED_AMOUNTS = [
  'balance',
  'credit',
  'amount',
  'accrued',
  ...BALANCE_FLOWS,
  ...CREDIT_FLOWS,
] as const;
/** `legs` cannot be read at all, `journal` is an entry that is missing or altered. */
export const VERIFIED_FIGURES = [
  ...VERIFIED_AMOUNTS,
  ...COUNTS,
  'openPositions',
  'positions',
  'lots',
  'units',
  'cost',
  'legs',
  'journal',
  'other',
] as const;
export type VerifiedFigure = (typeof VERIFIED_FIGURES)[number];

export type VerifiedSubject =
  | { kind: 'account'; id: string; number: number }
  | { kind: 'group'; id: string; name: string; officeCode: string; accountType: AccountType }
  | { kind: 'office'; id: string; officeCode: string };

/** A stored figure that the journal does not bear out. */
export interface Difference {
  subject: VerifiedSubject;
  figure: VerifiedFigure;
  /** Set for a day's total, and for a transaction. */
  day: Day | null;
  /** Set for a sum of open positions. */
  leg: { symbol: string; side: Side } | null;
  /** Set for the copy that rankings and the margin watch read. */
  onRoster?: true;
  /** Null where the figure is no amount of money. */
  currency: string | null;
  stored: string;
  recomputed: string;
}

/** One page of a check. The books are right if no page, up to the one without `next`, has rows. */
export interface Verification extends Page<Difference> {
  asOf: Instant;
  done: number;
  total: number;
  /** This page's further differences, all of subjects that `rows` names. */
  unlisted: number;
}

export const verifyCalls = {
  /** `fromStart` forgets what has agreed before, and so reads the whole journal again. */
  verifyBooks: call('reconcile', z.object({ cursor, fromStart: flag })).returns<Verification>(),
};
