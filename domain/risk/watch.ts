import { decimalsOf } from '../currency';
import { decimal, roundTo, type Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { recordOf } from '../lists';
import { memoised } from '../memoised';
import { amountText } from '../money';
import type { Listing } from '../records/rosters';
import { mustExist } from '../refusal';
import type { Book } from '../status/scope';
import { estimatorOf } from '../valuation/estimate';
import type { MarginTerms } from '../valuation/margin';
import type { Market } from '../valuation/Market';
import {
  equityOf,
  marginLevelPctOf,
  marginStateOf,
  NEAR_CALL_FACTOR,
  standingWith,
  type MarginState,
  type Standing,
} from '../valuation/standing';

/** In the order that they are listed. */
export const WATCH_STATES = ['call', 'near', 'unknown'] as const;
export type WatchState = (typeof WATCH_STATES)[number];
export type WatchCounts = Record<WatchState, number>;

export interface Assessment<State = WatchState> {
  account: Listing;
  standing: Standing;
  state: State;
}

const isAtRisk = (assessment: Assessment<MarginState>): assessment is Assessment =>
  assessment.state !== 'safe';

function safetyTestOf(terms: MarginTerms, market: Market) {
  const { worth, mostMargin } = estimatorOf(terms, market);
  const nearShare = (Number(terms.marginCallPct) * Number(NEAR_CALL_FACTOR)) / 100;
  return ({ balanceMinor, creditMinor, legs }: Listing) =>
    legs.length === 0 ||
    worth(balanceMinor + creditMinor, legs).atLeast > mostMargin(legs) * nearShare;
}

/** The accounts that are not safe. Only those that an estimate cannot clear are valued exactly. */
export function findAtRisk(
  accounts: readonly (Listing & { book: Book })[],
  market: Market,
): Assessment[] {
  const safetyTest = memoised((book: Book) => safetyTestOf(book.group, market));
  return accounts
    .filter((account) => !safetyTest(account.book)(account))
    .map((account): Assessment<MarginState> => {
      const standing = standingWith(account, account.legs, account.book.group, market);
      return { account, standing, state: marginStateOf(standing) };
    })
    .filter(isAtRisk);
}

const byLevel = (a: Decimal | null, b: Decimal | null) => (a && b ? a.cmp(b) : 0);

/** By state, then lowest margin level, then number. */
export const worstFirst = (assessments: readonly Assessment[]): Assessment[] =>
  assessments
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
