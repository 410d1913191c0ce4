import { decimalsOf } from '../currency';
import { decimal, roundTo, withoutResidue, type Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { recordOf } from '../lists';
import { memoised } from '../memoised';
import { amountText } from '../money';
import type { RosterLine } from '../records/rosters';
import { mustExist } from '../refusal';
import { convertFromSubledger, type Subledger } from '../scope/scope';
import { boundsOf, sliceByBounds, UNBOUNDED, type Bounds, type Slice } from '../valuation/bounds';
import { estimatorOf } from '../valuation/estimate';
import type { Market } from '../valuation/Market';
import {
  equityOf,
  marginLevelPctOf,
  NEAR_CALL_FACTOR,
  type MarginState,
  type Valuation,
} from '../valuation/account';
import { assessMargin } from '../valuation/pricedPart';

/** In the order that they are listed. A `negative` account is below 0 with no position left. */
export const WATCH_STATES = ['stop-out', 'call', 'near', 'unknown', 'negative'] as const;
export type WatchState = (typeof WATCH_STATES)[number];
export type WatchCounts = Record<WatchState, number>;

type Watched = RosterLine & { subledger: Subledger };

export interface Finding {
  account: Watched;
  /** A wholly hedged account may use no margin, and so be safe though it is below 0. */
  state: WatchState | 'safe';
  /** Of its equity. False where that is not known. */
  isBelowZero: boolean;
  /** On minus its margin level, so that the worst is the largest. */
  bounds: Bounds;
  /** Where it had to be valued exactly. */
  valuation?: Valuation;
}

const assess = (account: Watched, market: Market, hasHeldEvents = false) =>
  assessMargin(
    account,
    account.subledger.group,
    market.seenBy(account.subledger.accountType),
    hasHeldEvents,
  );

function exactFinding(account: Watched, market: Market, hasHeldEvents: boolean): Finding {
  const { state, valuation, isWhole } = assess(account, market, hasHeldEvents);
  const isBelowZero = isWhole && withoutResidue(mustExist(equityOf(valuation))).lt(0);
  return { account, state, isBelowZero, bounds: UNBOUNDED, valuation };
}

/** Values an account exactly only where its bounds leave its state or its sign in doubt. */
function finderOf({ group, accountType }: Subledger, market: Market) {
  const estimate = estimatorOf(group, market.seenBy(accountType));
  const stopOut = group.stopOutPct ? Number(group.stopOutPct) / 100 : -Infinity;
  const call = Number(group.marginCallPct) / 100;
  const near = Math.max(call * Number(NEAR_CALL_FACTOR), stopOut);
  const stateAt = (level: number): MarginState =>
    level <= stopOut ? 'stop-out' : level <= call ? 'call' : level <= near ? 'near' : 'safe';

  return (account: Watched, hasHeldEvents: boolean): Finding | null => {
    const { legs, leverage } = account;
    const bookedMinor = account.balanceMinor + account.creditMinor;
    if (legs.length === 0 && bookedMinor < 0)
      return { account, state: 'negative', isBelowZero: true, bounds: UNBOUNDED };
    if (hasHeldEvents) return exactFinding(account, market, true);
    if (legs.length === 0) return null;

    const equity = estimate.worth(bookedMinor, legs);
    const margin = estimate.margin(legs, leverage);
    if (equity.atLeast > margin.atMost * near) return null;
    const bounds = boundsOf(
      -equity.atLeast / margin.atLeast,
      -equity.atLeast / margin.atMost,
      -equity.atMost / margin.atLeast,
      -equity.atMost / margin.atMost,
    );
    const state = stateAt(-bounds.atMost);
    const hasOneSign = bounds.atLeast * bounds.atMost > 0;
    return margin.atLeast > 0 && hasOneSign && state === stateAt(-bounds.atLeast)
      ? { account, state, isBelowZero: equity.atMost < 0, bounds }
      : exactFinding(account, market, false);
  };
}

/** The accounts that are not safe, or are below 0. */
export function findAtRisk(
  accounts: readonly Watched[],
  market: Market,
  withHeldEvents: ReadonlySet<string> = new Set(),
): Finding[] {
  const finder = memoised((subledger: Subledger) => finderOf(subledger, market));
  return accounts
    .map((account) => finder(account.subledger)(account, withHeldEvents.has(account.id)))
    .filter((finding) => finding !== null)
    .filter(({ state, isBelowZero }) => state !== 'safe' || isBelowZero);
}

export interface Assessment {
  account: Watched;
  state: WatchState;
  /** Of the positions that can be valued. */
  valuation: Valuation;
}

const lowestFirst = (a: Decimal | null, b: Decimal | null) =>
  a && b ? a.cmp(b) : Number(!a) - Number(!b);

/** A slice of the list: by state, then lowest margin level or largest debt in `currency`, then number. */
export function worstFirst(
  findings: readonly Finding[],
  [start, end]: Slice,
  currency: string,
  market: Market,
): Assessment[] {
  function ranked(finding: Finding, state: WatchState) {
    const { account, valuation = assess(account, market).valuation } = finding;
    const rank =
      state === 'negative'
        ? convertFromSubledger(mustExist(equityOf(valuation)), account.subledger, currency, market)
            .known
        : marginLevelPctOf(valuation);
    return { account, state, valuation, rank };
  }
  let ahead = 0;
  return WATCH_STATES.flatMap((state) => {
    const alike = findings.filter((finding) => finding.state === state);
    const slice: Slice = [Math.max(start - ahead, 0), end - ahead];
    ahead += alike.length;
    return sliceByBounds(alike, slice, (contenders) =>
      contenders
        .map((finding) => ranked(finding, state))
        .sort((a, b) => lowestFirst(a.rank, b.rank) || a.account.number - b.account.number),
    );
  });
}

export const countsOf = (findings: readonly Finding[]): WatchCounts =>
  recordOf(WATCH_STATES, (name) => findings.filter(({ state }) => state === name).length);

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
