import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import type { Account, Searchable } from '@/domain/records/directory';

type UnusedByLedger = keyof Searchable | 'updatedAt';

/** A read can only name the fields that it wants. The type keeps this list complete. */
export const ACCOUNT_FIELDS = Object.keys({
  ...BEFORE_ANY_ENTRY,
  id: true,
  createdAt: true,
  number: true,
  clientId: true,
  clientName: true,
  groupId: true,
  officeId: true,
  rosterPage: true,
  currency: true,
  type: true,
  status: true,
  source: true,
  login: true,
  opening: true,
  serverLink: true,
  blocks: true,
  blockReason: true,
  heldEvents: true,
  rejectedPostings: true,
  undelivered: true,
  mismatch: true,
} satisfies Record<Exclude<keyof Account, UnusedByLedger>, unknown>);
