import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { fullName } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import { derivedId } from '@/functions/src/database/ids';
import { Reader } from '@/functions/src/database/Reader';
import type { Server } from '@/functions/src/server';
import { sendDirectly, serverAt } from '../stack/server';
import { SYMBOLS } from '../trading/instruments';
import type { TradingSystem } from '../trading/keepTrading';
import type { Trader } from '../trading/server/dealing';
import type { TradingServer } from '../trading/server/TradingServer';
import { tradeOnce } from '../trading/traders';
import { roundSum, type PlannedAccount } from './plan';
import type { Staff } from './staff';

export interface SampleAccount extends PlannedAccount {
  id: string;
  clientId: string;
  /** Null for an account on no trading server. */
  trader: Trader | null;
}

/** The client opens and funds it on the trading server, with no dealer. */
function signUp(server: TradingServer, planned: PlannedAccount, atMs: number): Trader {
  const { person, group, source, type, openingDollars } = planned;
  const { firstName: _first, lastName: _last, ...details } = person;
  const link = group.serverGroups.find((one) => one.source === source);
  const profile = { ...details, name: fullName(person), group: link?.name };
  const { login } = server.saveAccount(null, profile, '', atMs);
  const amount = roundSum(openingDollars, group.currency);
  const comment = type === 'demo' ? 'Practice funds' : 'Card payment';
  server.moveMoney(login, { type: 'balance', amount, comment }, atMs);
  return { server, account: mustExist(server.accounts.get(login)) };
}

/** A dealer enters it, and its trading server is to give it a login. */
async function enter({ deskOf }: Staff, planned: PlannedAccount, atMs: number): Promise<string> {
  const { person, group, type, source } = planned;
  const clientId = derivedId('sample-client', person.email);
  const id = derivedId('sample-account', clientId);
  const desk = deskOf(group.officeId);
  await desk(atMs, 'saveClient', { id: clientId, officeId: group.officeId, ...person });
  await desk(atMs, 'createAccount', { id, clientId, groupId: group.id, type, source });
  return id;
}

/** Opens the accounts in all three ways, within the four hours from `fromMs`. */
export async function openAccounts(
  offdesk: Server,
  { staff, connectors, dice }: { staff: Staff } & Omit<TradingSystem, 'traders'>,
  plan: PlannedAccount[],
  fromMs: number,
): Promise<SampleAccount[]> {
  const serverOf = ({ source }: PlannedAccount) =>
    mustExist(connectors.find(({ server }) => server.settings.name === source)).server;
  // One by one, since each new account takes the next number.
  async function connect(atMs: number) {
    for (const one of connectors) await one.settle(sendDirectly(serverAt(offdesk, atMs)), atMs);
  }
  const loginsOrIds = new Map<PlannedAccount, string>();

  const book = plan.filter(({ arrival }) => arrival === 'brought-in');
  for (const [index, planned] of book.entries()) {
    const atMs = fromMs - DAY + index * MINUTE;
    const trader = signUp(serverOf(planned), planned, atMs);
    if (planned.isOrdinary && dice.chance(0.3)) tradeOnce(trader, dice, atMs);
    loginsOrIds.set(planned, trader.account.login);
  }
  const [quoting] = connectors;
  const quotes = [fromMs - DAY, fromMs].flatMap((atMs) => quoting.server.prices.ticksAt(atMs));
  const market = { symbols: SYMBOLS, quotes };
  await quoting.exchange(sendDirectly(serverAt(offdesk, fromMs)), fromMs, market);
  await connect(fromMs);

  for (const [index, planned] of plan.slice(book.length).entries()) {
    const atMs = fromMs + HOUR + index * MINUTE;
    loginsOrIds.set(
      planned,
      planned.arrival === 'entered'
        ? await enter(staff, planned, atMs)
        : signUp(serverOf(planned), planned, atMs).account.login,
    );
  }
  await connect(fromMs + 4 * HOUR);

  const reader = new Reader(offdesk);
  const stored = await reader.list(reader.collection('accounts'));
  return [...loginsOrIds].map(([planned, key]) => {
    const { id, clientId, login } = mustExist(
      stored.find((one) => [one.id, one.login].includes(key)),
    );
    if (login === null) return { ...planned, id, clientId, trader: null };
    const server = serverOf(planned);
    const trader = { server, account: mustExist(server.accounts.get(login)) };
    return { ...planned, id, clientId, trader };
  });
}
