import type { Account, AccountType } from '../records/directory';
import type { Subledger } from '../scope/scope';

/** Whose a row is, and where it counts. */
export interface OwnerCells {
  client: string;
  login?: string;
  office: string;
  group: string;
  accountType: AccountType;
}

export const OWNER_COLUMNS = ['client', 'login', 'office', 'group', 'accountType'] as const;

export const ownerCells = (
  { clientName, login }: Pick<Account, 'clientName' | 'login'>,
  { office, group, accountType }: Omit<Subledger, 'id'>,
): OwnerCells => ({
  client: clientName,
  ...(login && { login }),
  office: office.code,
  group: group.name,
  accountType,
});
