import { decimal, type Decimal } from '../decimal';
import { fromMinor, sumMinor } from '../money';
import type { Leg } from '../records/legs';
import type { Market } from './Market';
import { addValued, exactly, sumValued, unknown, type Valued } from './valued';

/** Swap and commission that the server has not booked yet. */
export const accruedOf = (legs: readonly Leg[], currency: string): Decimal =>
  fromMinor(sumMinor(legs.map((leg) => leg.accruedMinor)), currency);

/** The floating P/L of some legs, accruals included, in the currency of whoever holds them. */
export function floatingPlOf(legs: readonly Leg[], currency: string, market: Market): Valued {
  const unpriced: Valued[] = [];
  // Summed per quote currency first, since dividing is what valuation spends its time on.
  const byQuoteCurrency = new Map<string, Valued>();
  for (const leg of legs) {
    const spec = market.spec(leg);
    const price = market.bidAsk(leg);
    if (!spec || !price) {
      unpriced.push(unknown(leg.symbol));
      continue;
    }
    const known =
      leg.side === 'buy'
        ? price.bid.times(leg.units).minus(leg.cost)
        : decimal(leg.cost).minus(price.ask.times(leg.units));
    const part = { known, missing: [], ...price.age };
    const sum = byQuoteCurrency.get(spec.quoteCurrency);
    byQuoteCurrency.set(spec.quoteCurrency, sum ? addValued(sum, part) : part);
  }
  const converted = [...byQuoteCurrency].map(([from, sum]) => market.convert(sum, from, currency));
  return sumValued([...converted, ...unpriced, exactly(accruedOf(legs, currency))]);
}
