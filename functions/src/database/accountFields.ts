import { EMPTY_BOOKS } from '@/domain/ledger/mismatch';
import type { Account, Searchable } from '@/domain/records/directory';

type UnusedByLedger = keyof Searchable | 'clientId' | 'clientName' | 'createdAt' | 'updatedAt';

/** A read can only name the fields that it wants. The type keeps this list complete. */
export const ACCOUNT_FIELDS = Object.keys({
  ...EMPTY_BOOKS,
  id: true,
  number: true,
  groupId: true,
  officeId: true,
  bookId: true,
  currency: true,
  type: true,
  status: true,
  source: true,
  login: true,
} satisfies Record<Exclude<keyof Account, UnusedByLedger>, unknown>);
