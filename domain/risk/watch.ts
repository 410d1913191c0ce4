import { decimalsOf } from '../currency';
import { decimal, roundTo, type Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { recordOf } from '../lists';
import { memoised } from '../memoised';
import { amountText } from '../money';
import type { RosterLine } from '../records/rosters';
import { mustExist } from '../refusal';
import type { Subledger } from '../scope/scope';
import { estimatorOf } from '../valuation/estimate';
import type { MarginTerms } from '../valuation/margin';
import type { Market } from '../valuation/Market';
import {
  equityOf,
  marginLevelPctOf,
  NEAR_CALL_FACTOR,
  type MarginState,
  type Valuation,
} from '../valuation/account';
import { assessMargin } from '../valuation/pricedPart';

/** In the order that they are listed. */
export const WATCH_STATES = ['stop-out', 'call', 'near', 'unknown'] as const;
export type WatchState = (typeof WATCH_STATES)[number];
export type WatchCounts = Record<WatchState, number>;

export interface Assessment<State = WatchState> {
  account: RosterLine;
  /** Of the positions that can be valued. */
  valuation: Valuation;
  state: State;
}

const isAtRisk = (assessment: Assessment<MarginState>): assessment is Assessment =>
  assessment.state !== 'safe';

function safetyTestOf(terms: MarginTerms, market: Market) {
  const { worth, mostMargin } = estimatorOf(terms, market);
  const nearPct = Number(terms.marginCallPct) * Number(NEAR_CALL_FACTOR);
  const nearShare = Math.max(nearPct, Number(terms.stopOutPct ?? 0)) / 100;
  return ({ balanceMinor, creditMinor, legs, leverage }: RosterLine) =>
    legs.length === 0 ||
    worth(balanceMinor + creditMinor, legs).atLeast > mostMargin(legs, leverage) * nearShare;
}

/** The accounts that are not safe. Only those that an estimate cannot clear are valued exactly. */
export function findAtRisk(
  accounts: readonly (RosterLine & { subledger: Subledger })[],
  market: Market,
  withHeldEvents: ReadonlySet<string> = new Set(),
): Assessment[] {
  const safetyTest = memoised((subledger: Subledger) =>
    safetyTestOf(subledger.group, market.seenBy(subledger.accountType)),
  );
  return accounts
    .filter((account) => withHeldEvents.has(account.id) || !safetyTest(account.subledger)(account))
    .map((account): Assessment<MarginState> => {
      const { group, accountType } = account.subledger;
      const isHeld = withHeldEvents.has(account.id);
      return { account, ...assessMargin(account, group, market.seenBy(accountType), isHeld) };
    })
    .filter(isAtRisk);
}

const byLevel = (a: Decimal | null, b: Decimal | null) =>
  a && b ? a.cmp(b) : Number(!a) - Number(!b);

/** By state, then lowest margin level, then number. */
export const worstFirst = (assessments: readonly Assessment[]): Assessment[] =>
  assessments
    .map((assessment) => ({ ...assessment, level: marginLevelPctOf(assessment.valuation) }))
    .sort(
      (a, b) =>
        WATCH_STATES.indexOf(a.state) - WATCH_STATES.indexOf(b.state) ||
        byLevel(a.level, b.level) ||
        a.account.number - b.account.number,
    );

export const countsOf = (assessments: readonly Assessment[]): WatchCounts =>
  recordOf(WATCH_STATES, (name) => assessments.filter(({ state }) => state === name).length);

/** The least that a dealer can type to lift an account in margin call above its group's level. */
export function depositToEndCall(valuation: Valuation): string {
  const shortfall = decimal(mustExist(valuation.usedMargin))
    .times(valuation.marginCallPct)
    .times('0.01')
    .minus(mustExist(equityOf(valuation)));
  const decimals = Math.min(decimalsOf(valuation.currency), LIMITS.postingDecimals);
  // Exactly at the level is still a call.
  const deposit = decimal(roundTo(shortfall, decimals, 'towardZero')).plus(`1e-${decimals}`);
  return amountText(deposit, valuation.currency);
}
