import { amountText } from '../money';
import type { Position } from '../records/history';
import { roundTo } from '../decimal';
import { floatingPlOf } from './floating';
import { legOf } from './legs';
import type { Market } from './Market';
import { isPartial } from './valued';

export interface ValuedPosition extends Pick<
  Position,
  'id' | 'ticket' | 'symbol' | 'side' | 'volume' | 'openPrice' | 'openedAt' | 'currency'
> {
  /** What it would close at: the bid for a buy, the ask for a sell. */
  currentPrice: string | null;
  floatingPl: string | null;
}

export function valuePosition(position: Position, market: Market): ValuedPosition {
  const { id, ticket, symbol, side, volume, openPrice, openedAt, currency } = position;
  const spec = market.spec(symbol);
  const price = market.bidAsk(symbol)?.[side === 'buy' ? 'bid' : 'ask'];
  const floatingPl = floatingPlOf([legOf(position)], currency, market);
  return {
    id,
    ticket,
    symbol,
    side,
    volume,
    openPrice,
    openedAt,
    currency,
    currentPrice: spec && price ? roundTo(price, spec.digits) : null,
    floatingPl: isPartial(floatingPl) ? null : amountText(floatingPl.known, currency),
  };
}
