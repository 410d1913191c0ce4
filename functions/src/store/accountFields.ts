import { EMPTY_BOOKS } from '@/domain/ledger/accountBooks';
import type { Account } from '@/domain/records/directory';

/** A read can only name the fields that it wants. The type keeps this list complete. */
export const ACCOUNT_FIELDS = Object.keys({
  ...EMPTY_BOOKS,
  id: true,
  createdAt: true,
  updatedAt: true,
  sortKey: true,
  number: true,
  clientId: true,
  clientName: true,
  groupId: true,
  officeId: true,
  bookId: true,
  currency: true,
  type: true,
  status: true,
  source: true,
  login: true,
} satisfies Record<Exclude<keyof Account, 'searchTokens'>, unknown>);
