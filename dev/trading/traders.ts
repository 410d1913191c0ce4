import { decimal, roundTo, type Decimal } from '@/domain/decimal';
import { SIDES } from '@/domain/records/legs';
import type { Dice } from './Dice';
import { SYMBOLS } from './instruments';
import { closeBy, closePosition, editExit, placeOrder, type Trader } from './server/dealing';
import { valuesFor } from './server/values';

const POPULAR = ['EURUSD', 'GBPUSD', 'USDJPY', 'XAUUSD', 'US100'];
const MOST_POSITIONS = 4;
/** Clients size their trades as if they had no more than this, and so stay clear of margin call. */
const PRUDENT_LEVERAGE = 40;
/** A client who complains of a slow fill gets the price of this long before it. */
const SLOW_FILL_MS = 5000;

const tradable = (lots: Decimal): string => roundTo(lots, 2, 'towardZero');

const fundsOf = ({ account }: Trader) => account.balance.plus(account.credit);

function pickSymbol({ account }: Trader, dice: Dice): string {
  const held = [...account.positions.values()];
  if (held.length > 0 && dice.chance(0.3)) return dice.pick(held).symbol;
  return dice.chance(0.5) ? dice.pick(POPULAR) : dice.pick(SYMBOLS).symbol;
}

function orderOne(trader: Trader, dice: Dice, atMs: number): void {
  const { server, account } = trader;
  const lot = { symbol: pickSymbol(trader, dice), side: dice.pick(SIDES), volume: '1' };
  const leverage = Math.min(account.profile.leverage, PRUDENT_LEVERAGE);
  const terms = { ...server.termsOf(account), leverage };
  const { priceTo, marginOf } = valuesFor(terms, server.prices.marketAt(atMs));
  const margin = marginOf([{ ...lot, openPrice: priceTo(lot.side, lot.symbol) }]);
  const volume = tradable(fundsOf(trader).times(dice.between(0.02, 0.08)).div(margin));
  if (decimal(volume).gt(0)) placeOrder(trader, { ...lot, volume }, atMs);
}

function closeOne(trader: Trader, dice: Dice, atMs: number): void {
  const { server, account } = trader;
  const held = [...account.positions.values()];
  const position = dice.pick(held);
  const hedge = held.find(
    ({ symbol, side }) => symbol === position.symbol && side !== position.side,
  );
  if (hedge) return closeBy(trader, position, hedge, atMs);

  const half = tradable(decimal(position.volume).div(2));
  const stop = server.valuesOf(account, atMs).profitOf(position).gt(0) ? 'tp' : 'sl';
  const how =
    dice.chance(0.15) && decimal(half).gt(0)
      ? { volume: half }
      : ({ reason: dice.chance(0.3) ? stop : 'client' } as const);
  const exit = closePosition(trader, position, how, atMs);
  if (!dice.chance(0.04)) return;
  const { priceTo } = server.valuesOf(account, atMs - SLOW_FILL_MS);
  editExit(trader, exit, priceTo(exit.side, exit.symbol), atMs);
}

export function tradeOnce(trader: Trader, dice: Dice, atMs: number): void {
  const { profile, positions } = trader.account;
  if (profile.tradingBlocked) return;
  const act = dice.chance(positions.size / MOST_POSITIONS) ? closeOne : orderOne;
  act(trader, dice, atMs);
}

/** Where a trade leaves its account. */
export interface Fate {
  symbol: string;
  /** Its margin level, as a multiple of its margin-call level. */
  factor: number;
  /** What it loses beyond that, as a share of its funds. */
  shortfall?: number;
}

/** Opens the trade that has met this fate by `thenMs`. */
export function overreach(trader: Trader, fate: Fate, atMs: number, thenMs: number): void {
  const { server, account } = trader;
  const { symbol, factor, shortfall = 0 } = fate;
  const { priceTo } = server.valuesOf(account, atMs);
  const { profitOf, marginOf } = server.valuesOf(account, thenMs);
  const lots = SIDES.map((side) => ({
    symbol,
    side,
    volume: '1',
    openPrice: priceTo(side, symbol),
  }));
  const loser = lots.reduce((a, b) => (profitOf(a).lt(profitOf(b)) ? a : b));
  const level = decimal(server.termsOf(account).marginCallPct).times(factor).div(100);
  const fundsPerLot = marginOf([loser]).times(level).minus(profitOf(loser));
  const stake = fundsOf(trader).times(1 + shortfall);
  placeOrder(trader, { symbol, side: loser.side, volume: tradable(stake.div(fundsPerLot)) }, atMs);
}
