import { marketIdOf, UNSOURCED, type LastTick, type MarketKey } from '../records/prices';
import { isStale } from '../time';
import type { SourceMarket } from '../valuation/Market';

const lags = (tick: LastTick, other: LastTick) =>
  tick.day < other.day || isStale(tick.updatedAt, Date.parse(other.updatedAt));

/**
 * Tells whether a source's price is the one that Quotes shows, so that two sources do not write one
 * row in turn. That is a live source's before any demo's, and else that of the first of `sources`
 * whose price does not lag.
 */
export function showsInQuotes(key: MarketKey, sources: readonly SourceMarket[]) {
  const senders = sources.filter(({ source }) => source !== UNSOURCED.source);
  const ownPlace = senders.findIndex((sender) => marketIdOf(sender) === marketIdOf(key));
  return (price: LastTick): boolean =>
    senders.every(({ accountType, symbols, prices }, place) => {
      const rival = prices.get(price.symbol);
      if (accountType !== key.accountType)
        return accountType === 'demo' || !(rival || symbols.has(price.symbol));
      if (!rival || place === ownPlace) return true;
      return place < ownPlace ? lags(rival, price) : !lags(price, rival);
    });
}
