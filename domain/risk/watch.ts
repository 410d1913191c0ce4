import { decimalsOf } from '../currency';
import { decimal, roundTo, type Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { recordOf } from '../lists';
import { amountText } from '../money';
import type { Account } from '../records/directory';
import { mustExist } from '../refusal';
import type { MarginTerms } from '../valuation/margin';
import type { Market } from '../valuation/Market';
import {
  equityOf,
  marginLevelPctOf,
  marginStateOf,
  standingOf,
  type MarginState,
  type Standing,
} from '../valuation/standing';

/** In the order that they are listed. */
export const WATCH_STATES = ['call', 'near', 'unknown'] as const;
export type WatchState = (typeof WATCH_STATES)[number];
export type WatchCounts = Record<WatchState, number>;

export const WATCHED_FIELDS = [
  'id',
  'number',
  'groupId',
  'legs',
  'balanceMinor',
  'creditMinor',
] as const;
export type WatchedAccount = Pick<Account, (typeof WATCHED_FIELDS)[number]>;

export interface Assessment<State = MarginState> {
  account: WatchedAccount;
  standing: Standing;
  state: State;
}

export function assess(account: WatchedAccount, terms: MarginTerms, market: Market): Assessment {
  const standing = standingOf(account, terms, market);
  return { account, standing, state: marginStateOf(standing) };
}

const isAtRisk = (assessment: Assessment): assessment is Assessment<WatchState> =>
  assessment.state !== 'safe';

const byLevel = (a: Decimal | null, b: Decimal | null) => (a && b ? a.cmp(b) : 0);

/** The accounts at risk: by state, then lowest margin level, then number. */
export const worstFirst = (assessments: readonly Assessment[]): Assessment<WatchState>[] =>
  assessments
    .filter(isAtRisk)
    .map((assessment) => ({ ...assessment, level: marginLevelPctOf(assessment.standing) }))
    .sort(
      (a, b) =>
        WATCH_STATES.indexOf(a.state) - WATCH_STATES.indexOf(b.state) ||
        byLevel(a.level, b.level) ||
        a.account.number - b.account.number,
    );

export const countsOf = (assessments: readonly Assessment[]): WatchCounts =>
  recordOf(WATCH_STATES, (name) => assessments.filter(({ state }) => state === name).length);

/** The least that a dealer can type to lift an account in margin call above its group's level. */
export function depositToEndCall(standing: Standing): string {
  const shortfall = decimal(mustExist(standing.usedMargin))
    .times(standing.marginCallPct)
    .times('0.01')
    .minus(mustExist(equityOf(standing)));
  const decimals = Math.min(decimalsOf(standing.currency), LIMITS.postingDecimals);
  // Exactly at the level is still a call.
  const deposit = decimal(roundTo(shortfall, decimals, 'towardZero')).plus(`1e-${decimals}`);
  return amountText(deposit, standing.currency);
}
