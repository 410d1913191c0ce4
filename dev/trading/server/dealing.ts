import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { decimal, ZERO, type Decimal } from '@/domain/decimal';
import { amountText } from '@/domain/money';
import type { OpenPosition, Order, TradingAccount } from './books';
import type { RowOf, TradeDeal } from './history';
import type { TradingServer } from './TradingServer';
import { opposite } from './values';

/** A client at a trading terminal. */
export interface Trader {
  server: TradingServer;
  account: TradingAccount;
}

/** A night's swap, as a share of the position's size. */
const SWAP_RATES = { buy: '-0.00007', sell: '0.00001' };

const fewer = (a: string, b: string) => (decimal(a).lt(b) ? a : b);

const rounded = ({ server, account }: Trader, amount: Decimal) =>
  amountText(amount, server.termsOf(account).currency);

/** Charges the nights that have passed by the server's clock. */
export function rollOver(trader: Trader, atMs: number): void {
  for (const position of trader.account.positions.values()) gatherSwap(trader, position, atMs);
}

function gatherSwap(trader: Trader, position: OpenPosition, atMs: number): void {
  const { server, account } = trader;
  const { id, side, openPrice, rolledAt } = position;
  const nights = differenceInCalendarDays(parseISO(server.wallTime(atMs)), parseISO(rolledAt));
  if (nights <= 0) return;
  const size = server.valuesOf(account, atMs).worthOf(position, openPrice);
  const swap = rounded(trader, size.times(SWAP_RATES[side]).times(nights).plus(position.swap));
  server.record(account.login, { kind: 'rollover', position: id, swap }, atMs);
}

/** Fills an order at the market, against a position if there is one. */
function fill(
  trader: Trader,
  order: Order & Partial<Pick<TradeDeal, 'entry' | 'price' | 'reason'>>,
  held: OpenPosition | undefined,
  atMs: number,
): RowOf<'trade'> {
  const { server, account } = trader;
  if (held) gatherSwap(trader, held, atMs);
  const { priceTo, profitOf } = server.valuesOf(account, atMs);
  const { volume, price = priceTo(order.side, order.symbol) } = order;
  const reduced = held?.side === opposite(order.side) ? held : null;
  const closedVolume = reduced ? fewer(volume, reduced.volume) : '0';
  const profit = reduced ? profitOf({ ...reduced, volume: closedVolume }, price) : ZERO;
  const swap = reduced ? decimal(reduced.swap).times(closedVolume).div(reduced.volume) : ZERO;
  const commission = decimal(volume).times(server.termsOf(account).commissionPerLot).neg();
  const deal: TradeDeal = {
    kind: 'trade',
    entry: reduced ? (decimal(volume).gt(closedVolume) ? 'inout' : 'out') : 'in',
    position: held?.id ?? server.nextTicket,
    reason: 'client',
    ...order,
    closedVolume,
    price,
    profit: rounded(trader, profit),
    swap: rounded(trader, swap),
    commission: rounded(trader, commission),
  };
  return server.record(account.login, deal, atMs);
}

export function placeOrder(trader: Trader, order: Order, atMs: number): RowOf<'trade'> {
  const isNetting = trader.server.settings.mode === 'netting';
  const held = [...trader.account.positions.values()].find(({ symbol }) => symbol === order.symbol);
  return fill(trader, order, isNetting ? held : undefined, atMs);
}

export function closePosition(
  trader: Trader,
  position: OpenPosition,
  how: Partial<Pick<TradeDeal, 'volume' | 'entry' | 'price' | 'reason'>>,
  atMs: number,
): RowOf<'trade'> {
  const { symbol, side, volume } = position;
  return fill(trader, { symbol, side: opposite(side), volume, ...how }, position, atMs);
}

/** Both close at the second's open price, so the first has all the profit. */
export function closeBy(trader: Trader, first: OpenPosition, second: OpenPosition, atMs: number) {
  const how = { volume: fewer(first.volume, second.volume), price: second.openPrice };
  for (const position of [first, second])
    closePosition(trader, position, { ...how, entry: 'out-by' }, atMs);
}

/** A dealer at the server gives an exit, which has not been edited before, another price. */
export function editExit(trader: Trader, exit: RowOf<'trade'>, price: string, atMs: number): void {
  const { server, account } = trader;
  const { ticket: deal, symbol, closedVolume: volume } = exit;
  const lots = { symbol, side: opposite(exit.side), volume, openPrice: exit.price };
  const change = rounded(trader, server.valuesOf(account, atMs).profitOf(lots, price));
  const profit = rounded(trader, decimal(exit.profit).plus(change));
  if (!decimal(change).eq(0))
    server.record(account.login, { kind: 'edit', deal, price, profit, change }, atMs);
}
