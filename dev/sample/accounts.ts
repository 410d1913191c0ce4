import { millisecondsInMinute } from 'date-fns/constants';
import { chunk } from '@/domain/lists';
import type { AccountType } from '@/domain/records/directory';
import type { Trader } from '../trading/traders';
import type { TradingServer } from '../trading/TradingServer';
import type { BookPlan, PlannedAccount } from './plan';
import type { Staff } from './staff';

const SAVES_AT_ONCE = 20;

export interface SampleAccount extends PlannedAccount {
  /** Null for an account on no trading server. */
  trader: Trader | null;
  disable: (atMs: number) => Promise<unknown>;
}

/** Opens the clients and their accounts, a minute apart, in Offdesk and on their trading servers. */
export async function openAccounts(
  { deskOf }: Staff,
  plan: BookPlan,
  servers: Record<AccountType, TradingServer>,
  fromMs: number,
): Promise<SampleAccount[]> {
  for (const clients of chunk(plan.clients, SAVES_AT_ONCE))
    await Promise.all(
      clients.map((client) => deskOf(client.officeId)(fromMs, 'saveClient', client)),
    );

  const accounts: SampleAccount[] = [];
  // One by one, since each takes the next account number.
  for (const planned of plan.accounts) {
    const { id, clientId, group, type, login } = planned;
    const server = servers[type];
    const desk = deskOf(group.officeId);
    const input = { id, clientId, groupId: group.id, type, login, source: login && server.name };
    const openedMs = fromMs + accounts.length * millisecondsInMinute;
    const { number, updatedAt } = await desk(openedMs, 'createAccount', input);
    accounts.push({
      ...planned,
      trader: login ? { server, account: server.register(number, login, group) } : null,
      disable: (atMs) => desk(atMs, 'saveAccount', { ...input, updatedAt, status: 'disabled' }),
    });
  }
  return accounts;
}
