import { hasBlock } from '../blocks';
import { ZERO, type Decimal } from '../decimal';
import { amountText, fromMinor } from '../money';
import type { Account, Funds } from '../records/directory';
import type { MoneyTerms } from '../records/history';
import { Refusal, type RefusalReason, type Risk } from '../refusal';
import { freeFundsOf, isInCall, marginStateOf, type Valuation } from '../valuation/account';
import { addFunds, netMinor } from './funds';
import { settlesPartOf } from './settles';

/** All that a decision needs to know of an account. Plain JSON, so the app can preview with it. */
export interface AccountState
  extends
    Valuation,
    Pick<Account, 'status' | 'blocks' | 'heldEvents' | 'rejectedPostings' | 'mismatch'> {
  /** It holds positions, and its trading server has gone quiet. */
  sourceSilent: boolean;
  oldPrices: boolean;
}

export interface Decision {
  after: AccountState;
  /** Booking it needs `acknowledgeRisk` unless this is empty. */
  risks: Risk[];
}

const lowersFunds = (change: Funds): boolean => netMinor(change) < 0;

/** It would cost money if our figures were wrong. A write-off would pay a debt that is not there. */
const carriesRisk = (order: Pick<MoneyTerms, 'change' | 'writesOff'>): boolean =>
  order.writesOff === true || lowersFunds(order.change);

function shortfall(reason: RefusalReason, available: Decimal, currency: string): Refusal {
  const amount = amountText(available.gt(0) ? available : ZERO, currency, 'towardZero');
  return new Refusal(reason, { available: { amount, currency } });
}

function checkWithdrawal(before: AccountState, amountMinor: number): void {
  if (hasBlock(before, 'withdrawals')) throw new Refusal('withdrawals-blocked');
  const free = freeFundsOf(before);
  if (free === null) throw new Refusal('rate-unavailable', { missing: before.missing });
  if (fromMinor(amountMinor, before.currency).gt(free)) {
    throw shortfall('insufficient-funds', free, before.currency);
  }
}

function checkSettlement(before: AccountState, change: Funds): void {
  if (before.heldEvents > 0) throw new Refusal('events-held');
  if (!settlesPartOf(before.mismatch, change)) throw new Refusal('already-settled');
}

function risksOf(after: AccountState, order: MoneyTerms): Risk[] {
  const state = marginStateOf(after);
  const risks: Risk[] = [];
  if (isInCall(state)) risks.push('margin-call');
  if (state === 'unknown') risks.push('unvalued');
  if (after.heldEvents > 0) risks.push('held-events');
  if (after.sourceSilent) risks.push('source-silent');
  if (after.mismatch && !order.settles) risks.push('server-differs');
  if (after.oldPrices) risks.push('old-prices');
  if (after.rejectedPostings) risks.push('rejected-postings');
  return risks;
}

/** Checks the account's state, then its funds, then the risk. Throws the first refusal. */
export function decideOrder(before: AccountState, order: MoneyTerms): Decision {
  if (before.status === 'disabled') throw new Refusal('account-disabled');
  if (order.settles) checkSettlement(before, order.change);
  if (order.type === 'withdrawal' || order.type === 'transfer')
    checkWithdrawal(before, Math.abs(order.amountMinor));

  const after = { ...before, ...addFunds(before, order.change) };
  if (order.change.creditMinor < 0 && after.creditMinor < 0) {
    const credit = fromMinor(before.creditMinor, before.currency);
    throw shortfall('insufficient-credit', credit, before.currency);
  }
  return { after, risks: carriesRisk(order) ? risksOf(after, order) : [] };
}
