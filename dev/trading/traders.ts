import { decimal, roundTo, type Decimal } from '@/domain/decimal';
import { SIDES } from '@/domain/records/legs';
import { fillOf, fundsOf, valueFills, type TradingAccount } from './books';
import type { Dice } from './Dice';
import { SYMBOLS } from './instruments';
import type { TradingServer } from './TradingServer';

/** A client at a trading terminal. */
export interface Trader {
  server: TradingServer;
  account: TradingAccount;
}

const POPULAR = ['EURUSD', 'GBPUSD', 'USDJPY', 'XAUUSD', 'US100'];
const MOST_OPEN_TRADES = 4;
/** Clients size their trades as if they had no more than this, and so stay clear of margin call. */
const PRUDENT_LEVERAGE = 40;

const tradable = (lots: Decimal): string => roundTo(lots, 2, 'towardZero');

function openOne({ server, account }: Trader, dice: Dice, atMs: number): void {
  const symbol = dice.chance(0.5) ? dice.pick(POPULAR) : dice.pick(SYMBOLS).symbol;
  const lot = { symbol, side: dice.pick(SIDES), volume: '1' };
  const market = server.prices.marketAt(atMs);
  const leverage = Math.min(account.terms.leverage, PRUDENT_LEVERAGE);
  const { margin } = valueFills([fillOf(lot, market)], { ...account.terms, leverage }, market);
  const volume = tradable(fundsOf(account).times(dice.between(0.02, 0.09)).div(margin));
  if (decimal(volume).gt(0)) server.open(account, { ...lot, volume }, atMs);
}

function closeOne({ server, account }: Trader, dice: Dice, atMs: number): void {
  const trade = dice.pick(account.trades);
  const half = tradable(decimal(trade.volume).div(2));
  const isPartial = dice.chance(0.15) && decimal(half).gt(0);
  server.close(account, trade, isPartial ? half : trade.volume, atMs);
}

export function tradeOnce(trader: Trader, dice: Dice, atMs: number): void {
  const act = dice.chance(trader.account.trades.length / MOST_OPEN_TRADES) ? closeOne : openOne;
  act(trader, dice, atMs);
}

/** Opens a trade that by `thenMs` has brought the account to `factor` times its margin-call level. */
export function overreach(
  { server, account }: Trader,
  { symbol, factor }: { symbol: string; factor: number },
  atMs: number,
  thenMs: number,
): void {
  const [opening, then] = [server.prices.marketAt(atMs), server.prices.marketAt(thenMs)];
  const { side, profit, margin } = SIDES.map((side) => ({
    side,
    ...valueFills([fillOf({ symbol, side, volume: '1' }, opening)], account.terms, then),
  })).reduce((a, b) => (a.profit.lt(b.profit) ? a : b));
  const level = decimal(account.terms.marginCallPct).times(factor).div(100);
  const volume = tradable(fundsOf(account).div(margin.times(level).minus(profit)));
  server.open(account, { symbol, side, volume }, atMs);
}
