import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { CLOSE_INTERVAL_MS } from '@/domain/feed/ticks';
import { keysOf, recordOf } from '@/domain/lists';
import { mustExist } from '@/domain/refusal';
import { instantOf, rangeOfPeriod } from '@/domain/time';
import type { Server } from '@/functions/src/server';
import { sendDirectly, serverAt } from '../stack/server';
import { Connector } from '../trading/connector/Connector';
import { Dice } from '../trading/Dice';
import type { TradingSystem } from '../trading/keepTrading';
import { Prices } from '../trading/Prices';
import { rollOver } from '../trading/server/dealing';
import { TradingServer, type ServerSettings } from '../trading/server/TradingServer';
import { tradeOnce } from '../trading/traders';
import { openAccounts, type SampleAccount } from './accounts';
import { Desk } from './Desk';
import { Errands } from './Errands';
import { INCIDENTS } from './incidents';
import { LONDON, SERVERS } from './offices';
import { CAST, planAccounts, roundSum } from './plan';
import { foundBrokerage } from './staff';

const SEED = 1;
/** Enough that last month has some of them, on any day of this one. */
const DAYS = 36;
const DAILY_ROUNDS = 10;

/** History is played in rounds that get ever shorter, so that today has some at any hour. */
const ROUNDS = [
  ...Array.from({ length: DAYS - 1 }, (_, day) => DAYS - 1 - day)
    .filter((daysAgo) => daysAgo <= DAILY_ROUNDS || daysAgo % 2 === 0)
    .map((daysAgo) => ({ endAgeMs: daysAgo * DAY, trades: 30 })),
  { endAgeMs: 8 * HOUR, trades: 40 },
  { endAgeMs: HOUR, trades: 40 },
  { endAgeMs: 10 * MINUTE, trades: 20 },
  { endAgeMs: MINUTE, trades: 8 },
  { endAgeMs: 0, trades: 4 },
];

async function fundEntered(accounts: SampleAccount[], desk: Desk, atMs: number): Promise<void> {
  for (const account of accounts.filter(({ arrival }) => arrival === 'entered')) {
    const amount = roundSum(account.openingDollars, account.group.currency);
    await desk.post(account, { type: 'deposit', amount, comment: 'First deposit' }, atMs);
  }
}

/** The last moment of each day, for its closing prices, and since yesterday the sparkline's closes. */
function tickMoments(fromMs: number, toMs: number, nowMs: number): number[] {
  const stepMs = fromMs >= nowMs - DAY ? CLOSE_INTERVAL_MS : DAY;
  const moments = [];
  for (let ms = fromMs - (fromMs % stepMs) + stepMs; ms <= toMs; ms += stepMs) moments.push(ms - 1);
  return [...moments, toMs];
}

/** Brings both sides level at `atMs`. */
async function settle(server: Server, system: TradingSystem, atMs: number, moments = [atMs]) {
  const [quoting, ...others] = system.connectors;
  const quotes = moments.flatMap((ms) => quoting.server.prices.ticksAt(ms));
  const send = sendDirectly(serverAt(server, atMs));
  await Promise.all([
    quoting.settle(send, atMs, { quotes }),
    ...others.map((connector) => connector.settle(send, atMs)),
  ]);
}

/**
 * Fills an empty database with a brokerage and its last five weeks, through the product's own write
 * paths. The trades are the same at every run. `keepTrading` carries on with what it returns.
 */
export async function seedSample(server: Server): Promise<TradingSystem> {
  const nowMs = server.nowMs();
  const foundedMs = nowMs - (DAYS + 1) * DAY;
  const dice = new Dice(SEED);
  const prices = new Prices(nowMs);
  const connect = (settings: ServerSettings) => new Connector(new TradingServer(settings, prices));
  const { hedging, netting, demo } = SERVERS;
  const connectors: TradingSystem['connectors'] = [
    connect(hedging),
    connect(netting),
    connect(demo),
  ];

  const staff = await foundBrokerage(server, foundedMs);
  const desk = new Desk(staff);
  const plan = planAccounts(dice);
  const accounts = await openAccounts(server, { staff, connectors, dice }, plan, foundedMs + HOUR);
  await fundEntered(accounts, desk, foundedMs + 6 * HOUR);

  const cast = recordOf(keysOf(CAST), (role) => mustExist(accounts[CAST[role][0]]));
  const ordinary = accounts.filter(({ isOrdinary }) => isOrdinary);
  const served = ordinary.filter(({ type }) => type === 'live');
  const traders = ordinary.flatMap(({ trader }) => trader ?? []);
  const system = { connectors, traders, dice };
  const errands = new Errands(desk, dice);

  let fromMs = nowMs - DAYS * DAY;
  for (const { endAgeMs, trades } of ROUNDS) {
    const toMs = nowMs - endAgeMs;
    // Postings come before trades, so that the log's order of arrival is also the order of time.
    const middleMs = (fromMs + toMs) / 2;
    await errands.round(served, fromMs, middleMs);
    for (let count = 0; count < trades; count++) {
      const progress = dice.between(count, count + 1) / trades;
      tradeOnce(dice.pick(traders), dice, middleMs + Math.floor((toMs - middleMs) * progress));
    }
    await settle(server, system, toMs, tickMoments(fromMs, toMs, nowMs));
    await INCIDENTS.get(endAgeMs)?.({ cast, staff, desk, atMs: toMs, nowMs });
    fromMs = toMs;
  }

  const { to: through } = rangeOfPeriod('last-month', server.dayOf(instantOf(nowMs)));
  await staff.admin(nowMs, 'signOff', { officeId: LONDON.record.id, through });

  // Once, and not every night, which would be ten thousand events.
  for (const { trader } of accounts) if (trader) rollOver(trader, nowMs);
  await settle(server, system, server.nowMs());
  return system;
}
