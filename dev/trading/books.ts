import { addFunds, netMinor } from '@/domain/ledger/funds';
import { fromMinor } from '@/domain/money';
import type { Funds } from '@/domain/records/directory';
import type { Position } from '@/domain/records/history';
import { mustExist } from '@/domain/refusal';
import { floatingPlOf } from '@/domain/valuation/floating';
import { legOf, sumLegs } from '@/domain/valuation/legs';
import { usedMarginOf, type MarginTerms } from '@/domain/valuation/margin';
import type { Market } from '@/domain/valuation/Market';

export type Order = Pick<Position, 'symbol' | 'side' | 'volume'>;
type Fill = Order & Pick<Position, 'openPrice' | 'contractSize'>;
export type Trade = Fill & Pick<Position, 'ticket'>;

/** An account as the trading server keeps it. */
export interface TradingAccount {
  number: number;
  login: string | null;
  terms: MarginTerms;
  funds: Funds;
  trades: Trade[];
}

export function priceOf(symbol: string, side: 'bid' | 'ask', market: Market): string {
  const instrument = { source: '', symbol };
  return mustExist(market.bidAsk(instrument))[side].toFixed(market.spec(instrument)?.digits);
}

export const fillOf = (order: Order, market: Market): Fill => ({
  ...order,
  openPrice: priceOf(order.symbol, order.side === 'buy' ? 'ask' : 'bid', market),
  contractSize: mustExist(market.spec({ ...order, source: '' })).contractSize,
});

export function valueFills(fills: Fill[], terms: MarginTerms, market: Market) {
  const legs = sumLegs(fills.map((fill) => legOf({ ...fill, source: '' })));
  return {
    profit: floatingPlOf(legs, terms.currency, market).known,
    margin: usedMarginOf(legs, terms, market).known,
  };
}

export const fundsOf = ({ funds, terms }: TradingAccount) =>
  fromMinor(netMinor(funds), terms.currency);

/** Why the account cannot bear this change, or null if it can. */
export function objectionTo(change: Funds, account: TradingAccount, market: Market): string | null {
  if (netMinor(change) >= 0) return null;
  const funds = addFunds(account.funds, change);
  if (funds.creditMinor < 0) return 'Not enough credit';
  if (change.balanceMinor < 0 && funds.balanceMinor < 0) return 'Not enough money';
  const { profit, margin } = valueFills(account.trades, account.terms, market);
  const equity = fundsOf({ ...account, funds }).plus(profit);
  return equity.lt(margin) ? 'Not enough free margin' : null;
}
