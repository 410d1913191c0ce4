import { isEmpty } from './ledger/funds';
import { recordOf } from './lists';
import type { Account, Client, Group, Office } from './records/directory';
import { Refusal } from './refusal';

// Which fields of a record can no longer change. The server enforces these, and forms show them.

/** Another currency would change what the approval limit is worth, or the figures that were signed off. */
export const lockedOfficeFields = (
  office: Pick<Office, 'approvalAbove' | 'signOff'>,
): 'baseCurrency'[] => (office.approvalAbove === null && !office.signOff ? [] : ['baseCurrency']);

export const lockedGroupFields = (
  group: Pick<Group, 'hasHadAccounts'>,
): ('currency' | 'officeId')[] => (group.hasHadAccounts ? ['currency', 'officeId'] : []);

export const lockedClientFields = (client: Pick<Client, 'accounts'>): 'officeId'[] =>
  client.accounts.length > 0 ? ['officeId'] : [];

export function lockedAccountFields(
  account: Pick<Account, 'hasHistory' | 'source' | 'login'>,
  awaitsMoney = false,
): ('type' | 'clientId' | 'source' | 'login')[] {
  // A request is for the account as it was: approval must not send the money somewhere else.
  if (awaitsMoney) return ['type', 'clientId', 'source', 'login'];
  if (!account.hasHistory) return [];
  const link = (['source', 'login'] as const).filter((name) => account[name] !== null);
  return ['type', 'clientId', ...link];
}

export function requireUnchanged<Name extends string>(
  locked: readonly Name[],
  before: Record<NoInfer<Name>, unknown>,
  after: Record<NoInfer<Name>, unknown>,
): void {
  const changed = locked.filter((name) => before[name] !== after[name]);
  if (changed.length > 0) {
    throw new Refusal('field-locked', { fields: recordOf(changed, () => 'locked' as const) });
  }
}

/** Closed positions count too, and only a query finds those. */
export const holdsNothing = (
  account: Pick<Account, 'balanceMinor' | 'creditMinor' | 'openPositions'>,
): boolean => isEmpty(account) && account.openPositions === 0;
