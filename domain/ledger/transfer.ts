import { amountText, fromMinor, negateMinor, toMinor } from '../money';
import type { Account } from '../records/directory';
import type { MoneyTerms } from '../records/history';
import { Refusal } from '../refusal';
import { isOldPrice } from '../time';
import type { Market } from '../valuation/Market';
import { quotient } from '../valuation/quotient';
import { postingTerms, type PostingEntry } from './orders';

type Owned = Pick<Account, 'id' | 'clientId' | 'type'>;

export const canTransferBetween = (from: Owned, to: Owned): boolean =>
  from.id !== to.id && from.clientId === to.clientId && from.type === to.type;

/** One side of a transfer. The paying side's amount is negative. */
export const transferSide = (amountMinor: number, comment: string): MoneyTerms => ({
  type: 'transfer',
  countsAs: 'transfers',
  amountMinor,
  change: { balanceMinor: amountMinor, creditMinor: 0 },
  comment,
  bookOnly: false,
  reversesId: null,
});

/** What a posting, or a transfer, does to the account that it was entered on. */
export const enteredTerms = (
  entry: PostingEntry | { amount: string; comment: string },
  currency: string,
): MoneyTerms =>
  'type' in entry
    ? postingTerms(entry, currency)
    : transferSide(negateMinor(toMinor(entry.amount, currency)), entry.comment);

const RATE_DIGITS = 8;

/** What arrives in another currency. `rate` is for showing: the amount comes from the exact one. */
export function exchange(
  paidMinor: number,
  from: string,
  to: string,
  market: Market,
  nowMs: number,
) {
  const rate = market.rate(from, to);
  if (!rate || isOldPrice(rate.age.oldestPriceAt, nowMs))
    throw new Refusal('rate-unavailable', { missing: [`${from}/${to}`] });
  const { known } = market.convert(fromMinor(paidMinor, from), from, to);
  const receivedMinor = toMinor(amountText(known, to), to);
  if (receivedMinor <= 0) throw new Refusal('invalid-amount', { fields: { amount: 'too-small' } });
  return { receivedMinor, rate: quotient(rate.times, rate.per).prec(RATE_DIGITS).toFixed() };
}
