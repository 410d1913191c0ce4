import { amountText } from '../money';
import type { Position } from '../records/history';
import { roundTo } from '../decimal';
import { accruedOf, floatingPlOf } from './floating';
import { legOf } from './legs';
import type { Market } from './Market';
import { printWhole } from './valued';

export interface ValuedPosition extends Pick<
  Position,
  'id' | 'ticket' | 'symbol' | 'side' | 'volume' | 'openPrice' | 'openedAt' | 'currency'
> {
  currentPrice: string | null;
  floatingPl: string | null;
  /** The swap and commission in `floatingPl`. */
  accrued: string;
}

/** What it would close at: the bid for a buy, the ask for a sell. */
export function exitPriceOf(held: Pick<Position, 'source' | 'symbol' | 'side'>, market: Market) {
  const spec = market.spec(held);
  const price = market.bidAsk(held)?.[held.side === 'buy' ? 'bid' : 'ask'];
  return spec && price ? roundTo(price, spec.digits) : null;
}

export function valuePosition(position: Position, whole: Market): ValuedPosition {
  const { id, ticket, symbol, side, volume, openPrice, openedAt, currency } = position;
  const market = whole.seenBy(position.accountType);
  const legs = [legOf(position)];
  const floatingPl = floatingPlOf(legs, currency, market);
  return {
    id,
    ticket,
    symbol,
    side,
    volume,
    openPrice,
    openedAt,
    currency,
    currentPrice: exitPriceOf(position, market),
    floatingPl: printWhole(floatingPl, currency),
    accrued: amountText(accruedOf(legs, currency), currency),
  };
}
