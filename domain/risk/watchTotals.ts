import { netMinor } from '../ledger/funds';
import { groupBy, uniqueBy } from '../lists';
import { fromMinor, sumMinor } from '../money';
import { ownFloatingPlOf } from '../scope/clientsPl';
import { convertFromSubledger, type Holding } from '../scope/scope';
import { usedMarginOf } from '../valuation/margin';
import type { Market } from '../valuation/Market';
import { sumValued, type Valued } from '../valuation/valued';
import type { Finding } from './watch';

/** What some accounts lack to reach an equity of 0. Those of a subledger are valued as one. */
export function shortfallOf(
  findings: readonly Finding[],
  currency: string,
  market: Market,
): Valued {
  const bySubledger = groupBy(findings, ({ account }) => account.subledger);
  return sumValued(
    [...bySubledger].map(([subledger, some]) => {
      const legs = some.flatMap(({ account }) => account.legs);
      const bookedMinor = sumMinor(some.map(({ account }) => netMinor(account)));
      const equity = fromMinor(bookedMinor, subledger.group.currency).plus(
        ownFloatingPlOf({ subledger, legs }, market).known,
      );
      return convertFromSubledger(equity.neg(), subledger, currency, market);
    }),
  );
}

/**
 * Figures that use every price and rate that these holdings do, from one leg of each symbol and
 * currency. They cover the safe accounts too: on a dead feed, an empty list is no good news.
 */
export function samplesOf(holdings: readonly Holding[], market: Market): Valued[] {
  const alike = groupBy(
    holdings,
    ({ subledger }) => subledger.accountType + subledger.group.currency,
  );
  return [...alike.values()].flatMap((some) => {
    const [{ subledger }] = some;
    const legs = uniqueBy(
      some.flatMap(({ legs }) => legs),
      ({ source, symbol }) => `${source}\t${symbol}`,
    );
    return [
      ownFloatingPlOf({ subledger, legs }, market),
      usedMarginOf(legs, subledger.group, market.seenBy(subledger.accountType)),
    ];
  });
}
