import { withoutResidue } from '../decimal';
import { netMinor } from '../ledger/funds';
import { fromMinor } from '../money';
import type { MoneyTransaction } from '../records/history';
import { equityOf, type Valuation } from '../valuation/account';
import type { Market } from '../valuation/Market';
import { isPartial, sumValued } from '../valuation/valued';

export const LIMIT_PERIOD_MS = 24 * 3_600_000;

export type Movement = Pick<MoneyTransaction, 'countsAs' | 'change' | 'currency'>;

const directionOf = ({ change }: Movement) => Math.sign(netMinor(change));

/** A transfer counts once, as leaving. */
const isReceivedTransfer = (movement: Movement) =>
  movement.countsAs === 'transfers' && directionOf(movement) > 0;

/** What enters and what leaves are summed apart. With no rate, nothing says that it fits. */
export function exceedsLimit(
  next: Movement,
  earlier: Movement[],
  limit: { amount: string; currency: string },
  market: Market,
): boolean {
  const sizes = [next, ...earlier.filter((movement) => !isReceivedTransfer(movement))]
    .filter((movement) => directionOf(movement) === directionOf(next))
    .map(({ change, currency }) =>
      market.convert(fromMinor(netMinor(change), currency).abs(), currency, limit.currency),
    );
  const sum = sumValued(sizes);
  return isPartial(sum) || withoutResidue(sum.known).gt(limit.amount);
}

export function paysOutBeyondEquity(
  { countsAs, change }: Omit<Movement, 'currency'>,
  after: Valuation,
): boolean {
  const paysOut = ['withdrawal', 'transfers'].includes(countsAs) && netMinor(change) < 0;
  const equity = equityOf(after);
  return paysOut && equity !== null && withoutResidue(equity).lt(0);
}
