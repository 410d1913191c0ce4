import { setTimeout as sleep } from 'node:timers/promises';
import type { Connector, Send } from './Connector';
import type { Dice } from './Dice';
import { tradeOnce, type Trader } from './traders';

/** The whole stand-in trading system. Prices come from its live server. */
export interface TradingSystem {
  live: Connector;
  demo: Connector;
  traders: Trader[];
  dice: Dice;
}

const BEAT_MS = 1000;

async function beat({ live, demo, traders, dice }: TradingSystem, send: Send): Promise<void> {
  const nowMs = Date.now();
  if (dice.chance(0.3)) tradeOnce(dice.pick(traders), dice, nowMs);
  const { server, account } = dice.pick(traders);
  server.reportBalance(account, nowMs);
  const quotes = live.server.prices.ticksAt(nowMs).filter(() => dice.chance(0.5));
  await live.exchange(send, nowMs, { quotes });
  await demo.exchange(send, nowMs);
}

/** Ticks and trades about once a second until aborted. It says when the link fails, and goes on. */
export async function keepTrading(
  system: TradingSystem,
  send: Send,
  signal: AbortSignal,
): Promise<void> {
  let isLinked = true;
  while (!signal.aborted) {
    const pause = sleep(BEAT_MS);
    try {
      await beat(system, send);
      if (!isLinked) console.log('The stand-in feed is back.');
      isLinked = true;
    } catch (error) {
      if (isLinked && !signal.aborted) console.error(`The stand-in feed is retrying: ${error}`);
      isLinked = false;
    }
    await pause;
  }
}
