import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { CLOSE_INTERVAL_MS } from '@/domain/feed/ticks';
import type { Server } from '@/functions/src/server';
import { sendDirectly, serverAt } from '../stack/server';
import { Connector } from '../trading/Connector';
import { Dice } from '../trading/Dice';
import { SYMBOLS } from '../trading/instruments';
import type { TradingSystem } from '../trading/keepTrading';
import { Prices } from '../trading/Prices';
import { overreach, tradeOnce } from '../trading/traders';
import { TradingServer } from '../trading/TradingServer';
import { openAccounts, type SampleAccount } from './accounts';
import { Desk } from './Desk';
import { planBook, roundSum } from './plan';
import { foundBrokerage } from './staff';

const SEED = 1;
const DAYS = 30;
const OVERREACH_AGE_MS = 4 * DAY;

/** History is played in rounds: one a day, then ever shorter, so that today has some at any hour. */
const ROUNDS = [
  ...Array.from({ length: DAYS - 1 }, (_, day) => ({
    endAgeMs: (DAYS - 1 - day) * DAY,
    trades: 40,
  })),
  { endAgeMs: 8 * HOUR, trades: 40 },
  { endAgeMs: HOUR, trades: 40 },
  { endAgeMs: 10 * MINUTE, trades: 20 },
  { endAgeMs: MINUTE, trades: 8 },
  { endAgeMs: 0, trades: 4 },
];

async function fund(accounts: SampleAccount[], desk: Desk, fromMs: number): Promise<void> {
  for (const [index, account] of accounts.entries()) {
    const { trader, type, openingDollars, group } = account;
    const amount = roundSum(openingDollars, group.currency);
    const comment = type === 'demo' ? 'Practice funds' : 'Opening deposit';
    const atMs = fromMs + index * MINUTE;
    if (trader) trader.server.deposit(trader.account, amount, comment, atMs);
    else await desk.post(account, { type: 'deposit', amount, comment }, atMs);
  }
}

/** A few clients take on too much, and the desk disables one account. */
async function goWrong(accounts: SampleAccount[], atMs: number, nowMs: number): Promise<void> {
  for (const { trader, overreach: fate, isDisabled, disable } of accounts) {
    if (trader && fate) overreach(trader, fate, atMs, nowMs);
    if (isDisabled) await disable(atMs);
  }
}

/** Brings both sides level at `atMs`, with a tick for each sparkline close since `ticksFromMs`. */
async function settle(
  server: Server,
  { live, demo }: TradingSystem,
  atMs: number,
  ticksFromMs = atMs,
): Promise<void> {
  const moments = [];
  for (let ms = ticksFromMs; ms < atMs; ms += CLOSE_INTERVAL_MS) moments.push(ms);
  const quotes = [...moments, atMs].flatMap((ms) => live.server.prices.ticksAt(ms));
  const send = sendDirectly(serverAt(server, atMs));
  await Promise.all([live.settle(send, atMs, { quotes }), demo.settle(send, atMs)]);
}

/**
 * Fills an empty database with a brokerage and its last month, through the product's own write
 * paths. The figures are the same at every run. `keepTrading` carries on with what it returns.
 */
export async function seedSample(server: Server): Promise<TradingSystem> {
  const nowMs = server.nowMs();
  const foundedMs = nowMs - (DAYS + 1) * DAY;
  const dice = new Dice(SEED);
  const prices = new Prices(nowMs);
  const live = new TradingServer('trade-live', 'live', prices);
  const demo = new TradingServer('trade-demo', 'demo', prices);

  const staff = await foundBrokerage(server, foundedMs);
  const desk = new Desk(staff, dice);
  const accounts = await openAccounts(staff, planBook(dice), { live, demo }, foundedMs + HOUR);
  const ordinary = accounts.filter((account) => !account.overreach && !account.isDisabled);
  const served = ordinary.filter(({ type }) => type === 'live');
  const traders = ordinary.flatMap(({ trader }) => trader ?? []);
  const system = { live: new Connector(live), demo: new Connector(demo), traders, dice };

  let fromMs = nowMs - DAYS * DAY;
  await fund(accounts, desk, foundedMs + 2 * HOUR);
  await system.live.settle(sendDirectly(serverAt(server, fromMs)), fromMs, { symbols: SYMBOLS });

  for (const { endAgeMs, trades } of ROUNDS) {
    const toMs = nowMs - endAgeMs;
    // Postings come before trades, so that the log's order of arrival is also the order of time.
    const middleMs = (fromMs + toMs) / 2;
    await desk.round(served, fromMs, middleMs);
    for (let count = 0; count < trades; count++) {
      const progress = dice.between(count, count + 1) / trades;
      tradeOnce(dice.pick(traders), dice, middleMs + Math.floor((toMs - middleMs) * progress));
    }
    if (endAgeMs === OVERREACH_AGE_MS) await goWrong(accounts, toMs, nowMs);
    await settle(server, system, toMs, Math.max(fromMs, nowMs - DAY));
    fromMs = toMs;
  }

  await settle(server, system, server.nowMs());
  return system;
}
