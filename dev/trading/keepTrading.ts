import { setTimeout as sleep } from 'node:timers/promises';
import type { Connector, Send } from './connector/Connector';
import { inTurn, type Dice } from './Dice';
import { rollOver, type Trader } from './server/dealing';
import { tradeOnce } from './traders';

/** The whole stand-in trading system. The first server sends the prices, and the others borrow them. */
export interface TradingSystem {
  connectors: [Connector, ...Connector[]];
  traders: Trader[];
  dice: Dice;
}

const BEAT_MS = 1000;

/** The servers go round their accounts, charging swap and stating their figures. */
function attendTo({ connectors }: TradingSystem, turn: number, nowMs: number): void {
  const everyone = connectors.flatMap(({ server }) =>
    [...server.accounts.values()].map((account) => ({ server, account })),
  );
  const { server, account } = inTurn(everyone, turn);
  rollOver({ server, account }, nowMs);
  // Offdesk may have deleted an empty account.
  if (!account.balance.eq(0) || !account.credit.eq(0)) server.issueStatement(account, nowMs);
}

async function beat(system: TradingSystem, send: Send, turn: number): Promise<void> {
  const { connectors, traders, dice } = system;
  const [quoting, ...others] = connectors;
  const nowMs = Date.now();
  if (dice.chance(0.3)) tradeOnce(dice.pick(traders), dice, nowMs);
  attendTo(system, turn, nowMs);
  const quotes = quoting.server.prices.ticksAt(nowMs).filter(() => dice.chance(0.5));
  await quoting.exchange(send, nowMs, { quotes });
  // The emulated functions serve one request at a time, and the app needs its share.
  await inTurn(others, turn).exchange(send, nowMs);
}

/** Ticks and trades about once a second until aborted. It says when the link fails, and goes on. */
export async function keepTrading(
  system: TradingSystem,
  send: Send,
  signal: AbortSignal,
): Promise<void> {
  let isLinked = true;
  for (let turn = 0; !signal.aborted; turn++) {
    const pause = sleep(BEAT_MS);
    try {
      await beat(system, send, turn);
      if (!isLinked) console.log('The stand-in feed is back.');
      isLinked = true;
    } catch (error) {
      if (isLinked && !signal.aborted) console.error(`The stand-in feed is retrying: ${error}`);
      isLinked = false;
    }
    await pause;
  }
}
