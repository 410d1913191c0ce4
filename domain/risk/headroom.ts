import { decimal } from '../decimal';
import { mustExist } from '../refusal';
import type { Leg } from '../valuation/legs';
import type { Market } from '../valuation/Market';
import { equityOf, NEAR_CALL_FACTOR, type Standing } from '../valuation/standing';
import { CFD_SWING, cushioned, rateValue, swingOf, symbolGauge, type Gauge } from './gauges';
import { MILLIONTHS } from './odometer';

/** Every price and rate that these legs are valued from. */
export function gaugesOf(legs: readonly Leg[], currency: string, market: Market): Gauge[] {
  return legs.flatMap(({ symbol }) => {
    const spec = mustExist(market.spec(symbol));
    const gauges = [symbolGauge(spec)];
    if (spec.quoteCurrency === currency) return gauges;
    gauges.push(['rate', spec.quoteCurrency, currency]);
    if (spec.margin === 'forex' && spec.baseCurrency && spec.baseCurrency !== currency)
      gauges.push(['rate', spec.baseCurrency, currency]);
    return gauges;
  });
}

/** What a leg loses, in its account's currency, for each unit of a small move against it. */
function slopeOf(leg: Leg, currency: string, market: Market): number {
  const spec = mustExist(market.spec(leg.symbol));
  const price = mustExist(market.touch(leg.symbol))[leg.side === 'buy' ? 'bid' : 'ask'].toNumber();
  const units = Number(leg.units);
  const byPrice = swingOf(spec) * cushioned(price, spec) * units;
  if (spec.quoteCurrency === currency) return byPrice;
  const byRate = Math.abs(price * units - Number(leg.cost));
  return (byPrice + byRate) * rateValue(mustExist(market.rate(spec.quoteCurrency, currency)));
}

/**
 * How far every gauge may move at once, each the worst way, with a safe account staying safe.
 *
 * It is safe while it has a surplus of equity over the near level's share of its margin. Over a
 * distance d, a price and its rate compound to at most e^(cd), with c = CFD_SWING + 1, so the
 * surplus falls by at most slope × d × e^(cd). As e^x ≤ 1 ÷ (1 − x), that is less than the surplus
 * for any d below surplus ÷ (slope + c × surplus).
 */
export function headroomOf(standing: Standing, legs: readonly Leg[], market: Market): number {
  const nearEquity = decimal(mustExist(standing.usedMargin))
    .times(standing.marginCallPct)
    .times(NEAR_CALL_FACTOR)
    .times('0.01');
  const surplus = mustExist(equityOf(standing)).minus(nearEquity).toNumber();
  const slope = legs.reduce(
    (sum, leg) => sum + slopeOf(leg, standing.currency, market),
    nearEquity.toNumber(),
  );
  // A whole unit is given up, which is far more than floats can be out by.
  return Math.floor((MILLIONTHS * surplus) / (slope + (CFD_SWING + 1) * surplus)) - 1;
}
