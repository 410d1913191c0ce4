import { decimal, roundTo, withoutResidue, type Decimal } from '../decimal';
import { fundsText, netMinor } from '../ledger/funds';
import { amountText, fromMinor } from '../money';
import type { Account, Funds } from '../records/directory';
import type { Instant } from '../time';
import { accruedOf, floatingPlOf } from './floating';
import { unpackLegs, type Leg } from '../records/legs';
import { usedMarginOf, type MarginTerms } from './margin';
import type { Market } from './Market';
import { quotient } from './quotient';
import { caveatsOf, isPartial, mergeAges, type Valued } from './valued';

/** An account is near margin call at or below this many times its group's level. */
export const NEAR_CALL_FACTOR = '1.5';

/** One account's money and valuation, unrounded. Null is "n/a". */
export interface Valuation extends Funds {
  currency: string;
  marginCallPct: string;
  stopOutPct?: string | null;
  floatingPl: string | null;
  /** The swap and commission in `floatingPl`. */
  accrued?: string;
  usedMargin: string | null;
  missing: string[];
  stale: string[];
  /** The time of the oldest price or rate that was used. */
  oldestPriceAt: Instant | null;
}

export type MarginState = 'safe' | 'near' | 'call' | 'stop-out' | 'unknown';

export const isInCall = (state: MarginState | 'negative'): boolean =>
  state === 'call' || state === 'stop-out';

/** A valuation as it is printed. */
export interface AccountFigures {
  currency: string;
  balance: string;
  credit: string;
  floatingPl: string | null;
  equity: string | null;
  usedMargin: string | null;
  freeFunds: string | null;
  /** Also null with no margin in use. */
  marginLevelPct: string | null;
}

const wholeOrNull = (figure: Valued) => (isPartial(figure) ? null : figure.known.toFixed());

export const valuationOf = (
  account: Funds & Pick<Account, 'legs' | 'leverage' | 'type'>,
  terms: MarginTerms,
  market: Market,
): Valuation =>
  valuationWith(account, unpackLegs(account.legs), terms, market.seenBy(account.type));

export function valuationWith(
  account: Funds & Pick<Account, 'leverage'>,
  legs: readonly Leg[],
  terms: MarginTerms,
  market: Market,
): Valuation {
  const floatingPl = floatingPlOf(legs, terms.currency, market);
  const leverage = account.leverage ?? terms.leverage;
  const usedMargin = usedMarginOf(legs, { ...terms, leverage }, market);
  return {
    balanceMinor: account.balanceMinor,
    creditMinor: account.creditMinor,
    currency: terms.currency,
    marginCallPct: terms.marginCallPct,
    stopOutPct: terms.stopOutPct ?? null,
    floatingPl: wholeOrNull(floatingPl),
    accrued: amountText(accruedOf(legs, terms.currency), terms.currency),
    usedMargin: wholeOrNull(usedMargin),
    ...caveatsOf([floatingPl, usedMargin]),
    oldestPriceAt: mergeAges(floatingPl, usedMargin).oldestPriceAt ?? null,
  };
}

export function equityOf(valuation: Valuation): Decimal | null {
  if (valuation.floatingPl === null) return null;
  return fromMinor(netMinor(valuation), valuation.currency).plus(valuation.floatingPl);
}

export function freeFundsOf({ balanceMinor, currency, usedMargin }: Valuation): Decimal | null {
  if (usedMargin === null) return null;
  return withoutResidue(fromMinor(balanceMinor, currency).minus(usedMargin));
}

export function marginLevelPctOf(valuation: Valuation): Decimal | null {
  const equity = equityOf(valuation);
  const margin = decimal(valuation.usedMargin ?? 0);
  return equity === null || margin.eq(0) ? null : quotient(equity.times(100), margin);
}

export function marginStateOf(valuation: Valuation): MarginState {
  if (valuation.floatingPl === null || valuation.usedMargin === null) return 'unknown';
  const exactLevel = marginLevelPctOf(valuation);
  if (exactLevel === null) return 'safe';
  const level = withoutResidue(exactLevel);
  if (valuation.stopOutPct && level.lte(valuation.stopOutPct)) return 'stop-out';
  if (level.lte(valuation.marginCallPct)) return 'call';
  return level.lte(decimal(valuation.marginCallPct).times(NEAR_CALL_FACTOR)) ? 'near' : 'safe';
}

export function figuresOf(valuation: Valuation): AccountFigures {
  const { currency } = valuation;
  const text = (amount: Decimal | string | null) =>
    amount === null ? null : amountText(decimal(amount), currency);
  const level = marginLevelPctOf(valuation);
  return {
    currency,
    ...fundsText(valuation, currency),
    floatingPl: text(valuation.floatingPl),
    equity: text(equityOf(valuation)),
    usedMargin: text(valuation.usedMargin),
    freeFunds: text(freeFundsOf(valuation)),
    marginLevelPct: level && roundTo(level, 2),
  };
}
