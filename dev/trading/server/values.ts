import { decimal, type Decimal } from '@/domain/decimal';
import type { Side } from '@/domain/records/legs';
import { mustExist } from '@/domain/refusal';
import { legOf, sumLegs } from '@/domain/valuation/legs';
import { usedMarginOf, type MarginTerms } from '@/domain/valuation/margin';
import type { Market } from '@/domain/valuation/Market';
import type { Lots } from './books';

export const opposite = (side: Side): Side => (side === 'buy' ? 'sell' : 'buy');

/** What lots are worth to one account, at one moment. */
export function valuesFor(terms: MarginTerms, market: Market) {
  const specOf = (symbol: string) => mustExist(market.spec({ source: '', symbol }));

  function priceTo(side: Side, symbol: string): string {
    const { bid, ask } = mustExist(market.bidAsk({ source: '', symbol }));
    return (side === 'buy' ? ask : bid).toFixed(specOf(symbol).digits);
  }

  function worthOf({ symbol, volume }: Lots, price: Decimal | string): Decimal {
    const { contractSize, quoteCurrency } = specOf(symbol);
    const worth = decimal(volume).times(contractSize).times(price);
    return market.convert(worth, quoteCurrency, terms.currency).known;
  }

  function profitOf(lots: Lots, price = priceTo(opposite(lots.side), lots.symbol)): Decimal {
    const rise = decimal(price).minus(lots.openPrice);
    return worthOf(lots, lots.side === 'buy' ? rise : rise.neg());
  }

  function marginOf(all: Lots[]): Decimal {
    const legs = all.map((lots) =>
      legOf({ ...lots, source: '', contractSize: specOf(lots.symbol).contractSize }),
    );
    return usedMarginOf(sumLegs(legs), terms, market).known;
  }

  return { priceTo, worthOf, profitOf, marginOf };
}
