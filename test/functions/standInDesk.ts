import { sendDirectly } from '@/dev/stack/server';
import { Connector } from '@/dev/trading/connector/Connector';
import { SYMBOLS } from '@/dev/trading/instruments';
import { Prices } from '@/dev/trading/Prices';
import { TradingServer } from '@/dev/trading/server/TradingServer';
import { expectEqualBooks } from '../support/equalBooks';

/** The server's clocks go forward three days later. */
const START_MS = Date.parse('2025-03-27T00:00:00Z');

const TERMS = { leverage: 100, marginCallPct: '100', hedging: 'both', commissionPerLot: '0' };
export const GROUPS = [
  { ...TERMS, name: 'real\\raw', currency: 'USD', hedging: 'larger', commissionPerLot: '3.50' },
  { ...TERMS, name: 'real\\cent', currency: 'USC', hedging: 'net', commissionPerLot: '200' },
  { ...TERMS, name: 'real\\yen', currency: 'JPY', leverage: 25 },
];

/** A stand-in trading server that has not connected yet. */
export function standIn(brokerage, mode = 'hedging') {
  const name = `stand-in-${mode}`;
  const settings = {
    name,
    mode,
    type: 'live',
    timeZone: 'Europe/Athens',
    firstLogin: 501,
    firstTicket: 7001,
    groups: GROUPS,
  };
  const server = new TradingServer(settings, new Prices(START_MS));
  const desk = {
    server,
    atMs: START_MS,
    send: sendDirectly(brokerage.server),
    signUp(group = GROUPS[0]) {
      const profile = { group: group.name, name: `Trader ${server.accounts.size + 1}` };
      const { login } = server.saveAccount(null, profile, '', desk.atMs);
      const trader = { server, account: server.accounts.get(login) };
      desk.pay(trader, 'balance', group.currency === 'USD' ? '10000' : '1000000');
      return trader;
    },
    pay: ({ account }, type, amount) =>
      server.moveMoney(account.login, { type, amount, comment: '' }, desk.atMs),
    async linkGroups() {
      const office = await brokerage.office();
      const groups = [];
      for (const terms of GROUPS) {
        const serverGroups = [{ source: name, name: terms.name }];
        groups.push(await brokerage.group(office, { ...terms, serverGroups }));
      }
      return groups;
    },
    /** Starts a connector, and runs it until both sides are level. */
    connect: (send = desk.send) =>
      new Connector(server).settle(send, desk.atMs, {
        symbols: SYMBOLS,
        quotes: server.prices.ticksAt(desk.atMs),
      }),
    async expectEqual() {
      for (const account of server.accounts.values()) server.issueStatement(account, desk.atMs);
      await desk.connect();
      await expectEqualBooks(brokerage.server, [server], desk.atMs);
    },
  };
  return desk;
}

/** Connected, with one account of 10,000 USD. */
export async function linkedStandIn(brokerage, mode = 'hedging') {
  const desk = standIn(brokerage, mode);
  const [group] = await desk.linkGroups();
  const trader = desk.signUp();
  await desk.connect();
  const [account] = await brokerage.list('accounts');
  return Object.assign(desk, { group, trader, account });
}
